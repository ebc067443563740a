import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { serve } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

export const EXPORT_DIRECTORY = path.resolve('artifacts/preview');

/** The export names the API by path, so one export works with a server on any port. */
export const API_PATH = '/api';

export function exportPreview(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY], {
    cwd: 'apps/preview',
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Serves the export, and the API under `API_PATH`. */
export async function servePreview(
  fetchFromApi: (request: Request) => Response | Promise<Response>,
): Promise<{ url: string; stop(): void }> {
  const app = new Hono()
    .mount(API_PATH, fetchFromApi, { optionHandler: () => [] })
    .use(serveStatic({ root: EXPORT_DIRECTORY }));
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0, overrideGlobalObjects: false }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
