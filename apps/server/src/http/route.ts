import type { z } from 'zod';
import type { AccountSession, ParticipantSession } from '../features/auth/sessions';
import type { Services } from '../services';

type SessionByAccess = {
  public: undefined;
  /** Any signed-in account. */
  account: AccountSession;
  /** An account that has joined; any other gets 409 `consentRequired`. */
  participant: ParticipantSession;
  /** As `participant`, but the session may have expired. */
  participantEvenIfExpired: ParticipantSession;
};

export type Access = keyof SessionByAccess;

type RouteRequest<RouteAccess extends Access, Body, Query, Params> = {
  session: SessionByAccess[RouteAccess];
  body: Body;
  query: Query;
  params: Params;
  getClientAddress(): string;
};

type RouteDefinition<RouteAccess extends Access, Body, Query, Params, Result> = {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI form, such as `/consents/{consentId}/pdf`. */
  path: string;
  summary: string;
  access: RouteAccess;
  body?: z.ZodType<Body>;
  query?: z.ZodObject & z.ZodType<Query>;
  params?: z.ZodObject & z.ZodType<Params>;
  /** Defaults to 16 KiB. */
  maximumBodyByteCount?: number;
  /** Defaults to 200. */
  status?: 200 | 202;
  /** The schema of a JSON result, or the media type of the `Response` that `handle` returns. */
  response: z.ZodType<Result> | string;
  handle(
    request: RouteRequest<RouteAccess, Body, Query, Params>,
    services: Services,
  ): Promise<NoInfer<Result> | Response>;
};

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** Declares a route. Its schemas validate the request, type `handle`, and generate `/openapi.json`. */
export function defineRoute<RouteAccess extends Access, Body, Query, Params, Result>(
  definition: RouteDefinition<RouteAccess, Body, Query, Params, Result>,
): Route {
  return definition;
}
