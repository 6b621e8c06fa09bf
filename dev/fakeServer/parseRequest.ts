import { routes, type RouteDefinition, type RouteName } from '@stickside/contract';

interface ParsedRoute {
  routeName: RouteName;
  params: unknown;
  query: unknown;
  body: unknown;
  fields: unknown;
}

/** Finds the contract's route for a request. Throws when there is none or the request is invalid. */
export function parseRequest(
  url: string,
  { method, body }: RequestInit,
  fields: [string, string][] = [],
): ParsedRoute {
  const { pathname, searchParams } = new URL(url);
  for (const [routeName, route] of Object.entries<RouteDefinition>(routes)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (route.method !== method || !match) continue;
    return {
      routeName: routeName as RouteName,
      params: route.params?.parse({ ...match.groups }),
      query: route.query?.parse(Object.fromEntries(searchParams)),
      body: route.body?.parse(typeof body === 'string' ? JSON.parse(body) : {}),
      fields: route.fields?.parse(
        Object.fromEntries(fields.map(([name, json]) => [name, JSON.parse(json)])),
      ),
    };
  }
  throw new Error(`The contract has no route ${String(method)} ${pathname}`);
}
