import {
  AxiosError,
  CanceledError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

export interface RecordedRequest {
  params: Record<string, string>;
  query: InternalAxiosRequestConfig['params'];
  body: InternalAxiosRequestConfig['data'];
}

type RequestHandler = (request: RecordedRequest) => unknown;

class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly body: unknown,
    readonly headers: Record<string, string>,
  ) {
    super(`HTTP ${status}`);
  }
}

interface ErrorDetails {
  fields?: Record<string, string>;
  retryAfterSec?: number;
}

/** A handler throws this to answer with an error. */
export function createApiError(
  status: number,
  code: string,
  message: string,
  { fields, retryAfterSec }: ErrorDetails = {},
): Error {
  return new HttpError(
    status,
    { code, message, fields },
    retryAfterSec ? { 'retry-after': `${retryAfterSec}` } : {},
  );
}

/** `route` has the form `GET /devices/:serial`. */
function matchRoute(
  route: string,
  config: InternalAxiosRequestConfig,
): RecordedRequest | undefined {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${config.method?.toUpperCase()} ${config.url}`);
  const body = config.data && JSON.parse(config.data);
  return match ? { params: { ...match.groups }, query: config.params ?? {}, body } : undefined;
}

/** Answers axios requests in memory, so that Jest's fake timers control timeouts. */
export class FakeHttpServer {
  protected isReachable = true;
  private readonly handlers = new Map<string, RequestHandler>();
  private readonly requests: InternalAxiosRequestConfig[] = [];

  handle(route: string, handler: RequestHandler): void {
    this.handlers.delete(route);
    this.handlers.set(route, handler);
  }

  /** Computes each response at once, but delivers it only when the returned function is called. */
  delayResponses(route: string): () => void {
    const handler = this.handlers.get(route) as RequestHandler;
    const deliveries: (() => void)[] = [];
    this.handle(route, (request) => {
      const data = JSON.parse(JSON.stringify(handler(request)));
      return new Promise((resolve) => deliveries.push(() => resolve(data)));
    });
    return () => {
      this.handle(route, handler);
      deliveries.forEach((deliver) => deliver());
    };
  }

  getRequests(route: string): RecordedRequest[] {
    return this.requests.flatMap((config) => matchRoute(route, config) ?? []);
  }

  getAuthorizationHeaders(route: string): unknown[] {
    return this.requests
      .filter((config) => matchRoute(route, config))
      .map((config) => config.headers.Authorization);
  }

  readonly axiosAdapter = (config: InternalAxiosRequestConfig): Promise<AxiosResponse> => {
    if (!this.isReachable) {
      return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
    }
    this.requests.push(config);
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<AxiosResponse>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config)),
        config.timeout,
      );
      config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
      this.createResponse(config).then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  };

  private async createResponse(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    try {
      const data = JSON.stringify(await this.runHandler(config)) ?? '';
      return { status: 200, statusText: '', data, headers: {}, config };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, body, headers } = error;
      const response = { status, statusText: '', data: JSON.stringify(body), headers, config };
      throw new AxiosError(error.message, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
    }
  }

  private runHandler(config: InternalAxiosRequestConfig): unknown {
    for (const [route, handler] of [...this.handlers].reverse()) {
      const request = matchRoute(route, config);
      if (request) {
        return handler(request);
      }
    }
    throw createApiError(404, 'notFound', `No handler for ${config.method} ${config.url}`);
  }
}
