import { joinStudy, postConsent } from './testing/build-consent';
import { buildEmail, enrollParticipant } from './testing/enroll-participant';
import { logIn, requestCode, TEST_PASSWORD, verifyCode } from './testing/test-auth';
import { buildRecord, uploadTestRecords } from './testing/test-records';
import { startTestServer, type TestServer } from './testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Every other route of /openapi.json must refuse a request without a session. */
const PUBLIC_ROUTES = [
  'GET /consent-documents/{studyId}',
  'GET /health',
  'GET /privacy',
  'GET /ready',
  'GET /study-content',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/login',
  'POST /auth/signup',
];

async function listOperations() {
  const { body: document } = await server.request('GET', '/openapi.json');
  return Object.entries(document.paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([lowerCaseMethod, { requestBody }]) => {
      const method = lowerCaseMethod.toUpperCase();
      return { method, path, name: `${method} ${path}`, hasBody: requestBody !== undefined };
    }),
  );
}

/** Returns the result of `send` by operation name. */
async function sendToEach(operations, send) {
  const results = {};
  for (const operation of operations) results[operation.name] = await send(operation);
  return results;
}

const expectForEach = (operations, expected) => Object.fromEntries(operations.map(({ name }) => [name, expected]));
const listPrivateOperations = async () => (await listOperations()).filter(({ name }) => !PUBLIC_ROUTES.includes(name));
const listBodyOperations = async () => (await listOperations()).filter(({ hasBody }) => hasBody);

describe('every route', () => {
  test('is in /openapi.json', async () => {
    const documentedNames = (await listOperations()).map(({ name }) => name);

    const servedNames = server.app.routes
      .filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);

    expect(new Set(servedNames)).toEqual(new Set([...documentedNames, ...PUBLIC_ROUTES, 'GET /openapi.json']));
  });

  test.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
  ])('that is not public answers %s with 401', async (_description, sessionToken) => {
    const operations = await listPrivateOperations();

    const results = await sendToEach(operations, async ({ method, path }) => {
      const { status, body } = await server.request(method, path.replace(/{\w+}/g, 'id'), { sessionToken });
      return [status, body.error?.code];
    });

    expect(results).toEqual(expectForEach(operations, [401, 'sessionInvalid']));
  });

  test('with an id in its path answers the owner with 200 and another participant with 404', async () => {
    const owner = await joinStudy(server);
    const stranger = await enrollParticipant(server);
    // A route with a new kind of path parameter fails for the owner until its id is added here.
    const ownerIds = { consentId: (await postConsent(server, owner, { studyId: 'heat' })).body.id };
    await server.runJobs();
    const operations = (await listPrivateOperations()).filter(({ path }) => path.includes('{'));

    const results = await sendToEach(operations, async ({ method, path }) => {
      const ownerPath = path.replace(/{(\w+)}/g, (_match, name) => ownerIds[name]);
      const strangerStatus = (await server.request(method, ownerPath, stranger)).status;
      return { strangerStatus, ownerStatus: (await server.request(method, ownerPath, owner)).status };
    });

    expect(operations).not.toEqual([]);
    expect(results).toEqual(expectForEach(operations, { strangerStatus: 404, ownerStatus: 200 }));
  });

  test.each(
    [
      ['an empty object', '{}', {}, 400, /^(?!body)\w+: /],
      ['null', 'null', {}, 400, /^body: /],
      ['truncated JSON', '{"a":', {}, 400, /^body: /],
      ['another media type', 'a=1', { 'content-type': 'text/plain' }, 400, /^body: /],
      ['a declared length of 1 GB', '{}', { 'content-length': '1000000000' }, 413, /^body: /],
    ].map(([description, body, headers, status, message]) => ({ description, body, headers, status, message })),
  )('with a body answers $description with $status and names the field', async ({ body, headers, status, message }) => {
    const { sessionToken } = await enrollParticipant(server);
    const allHeaders = { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json', ...headers };
    const operations = await listBodyOperations();

    const results = await sendToEach(operations, async ({ method, path }) => {
      const response = await server.app.request(path, { method, body, headers: allHeaders });
      return [response.status, (await response.json()).error?.message];
    });

    expect(results).toEqual(expectForEach(operations, [status, expect.stringMatching(message)]));
  });
});

test('an oversized body without a declared length gets 413', async () => {
  expect((await logIn(server, buildEmail(), 'x'.repeat(20_000))).body.error.code).toBe('payloadTooLarge');
});

test('an unknown path gets the usual error shape', async () => {
  expect((await server.request('GET', '/unknown')).body).toEqual({
    error: { code: 'notFound', message: expect.any(String) },
  });
});

test("a participant's file may not be cached", async () => {
  const participant = await joinStudy(server);

  const { headers } = await server.request('GET', participant.consent.signatureUrl, participant);

  expect(headers.get('cache-control')).toBe('no-store');
});

describe('the log', () => {
  test('holds no address, password, token, answer or search term', async () => {
    const participant = await enrollParticipant(server);
    const { email } = participant;
    const feedback = {
      date: '2027-03-10',
      definitionVersion: null,
      answers: {},
      volunteer: true,
      note: 'private note',
    };

    await logIn(server, email);
    const { sessionToken } = (await verifyCode(server, await requestCode(server, email, 'signIn'))).body;
    await uploadTestRecords(server, { sessionToken }, [buildRecord('feedback', feedback)]);
    await server.request('GET', '/library?query=incontinence', { sessionToken });

    const log = server.logLines.join();
    expect(log).toContain('"route":"/sync"');
    expect(
      [email, TEST_PASSWORD, sessionToken, feedback.note, 'incontinence'].filter((text) => log.includes(text)),
    ).toEqual([]);
  });

  test("has a database error's code and not the value that it quotes", async () => {
    const error = await server.database.pool.query(`select 'private value'::integer`).catch((caught) => caught);

    server.logger.error({ err: error }, 'request failed');

    expect(server.logLines.at(-1)).toContain('22P02');
    expect(server.logLines.at(-1)).not.toContain('private value');
  });
});
