import { z } from 'zod';
import { ApiError } from '../../http/api-error';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';

const statusSchema = z.object({ status: z.literal('ok') });

const livenessRoute = defineRoute({
  method: 'get',
  path: '/health',
  summary: 'Report that the process is running',
  access: 'public',
  response: statusSchema,
  handle: async () => ({ status: 'ok' as const }),
});

const readinessRoute = defineRoute({
  method: 'get',
  path: '/ready',
  summary: 'Report whether the process can reach its database',
  access: 'public',
  response: statusSchema,
  async handle(_request, { database, logger }) {
    await database.pool.query('select 1').catch((error: unknown) => {
      logger.warn({ err: error }, 'readiness check failed');
      throw new ApiError('serviceUnavailable');
    });
    return { status: 'ok' as const };
  },
});

export const statusFeature: Feature = { routes: [livenessRoute, readinessRoute], jobs: [] };
