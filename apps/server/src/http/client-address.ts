import type { Context } from 'hono';

/**
 * Each trusted proxy appends its peer to X-Forwarded-For, so the client is `trustedProxyCount` entries before the
 * socket's peer. Earlier entries were sent by the client and are ignored.
 */
export function getClientAddress(context: Context, trustedProxyCount: number): string {
  const peerAddress: string = context.env?.incoming?.socket.remoteAddress ?? 'in-process';
  const forwardedAddresses = context.req.header('x-forwarded-for')?.split(',') ?? [];
  return ([...forwardedAddresses, peerAddress].at(-1 - trustedProxyCount) ?? peerAddress).trim();
}
