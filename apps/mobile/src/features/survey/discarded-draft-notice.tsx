import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useAccountStore, useStoredValue } from '../../data';
import { Banner, formatWeekdayDate, showToast, useAnnouncement } from '../../ui';
import { DISCARDED_DRAFT_DATES, dismissDiscardNotice } from './survey-drafts';

export function DiscardedDraftNotice({ surveyId }: { surveyId: string }): ReactElement | null {
  const store = useAccountStore();
  const date = useStoredValue(DISCARDED_DRAFT_DATES)[surveyId];
  const message = date && `Your unfinished answers from ${formatWeekdayDate(date)} were cleared.`;
  useAnnouncement(message);
  if (!message) return null;

  function dismissNotice(): void {
    try {
      dismissDiscardNotice(store, surveyId);
    } catch {
      showToast('We couldn’t save that. Please try again.', 'error');
    }
  }

  return (
    <Banner
      tone="primary"
      icon={Moon}
      title="A new day has started"
      message={message}
      action={{ label: 'Got it', onPress: dismissNotice }}
    />
  );
}
