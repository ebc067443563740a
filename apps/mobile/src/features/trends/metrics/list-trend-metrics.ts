import {
  DAILY_SURVEY_ID,
  type DailyValue,
  getTaskDailyValues,
  getTrailingRange,
  HEALTH_SAMPLE_TYPES,
  INSIGHT_DAY_COUNT,
  listFactors,
  listSymptoms,
  type LocalDate,
  TASK_METRICS,
} from '@daymark/domain';
import { type AccountStore, listDailySurveys, listRecords, listSurveyDefinitions } from '../../../data';
import { defineFactorMetric, defineHealthMetric, defineSymptomMetric, defineTaskMetric } from './metric-definitions';
import type { MetricDefinition, TrendMetric } from './trend-metric';

/** Returns every metric that can be charted, with its values of the `INSIGHT_DAY_COUNT` days that end on `today`. */
export function listTrendMetrics(store: AccountStore, today: LocalDate): TrendMetric[] {
  const range = getTrailingRange(today, INSIGHT_DAY_COUNT);
  const definitions = listSurveyDefinitions(store, DAILY_SURVEY_ID);
  const surveys = listDailySurveys(store, range);
  const samples = listRecords(store, 'healthSample', range).map(({ payload }) => payload);
  const taskResults = listRecords(store, 'taskResult', range).map(({ payload }) => payload);

  function listAnswers(field: 'scores' | 'factors', key: string): DailyValue[] {
    return surveys.flatMap((survey) => {
      const value = survey[field][key];
      return value === undefined ? [] : { date: survey.date, value };
    });
  }

  function addValues(definition: MetricDefinition, values: DailyValue[]): TrendMetric {
    const completeValues = definition.key === 'steps' ? values.filter(({ date }) => date < today) : values;
    return { ...definition, values, completeValues };
  }

  return [
    ...listSymptoms(definitions).map((symptom) =>
      addValues(defineSymptomMetric(symptom), listAnswers('scores', symptom.key)),
    ),
    ...listFactors(definitions).map((factor) =>
      addValues(defineFactorMetric(factor), listAnswers('factors', factor.key)),
    ),
    ...HEALTH_SAMPLE_TYPES.map((type) =>
      addValues(
        defineHealthMetric(type),
        samples.filter((sample) => sample.type === type && !sample.isDeleted),
      ),
    ),
    ...TASK_METRICS.map((metric) => addValues(defineTaskMetric(metric), getTaskDailyValues(taskResults, metric))),
  ];
}
