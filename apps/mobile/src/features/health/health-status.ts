import { isSharingEnabled } from '@daymark/contracts';
import { HEALTH_METRICS, HEALTH_STORE_TYPES, type HealthStoreType } from '@daymark/domain';
import { type AccountStore, listRecords, listSharingChanges } from '../../data';
import { formatShortDate } from '../../ui';
import { HEALTH_LINKS, type ReadOutcome } from './health-link';
import { WALK_WRITE_BACK } from './walk-write-back';

export type LinkStatus = ReadOutcome | 'sharingOff' | 'linked' | 'unavailable';

export type TypeStatus = { type: HealthStoreType; status: LinkStatus; latestValueText: string | null };

/** Enough of the newest samples to hold the latest of each type that an overlapping read can find. */
const RECENT_SAMPLE_COUNT = 200;

export const STATUS_LABELS: Record<LinkStatus, string> = {
  notRequested: 'Not requested',
  linked: 'Linked',
  dataFound: 'Data found',
  noDataFound: 'No data found',
  denied: 'Access denied',
  failed: 'Couldn’t read it just now',
  sharingOff: 'Off in Data sharing',
  unavailable: 'Not available',
};

export function listTypeStatuses(store: AccountStore): TypeStatus[] {
  const links = store.values.get(HEALTH_LINKS);
  const sharingChanges = listSharingChanges(store);
  const samples = listRecords(store, 'healthSample', { isNewestFirst: true, limit: RECENT_SAMPLE_COUNT });
  return HEALTH_STORE_TYPES.map((type) => {
    const link = links[type];
    const linkStatus = link ? (link.outcome ?? 'linked') : 'notRequested';
    const sample = samples.find(({ payload }) => payload.type === type)?.payload;
    return {
      type,
      status: isSharingEnabled(sharingChanges, type) ? linkStatus : 'sharingOff',
      latestValueText: sample
        ? `${HEALTH_METRICS[type].formatValue(sample.value)} on ${formatShortDate(sample.date)}`
        : null,
    };
  });
}

/** `linked` means that permission was requested; the store knows whether it is granted. */
export function getWriteBackStatus(store: AccountStore): LinkStatus {
  if (!isSharingEnabled(listSharingChanges(store), 'walkWriteBack')) return 'sharingOff';
  return store.values.get(WALK_WRITE_BACK) ? 'linked' : 'notRequested';
}
