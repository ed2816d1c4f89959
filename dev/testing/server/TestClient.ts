export interface TestResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for other content. */
  body: Body;
}

/** Calls the API over HTTP. It resolves every status, so that tests can assert on errors. */
export class TestClient {
  constructor(
    readonly baseUrl: string,
    readonly accessToken: string | null = null,
  ) {}

  /** Sends `body` as multipart when it is FormData, and otherwise as JSON. */
  async sendRequest<Body = unknown>(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<TestResponse<Body>> {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {
        ...(this.accessToken && { authorization: `Bearer ${this.accessToken}` }),
        ...(isJsonRequest && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const content = Buffer.from(await response.arrayBuffer());
    const isJsonResponse =
      content.length > 0 && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: (isJsonResponse ? JSON.parse(content.toString()) : content) as Body,
    };
  }

  get<Body = unknown>(path: string): Promise<TestResponse<Body>> {
    return this.sendRequest('GET', path);
  }

  post<Body = unknown>(path: string, body?: unknown): Promise<TestResponse<Body>> {
    return this.sendRequest('POST', path, body);
  }

  patch<Body = unknown>(path: string, body: unknown): Promise<TestResponse<Body>> {
    return this.sendRequest('PATCH', path, body);
  }

  delete<Body = unknown>(path: string): Promise<TestResponse<Body>> {
    return this.sendRequest('DELETE', path);
  }
}

/** For the requests that arrange a test: resolves the body, or throws on an error status. */
export async function requireSuccess<Body>(request: Promise<TestResponse<Body>>): Promise<Body> {
  const { status, body } = await request;
  if (status >= 300) {
    throw new Error(`Expected a 2xx status, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
