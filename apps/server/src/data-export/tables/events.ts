import { CHECKLIST_ANSWERS, EVENT_KINDS, type LoggedEvent, type RelapseChecklist } from '@daymark/domain';
import { definePreparedStatement } from '../../database/prepared-statement';
import {
  DATE_FIELD,
  listScopeParameters,
  MISSING,
  SCOPE_CONDITION,
  type ExportTable,
  type Field,
} from '../export-table';

type EventRow = Pick<LoggedEvent, 'date' | 'kind' | 'checklist'> & { eventNumber: number };

// An edit can change the date, so the newest edit is chosen before the range applies.
const selectEvents = definePreparedStatement<EventRow>(
  'export-events',
  `with newest as (
     select distinct on (event_id) *, min(sequence) over (partition by event_id) as first_sequence
     from events where participant_id = $1 order by event_id, sequence desc
   )
   select event_number, date, kind, checklist
   from (select *, row_number() over (order by first_sequence) as event_number from newest) as numbered
   where ${SCOPE_CONDITION} and not is_deleted order by event_number`,
);

function createChecklistField(name: string, key: keyof RelapseChecklist, question: string): Field<EventRow> {
  return {
    name,
    type: 'string',
    description: `Relapse checklist: ${question}`,
    values: CHECKLIST_ANSWERS,
    read: ({ kind, checklist }) =>
      kind === 'possibleRelapse' ? (checklist?.[key] ?? MISSING.skipped) : MISSING.hidden,
  };
}

export const EVENTS_TABLE: ExportTable<EventRow> = {
  name: 'events',
  description: 'One row per logged event, as last edited. Notes and deleted events are left out.',
  key: ['event_number'],
  readRows: (scope) => selectEvents(scope.snapshot, listScopeParameters(scope)),
  fields: [
    {
      name: 'event_number',
      type: 'integer',
      description: "Counts the participant's events in order of arrival",
      read: (row) => row.eventNumber,
    },
    DATE_FIELD,
    { name: 'kind', type: 'string', description: 'Self-reported', values: EVENT_KINDS, read: (row) => row.kind },
    createChecklistField('lasted_over_24_hours', 'lastedOver24Hours', 'symptoms lasted more than 24 hours'),
    createChecklistField('has_fever_infection_or_heat', 'hasFeverInfectionOrHeat', 'fever, infection or heat'),
    createChecklistField('is_30_days_since_last', 'is30DaysSinceLast', 'at least 30 days since the last relapse'),
  ],
};
