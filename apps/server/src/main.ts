import { once } from 'node:events';
import { parseConfig } from './config';
import { startServer } from './start-server';

try {
  const server = await startServer(parseConfig(process.env));
  const stopSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  server.services.logger.info({ url: server.url }, 'listening');
  await stopSignal;
  await server.stop();
  server.services.logger.info('stopped');
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
