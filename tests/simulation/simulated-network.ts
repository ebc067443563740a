import type { RequestInterceptor } from '../../apps/mobile/src/platform/fakes/network';
import type { TestServer } from '../../apps/server/src/testing/test-server';
import type { RequestFault } from './history';

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

export type ServerLink = ReturnType<typeof createServerLink>;

/** Passes requests to the real server one at a time, so that a seed reproduces a history. */
export function createServerLink(server: TestServer) {
  let lastRequest: Promise<unknown> = Promise.resolve();

  async function sendRequest(url: string, init: RequestInit) {
    const response = await server.app.request(url, { ...init, signal: undefined });
    return new Response(await response.text(), response);
  }

  return {
    fetch(url: string, init: RequestInit) {
      const response = lastRequest.then(() => sendRequest(url, init));
      lastRequest = response;
      return response;
    },
    /** Resolves when the phones have nothing left to do until time passes or a delayed response arrives. */
    async waitUntilIdle() {
      let awaitedRequest;
      while (awaitedRequest !== lastRequest) {
        awaitedRequest = lastRequest;
        await awaitedRequest;
        await flushPromises();
        await flushPromises();
      }
    },
  };
}

const buildErrorResponse = (status: number, code: string) =>
  Response.json({ error: { code, message: code } }, { status });

/** Applies faults to the coming requests of one phone. */
export function createFaultInjector() {
  let comingFaults: (RequestFault | undefined)[] = [];
  const delayedDeliveries: (() => void)[] = [];

  const deliverDelayedResponses = () => delayedDeliveries.splice(0).forEach((deliver) => deliver());

  const interceptor: RequestInterceptor = async (_request, forward) => {
    switch (comingFaults.shift()) {
      case undefined:
        return forward();
      case 'lostRequest':
        throw new TypeError('Network request failed');
      case 'lostResponse':
        await forward();
        throw new TypeError('Network request failed');
      case 'delayedResponse': {
        const response = await forward();
        return new Promise((resolve) => delayedDeliveries.push(() => resolve(response)));
      }
      case 'status500':
        return buildErrorResponse(500, 'internalError');
      case 'status429':
        return buildErrorResponse(429, 'rateLimited');
      case 'proxy401':
        return new Response('Unauthorized', { status: 401 });
      case 'captivePortal':
        return new Response('<html>Sign in to this network</html>');
    }
  };

  return {
    interceptor,
    failRequest(fault: RequestFault, precedingRequestCount: number) {
      comingFaults[precedingRequestCount] = fault;
    },
    deliverDelayedResponses,
    clearDelays() {
      comingFaults = comingFaults.map((fault) => (fault === 'delayedResponse' ? undefined : fault));
      deliverDelayedResponses();
    },
    clearFaults() {
      comingFaults = [];
    },
  };
}
