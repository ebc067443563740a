import { Hono } from 'hono';
import { getClientAddress } from './client-address';

test.each([
  [0, '192.0.2.1', '10.0.0.1'],
  [1, '192.0.2.1', '192.0.2.1'],
  [1, '198.51.100.9, 192.0.2.1', '192.0.2.1'],
  [2, '198.51.100.9, 192.0.2.1, 10.0.0.2', '192.0.2.1'],
  [2, '192.0.2.1', '10.0.0.1'],
])('behind %i proxies, X-Forwarded-For "%s" gives %s', async (trustedProxyCount, forwardedFor, expectedAddress) => {
  const app = new Hono().get('/', (context) => context.text(getClientAddress(context, trustedProxyCount)));
  const bindings = { incoming: { socket: { remoteAddress: '10.0.0.1' } } };

  const response = await app.request('/', { headers: { 'x-forwarded-for': forwardedFor } }, bindings);

  expect(await response.text()).toBe(expectedAddress);
});
