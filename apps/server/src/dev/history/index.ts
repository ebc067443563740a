import type { Profile, RecordEnvelope } from '@daymark/contracts';
import { createSeededRandom, type DateRange } from '@daymark/domain';
import { simulateDays, type DemoDay, type DemoRecord } from './demo-days';
import { buildEventHistory } from './events';
import { buildHealthHistory } from './health';
import { buildSurveyHistory, getEveningTimestamp } from './surveys';
import { buildTaskHistory } from './tasks';

export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function buildProfileHistory({ dayIndex }: DemoDay): DemoRecord[] {
  if (dayIndex > 0) return [];
  const profile: Profile = {
    hasMs: 'yes',
    diagnosisYear: 2019,
    msType: 'RR',
    sex: 'female',
    dominantHand: 'right',
    reminderTime: '19:00',
    timezone: getTimeZone(),
  };
  return Object.entries(profile).map(([field, value]) => ({ type: 'profileField', payload: { field, value } }));
}

const HISTORY_BUILDERS = {
  profile: buildProfileHistory,
  survey: buildSurveyHistory,
  task: buildTaskHistory,
  health: buildHealthHistory,
  event: buildEventHistory,
};

/** Record ids depend only on the date and the builder, so uploading a day again stores nothing new. */
export function buildDemoHistory(range: DateRange, consentVersion: string): RecordEnvelope[] {
  const timeZone = getTimeZone();
  return simulateDays(range).flatMap((state) =>
    Object.entries(HISTORY_BUILDERS).flatMap(([name, buildRecords], builderIndex) => {
      const day = { ...state, random: createSeededRandom(state.dayIndex * 100 + builderIndex) };
      return buildRecords(day).map((record, recordIndex) => ({
        id: `demo-${day.date}-${name}-${recordIndex}`,
        recordedAt: getEveningTimestamp(day),
        timeZone,
        consentVersion,
        ...record,
      }));
    }),
  );
}
