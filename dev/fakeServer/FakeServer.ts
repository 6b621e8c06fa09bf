import type { FileUploader, PickedFile } from '@domain/services/fileServices';
import {
  appVersionHeader,
  errorStatuses,
  type ErrorBody,
  type ErrorCode,
  type ParsedRequest,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@stickside/contract';

import { parseRequest } from './parseRequest';

type ReceivedRequest<Name extends RouteName> = ParsedRequest<Routes[Name]> & { file?: PickedFile };

type Responder<Name extends RouteName> = (
  request: ReceivedRequest<Name>,
) => RouteOutput<Name> | Promise<RouteOutput<Name>>;

type RouteHandler = (
  request: unknown,
  signal: RequestInit['signal'],
) => Response | Promise<Response>;

function createErrorResponse(code: ErrorCode, details?: object): Response {
  return Response.json({ code, message: code, ...details }, { status: errorStatuses[code] });
}

/** Serves configured responses, typed by the contract. It validates requests and has no business rules. */
export class FakeServer {
  readonly apiBaseUrl = 'https://stickside.test';
  /** The name of each route that was requested, in order. */
  readonly requestedRouteNames: RouteName[] = [];
  private readonly requests: unknown[] = [];
  private readonly handlers = new Map<RouteName, RouteHandler>();
  private rejection?: { appVersion: string; storeUrls: ErrorBody['storeUrls'] };

  /** Responds to `name` with `response`, or with its return value when it is a function. */
  respond<Name extends RouteName>(name: Name, response: RouteOutput<Name> | Responder<Name>): void {
    this.handlers.set(name, async request => {
      const body =
        typeof response === 'function'
          ? await response(request as ReceivedRequest<Name>)
          : response;
      return body === undefined ? new Response(null, { status: 204 }) : Response.json(body);
    });
  }

  fail(name: RouteName, code: ErrorCode, details?: Partial<ErrorBody>): void {
    this.handlers.set(name, () => createErrorResponse(code, details));
  }

  /** Leaves requests to `name` pending until the client aborts them. */
  hang(name: RouteName): void {
    this.handlers.set(
      name,
      (_request, signal) =>
        new Promise((_resolve, reject) =>
          signal?.addEventListener('abort', () =>
            reject(new Error(`Request to "${name}" was aborted`)),
          ),
        ),
    );
  }

  /** Responds to every request of `appVersion` with `updateRequired`, without recording it. */
  rejectVersion(appVersion: string, storeUrls: ErrorBody['storeUrls'] = {}): void {
    this.rejection = { appVersion, storeUrls };
  }

  acceptAllVersions(): void {
    this.rejection = undefined;
  }

  getRequests<Name extends RouteName>(name: Name): ReceivedRequest<Name>[] {
    return this.requests.filter(
      (_request, index) => this.requestedRouteNames[index] === name,
    ) as ReceivedRequest<Name>[];
  }

  readonly fetch = async (
    url: string,
    init: RequestInit,
    file?: PickedFile,
    fields?: [string, string][],
  ): Promise<Response> => {
    if (this.rejection?.appVersion === new Headers(init.headers).get(appVersionHeader))
      return createErrorResponse('updateRequired', { storeUrls: this.rejection.storeUrls });
    const { routeName, ...request } = parseRequest(url, init, fields);
    this.requestedRouteNames.push(routeName);
    this.requests.push({ ...request, file });
    const handler = this.handlers.get(routeName);
    return handler ? handler({ ...request, file }, init.signal) : createErrorResponse('notFound');
  };

  readonly fileUploader: FileUploader = {
    uploadFile: async ({ url, method, headers, signal, file, fields, onProgress }) => {
      onProgress(0.5);
      const response = await this.fetch(url, { method, headers, signal }, file, fields);
      return { status: response.status, bodyText: await response.text() };
    },
  };
}
