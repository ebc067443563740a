import { addDays, getTrailingRange, listDates } from '@daymark/domain';
import { screen } from '@testing-library/react-native';
import { saveRecords, type AccountStore } from '../../data';
import {
  buildConsentRecord,
  buildSurveyRecord,
  markRecordsUploaded,
  renderParticipantApp,
  submitShortSurvey,
} from '../../testing';

const MONDAY = '2027-01-11';
const THURSDAY_EVENING = '2027-01-14T19:00:00-05:00';

function saveHistory(store: AccountStore, dayCount: number) {
  saveRecords(
    store,
    listDates(getTrailingRange(MONDAY, dayCount)).map((date) => buildSurveyRecord(date)),
  );
}

test('a new participant is offered the first survey', async () => {
  await renderParticipantApp();

  expect(screen.getByRole('heading', { name: 'Your first survey is ready' })).toBeOnTheScreen();
});

test('someone who returns after months is greeted without blame, and not as new', async () => {
  await renderParticipantApp({ prepare: (store) => saveRecords(store, [buildSurveyRecord(addDays(MONDAY, -200))]) });

  expect(screen.getByRole('heading', { name: 'How was today?' })).toBeOnTheScreen();
});

test('the first survey gives back its highest symptom, a page about it, and the days to a comparison', async () => {
  const app = await renderParticipantApp();

  await submitShortSurvey(app, 6);
  await app.press('Done');

  expect(screen.getByLabelText('Fatigue this week: Monday 6')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^Read about fatigue/ })).toBeOnTheScreen();
  expect(screen.getByText('9 more days until your first comparison')).toBeOnTheScreen();
});

describe('with a 0, a missed day and a skipped score earlier in the week', () => {
  const renderWeek = () =>
    renderParticipantApp({
      now: THURSDAY_EVENING,
      joinDate: '2027-01-10',
      prepare: (store) =>
        saveRecords(store, [
          buildSurveyRecord('2027-01-10', { pain: 5 }),
          buildSurveyRecord('2027-01-11', { pain: 0 }),
          buildSurveyRecord('2027-01-13', { pain: null, fatigue: 9 }),
          buildSurveyRecord('2027-01-14', { pain: 7, fatigue: 2 }),
        ]),
    });

  test('the day cells keep 0 apart from no answer', async () => {
    await renderWeek();

    expect(
      screen.getByLabelText('Pain this week: Monday 0, Tuesday no answer, Wednesday no answer, Thursday 7'),
    ).toBeOnTheScreen();
  });

  test('the average counts the 0, and neither the gaps nor today', async () => {
    await renderWeek();

    expect(screen.getByLabelText('Pain, 7. Your recent average is 2.5')).toBeOnTheScreen();
  });
});

test('the countdown ends with the tenth day', async () => {
  await renderParticipantApp({ prepare: (store) => saveHistory(store, 10) });

  expect(screen.getByText('Fatigue this week')).toBeOnTheScreen();
  expect(screen.queryByText(/until your first comparison/)).toBeNull();
});

test.each([
  ['retrying', 1],
  ['sent', 0],
] as const)('when the consent e-mail is %s, Home shows %i banner', async (emailStatus, expectedCount) => {
  await renderParticipantApp({ account: { consents: [buildConsentRecord({ emailStatus })] } });

  expect(screen.queryAllByText('Check your inbox or spam folder; we will resend')).toHaveLength(expectedCount);
});

test('a launch reads no more rows with five years of history than with 90 days', async () => {
  async function countLaunchRows(dayCount: number) {
    const app = await renderParticipantApp({
      joinDate: addDays(MONDAY, 1 - dayCount),
      prepare: (store) => saveHistory(store, dayCount),
    });
    // The first launch builds the weekly reports of the whole history.
    await app.quit();
    markRecordsUploaded(app.store);
    app.platform.databaseFiles.readRowCount = 0;
    await app.launch();
    await app.quit();
    return app.platform.databaseFiles.readRowCount;
  }

  const expectedRowCount = await countLaunchRows(90);

  expect(await countLaunchRows(5 * 365)).toBeLessThanOrEqual(expectedRowCount);
});
