import {
  HEALTH_METRICS,
  type HealthSampleType,
  MAXIMUM_SLIDER_VALUE,
  type MetricLabel,
  TASK_NAMES,
  type TaskMetric,
} from '@daymark/domain';
import { toInlineLabel } from './sentence-case';
import type { MetricAxis, MetricDefinition, MetricWording } from './trend-metric';

function formatNumber(value: number): string {
  return value.toLocaleString('en-US', { maximumFractionDigits: 2 });
}

/** Returns "under 6 hours" or "at least 6 hours". */
function describeAmount(side: 'below' | 'atOrAbove', threshold: number, unit: string): string {
  return `${side === 'below' ? 'under' : 'at least'} ${formatNumber(threshold)} ${unit}`;
}

/** Returns the wording of a metric that is higher or lower, such as "a higher body temperature". */
function createLevelWording(noun: string, unit: string, thresholdStep: number): MetricWording {
  return {
    noun,
    higher: `a higher ${noun}`,
    lower: `a lower ${noun}`,
    higherDays: `with a higher ${noun}`,
    describeDays: (side, threshold) => `with a ${noun} of ${describeAmount(side, threshold, unit)}`,
    thresholdStep,
  };
}

// A label such as "Vision" names an ability, so "more" and "less" need "trouble with" to keep their direction.
export function defineSymptomMetric({ key, label }: MetricLabel): MetricDefinition {
  const noun = toInlineLabel(label);
  const unit = `of ${MAXIMUM_SLIDER_VALUE}`;
  return {
    key,
    label,
    kind: 'symptom',
    axis: { unit, minimum: 0, maximum: MAXIMUM_SLIDER_VALUE, formatTick: String },
    wording: {
      ...createLevelWording(noun, unit, 1),
      higher: `more trouble with ${noun}`,
      lower: `less trouble with ${noun}`,
      higherDays: `when you had more trouble with ${noun}`,
    },
    toDisplayValue: (score) => score,
    formatValue: (score) => `${score} ${unit}`,
  };
}

export function defineFactorMetric({ key, label }: MetricLabel): MetricDefinition {
  const noun = toInlineLabel(label);
  const formatValue = (value: number): string => (value ? 'Yes' : 'No');
  return {
    key,
    label,
    kind: 'dailyFactor',
    axis: { unit: 'yes or no', minimum: 0, maximum: 1, formatTick: (value) => (value % 1 ? '' : formatValue(value)) },
    wording: {
      noun,
      higher: `more ${noun}`,
      lower: `less ${noun}`,
      higherDays: `with ${noun}`,
      describeDays: (side) => `${side === 'below' ? 'without' : 'with'} ${noun}`,
      thresholdStep: 1,
    },
    toDisplayValue: (value) => value,
    formatValue,
  };
}

const HEALTH_PRESENTATIONS: Record<HealthSampleType, { axis: Omit<MetricAxis, 'unit'>; wording: MetricWording }> = {
  sleepMinutes: {
    axis: { minimum: 0, formatTick: (hours) => `${hours} h` },
    wording: {
      noun: 'sleep',
      higher: 'more sleep',
      lower: 'less sleep',
      higherDays: 'after you slept longer',
      describeDays: (side, hours) => `after ${describeAmount(side, hours, 'hours')} of sleep`,
      thresholdStep: 1,
    },
  },
  steps: {
    axis: { minimum: 0, formatTick: (stepCount) => (stepCount >= 1000 ? `${stepCount / 1000}k` : String(stepCount)) },
    wording: {
      noun: 'steps',
      higher: 'more steps',
      lower: 'fewer steps',
      higherDays: 'when you took more steps',
      describeDays: (side, stepCount) => `with ${describeAmount(side, stepCount, 'steps')}`,
      thresholdStep: 500,
    },
  },
  bodyTempC: {
    axis: { formatTick: (fahrenheit) => `${fahrenheit}°` },
    wording: createLevelWording('body temperature', '°F', 0.5),
  },
  vitaminDIntakeMcg: {
    axis: { minimum: 0, formatTick: String },
    wording: createLevelWording('vitamin D intake', 'mcg', 5),
  },
  vitaminDngml: {
    axis: { minimum: 0, formatTick: String },
    wording: createLevelWording('vitamin D blood level', 'ng/mL', 5),
  },
};

export function defineHealthMetric(type: HealthSampleType): MetricDefinition {
  const { label, displayUnit, toDisplayValue, formatValue } = HEALTH_METRICS[type];
  const { axis, wording } = HEALTH_PRESENTATIONS[type];
  return {
    key: type,
    label,
    kind: 'health',
    axis: { ...axis, unit: displayUnit },
    wording,
    toDisplayValue,
    formatValue,
  };
}

export function defineTaskMetric({
  key,
  label,
  unit,
  hand,
  taskType,
  fractionDigitCount,
}: TaskMetric): MetricDefinition {
  const noun = `${hand ? `${hand}-hand ` : ''}${toInlineLabel(TASK_NAMES[taskType])} ${taskType === 'peg' ? 'time' : 'score'}`;
  return {
    key,
    label,
    kind: 'task',
    axis: { unit, formatTick: String },
    wording: createLevelWording(noun, unit, 1),
    toDisplayValue: (score) => score,
    formatValue: (score) => `${score.toFixed(fractionDigitCount)} ${unit}`,
  };
}
