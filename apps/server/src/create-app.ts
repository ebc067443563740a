import { OpenAPIHono } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import { FEATURES } from './features';
import { ApiError, describeValidationError } from './http/api-error';
import { registerRoute, type AppEnvironment } from './http/register-route';
import type { Logger } from './logger';
import type { Services } from './services';

export type App = OpenAPIHono<AppEnvironment>;

/** Logs the route's pattern and never its URL, which can hold ids and search terms. */
function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTimeMs = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTimeMs);
    const { method } = context.req;
    logger.info({ method, route: routePath(context, -1), status: context.res.status, durationMs }, 'request');
  };
}

const setSecurityHeaders: MiddlewareHandler = (context, next) => {
  context.header('Cache-Control', 'no-store');
  context.header('X-Content-Type-Options', 'nosniff');
  return next();
};

function toApiError(error: Error, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // Hono throws these for malformed JSON and for another media type.
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError('invalidRequest', 'body: must be valid JSON, sent as application/json');
  }
  logger.error({ err: error }, 'request failed');
  return new ApiError('internalError');
}

function sendError(context: Context, error: ApiError): Response {
  if (error.retryAfterSeconds !== undefined) context.header('Retry-After', String(error.retryAfterSeconds));
  return context.json({ error: error.toDetail() }, error.status);
}

/** `middleware` runs before every route; the development entry passes CORS for the preview. */
export function createApp(services: Services, middleware: MiddlewareHandler[] = []): App {
  const app: App = new OpenAPIHono({
    defaultHook(result) {
      if (!result.success) throw new ApiError('invalidRequest', describeValidationError(result.error, 'body'));
    },
  });
  app.use(logRequests(services.logger), setSecurityHeaders, ...middleware);
  app.onError((error, context) => sendError(context, toApiError(error, services.logger)));
  app.notFound((context) => sendError(context, new ApiError('notFound')));

  for (const route of FEATURES.flatMap((feature) => feature.routes)) registerRoute(app, route, services);

  app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  let document: object | undefined;
  app.get('/openapi.json', (context) => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Daymark API', version: '1' },
      servers: [{ url: services.config.publicUrl }],
    });
    return context.json(document);
  });
  return app;
}
