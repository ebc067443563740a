type RequestOptions = { body?: unknown; sessionToken?: string; headers?: Record<string, string> };

/** `body` is the parsed value of a JSON response, and a Buffer otherwise. */
// eslint-disable-next-line @typescript-eslint/no-explicit-any
export type TestResponse = { status: number; headers: Headers; body: any };

export type Requester = (method: string, path: string, options?: RequestOptions) => Promise<TestResponse>;

export function createRequester(send: (path: string, init: RequestInit) => Promise<Response>): Requester {
  return async (method, path, { body, sessionToken, headers } = {}) => {
    const response = await send(path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(sessionToken !== undefined && { authorization: `Bearer ${sessionToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes.toString()) : bytes };
  };
}
