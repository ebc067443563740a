import { errorResponseSchema } from '@daymark/contracts';
import fc from 'fast-check';
import { FEATURES } from '../features';
import { hashPassword } from '../features/auth/passwords';
import { buildConsentRequest } from '../testing/build-consent';
import { buildEmail, enrollParticipant } from '../testing/enroll-participant';
import {
  getPropertyParameters,
  listJsonPaths,
  malformedJsonArbitrary,
  replaceJsonValue,
} from '../testing/malformed-json';
import { buildSurveyRecord } from '../testing/test-records';
import { startTestServer, TEST_START_TIME, type TestServer } from '../testing/test-server';

const PASSWORD = 'a long enough password';
const reauthentication = { password: PASSWORD };
const SIGNATURE = {
  method: 'drawn',
  strokes: [
    [
      [10, 10],
      [120, 60],
      [240, 15],
    ],
  ],
};

/** A valid body for each route that takes one. Each property replaces one of its fields. */
const BODY_BUILDERS = {
  'post /auth/signup': () => ({ email: buildEmail(), password: PASSWORD }),
  'post /auth/login': ({ email }) => ({ email, password: PASSWORD }),
  'post /auth/code/request': ({ email }) => ({ email, purpose: 'signIn' }),
  'post /auth/code/verify': () => ({ challengeId: 'challenge', code: '123456', newPassword: PASSWORD }),
  'post /account/password': () => ({ reauthentication, newPassword: PASSWORD }),
  'post /account/email/request': () => ({ reauthentication, newEmail: buildEmail() }),
  'post /account/email/verify': () => ({ challengeId: 'challenge', code: '123456' }),
  'post /account/deletion': () => ({ reauthentication }),
  'post /consent': () => buildConsentRequest(server, { studyId: 'heat', signature: SIGNATURE }),
  'post /withdrawal': ({ consentId }) => ({ consentId, requestedAt: TEST_START_TIME, records: [buildSurveyRecord()] }),
  'post /sync': () => ({ records: [buildSurveyRecord()] }),
};

// test.each needs its cases before the server starts; the first test checks them against /openapi.json.
const ROUTES = FEATURES.flatMap(({ routes }) => routes).map((route) => ({
  ...route,
  name: `${route.method} ${route.path}`,
}));
const BODY_ROUTES = ROUTES.filter(({ body }) => body);
const PARAMETER_ROUTES = ROUTES.filter(({ query, params }) => query || params);

let server: TestServer;
let openApiPaths;
let passwordHash;

beforeAll(async () => {
  server = await startTestServer();
  openApiPaths = (await server.request('GET', '/openapi.json')).body.paths;
  passwordHash = await hashPassword(PASSWORD);
});
afterAll(() => server.stop());

/** Rate limits are cleared, since a 429 would keep a request from reaching its handler. */
async function createParticipant() {
  const participant = await enrollParticipant(server);
  await server.database.updateTable('accounts').set({ passwordHash }).where('id', '=', participant.accountId).execute();
  await server.database.deleteFrom('rateLimits').execute();
  return participant;
}

async function sendRequest({ method, path }, { sessionToken }, body?) {
  const response = await server.app.request(path, {
    method,
    body,
    headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
  });
  const error = response.ok ? null : errorResponseSchema.parse(await response.json()).error;
  return { status: response.status, error };
}

test('the routes under test are those of /openapi.json', () => {
  const names = Object.entries(openApiPaths).flatMap(([path, item]) =>
    Object.keys(item).map((method) => `${method} ${path}`),
  );
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(names.sort());
});

describe.each(BODY_ROUTES)('$name', (route) => {
  const buildBody = async (participant) => BODY_BUILDERS[route.name](participant);

  test('has an example body that passes its schema', async () => {
    expect(route.body.safeParse(await buildBody(await createParticipant())).error).toBeUndefined();
  });

  test('answers a malformed field without a server error', async () => {
    const paths = listJsonPaths(await buildBody(await createParticipant()));
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...paths), malformedJsonArbitrary, async (path, value) => {
        const participant = await createParticipant();
        const body = replaceJsonValue(await buildBody(participant), path, value);
        expect((await sendRequest(route, participant, body)).status).toBeLessThan(500);
      }),
      getPropertyParameters(Math.max(15, paths.length)),
    );
  });

  test.each([
    ['an empty body', ''],
    ['truncated JSON', '{"a":'],
    ['bytes that are not UTF-8', new Uint8Array([0xff, 0xfe, 0])],
  ])('refuses %s', async (_name, body) => {
    expect(await sendRequest(route, await createParticipant(), body)).toMatchObject({
      status: 400,
      error: { code: 'invalidRequest', message: expect.stringMatching(/^body: /) },
    });
  });

  test('refuses an oversized body', async () => {
    const body = new Uint8Array((route.maximumBodyByteCount ?? 16 * 1024) + 1);
    expect(await sendRequest(route, await createParticipant(), body)).toMatchObject({
      status: 413,
      error: { code: 'payloadTooLarge', message: expect.stringMatching(/^body: /) },
    });
  });
});

const encodedTextArbitrary = fc.oneof(
  fc.constantFrom(
    '%00',
    'a%00b',
    '%ED%A0%80',
    '%',
    '%FF',
    '-1',
    '1e999',
    '9'.repeat(30),
    'x'.repeat(5000),
    '..%2F..%2Fa',
  ),
  fc.constantFrom("'", '%22', '%5C', '!%26%7C%3A*(', '%20', 'constructor', '__proto__', 'a&a=b'),
  fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent),
);

test.each(PARAMETER_ROUTES)('$name answers a malformed parameter without a server error', async (route) => {
  const participant = await createParticipant();
  const names = openApiPaths[route.path][route.method].parameters.map(({ name }) => name);
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...names), encodedTextArbitrary, async (name, text) => {
      const path = `${route.path.replace(/\{\w+\}/g, () => text)}?${name}=${text}`;
      expect((await sendRequest({ ...route, path }, participant)).status).toBeLessThan(500);
    }),
    getPropertyParameters(40 * names.length),
  );
});

test.each(ROUTES.filter(({ access }) => access !== 'public'))(
  '$name refuses a malformed session token',
  async (route) => {
    await fc.assert(
      fc.asyncProperty(fc.string({ maxLength: 200 }), async (sessionToken) => {
        expect(await sendRequest(route, { sessionToken })).toMatchObject({
          status: 401,
          error: { code: 'sessionInvalid' },
        });
      }),
      getPropertyParameters(5),
    );
  },
);
