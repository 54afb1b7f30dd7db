import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { ErrorParams } from '@/lib/api/ApiError';
import type { BodyOf, Method, Page, PathOf, QueryOf, ResponseOf, RouteOf } from '@/lib/api/types';

/** Thrown by a handler to answer in the API's error format. */
export class MemoryApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly params: ErrorParams;

  constructor(status: number, code: string, params: ErrorParams = {}) {
    super(`The in-memory API refused the request with ${status} ${code}.`);
    this.status = status;
    this.code = code;
    this.params = params;
  }
}

interface MemoryRequest<Path = unknown, Query = unknown, Body = unknown> {
  method: string;
  url: string;
  path: Path;
  query: Query;
  body: Body;
  token: string | undefined;
}

type Handler<R extends RouteOf<M>, M extends Method> = (
  request: MemoryRequest<PathOf<R, M>, QueryOf<R, M>, BodyOf<R, M>>,
) => ResponseOf<R, M> extends undefined ? unknown : ResponseOf<R, M> | Promise<ResponseOf<R, M>>;

interface Route {
  method: Method;
  pattern: RegExp;
  parameterCount: number;
  handler: (request: never) => unknown;
}

export interface MemoryApi {
  /** Sets a route's handler. A later handler of the same route replaces the earlier one. */
  on<M extends Method, R extends RouteOf<M>>(method: M, route: R, handler: Handler<R, M>): void;
  /** Every request that reached the API, in order. */
  requests: MemoryRequest[];
  /** False fails every request as a lost connection does. */
  isReachable: boolean;
  adapter: AxiosAdapter;
}

function parseRequest(config: InternalAxiosRequestConfig, route?: Route): MemoryRequest {
  const url = config.url ?? '';
  const pathEntries = Object.entries(route?.pattern.exec(url)?.groups ?? {});
  return {
    method: config.method ?? 'get',
    url,
    path: Object.fromEntries(pathEntries.map(([name, text]) => [name, decodeURIComponent(text)])),
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** An API that lives in memory, typed from the generated schema. It repeats no server rule. */
export function createMemoryApi(): MemoryApi {
  const routes: Route[] = [];

  const api: MemoryApi = {
    requests: [],
    isReachable: true,

    on(method, route, handler) {
      const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
      routes.unshift({ method, pattern, handler, parameterCount: route.split('{').length });
      // As in Flask, /parks/pins wins over /parks/{id}.
      routes.sort((first, second) => first.parameterCount - second.parameterCount);
    },

    async adapter(config) {
      if (!api.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      const route = routes.find(
        ({ method, pattern }) => method === config.method && pattern.test(config.url ?? ''),
      );
      const request = parseRequest(config, route);
      api.requests.push(request);
      const response = { config, statusText: '', headers: {} };
      try {
        if (!route) throw new MemoryApiError(404, 'not_found');
        const result = await route.handler(request as never);
        // Serializing keeps the app's cache from sharing objects with the stored records.
        const data = config.responseType === 'arraybuffer' ? result : JSON.stringify(result);
        return { ...response, status: 200, data };
      } catch (error) {
        if (!(error instanceof MemoryApiError)) throw error;
        const { status, code, message, params } = error;
        const data = { code, message, params };
        throw new AxiosError(message, undefined, config, undefined, { ...response, status, data });
      }
    },
  };
  return api;
}

/** Cuts one page out of `items`, with the offset as the cursor. */
export function createPage<Item>(
  items: Item[],
  { cursor, limit }: { cursor?: string | null; limit?: number } = {},
): Required<Page<Item>> {
  const start = Number(cursor ?? 0);
  const end = start + (limit ?? 20);
  return { items: items.slice(start, end), nextCursor: end < items.length ? String(end) : null };
}
