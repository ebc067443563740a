import { errorResponseSchema } from '@daymark/contracts';
import type { z } from 'zod';
import type { DataPlatform } from '../../platform/ports/platform';
import { ApiError, NetworkError } from './api-errors';

const BASE_TIMEOUT_MS = 20_000;
/** A request body extends the timeout by its transfer time at this rate (80 kbit/s). */
const MINIMUM_UPLOAD_BYTES_PER_MS = 10;

/** Every method rejects with ApiError or NetworkError. `path` starts with "/". */
export type ApiClient = {
  get<Result>(path: string, responseSchema: z.ZodType<Result>, options?: { timeoutMs: number }): Promise<Result>;
  post<Result>(path: string, body: unknown, responseSchema: z.ZodType<Result>): Promise<Result>;
  getPdf(path: string): Promise<Uint8Array>;
};

type ApiClientOptions = { sessionToken?: string; onError?(error: ApiError): void };
type ApiRequest<Result> = {
  path: string;
  body?: string;
  timeoutMs?: number;
  readResponse(response: Response): Promise<Result>;
};

async function readPdf(response: Response): Promise<Uint8Array> {
  const contentType = response.headers.get('content-type');
  if (contentType !== 'application/pdf') throw new Error(`content-type is ${contentType}; expected application/pdf`);
  return new Uint8Array(await response.arrayBuffer());
}

export function createApiClient(
  platform: Pick<DataPlatform, 'apiUrl' | 'fetch' | 'clock'>,
  { sessionToken, onError }: ApiClientOptions = {},
): ApiClient {
  async function fetchResult<Result>(
    { path, body, readResponse }: ApiRequest<Result>,
    signal: AbortSignal,
  ): Promise<Result> {
    const response = await platform.fetch(platform.apiUrl + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(sessionToken && { authorization: `Bearer ${sessionToken}` }),
      },
      body,
      signal,
    });
    if (response.ok) return readResponse(response);
    throw new ApiError(errorResponseSchema.parse(await response.json()).error);
  }

  async function sendRequest<Result>(request: ApiRequest<Result>): Promise<Result> {
    const controller = new AbortController();
    const timeoutMs = request.timeoutMs ?? BASE_TIMEOUT_MS + (request.body?.length ?? 0) / MINIMUM_UPLOAD_BYTES_PER_MS;
    const cancelTimeout = platform.clock.schedule(() => controller.abort(), timeoutMs);
    const timeout = new Promise<never>((_resolve, reject) => {
      controller.signal.addEventListener('abort', () => reject(new Error(`No response within ${timeoutMs} ms`)));
    });
    try {
      return await Promise.race([fetchResult(request, controller.signal), timeout]);
    } catch (error) {
      if (!(error instanceof ApiError)) throw new NetworkError('No valid response from the server', { cause: error });
      onError?.(error);
      throw error;
    } finally {
      cancelTimeout();
    }
  }

  return {
    get: (path, schema, options) =>
      sendRequest({ path, ...options, readResponse: async (response) => schema.parse(await response.json()) }),
    post: (path, body, schema) =>
      sendRequest({
        path,
        body: JSON.stringify(body),
        readResponse: async (response) => schema.parse(await response.json()),
      }),
    getPdf: (path) => sendRequest({ path, readResponse: readPdf }),
  };
}
