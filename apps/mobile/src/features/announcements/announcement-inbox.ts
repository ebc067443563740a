import { announcementsResponseSchema, type Announcement } from '@daymark/contracts';
import {
  defineStoredValue,
  useAccountRequest,
  useLocalQuery,
  useOnForeground,
  type AccountRequest,
  type AccountStore,
} from '../../data';

/** Null until the first fetch. */
export const ANNOUNCEMENTS = defineStoredValue<Announcement[] | null>('announcements', null);
export const READ_ANNOUNCEMENT_IDS = defineStoredValue<string[]>('readAnnouncementIds', []);

export function useAnnouncementFetch(): AccountRequest<void> {
  return useAccountRequest(async ({ store, api }) => {
    store.values.set(ANNOUNCEMENTS, (await api.get('/announcements', announcementsResponseSchema)).announcements);
  });
}

/** Fetches the inbox whenever the app opens. A failure leaves the cached inbox in place. */
export function useAnnouncementRefresh(): void {
  useOnForeground(useAnnouncementFetch().send);
}

function countUnreadAnnouncements(store: AccountStore): number {
  const readIds = store.values.get(READ_ANNOUNCEMENT_IDS);
  return (store.values.get(ANNOUNCEMENTS) ?? []).filter(({ id }) => !readIds.includes(id)).length;
}

export function useUnreadAnnouncementCount(): number {
  return useLocalQuery(countUnreadAnnouncements);
}
