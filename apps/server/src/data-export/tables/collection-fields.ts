import type { Field } from '../export-table';

export type CollectedRow = { occurredAt: Date; timeZone: string; consentVersion: string };

const timeFormatsByZone = new Map<string, Intl.DateTimeFormat | null>();

/** Returns null for a `timeZone` that this Node version does not know; an upload checks only the name's form. */
function createTimeFormat(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'medium' });
  } catch {
    return null;
  }
}

function formatLocalTime({ occurredAt, timeZone }: CollectedRow): string | undefined {
  if (!timeFormatsByZone.has(timeZone)) timeFormatsByZone.set(timeZone, createTimeFormat(timeZone));
  return timeFormatsByZone.get(timeZone)?.format(occurredAt);
}

/** `occasion` names the instant in `occurredAt`, such as "submission". */
export function listCollectionFields(occasion: string): Field<CollectedRow>[] {
  return [
    { name: 'local_time', type: 'time', description: `Local time of ${occasion}`, read: formatLocalTime },
    {
      name: 'utc_time',
      type: 'datetime',
      description: `Instant of ${occasion}, by the phone's clock`,
      read: (row) => row.occurredAt.toISOString(),
    },
    {
      name: 'time_zone',
      type: 'string',
      description: "The phone's time zone",
      isIdentifying: true,
      read: (row) => row.timeZone,
    },
    {
      name: 'consent_version',
      type: 'string',
      description: 'The consent that it was collected under',
      isIdentifying: true,
      read: (row) => row.consentVersion,
    },
  ];
}
