import type { LoggedEvent } from '@daymark/domain';
import type { DemoDay, DemoRecord } from './demo-days';

type DemoEvent = Pick<LoggedEvent, 'kind' | 'note'> & Partial<LoggedEvent>;

const EVENTS_BY_DAY_INDEX: Record<number, DemoEvent> = {
  31: { kind: 'infection', note: 'Sinus infection with a fever.' },
  62: { kind: 'clinicVisit', note: 'Six-month neurology visit.' },
  101: { kind: 'question', note: 'What can I do about fatigue on hot days?' },
};

const EVENTS_BY_RELAPSE_DAY_INDEX: Record<number, DemoEvent> = {
  1: {
    kind: 'possibleRelapse',
    note: 'Left leg numb and heavy.',
    checklist: { lastedOver24Hours: 'yes', hasFeverInfectionOrHeat: 'no', is30DaysSinceLast: 'yes' },
  },
  3: { kind: 'fall', note: 'Tripped on the stairs. Not hurt.' },
  6: { kind: 'steroids', note: 'Three days of infusions.' },
  12: { kind: 'question', note: 'Would physical therapy help my balance?' },
};

export function buildEventHistory({ date, dayIndex, relapseDayIndex }: DemoDay): DemoRecord[] {
  const event = EVENTS_BY_DAY_INDEX[dayIndex] ?? EVENTS_BY_RELAPSE_DAY_INDEX[relapseDayIndex];
  if (!event) return [];
  const payload: LoggedEvent = { eventId: `demo-${date}`, date, checklist: null, isDeleted: false, ...event };
  return [{ type: 'event', payload }];
}
