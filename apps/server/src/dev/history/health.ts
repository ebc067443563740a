import { createHealthSample } from '@daymark/contracts';
import { HEALTH_SAMPLE_TYPES, type HealthSampleType } from '@daymark/domain';
import type { DemoDay, DemoRecord } from './demo-days';

const WATCH_WORN_RATE = 0.93;
const TEMPERATURE_TAKEN_RATE = 0.35;
const SUPPLEMENT_TAKEN_RATE = 0.85;
const LAB_RESULT_BY_DAY_INDEX: Partial<Record<number, number>> = { 12: 24, 82: 36.5 };

export function buildHealthHistory(day: DemoDay): DemoRecord[] {
  const { date, random } = day;
  const values: Record<HealthSampleType, number | undefined> = {
    sleepMinutes: random() < WATCH_WORN_RATE ? Math.round(day.sleepHours * 60) : undefined,
    steps: day.stepCount,
    bodyTempC: day.isIll || random() < TEMPERATURE_TAKEN_RATE ? Number(day.bodyTempC.toFixed(2)) : undefined,
    vitaminDIntakeMcg: random() < SUPPLEMENT_TAKEN_RATE ? 50 + Math.round(8 * random()) : undefined,
    vitaminDngml: LAB_RESULT_BY_DAY_INDEX[day.dayIndex],
  };
  return HEALTH_SAMPLE_TYPES.flatMap((type) => {
    const value = values[type];
    if (value === undefined) return [];
    const source = type === 'vitaminDngml' ? 'labResult' : 'healthKit';
    return [{ type: 'healthSample', payload: createHealthSample({ type, date, value, source }) }];
  });
}
