import { addDays, getTrailingRange } from '../local-date';
import { buildProviderReport } from './provider-report';
import { buildEmptyReportInput, buildEvent, buildEvents, REPORT_TODAY } from './testing/report-input';

const RANGE = getTrailingRange(REPORT_TODAY, 9);
const getDate = (dayIndex) => addDays(RANGE.from, dayIndex);
const buildReport = (overrides) => buildProviderReport(buildEmptyReportInput({ range: RANGE, ...overrides }));

function buildFatigueReport(scores) {
  const surveys = scores.map((score, index) => ({
    date: getDate(index),
    scores: score === null ? {} : { Fatigue: score },
    answers: {},
  }));
  return buildReport({ surveys });
}

function buildWalk(dayIndex, cadenceStepsPerMin, overrides = {}) {
  const date = getDate(dayIndex);
  const scores = { cadenceStepsPerMin };
  return {
    taskType: 'walk',
    date,
    startedAt: `${date}T12:00:00Z`,
    valid: true,
    walkingAid: 'none',
    scores,
    ...overrides,
  };
}

describe('range', () => {
  it('has no entries when all data is outside it', () => {
    const report = buildReport({
      surveys: [{ date: getDate(-1), scores: { Fatigue: 3 }, answers: {} }],
      events: [buildEvent({ date: getDate(-1) })],
      taskHistory: [buildWalk(-1, 100)],
      health: { sleepMinutes: [], steps: [{ date: getDate(-1), value: 100 }] },
    });
    expect(report).toMatchObject({ hasEntries: false, answeredText: '0 of 9 days answered' });
  });

  it('is refused when it ends in the future', () => {
    expect(() => buildReport({ range: { from: REPORT_TODAY, to: addDays(REPORT_TODAY, 1) } })).toThrow('endsInFuture');
  });

  it('has no thirds when it is one date', () => {
    const surveys = [{ date: REPORT_TODAY, scores: { Fatigue: 3 }, answers: {} }];
    const { symptoms } = buildReport({ range: getTrailingRange(REPORT_TODAY, 1), surveys });
    expect(symptoms.rows).toMatchObject([{ mean: '3.0', firstThird: '–', lastThird: '–', change: '–' }]);
  });
});

describe('symptoms', () => {
  it('gives the mean, the days at 7 or above, and the thirds', () => {
    expect(buildFatigueReport([0, 1, 2, 6, null, 6, 7, 8, 10]).symptoms.rows).toMatchObject([
      { label: 'Fatigue', mean: '5.0', highDays: '3 of 8', firstThird: '1.0', lastThird: '8.3', change: '+7.3' },
    ]);
  });

  it('draws 0 on the axis and a skipped answer as a gap', () => {
    const [row] = buildFatigueReport([0, 10, null, 5]).symptoms.rows;
    expect(row.sparkline.linePath).toBe('M56 100h0.1L167 0M389 50h0.1');
  });

  it('calls a falling mean better', () => {
    expect(buildFatigueReport([6, 6, 6, 5, 5, 5, 4, 4, 4]).symptoms.largestChanges).toEqual([
      { label: 'Fatigue', firstThird: '6.0', lastThird: '4.0', magnitude: '2.0', direction: 'better' },
    ]);
  });

  it('orders the table by mean, and the largest changes by size', () => {
    const surveys = [0, 1, 2, 6, 7, 8].map((dayIndex) => ({
      date: getDate(dayIndex),
      scores: dayIndex < 3 ? { Fatigue: 7, Pain: 5 } : { Fatigue: 8, Pain: 1 },
      answers: {},
    }));
    expect(buildReport({ surveys }).symptoms).toMatchObject({
      rows: [{ label: 'Fatigue' }, { label: 'Pain' }],
      largestChanges: [{ label: 'Pain' }, { label: 'Fatigue' }],
    });
  });

  it('does not highlight a change that rests on two answers', () => {
    const { symptoms } = buildFatigueReport([0, 0, null, 5, 5, 5, 9, 9, 9]);
    expect(symptoms).toMatchObject({ largestChanges: [], noChangeText: expect.stringContaining('Too few answers') });
  });
});

describe('events', () => {
  it('leaves out a deleted event', () => {
    expect(buildReport({ events: [buildEvent({ isDeleted: true })] }).hasEntries).toBe(false);
  });

  it('lists a question apart from the events', () => {
    const report = buildReport({ events: [buildEvent({ kind: 'question', note: 'Why?' })] });
    expect(report).toMatchObject({ questions: ['Why?'], eventLog: { events: [] } });
  });

  it('keeps the letters of events on one date apart', () => {
    const [first, second] = buildReport({ events: [buildEvent(), buildEvent()] }).eventLog.markers;
    expect(second.letterPosition - first.letterPosition).toBeCloseTo(0.07);
  });

  it('marks only possible relapses when there are too many events to letter', () => {
    const { eventLog } = buildReport({ range: getTrailingRange(REPORT_TODAY, 90), events: buildEvents(7) });
    expect(eventLog.markers).toMatchObject([{ letter: null }]);
  });

  it('counts missed doses among the days with medicine due', () => {
    const surveys = ['missed', 'missed', 'notDue', null, 'taken', 'missed'].map((medicine, index) => ({
      date: getDate(index),
      scores: {},
      answers: { medicine },
    }));
    expect(buildReport({ surveys }).surveyFindings).toEqual([
      { title: 'Missed doses', text: '3 of 4 days with MS medicine due', datesText: 'Jan 3 to Jan 4, Jan 8' },
    ]);
  });
});

describe('tasks', () => {
  const baselineWalks = [buildWalk(-300, 90), buildWalk(-299, 100), buildWalk(-298, 110)];

  it('compares the range with the first three results ever', () => {
    const taskHistory = [...baselineWalks, buildWalk(-10, 50), buildWalk(1, 80), buildWalk(2, 1, { valid: false })];
    expect(buildReport({ taskHistory }).taskRows).toMatchObject([
      { baseline: '100.0', latest: '80.0', change: '−20.0' },
    ]);
  });

  it('does not compare the baseline with itself', () => {
    const { taskRows } = buildReport({ taskHistory: [buildWalk(1, 80), buildWalk(2, 90)] });
    expect(taskRows).toMatchObject([{ baseline: '85.0', latest: '–', change: '–' }]);
  });

  it('starts a new baseline with a new walking aid', () => {
    const { taskRows } = buildReport({ taskHistory: [...baselineWalks, buildWalk(1, 70, { walkingAid: 'cane' })] });
    expect(taskRows).toMatchObject([{ label: 'Walking, with cane', baseline: '70.0', change: '–' }]);
  });
});

it('reports sleep in hours and steps with a thousands separator', () => {
  const health = { sleepMinutes: [{ date: getDate(0), value: 450 }], steps: [{ date: getDate(0), value: 12345 }] };
  expect(buildReport({ health }).healthRows).toMatchObject([{ mean: '7.5' }, { mean: '12,345', maximumLabel: '14k' }]);
});

it('leaves out the steps of today, which are still being counted', () => {
  const steps = [
    { date: addDays(REPORT_TODAY, -1), value: 6000 },
    { date: REPORT_TODAY, value: 200 },
  ];
  expect(buildReport({ health: { sleepMinutes: [], steps } }).healthRows).toMatchObject([{ mean: '6,000' }]);
});
