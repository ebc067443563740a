import { downloadResponseSchema, MAXIMUM_UPLOAD_RECORD_COUNT, RECORD_TYPES } from '@daymark/contracts';
import fc from 'fast-check';
import { enrollParticipant } from '../../testing/enroll-participant';
import { buildExampleRecord, RECORD_TYPE_NAMES } from '../../testing/example-records';
import {
  getPropertyParameters,
  listJsonPaths,
  MALFORMED_JSON_VALUES,
  malformedJsonArbitrary,
  replaceJsonValue,
} from '../../testing/malformed-json';
import { downloadTestRecords } from '../../testing/test-records';
import { startTestServer, type TestServer } from '../../testing/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Uploads the JSON texts between two valid records, and returns the response's status and those two statuses. */
async function uploadBetweenValidRecords({ sessionToken }, recordTexts) {
  const [first, last] = ['profileField', 'feedback'].map((type) => JSON.stringify(buildExampleRecord(type)));
  const response = await server.app.request('/sync', {
    method: 'POST',
    headers: { authorization: `Bearer ${sessionToken}`, 'content-type': 'application/json' },
    body: `{"records":[${[first, ...recordTexts, last].join()}]}`,
  });
  const { results = [] } = await response.json();
  return [response.status, results[0]?.status, results[recordTexts.length + 1]?.status];
}

function listMutations(type, path) {
  return MALFORMED_JSON_VALUES.map((value) => replaceJsonValue(buildExampleRecord(type), path, value));
}

describe.each(RECORD_TYPE_NAMES)('%s', (type) => {
  let participant;
  const outcomes = [];

  beforeAll(async () => {
    participant = await enrollParticipant(server);
    const mutations = listJsonPaths(buildExampleRecord(type)).flatMap((path) => listMutations(type, path));
    while (mutations.length > 0) {
      outcomes.push(await uploadBetweenValidRecords(participant, mutations.splice(0, MAXIMUM_UPLOAD_RECORD_COUNT - 2)));
    }
  });

  test('no malformed value in any field fails its batch', () => {
    expect(new Set(outcomes.map(String))).toEqual(new Set(['200,accepted,accepted']));
  });

  test('whatever was accepted downloads in a form that the app can parse', async () => {
    const records = await downloadTestRecords(server, participant);
    const unreadableRecords = downloadResponseSchema.shape.records
      .parse(records)
      .filter((record) => !RECORD_TYPES[record.type].payloadSchema.safeParse(record.payload).success);
    expect(unreadableRecords).toEqual([]);
  });
});

test('no mix of malformed records of several types fails its batch', async () => {
  const participant = await enrollParticipant(server);
  const mutationArbitrary = fc
    .constantFrom(...RECORD_TYPE_NAMES)
    .chain((type) =>
      fc.tuple(fc.constant(type), fc.constantFrom(...listJsonPaths(buildExampleRecord(type))), malformedJsonArbitrary),
    );
  await fc.assert(
    fc.asyncProperty(fc.array(mutationArbitrary, { maxLength: 50, size: 'max' }), async (mutations) => {
      const recordTexts = mutations.map(([type, path, value]) =>
        replaceJsonValue(buildExampleRecord(type), path, value),
      );
      expect(await uploadBetweenValidRecords(participant, recordTexts)).toEqual([200, 'accepted', 'accepted']);
    }),
    getPropertyParameters(25),
  );
});
