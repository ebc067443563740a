import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { serve } from '@hono/node-server';

/** Longer than the 60 s idle timeout of common load balancers, so that the balancer closes a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

type Application = Pick<Parameters<typeof serve>[0], 'fetch'>;

export type Listener = {
  url: string;
  /** Stops accepting connections, and waits up to DRAIN_TIMEOUT_MS for requests in progress. */
  close(): Promise<void>;
};

export async function startListener(
  app: Application,
  { host, port }: { host: string; port: number },
): Promise<Listener> {
  const server = serve({ fetch: app.fetch, hostname: host, port }) as Server;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(server, 'listening');
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // server.close() ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
