import { countPendingRecords, getRecord, listRecords, saveRecords } from '../../../data';
import { putRecord } from '../../../data/records/record-repository';
import { buildSurveyRecord, createTestPlatform, markRecordsUploaded, seedAccount } from '../../../testing';
import { generateWeeklyReports } from './generate-weekly-reports';

const LAST_WEEK_START = '2027-01-04';
const LAST_WEEK_DATES = ['2027-01-04', '2027-01-05', '2027-01-06'];

/** Today is Monday, January 11, 2027. */
async function createPhone(options = {}) {
  const platform = await createTestPlatform(options);
  return { platform, store: await seedAccount(platform, { joinDate: '2026-12-23', ...options }) };
}

function saveSurveys(store, dates, fatigue = 7) {
  saveRecords(
    store,
    dates.map((date) => buildSurveyRecord(date, { fatigue })),
  );
}

/** Returns a store whose reports are generated and uploaded. */
async function createSettledStore(dates) {
  const { store } = await createPhone();
  saveSurveys(store, dates);
  generateWeeklyReports(store);
  markRecordsUploaded(store);
  return store;
}

function downloadReport(store, changes) {
  const record = getRecord(store, 'weeklyReport', LAST_WEEK_START);
  putRecord(store, { ...record, id: 'other-phone', payload: { ...record.payload, ...changes } });
}

const getLastReport = (store) => getRecord(store, 'weeklyReport', LAST_WEEK_START).payload;
const listWeekStarts = (store) => listRecords(store, 'weeklyReport').map(({ payload }) => payload.weekStart);

it('generates every completed week since joining', async () => {
  const { store } = await createPhone();
  generateWeeklyReports(store);
  expect(listWeekStarts(store)).toEqual(['2026-12-21', '2026-12-28', LAST_WEEK_START]);
});

it('generates nothing on the first Sunday evening', async () => {
  const { store } = await createPhone({ joinDate: LAST_WEEK_START, now: '2027-01-10T23:59:00-05:00' });
  saveSurveys(store, LAST_WEEK_DATES);
  generateWeeklyReports(store);
  expect(listWeekStarts(store)).toEqual([]);
});

it('includes surveys that an earlier run saw before their week ended', async () => {
  const { platform, store } = await createPhone({ now: '2027-01-10T12:00:00-05:00' });
  saveSurveys(store, LAST_WEEK_DATES);
  generateWeeklyReports(store);
  platform.clock.setNow('2027-01-11T00:01:00-05:00');
  generateWeeklyReports(store);
  expect(getLastReport(store)).toMatchObject({ status: 'ready', surveyCount: 3 });
});

it('uploads nothing when nothing has changed', async () => {
  const store = await createSettledStore(LAST_WEEK_DATES);
  generateWeeklyReports(store);
  expect(countPendingRecords(store)).toBe(0);
});

it('recomputes a week when a late survey arrives', async () => {
  const store = await createSettledStore(['2027-01-04', '2027-01-05']);
  saveSurveys(store, ['2027-01-10']);
  generateWeeklyReports(store);
  expect(getLastReport(store)).toMatchObject({ status: 'ready', surveyCount: 3 });
});

it('recomputes the change when a late survey arrives for the week before', async () => {
  const store = await createSettledStore(LAST_WEEK_DATES);
  saveSurveys(store, ['2027-01-03'], 3);
  generateWeeklyReports(store);
  expect(getLastReport(store).items).toMatchObject([{ change: 4 }]);
});

it('does not answer another phone’s different report of as many surveys', async () => {
  const store = await createSettledStore(LAST_WEEK_DATES);
  downloadReport(store, { items: [] });
  generateWeeklyReports(store);
  expect(countPendingRecords(store)).toBe(0);
});

it('replaces another phone’s report of fewer surveys', async () => {
  const store = await createSettledStore(LAST_WEEK_DATES);
  downloadReport(store, { status: 'insufficientData', surveyCount: 1, items: [] });
  generateWeeklyReports(store);
  expect(getLastReport(store)).toMatchObject({ status: 'ready', surveyCount: 3 });
});

it('keeps another phone’s report of more surveys', async () => {
  const store = await createSettledStore(LAST_WEEK_DATES);
  downloadReport(store, { surveyCount: 7 });
  saveSurveys(store, ['2027-01-07']);
  generateWeeklyReports(store);
  expect(getLastReport(store).surveyCount).toBe(7);
});

it('waits while an amended consent is unsigned', async () => {
  const { store } = await createPhone({ account: { reconsentStudyIds: ['main'] } });
  generateWeeklyReports(store);
  expect(listWeekStarts(store)).toEqual([]);
});
