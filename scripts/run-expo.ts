import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs the Expo CLI as a production build does, without a network. */
export function runExpo(commandArguments: string[], projectDirectory: string): void {
  execFileSync(path.resolve('node_modules/.bin/expo'), commandArguments, {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APP_VARIANT: 'production',
      EXPO_PUBLIC_API_URL: 'https://daymark.example.org',
    },
  });
}
