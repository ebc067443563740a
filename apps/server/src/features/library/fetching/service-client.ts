const REQUEST_TIMEOUT_MS = 60_000;
const RETRY_DELAYS_MS = [2_000, 10_000, 60_000];

export type Timer = { getTimeMs(): number; wait(durationMs: number): Promise<void> };

type ServiceOptions = { baseUrl: string; minimumIntervalMs: number; timer: Timer };

/** Returns the body of a GET request to `path`, below the service's base URL. */
export type ServiceClient = (path: string, parameters: Record<string, string | number | undefined>) => Promise<string>;

type Attempt = { body: string } | { failure: string; isTransient: boolean; retryAfterMs: number };

async function attemptRequest(url: URL): Promise<Attempt> {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    const body = await response.text();
    if (response.ok) return { body };
    return {
      failure: `status ${response.status}`,
      isTransient: response.status === 429 || response.status >= 500,
      retryAfterMs: (Number(response.headers.get('retry-after')) || 0) * 1000,
    };
  } catch (error) {
    const { message, cause } = error as Error & { cause?: { code?: string } };
    return { failure: cause?.code ?? message, isTransient: true, retryAfterMs: 0 };
  }
}

/** Spaces requests by `minimumIntervalMs`, and retries network errors, 429 and 5xx. Use it for one request at a time. */
export function createServiceClient({ baseUrl, minimumIntervalMs, timer }: ServiceOptions): ServiceClient {
  let nextRequestTimeMs = 0;
  return async (path, parameters) => {
    const url = new URL(path, baseUrl);
    for (const [name, value] of Object.entries(parameters)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    for (let retryCount = 0; ; retryCount++) {
      await timer.wait(Math.max(0, nextRequestTimeMs - timer.getTimeMs()));
      nextRequestTimeMs = timer.getTimeMs() + minimumIntervalMs;
      const attempt = await attemptRequest(url);
      if ('body' in attempt) return attempt.body;
      const retryDelayMs = RETRY_DELAYS_MS[retryCount];
      // The message leaves out the query string, which can hold an API key.
      if (!attempt.isTransient || !retryDelayMs)
        throw new Error(`GET ${url.origin}${url.pathname}: ${attempt.failure}`);
      await timer.wait(Math.max(retryDelayMs, attempt.retryAfterMs));
    }
  };
}
