import { destination, pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config';

export type { Logger };

/** Omits `message` and `detail`, in which PostgreSQL and SMTP servers quote addresses and participants' values. */
function serializeError(error: Error & { code?: unknown; constraint?: unknown }): object {
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1) ?? [];
  return {
    type: error.name,
    code: error.code,
    constraint: error.constraint,
    frames: frames.map((line) => line.trim()),
  };
}

export function createLogger(
  level: Config['logLevel'],
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  // Without a `msg` argument, pino copies `err.message` into the line, so every call passes its own message.
  return pino({ level, serializers: { err: serializeError } }, stream);
}
