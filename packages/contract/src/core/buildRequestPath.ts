type QueryValue = string | number | boolean | undefined;

/** A request's parts, independent of the route. */
export interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, QueryValue>;
  body?: unknown;
  fields?: Record<string, unknown>;
}

/** Fills the `:name` segments of `pathPattern` from `params` and appends the defined `query` values. */
export function buildRequestPath(
  pathPattern: string,
  { params = {}, query = {} }: RequestParts,
): string {
  const path = pathPattern.replace(/:(\w+)/g, (_segment, name: string) => {
    const value = params[name];
    if (value === undefined) throw new Error(`params.${name} is required by ${pathPattern}`);
    return encodeURIComponent(value);
  });
  const queryString = Object.entries(query)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${encodeURIComponent(value)}`))
    .join('&');
  return queryString ? `${path}?${queryString}` : path;
}
