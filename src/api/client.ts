import axios from 'axios';
import {synchronizeClock} from '../lib/serverClock';
import type {Transport} from '../services/transport';
import {ApiError, convertToApiError} from './ApiError';
import type {
  Method,
  Path,
  RequestBody,
  ResponseBody,
  RouteParameters,
} from './types';

const TIMEOUT_MS = 10_000;

interface CallOptions {
  signal?: AbortSignal;
  timeout?: number;
  responseType?: 'blob';
}

type Call<M extends Method> = <P extends Path<M>>(
  path: P,
  options?: RouteParameters<M, P> & CallOptions & {body?: RequestBody<M, P>},
) => Promise<ResponseBody<M, P>>;

export type ApiClient = {[M in Method]: Call<M>} & {
  withIdempotencyKey(key: string): ApiClient;
};

interface ClientOptions {
  transport: Pick<Transport, 'apiUrl' | 'httpAdapter'>;
  getToken: () => string | null;
  onUnauthenticated?: () => void;
}

interface UntypedOptions extends CallOptions {
  path?: Record<string, string>;
  query?: object;
  body?: unknown;
}

/** An axios client whose paths, parameters and bodies are checked against the OpenAPI file. */
export function createApiClient(
  options: ClientOptions,
  idempotencyKey?: string,
): ApiClient {
  const {transport, getToken, onUnauthenticated} = options;

  async function sendRequest(
    method: Method,
    template: string,
    {path, query, body, ...config}: UntypedOptions = {},
  ) {
    const token = getToken();
    try {
      const response = await axios.request({
        adapter: transport.httpAdapter,
        baseURL: transport.apiUrl,
        method,
        url: template.replace(/{(\w+)}/g, (_, name) =>
          encodeURIComponent(path?.[name] ?? ''),
        ),
        params: query,
        data: body,
        timeout: TIMEOUT_MS,
        headers: {
          Authorization: token && `Bearer ${token}`,
          'Idempotency-Key': idempotencyKey,
        },
        ...config,
      });
      synchronizeClock(response.headers['x-server-time']);
      // On Android a downloaded Blob has no type of its own.
      return config.responseType === 'blob'
        ? response.data.slice(
            0,
            response.data.size,
            response.headers['content-type'],
          )
        : response.data;
    } catch (cause) {
      const error = convertToApiError(cause);
      // A late 401 for a replaced token must not end the current session.
      if (
        error instanceof ApiError &&
        error.status === 401 &&
        token === getToken()
      ) {
        onUnauthenticated?.();
      }
      throw error;
    }
  }

  function createCall<M extends Method>(method: M): Call<M> {
    return (path, callOptions) =>
      sendRequest(method, path, callOptions as UntypedOptions);
  }

  return {
    get: createCall('get'),
    post: createCall('post'),
    put: createCall('put'),
    patch: createCall('patch'),
    delete: createCall('delete'),
    withIdempotencyKey: key => createApiClient(options, key),
  };
}
