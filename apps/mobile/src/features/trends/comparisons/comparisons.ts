import {
  computeCorrelation,
  type Correlation,
  type DateRange,
  isZeroExcluded,
  type MetricKind,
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

function listConstantNouns(pair: MetricPair): string[] {
  const dateSets = pair.map(({ completeValues }) => new Set(completeValues.map(({ date }) => date)));
  return pair
    .filter(({ completeValues }) => {
      const sharedValues = completeValues.filter(({ date }) => dateSets.every((dates) => dates.has(date)));
      return new Set(sharedValues.map(({ value }) => value)).size === 1;
    })
    .map(({ wording }) => wording.noun);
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
  if (correlation.status !== 'ready') {
    const constantText = capitalizeSentence(formatList(listConstantNouns(pair)));
    return {
      title: pairText,
      sentence: `${constantText} stayed the same on all ${sharedDayCount} shared days, so there is nothing to compare.`,
    };
  }
  if (!isZeroExcluded(correlation)) {
    return { title: pairText, sentence: 'No clear link in these days. What you see in the chart could be chance.' };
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
