import { errorResponseSchema } from '@daymark/contracts';
import type { HttpBindings } from '@hono/node-server';
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { authenticateSession, type AccountSession } from '../features/auth/sessions';
import type { Services } from '../services';
import { ApiError } from './api-error';
import { getClientAddress } from './client-address';
import type { Route } from './route';

const DEFAULT_MAXIMUM_BODY_BYTE_COUNT = 16 * 1024;

export type AppEnvironment = { Bindings: Partial<HttpBindings>; Variables: { session?: AccountSession } };

function limitBody(maximumByteCount: number): MiddlewareHandler {
  const refuseBody = (): never => {
    throw new ApiError('payloadTooLarge', `body: must be at most ${maximumByteCount} bytes`);
  };
  const limitStreamedBody = bodyLimit({ maxSize: maximumByteCount, onError: refuseBody });
  // bodyLimit turns every body into a web stream, which is slow and only needed when the length is undeclared.
  return (context, next) => {
    const contentLength = context.req.header('content-length');
    if (contentLength === undefined) return limitStreamedBody(context, next);
    return Number(contentLength) > maximumByteCount ? refuseBody() : next();
  };
}

function requireSession({ access }: Route, services: Services): MiddlewareHandler<AppEnvironment> {
  return async (context, next) => {
    const sessionToken = context.req.header('authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (sessionToken === undefined) throw new ApiError('sessionInvalid');
    const session = await authenticateSession(services, sessionToken, {
      allowsExpired: access === 'participantEvenIfExpired',
    });
    if (access !== 'account' && session.participantId === null) throw new ApiError('consentRequired');
    context.set('session', session);
    await next();
  };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, summary, body, query, params, response } = route;
  const content = typeof response === 'string' ? { [response]: {} } : { 'application/json': { schema: response } };
  return {
    method,
    path,
    summary,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: { query, params, body: body && { required: true, content: { 'application/json': { schema: body } } } },
    responses: {
      [route.status ?? 200]: { description: 'Success', content },
      default: { description: 'Failure', content: { 'application/json': { schema: errorResponseSchema } } },
    },
  };
}

/** The session is checked first, so that an anonymous client cannot make the server read a large body. */
export function registerRoute(app: OpenAPIHono<AppEnvironment>, route: Route, services: Services): void {
  const middleware = [
    ...(route.access === 'public' ? [] : [requireSession(route, services)]),
    ...(route.body ? [limitBody(route.maximumBodyByteCount ?? DEFAULT_MAXIMUM_BODY_BYTE_COUNT)] : []),
  ];
  const handleRequest = async (context: Context<AppEnvironment>): Promise<Response> => {
    const getValidated = (target: 'json' | 'query' | 'param'): unknown => context.req.valid(target as never);
    const request = {
      session: context.get('session'),
      body: getValidated('json'),
      query: getValidated('query'),
      params: getValidated('param'),
      getClientAddress: () => getClientAddress(context, services.config.trustedProxyCount),
    };
    const result = await route.handle(request, services);
    if (typeof route.response !== 'string') return context.json(result, route.status);
    // newResponse adds the headers that middleware has set.
    return context.newResponse((result as Response).body, result as Response);
  };
  // defineRoute has already checked the handler against the schemas, which `Route` erases.
  app.openapi({ ...describeRoute(route), middleware }, handleRequest as never);
}
