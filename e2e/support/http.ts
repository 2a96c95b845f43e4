export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export class JsonClient {
  constructor(
    private readonly baseUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  fetchResponse(method: Method, path: string, body?: unknown) {
    return fetch(this.baseUrl + path, {
      method,
      // A reused connection can be closed by the server while a request is on its way.
      headers: { 'Content-Type': 'application/json', Connection: 'close', ...this.headers },
      body: JSON.stringify(body),
    });
  }

  /** Returns the parsed body, and throws on an error status. */
  async request<Result = unknown>(method: Method, path: string, body?: unknown): Promise<Result> {
    const response = await this.fetchResponse(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
