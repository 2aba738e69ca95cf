import {AxiosError, type AxiosAdapter, type AxiosResponse} from 'axios';
import {match} from 'path-to-regexp';
import type {
  ErrorCode,
  Method,
  Path,
  RequestBody,
  ResponseBody,
  Schemas,
} from '../../src/api/types';

export interface RecordedRequest {
  method: string;
  path: string;
  body: unknown;
  idempotencyKey: string | undefined;
}

interface HandlerInput<Body> {
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
}

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly fields?: Schemas['FieldError'][],
  ) {
    super(code);
  }
}

/** A scripted failure in which no response arrives. */
export const NETWORK_FAILURE = 'network failure';
type Failure = Refusal | typeof NETWORK_FAILURE;

/** As on Android, only the header names the type of the Blob. */
function convertToDownload(
  response: AxiosResponse,
  result: unknown,
): AxiosResponse {
  const file = result instanceof Blob ? result : new Blob([response.data]);
  return {
    ...response,
    data: new Blob([file]),
    headers: {'content-type': file.type},
  };
}

export type FakeRouter = ReturnType<typeof createFakeRouter>;

export function createFakeRouter(isReachable: () => boolean) {
  const routes: {
    method: string;
    path: string;
    handler: (input: HandlerInput<never>) => unknown;
  }[] = [];
  const scriptedFailures = new Map<string, Failure[]>();
  const requests: RecordedRequest[] = [];
  const clock = {offsetMs: 0};

  function findRoute(method: string, url: string) {
    for (const route of routes.filter(item => item.method === method)) {
      const result = match<Record<string, string>>(
        route.path.replace(/{(\w+)}/g, ':$1'),
      )(url);
      if (result) {
        return {route, params: result.params};
      }
    }
    throw new Error(`the fake server has no route for ${method} ${url}`);
  }

  const adapter: AxiosAdapter = async config => {
    const networkError = new AxiosError('Network Error', 'ERR_NETWORK', config);
    if (!isReachable()) {
      throw networkError;
    }
    const {method = 'get', url = ''} = config;
    const {route, params} = findRoute(method, url);
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({
      method,
      path: route.path,
      body,
      idempotencyKey: config.headers['Idempotency-Key'],
    });

    const buildResponse = (status: number, data: unknown): AxiosResponse => ({
      status,
      statusText: '',
      data: JSON.stringify(data),
      headers: {
        'x-server-time': new Date(Date.now() + clock.offsetMs).toISOString(),
      },
      config,
    });
    try {
      const failure = scriptedFailures.get(`${method} ${route.path}`)?.shift();
      if (failure) {
        throw failure === NETWORK_FAILURE ? networkError : failure;
      }
      const input = {params, query: config.params ?? {}, body: body as never};
      const result = await route.handler(input);
      const response = buildResponse(200, result);
      return config.responseType === 'blob'
        ? convertToDownload(response, result)
        : response;
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      const {status, code, fields} = error;
      const response = buildResponse(status, {code, detail: code, fields});
      throw new AxiosError(code, 'ERR_BAD_REQUEST', config, null, response);
    }
  };

  return {
    adapter,
    clock,
    /** A later handler replaces an earlier one of the same route. */
    handle<M extends Method, P extends Path<M>>(
      method: M,
      path: P,
      handler: (
        input: HandlerInput<RequestBody<M, P>>,
      ) => ResponseBody<M, P> | Promise<ResponseBody<M, P>>,
    ): void {
      routes.unshift({method, path, handler});
    },
    failNext<M extends Method>(
      method: M,
      path: Path<M>,
      ...failures: Failure[]
    ): void {
      scriptedFailures.set(`${method} ${path}`, failures);
    },
    getRequests<M extends Method>(method: M, path: Path<M>): RecordedRequest[] {
      return requests.filter(
        item => item.method === method && item.path === path,
      );
    },
  };
}

export function buildPage<Item>(items: Item[]): {
  items: Item[];
  nextCursor: null;
} {
  return {items, nextCursor: null};
}

export function getRecord<Item extends {id: string}>(
  records: Item[],
  id: string | undefined,
): Item {
  const record = records.find(item => item.id === id);
  if (!record) {
    throw new Refusal(404, 'not_found');
  }
  return record;
}

export function buildFieldRefusal(field: string, code: string): Refusal {
  return new Refusal(422, 'validation_failed', [{field, code}]);
}
