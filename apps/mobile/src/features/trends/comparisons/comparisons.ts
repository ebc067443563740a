import {
  computeCorrelation,
  type Correlation,
  type DateRange,
  isZeroExcluded,
  type MetricKind,
  MINIMUM_GROUP_DAY_COUNT,
  MINIMUM_SHARED_DAY_COUNT,
} from '@daymark/domain';
import { formatList } from '../../../ui/formatters';
import { capitalizeSentence } from '../metrics/sentence-case';
import { filterToRange, type TrendMetric } from '../metrics/trend-metric';

export type Comparison = { key: string; title: string; sentence: string; correlation: Correlation };

type Description = Pick<Comparison, 'title' | 'sentence'>;
type MetricPair = [condition: TrendMetric, outcome: TrendMetric];

/** A sentence reads "On days with [the earlier kind], you tended to have [the later kind]". */
const SENTENCE_ORDER: MetricKind[] = ['dailyFactor', 'health', 'task', 'symptom'];

/** Returns "More sleep, less trouble with fatigue", or for a factor "More trouble with mood on days with stress". */
function formatDirection([condition, outcome]: MetricPair, r: number): string {
  const outcomeText = r > 0 ? outcome.wording.higher : outcome.wording.lower;
  return capitalizeSentence(
    condition.kind === 'dailyFactor'
      ? `${outcomeText} on days ${condition.wording.higherDays}`
      : `${condition.wording.higher}, ${outcomeText}`,
  );
}

/** Returns, for each metric, the number of shared days on which it differed from its most frequent value. */
function countDifferingDays(pair: MetricPair): { noun: string; dayCount: number }[] {
  const dateSets = pair.map(({ completeValues }) => new Set(completeValues.map(({ date }) => date)));
  return pair.map(({ completeValues, wording }) => {
    const sharedValues = completeValues.filter(({ date }) => dateSets.every((dates) => dates.has(date)));
    const frequencies = new Map<number, number>();
    for (const { value } of sharedValues) frequencies.set(value, (frequencies.get(value) ?? 0) + 1);
    return { noun: wording.noun, dayCount: sharedValues.length - Math.max(...frequencies.values()) };
  });
}

function describeCorrelation(pair: MetricPair, correlation: Correlation): Description {
  const [condition, outcome] = pair;
  const pairText = capitalizeSentence(`${outcome.wording.noun} and ${condition.wording.noun}`);
  const { sharedDayCount } = correlation;
  if (correlation.status === 'insufficientData') {
    return {
      title: 'Not enough data yet',
      sentence: `${pairText} share ${sharedDayCount} of the ${MINIMUM_SHARED_DAY_COUNT} days needed to compare them.`,
    };
  }
  const differingDays = countDifferingDays(pair);
  if (correlation.status !== 'ready') {
    const constantNouns = differingDays.filter(({ dayCount }) => dayCount === 0).map(({ noun }) => noun);
    const constantText = capitalizeSentence(formatList(constantNouns));
    return {
      title: pairText,
      sentence: `${constantText} stayed the same on all ${sharedDayCount} shared days, so there is nothing to compare.`,
    };
  }
  if (!isZeroExcluded(correlation)) {
    return { title: pairText, sentence: 'No clear link in these days. What you see in the chart could be chance.' };
  }
  // Fisher's interval is far too narrow when r rests on one or two days.
  const rareMetric = differingDays.find(({ dayCount }) => dayCount < MINIMUM_GROUP_DAY_COUNT);
  if (rareMetric) {
    const daysText = `only ${rareMetric.dayCount} of the ${sharedDayCount} shared days`;
    return {
      title: pairText,
      sentence: capitalizeSentence(`${rareMetric.noun} differed on ${daysText}, so this could be chance.`),
    };
  }
  const outcomeText = correlation.r > 0 ? outcome.wording.higher : outcome.wording.lower;
  return {
    title: formatDirection(pair, correlation.r),
    sentence: `On days ${condition.wording.higherDays}, you tended to have ${outcomeText}.`,
  };
}

/** Compares each pair of `metrics` within `range`. */
export function buildComparisons(metrics: TrendMetric[], range: DateRange): Comparison[] {
  const orderedMetrics = metrics
    .map((metric) => ({ ...metric, completeValues: filterToRange(metric.completeValues, range) }))
    .sort((first, second) => SENTENCE_ORDER.indexOf(first.kind) - SENTENCE_ORDER.indexOf(second.kind));
  return orderedMetrics.flatMap((condition, index) =>
    orderedMetrics.slice(index + 1).map((outcome) => {
      const correlation = computeCorrelation(condition.completeValues, outcome.completeValues);
      return {
        key: `${condition.key}/${outcome.key}`,
        correlation,
        ...describeCorrelation([condition, outcome], correlation),
      };
    }),
  );
}
