import { createHealthSample } from '@daymark/contracts';
import { buildTaskResult } from '@daymark/contracts/src/testing/build-task-result';
import { TASK_TYPES } from '@daymark/domain';
import { buildDemoHistory } from '../dev/history';
import { readStudyContentFile } from '../testing/content-directory';
import { buildExampleRecord } from '../testing/example-records';
import { publishContentFiles } from '../testing/publish-content-files';
import { runAdminJson } from '../testing/test-admin';
import { enrollSubject, runTestExport } from '../testing/test-export';
import { buildRecord, buildSurveyRecord } from '../testing/test-records';
import { startTestServer, type TestServer } from '../testing/test-server';
import { SCORE_DESCRIPTIONS } from './tables/task-scores';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  const daily = await readStudyContentFile('surveys/daily/1.json');
  const items = [
    daily.items[0],
    { id: 'pain', type: 'yesno', text: 'Any pain?', label: 'Pain', msOnly: false },
    { id: 'date', type: 'yesno', text: 'Did you go out?', label: 'Out', msOnly: false },
    { id: 'diary', type: 'text', text: 'Anything else?', label: 'Diary', msOnly: false },
  ];
  await publishContentFiles(server, { 'surveys/daily/2.json': { ...daily, version: 2, items } });
});
afterAll(() => server.stop());

async function exportRows(tableName, records, options?) {
  const subject = await enrollSubject(server, records, options);
  return (await runTestExport(server)).getRows(tableName, subject);
}

async function exportAnswers(answers, definitionVersion = 1) {
  const [row] = await exportRows('survey_answers_daily', [buildSurveyRecord({ answers, definitionVersion })]);
  return row;
}

const buildTaskRecord = (overrides) => buildRecord('taskResult', buildTaskResult(overrides));
const buildHealthRecord = (fields, isDeleted = false) =>
  buildRecord('healthSample', { ...createHealthSample({ date: '2027-03-09', ...fields }), isDeleted });
const buildEventRecord = (overrides) =>
  buildRecord('event', {
    ...{ eventId: 'event', kind: 'fall', date: '2027-03-01', note: null, checklist: null, isDeleted: false },
    ...overrides,
  });

describe('survey answers', () => {
  test('zero, skipped, hidden and not in that version are four values', async () => {
    expect(await exportAnswers({ fatigue: 0, mood: null })).toMatchObject({
      fatigue: '0',
      mood: '.skipped',
      medicine: '.hidden',
      'pain.v2': '.not_in_version',
    });
  });

  test('each option of a multiple choice is a boolean', async () => {
    const row = await exportAnswers({ factors: ['heat'] });
    expect(row).toMatchObject({ 'factors.heat': 'TRUE', 'factors.stress': 'FALSE' });
  });

  test('the options of a skipped multiple choice are skipped, not false', async () => {
    expect(await exportAnswers({ factors: null })).toMatchObject({ 'factors.heat': '.skipped' });
  });

  test('an item whose type changed has a column per type', async () => {
    expect(await exportAnswers({ pain: false }, 2)).toMatchObject({ pain: '.not_in_version', 'pain.v2': 'FALSE' });
  });

  test('an item named like a fixed column does not replace it', async () => {
    expect(await exportAnswers({ date: true }, 2)).toMatchObject({ date: '2027-03-10', 'date.v2': 'TRUE' });
  });

  test('a text answer is left out', async () => {
    expect(JSON.stringify(await exportAnswers({ diary: 'Saw Dr. Lee' }, 2))).not.toMatch(/diary|Lee/);
  });

  test('of two responses for one date, only the first is exported', async () => {
    const records = [3, 9].map((fatigue) => buildSurveyRecord({ answers: { fatigue } }));
    expect(await exportRows('survey_answers_daily', records)).toMatchObject([{ fatigue: '3' }]);
  });

  test.each([
    ['America/Los_Angeles', '08:00:00'],
    ['Nowhere/Unknown', ''],
  ])('in the time zone %s, local_time is "%s"', async (timeZone, expectedTime) => {
    const rows = await exportRows('survey_answers_daily', [buildSurveyRecord({}, { timeZone })]);
    expect(rows).toMatchObject([{ local_time: expectedTime }]);
  });
});

describe('tasks', () => {
  test('a hand that cannot be used is unable, and the other hand keeps its score', async () => {
    const declines = [{ scope: 'left', reason: 'unable' }];
    const record = buildTaskRecord({ hand: 'right', scores: { rightTapCount: 50, rightSlowingPercent: -4 }, declines });
    expect(await exportRows('task_scores_tapping', [record])).toMatchObject([
      { hand: 'left', is_valid: 'FALSE', tap_count: '.unable' },
      { hand: 'right', is_valid: 'TRUE', tap_count: '50', slowing_percent: '-4' },
    ]);
  });

  test('a task declined for lack of time is skipped, not unable', async () => {
    const declines = [{ scope: 'task', reason: 'noTime' }];
    const record = buildTaskRecord({ taskType: 'walk', valid: false, invalidReason: 'declined', declines });
    expect(await exportRows('task_scores_walk', [record])).toMatchObject([{ step_count: '.skipped' }]);
  });

  test('rescoring adds the latest scoring and keeps the uploaded one', async () => {
    const subject = await enrollSubject(server, [buildExampleRecord('taskResult')]);
    await runAdminJson(server, ['tasks', 'rescore']);
    const rows = (await runTestExport(server)).getRows('task_scores_tapping', subject);
    expect(rows.filter(({ hand }) => hand === 'right')).toMatchObject([
      { scored_by: 'phone', is_latest: 'FALSE' },
      { scored_by: 'server', is_latest: 'TRUE' },
    ]);
  });

  test('text that a spreadsheet would run as a formula stays text', async () => {
    const rows = await exportRows('task_attempts', [buildTaskRecord({ deviceModel: '=SUM(1,"2")\n' })]);
    expect(rows).toMatchObject([{ device_model: `'=SUM(1,"2")\n` }]);
  });

  test.each(TASK_TYPES)('every score of %s has a column', (taskType) => {
    const history = buildDemoHistory({ from: '2027-03-01', to: '2027-03-07' }, '1');
    const { scores } = history.map(({ payload }) => payload).find((payload) => payload.taskType === taskType);
    const keys = Object.keys(scores).map((key) => key.replace(/^(?:left|right)(.)/, (_, first) => first.toLowerCase()));
    expect(new Set(keys)).toEqual(new Set(Object.keys(SCORE_DESCRIPTIONS[taskType])));
  });
});

describe('edited records', () => {
  test('a health value is its newest edit', async () => {
    const records = [3000, 5000].map((value) => buildHealthRecord({ type: 'steps', source: 'healthKit', value }));
    expect(await exportRows('health_values', records)).toMatchObject([{ type: 'steps', value: '5000' }]);
  });

  test('a deleted lab result is left out', async () => {
    const fields = { type: 'vitaminDngml', source: 'labResult', value: 30 };
    expect(await exportRows('health_values', [buildHealthRecord(fields), buildHealthRecord(fields, true)])).toEqual([]);
  });

  test('a deleted event is left out', async () => {
    expect(await exportRows('events', [buildEventRecord({}), buildEventRecord({ isDeleted: true })])).toEqual([]);
  });

  test('an event that was moved out of the range is left out', async () => {
    const subject = await enrollSubject(server, [buildEventRecord({}), buildEventRecord({ date: '2027-03-05' })]);
    expect((await runTestExport(server, '--to', '2027-03-02')).getRows('events', subject)).toEqual([]);
  });
});

test('an age over 90 is exported as 90', async () => {
  expect(await exportRows('participants', [], { birthDate: '1925-01-01' })).toMatchObject([{ age_years: '90' }]);
});
