import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import type { Network } from './network';

export type ExpoProcess = {
  url: string;
  /** Resolves when Metro accepts connections. */
  ready: Promise<void>;
  /** Resolves, with a description, when the process ends. */
  exited: Promise<string>;
  stop(): Promise<void>;
};

type ExpoOptions = {
  workspace: string;
  target: '--dev-client' | '--web';
  port: number;
  network: Network;
  apiUrl: string;
};

const READY_PATTERN = /Waiting on /;

/** Runs `expo start` in `apps/<workspace>`, and prints its output under the workspace's name. */
export function startExpo({ workspace, target, port, network, apiUrl }: ExpoOptions): ExpoProcess {
  const directory = resolve('apps', workspace);
  const expoPath = createRequire(resolve(directory, 'package.json')).resolve('expo/bin/cli');
  const args = ['start', target, '--host', network.expoHost, '--port', String(port)];
  const child = spawn(process.execPath, [expoPath, ...args], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });

  const ready = new Promise<void>((resolveReady) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        if (line.trim() !== '') console.log(`[${workspace}] ${line}`);
        if (READY_PATTERN.test(line)) resolveReady();
      });
    }
  });
  const exited = once(child, 'exit').then(
    ([code, signal]) => `Metro in apps/${workspace} ended with ${signal ?? `code ${code}`}`,
  );
  return {
    url: `http://${network.publicAddress}:${port}`,
    ready,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
