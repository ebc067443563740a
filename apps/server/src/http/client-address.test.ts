import { Hono } from 'hono';
import { consumeRateLimit, RATE_LIMITS } from '../features/auth/rate-limits';
import { buildEmail } from '../testing/enroll-participant';
import { startTestServer } from '../testing/test-server';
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

describe('behind one proxy', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer({ environment: { TRUSTED_PROXY_COUNT: '1' } });
  });
  afterAll(() => server.stop());

  test.each([
    ['passwordFailuresPerClient', '/auth/login', 401],
    ['codeMailsPerClient', '/auth/code/request', 202],
  ])('%s limits one client and not the others', async (limitName, path, otherStatus) => {
    const body = { email: buildEmail(), password: 'wrong', purpose: 'signIn' };
    const sendFrom = async (address) =>
      (await server.request('POST', path, { body, headers: { 'x-forwarded-for': address } })).status;
    await Promise.all(
      Array.from({ length: RATE_LIMITS[limitName].points }, () => consumeRateLimit(server, limitName, '192.0.2.1')),
    );

    expect([await sendFrom('192.0.2.1'), await sendFrom('192.0.2.2')]).toEqual([429, otherStatus]);
  });
});
