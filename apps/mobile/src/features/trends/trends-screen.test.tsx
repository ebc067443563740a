import { addDays, createSeededRandom } from '@daymark/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { type NewRecord, saveRecords } from '../../data';
import { buildSurveyRecord, renderParticipantApp } from '../../testing';
import { buildHealthRecord, buildTaskRecord } from '../../testing/measurement-builders';

const TODAY = '2027-01-11';
const INSIGHT_SENTENCE = 'On days after under 6 hours of sleep, your fatigue averaged 7.0, against 4.0 on other days.';

function buildDays(dayCount: number, buildDay: (date: string, dayIndex: number) => NewRecord[]) {
  return Array.from({ length: dayCount }, (_, dayIndex) => buildDay(addDays(TODAY, -dayIndex), dayIndex)).flat();
}

function buildSleepPattern() {
  const random = createSeededRandom(1);
  return buildDays(40, (date) => {
    const isShortNight = random() < 0.5;
    return [
      buildSurveyRecord(date, { fatigue: isShortNight ? 7 : 4 }),
      buildHealthRecord('sleepMinutes', date, isShortNight ? 340 : 380),
    ];
  });
}

function renderHome(records: NewRecord[]) {
  return renderParticipantApp({ joinDate: '2026-10-01', prepare: (store) => saveRecords(store, records) });
}

async function renderTrends(records: NewRecord[]) {
  const app = await renderHome(records);
  await app.press('Trends');
  return app;
}

describe('Trends', () => {
  it('offers the survey while there is nothing to chart', async () => {
    await renderTrends([]);

    expect(screen.getByRole('heading', { name: 'Your days will show here' })).toBeOnTheScreen();
  });

  it('steps from 0 on one day to no data on the day before', async () => {
    const app = await renderTrends([buildSurveyRecord(TODAY, { fatigue: 0 })]);
    expect(screen.getByLabelText('Fatigue, 0 of 10')).toBeOnTheScreen();

    await app.press('Previous day');

    expect(screen.getByLabelText('Fatigue, No data')).toBeOnTheScreen();
  });

  it('reads the day that is touched', async () => {
    const app = await renderTrends([buildSurveyRecord('2027-01-05', { fatigue: 8 }), buildSurveyRecord(TODAY)]);
    await app.press('7 days');
    const chart = screen.getByRole('img', { name: /^Chart from January 5 to January 11/ });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

    fireEvent(chart.findAll((node) => node.props.onPressIn)[0]!, 'pressIn', { nativeEvent: { locationX: 10 } });

    expect(screen.getByLabelText('Fatigue, 8 of 10')).toBeOnTheScreen();
  });

  it("charts a day's first valid attempt", async () => {
    const buildWalk = (hour: number, cadenceStepsPerMin: number, overrides = {}) =>
      buildTaskRecord({ startedAt: `${TODAY}T${hour}:00:00.000Z`, scores: { cadenceStepsPerMin }, ...overrides });

    await renderTrends([
      buildWalk(11, 20, { valid: false, invalidReason: 'aborted' }),
      buildWalk(12, 96),
      buildWalk(13, 110),
    ]);

    expect(screen.getByLabelText('Walking, 96 steps/min')).toBeOnTheScreen();
  });

  it("charts today's steps and leaves them out of the comparison", async () => {
    await renderTrends(
      buildDays(10, (date, index) => [
        buildSurveyRecord(date, { fatigue: index }),
        buildHealthRecord('steps', date, 900),
      ]),
    );

    expect(screen.getByLabelText('Steps, 900 steps')).toBeOnTheScreen();
    expect(screen.getByText('Fatigue and steps share 9 of the 10 days needed to compare them.')).toBeOnTheScreen();
  });

  it('starts on a week while the history is no longer', async () => {
    await renderTrends([buildSurveyRecord('2027-01-05')]);

    expect(screen.getByRole('radio', { name: '7 days' })).toBeChecked();
  });

  it('shows r with its shared days', async () => {
    await renderTrends(buildSleepPattern());

    expect(screen.getByText('r = −1.00, 30 shared days')).toBeOnTheScreen();
  });

  it('refuses a fourth metric and says why', async () => {
    const app = await renderTrends([buildSurveyRecord(TODAY, { fatigue: 3, pain: 2 })]);
    await app.press('Add a measure');
    await app.press('Steps');

    await app.press('Heat');

    expect(screen.getByRole('checkbox', { name: 'Heat' })).not.toBeChecked();
    expect(screen.getByText('The chart holds 3. Remove one first.')).toBeOnTheScreen();
  });

  it('remembers the metrics and the range after a restart', async () => {
    const app = await renderTrends([buildSurveyRecord(TODAY, { fatigue: 3 })]);
    for (const name of ['90 days', 'Add a measure', 'Steps', 'Done']) await app.press(name);

    await app.quit();
    await app.launch();
    await app.press('Trends');

    expect(screen.getByRole('radio', { name: '90 days' })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Steps, change measures' })).toBeOnTheScreen();
  });

  it('lists values and events in the table', async () => {
    const event = {
      eventId: 'fall',
      kind: 'fall',
      date: TODAY,
      note: null,
      checklist: null,
      isDeleted: false,
    } as const;
    const app = await renderTrends([buildHealthRecord('bodyTempC', TODAY, 37), { type: 'event', payload: event }]);

    await app.press('Show as a table');

    expect(screen.getByLabelText('Monday, January 11. Body temperature, 98.6 °F. Fall')).toBeOnTheScreen();
  });

  it("opens the 90-day chart of Home's insight", async () => {
    const app = await renderHome(buildSleepPattern());
    await screen.findByText(INSIGHT_SENTENCE);

    await app.press('See the chart of fatigue and sleep');

    expect(screen.getByText('r = −1.00, 40 shared days')).toBeOnTheScreen();
  });

  it('opens the library from an insight', async () => {
    const app = await renderTrends(buildSleepPattern());

    await app.press('Read about sleep');

    expect(screen.getByRole('tab', { name: 'Library' })).toBeSelected();
  });
});
