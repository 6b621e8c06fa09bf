import { EventChannel } from '@domain/EventChannel';
import type { PickedFile } from '@domain/services/fileServices';
import type { Services } from '@domain/services/Services';
import {
  appVersionHeader,
  buildRequestPath,
  routes,
  type RequestParts,
  type RouteDefinition,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@stickside/contract';

import { parseJson } from '../parseJson';
import { ApiError, createResponseError, hasErrorCode } from './ApiError';
import type { ResponseCache } from './ResponseCache';
import { runWithTimeout } from './runWithTimeout';
import { UnconfirmedWrites } from './UnconfirmedWrites';

/** The timeout from the last byte of an upload to the response. */
const uploadProcessingTimeoutMs = 60_000;

export interface Credentials {
  token: string | null;
  /** Sent as `?clubId=` when there is no token. */
  clubId: string | undefined;
}

interface ApiClientOptions extends Pick<
  Services,
  'apiBaseUrl' | 'appVersion' | 'fetch' | 'fileUploader'
> {
  getCredentials: () => Credentials;
  responseCache: Pick<ResponseCache, 'get' | 'set'>;
  hasNetwork: () => boolean;
}

interface HttpRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
}

interface HttpResponse {
  status: number;
  bodyText: string;
}

/** Returns "GET /home". */
function getRouteLabel(name: RouteName): string {
  return `${routes[name].method} ${routes[name].path}`;
}

function serializeFields({ fields = {} }: RequestParts): [name: string, json: string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, JSON.stringify(value)]);
}

/** Sends the contract's routes. A failure of the network or the server is an `ApiError`. */
export class ApiClient {
  /** The server no longer accepts the current token. */
  readonly sessionRejected = new EventChannel();
  /** A request received no response from the server. */
  readonly serverUnreachable = new EventChannel();
  readonly writeSucceeded = new EventChannel();
  /** The server has refused a route of this module with `moduleDisabled`. */
  readonly moduleDisabled = new EventChannel<NonNullable<RouteDefinition['module']>>();
  /** The server has refused `appVersion` with this error. */
  readonly versionRejected = new EventChannel<ApiError>();
  private readonly unconfirmedWrites = new UnconfirmedWrites();

  constructor(private readonly options: ApiClientOptions) {}

  /** `credentials` replace those of the current session. */
  request<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    credentials?: Credentials,
  ): Promise<RouteOutput<Name>> {
    const { body } = input as RequestParts;
    return this.execute(name, input, request => this.fetchJson(name, request, body), credentials);
  }

  /** Sends `file` to a multipart route. The timeout restarts whenever the upload progresses. */
  upload<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    file: PickedFile,
    onProgress?: (fraction: number) => void,
    cancelSignal?: AbortSignal,
  ): Promise<RouteOutput<Name>> {
    return this.execute(name, input, request =>
      runWithTimeout(
        getRouteLabel(name),
        ({ signal, restartTimeout }) =>
          this.options.fileUploader.uploadFile({
            ...request,
            file,
            fields: serializeFields(input),
            signal,
            onProgress(fraction) {
              restartTimeout(fraction < 1 ? undefined : uploadProcessingTimeoutMs);
              onProgress?.(fraction);
            },
          }),
        cancelSignal,
      ),
    );
  }

  /** Returns the absolute form of a URL that the server gave relative to its origin. */
  resolveUrl(relativeUrl: string): string {
    return this.options.apiBaseUrl + relativeUrl;
  }

  private async execute<Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    send: (request: HttpRequest) => Promise<HttpResponse>,
    credentials: Credentials = this.options.getCredentials(),
  ): Promise<RouteOutput<Name>> {
    const route: RouteDefinition = routes[name];
    if (route.method !== 'GET' && !this.options.hasNetwork()) {
      throw new ApiError('offline', `${name} is blocked while offline`);
    }
    const sendRequest = async (): Promise<RouteOutput<Name>> => {
      const { status, bodyText } = await send(this.buildRequest(route, input, credentials));
      const body = parseJson(bodyText);
      const isSuccess = status < 300 && (route.response ? body !== undefined : status === 204);
      if (!isSuccess) throw createResponseError(status, body);
      return body as RouteOutput<Name>;
    };
    try {
      if (route.method === 'GET') return await sendRequest();
      const requestKey = JSON.stringify([credentials.token, name, input]);
      const result = await this.unconfirmedWrites.sendWrite(name, requestKey, sendRequest);
      this.writeSucceeded.emit();
      return result;
    } catch (error) {
      this.reportFailure(error, route, credentials);
      throw error;
    }
  }

  private buildRequest(
    route: RouteDefinition,
    parts: RequestParts,
    { token, clubId }: Credentials,
  ): HttpRequest {
    const isGuestRequest = token === null && route.access === 'club';
    const query = { ...parts.query, ...(isGuestRequest && { clubId }) };
    return {
      method: route.method,
      url: this.resolveUrl(buildRequestPath(route.path, { ...parts, query })),
      headers: {
        [appVersionHeader]: this.options.appVersion,
        ...(token !== null && { authorization: `Bearer ${token}` }),
      },
    };
  }

  private fetchJson(
    name: RouteName,
    { method, url, headers }: HttpRequest,
    body: unknown,
  ): Promise<HttpResponse> {
    const { responseCache, getCredentials } = this.options;
    const { token } = getCredentials();
    const latestResponse = responseCache.get(name);
    const init = {
      method,
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...headers,
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(latestResponse && { 'if-none-match': latestResponse.etag }),
      },
    };
    return runWithTimeout(getRouteLabel(name), async ({ signal }) => {
      const response = await this.options.fetch(url, { ...init, signal });
      if (response.status === 304 && latestResponse) return latestResponse;
      const result = { status: response.status, bodyText: await response.text() };
      const etag = response.headers.get('etag');
      // A response that arrives after a sign-out must not be stored on the device.
      if (method === 'GET' && response.ok && etag && token === getCredentials().token)
        responseCache.set(name, { ...result, etag });
      return result;
    });
  }

  private reportFailure(error: unknown, route: RouteDefinition, { token }: Credentials): void {
    if (hasErrorCode(error, 'moduleDisabled') && route.module)
      this.moduleDisabled.emit(route.module);
    const isCurrentSession = token !== null && token === this.options.getCredentials().token;
    if (hasErrorCode(error, 'unauthenticated') && isCurrentSession) this.sessionRejected.emit();
    if (hasErrorCode(error, 'updateRequired')) this.versionRejected.emit(error);
    const unreachableCodes = ['timeout', 'networkFailure', 'unavailable'] as const;
    if (unreachableCodes.some(code => hasErrorCode(error, code))) this.serverUnreachable.emit();
  }
}
