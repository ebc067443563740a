import { createSeededRandom, listDates, TASK_METRICS } from '@daymark/domain';
import { buildChartData } from './chart/chart-layout';
import { summarizeChart } from './chart/chart-summary';
import { buildLinePath, listRunEnds } from './chart/series-paths';
import { buildComparisons } from './comparisons/comparisons';
import { describeInsights } from './insights/describe-insights';
import {
  defineFactorMetric,
  defineHealthMetric,
  defineSymptomMetric,
  defineTaskMetric,
} from './metrics/metric-definitions';
import { buildMetric, RANGE } from './testing/build-metric';

const FATIGUE = defineSymptomMetric({ key: 'fatigue', label: 'Fatigue' });
const PAIN = defineSymptomMetric({ key: 'pain', label: 'Pain' });
const HEAT = defineFactorMetric({ key: 'heat', label: 'Heat' });
const SLEEP = defineHealthMetric('sleepMinutes');
const SCORES = [7, 3, 6, 2, 8, 4, 4, 7, 3, 6, 2, 5];

function drawBooleans(dayCount: number) {
  const random = createSeededRandom(1);
  return Array.from({ length: dayCount }, () => random() < 0.5);
}

describe('buildComparisons', () => {
  it('describes a link whose interval excludes 0', () => {
    const sleep = buildMetric(
      SLEEP,
      SCORES.map((score) => 540 - 30 * score),
    );

    expect(buildComparisons([buildMetric(FATIGUE, SCORES), sleep], RANGE)).toMatchObject([
      {
        title: 'More sleep, less trouble with fatigue',
        sentence: 'On days after you slept longer, you tended to have less trouble with fatigue.',
      },
    ]);
  });

  it('says that a link whose interval includes 0 could be chance', () => {
    const sleep = buildMetric(SLEEP, [400, 410, 380, 420, 400, 380, 440, 390, 410, 420, 400, 380]);

    expect(buildComparisons([buildMetric(FATIGUE, SCORES), sleep], RANGE)).toMatchObject([
      { title: 'Fatigue and sleep', sentence: expect.stringContaining('could be chance') },
    ]);
  });

  it('names the series that is constant', () => {
    const heat = buildMetric(HEAT, [...SCORES.map(() => 0), 1]);

    expect(buildComparisons([buildMetric(FATIGUE, SCORES), heat], RANGE)).toMatchObject([
      { sentence: 'Heat stayed the same on all 12 shared days, so there is nothing to compare.' },
    ]);
  });

  it('does not describe a link that rests on one day', () => {
    const fatigue = buildMetric(FATIGUE, [3, 2, 3, 2, 9, 3, 2, 2, 3, 3, 2, 3]);
    const heat = buildMetric(HEAT, [0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0]);

    expect(buildComparisons([fatigue, heat], RANGE)).toMatchObject([
      {
        title: 'Fatigue and heat',
        sentence: 'Heat differed on only 1 of the 12 shared days, so this could be chance.',
      },
    ]);
  });

  it('counts only the shared days within the range', () => {
    const metrics = [buildMetric(FATIGUE, SCORES), buildMetric(SLEEP, SCORES)];

    expect(buildComparisons(metrics, { ...RANGE, from: '2027-01-07' })).toMatchObject([
      { title: 'Not enough data yet', sentence: 'Fatigue and sleep share 6 of the 10 days needed to compare them.' },
    ]);
  });

  it('compares all three pairs of three metrics', () => {
    const metrics = [FATIGUE, PAIN, SLEEP].map((definition) => buildMetric(definition, SCORES));

    expect(buildComparisons(metrics, RANGE).map(({ key }) => key)).toEqual([
      'sleepMinutes/fatigue',
      'sleepMinutes/pain',
      'fatigue/pain',
    ]);
  });
});

describe('describeInsights', () => {
  it.each([
    { definition: SLEEP, levels: [340, 380], daysText: 'after under 6 hours of sleep' },
    { definition: HEAT, levels: [1, 0], daysText: 'with heat' },
    { definition: HEAT, levels: [0, 1], daysText: 'without heat' },
    { definition: defineHealthMetric('steps'), levels: [5200, 4800], daysText: 'with at least 5,000 steps' },
    {
      definition: defineHealthMetric('bodyTempC'),
      levels: [37.05, 36.85],
      daysText: 'with a body temperature of at least 98.5 °F',
    },
  ])('names the worse days in real units: $daysText', ({ definition, levels, daysText }) => {
    const isWorseDay = drawBooleans(60);
    const fatigue = buildMetric(
      FATIGUE,
      isWorseDay.map((isWorse) => (isWorse ? 7 : 4)),
    );
    const metric = buildMetric(
      definition,
      isWorseDay.map((isWorse) => levels[isWorse ? 0 : 1]!),
    );

    expect(describeInsights([fatigue, metric]).map(({ sentence }) => sentence)).toEqual([
      `On days ${daysText}, your fatigue averaged 7.0, against 4.0 on other days.`,
    ]);
  });
});

describe('chart', () => {
  const dates = listDates({ ...RANGE, to: '2027-01-03' });
  const points = [{ x: 0, y: 1 }, { x: 1, y: 2 }, { x: 2, y: 1 }, null, { x: 4, y: 3 }];

  it.each([
    { definition: FATIGUE, values: [3, 4], tickLabels: ['10', '5', '0'] },
    { definition: SLEEP, values: [340, 520], tickLabels: ['10 h', '5 h', '0 h'] },
    { definition: HEAT, values: [0, 0], tickLabels: ['Yes', '', 'No'] },
    { definition: defineHealthMetric('steps'), values: [900, 11_200], tickLabels: ['12k', '6k', '0'] },
    { definition: defineHealthMetric('bodyTempC'), values: [36.6, 38], tickLabels: ['101°', '99°', '97°'] },
    { definition: defineTaskMetric(TASK_METRICS[0]!), values: [5], tickLabels: ['6', '5', '4'] },
  ])('fits a round axis to $definition.label', ({ definition, values, tickLabels }) => {
    expect(buildChartData([buildMetric(definition, values)], dates).axes).toMatchObject([{ tickLabels }]);
  });

  it('gives metrics with one unit one axis', () => {
    expect(buildChartData([buildMetric(FATIGUE, [1]), buildMetric(PAIN, [2])], dates).axes).toHaveLength(1);
  });

  it('keeps 0 and a missing day distinct', () => {
    expect(buildChartData([buildMetric(FATIGUE, [0, null, 2])], dates).series).toMatchObject([
      { displayValues: [0, null, 2] },
    ]);
  });

  it('draws no line across a gap', () => {
    expect(buildLinePath(points)).toBe('M0,1L1,2L2,1M4,3Z');
  });

  it('marks the ends of each run, so that a single day shows', () => {
    expect(listRunEnds(points).map(({ x }) => x)).toEqual([0, 2, 4]);
  });

  it('summarizes each metric for a screen reader', () => {
    const metrics = [buildMetric(FATIGUE, [2, 8, 5]), buildMetric(HEAT, [1, 0]), buildMetric(SLEEP, [])];

    expect(summarizeChart(metrics, RANGE)).toBe(
      'Chart from January 1 to March 31. Fatigue: 3 days, lowest 2 of 10, highest 8 of 10, latest 5 of 10 on January 3. ' +
        'Heat: yes on 1 of 2 days. Sleep: no data.',
    );
  });
});
