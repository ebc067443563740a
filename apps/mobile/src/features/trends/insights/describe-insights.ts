import { computeGroupContrast, type DayGroup, findInsights, type Insight } from '@daymark/domain';
import { capitalizeSentence } from '../metrics/sentence-case';
import type { TrendMetric } from '../metrics/trend-metric';

export type DescribedInsight = {
  symptom: TrendMetric;
  metric: TrendMetric;
  title: string;
  sentence: string;
  /** The days that `sentence` names, on which the symptom was worse. */
  namedDays: DayGroup;
  otherDays: DayGroup;
};

/** For a metric that varies by less than its round step. */
const FINE_STEP_DIVISOR = 10;

function describeInsight(metrics: TrendMetric[], { symptomKey, metricKey, r }: Insight): DescribedInsight[] {
  const symptom = metrics.find(({ key }) => key === symptomKey);
  const metric = metrics.find(({ key }) => key === metricKey);
  if (!symptom || !metric) return [];

  const { thresholdStep, describeDays } = metric.wording;
  const levels = metric.completeValues.map(({ date, value }) => ({ date, value: metric.toDisplayValue(value) }));
  const contrast =
    computeGroupContrast(symptom.completeValues, levels, thresholdStep) ??
    computeGroupContrast(symptom.completeValues, levels, thresholdStep / FINE_STEP_DIVISOR);
  if (!contrast) return [];

  const [namedSide, otherSide] = r > 0 ? (['atOrAbove', 'below'] as const) : (['below', 'atOrAbove'] as const);
  const [namedDays, otherDays] = [contrast[namedSide], contrast[otherSide]];
  const [namedMean, otherMean] = [namedDays.meanScore.toFixed(1), otherDays.meanScore.toFixed(1)];
  // The two averages are what the participant reads, so they must show the direction of r.
  if (Number(namedMean) <= Number(otherMean)) return [];

  const daysText = describeDays(namedSide, contrast.threshold);
  const sentence = `On days ${daysText}, your ${symptom.wording.noun} averaged ${namedMean}, against ${otherMean} on other days.`;
  const levelText = r > 0 ? metric.wording.higher : metric.wording.lower;
  const title = capitalizeSentence(
    metric.kind === 'dailyFactor'
      ? `${symptom.wording.higher} on days ${daysText}`
      : `${levelText}, ${symptom.wording.higher}`,
  );
  return [{ symptom, metric, title, sentence, namedDays, otherDays }];
}

/** Returns the insights as sentences in real units, strongest first. */
export function describeInsights(metrics: TrendMetric[]): DescribedInsight[] {
  const insights = findInsights(
    metrics.map(({ key, kind, completeValues }) => ({ key, kind, values: completeValues })),
  );
  return insights.flatMap((insight) => describeInsight(metrics, insight));
}
