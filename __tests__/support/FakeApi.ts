import { createPage } from './records';

type Handler = (request: Request) => Response | Promise<Response>;

export function respondWith(body: unknown, status = 200): Response {
  return new Response(JSON.stringify(body), { status });
}

export function respondWithError(code: string, status: number): Response {
  return respondWith({ code, message: '' }, status);
}

/** Replaces the global fetch. A route with no handler answers with an empty list. */
export class FakeApi {
  connection: 'online' | 'offline' | 'stalled' = 'online';
  /** The requests that arrived. A route is written as "GET /jobs". */
  readonly requests: { route: string; token: string | undefined }[] = [];
  private readonly handlers = new Map<string, Handler>();

  constructor() {
    Object.assign(globalThis, { fetch: this.fetch });
    this.handle('GET /settings', () => respondWith({ language: 'en' }));
  }

  handle(route: string, handler: Handler): void {
    this.handlers.set(route, handler);
  }

  countRequests(route: string): number {
    return this.requests.filter((request) => request.route === route).length;
  }

  private readonly fetch = async (request: Request, { signal }: RequestInit) => {
    const aborted = new Promise<never>((_resolve, reject) =>
      signal?.addEventListener('abort', reject),
    );
    if (this.connection === 'stalled') return aborted;
    aborted.catch(() => undefined);
    if (this.connection === 'offline') throw new TypeError('Network request failed');

    const route = `${request.method} ${new URL(request.url).pathname}`;
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    this.requests.push({ route, token });
    const handler = this.handlers.get(route) ?? (() => respondWith(createPage([])));
    return Promise.race([handler(request), aborted]);
  };
}
