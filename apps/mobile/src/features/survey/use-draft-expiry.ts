import { isPastGracePeriod, type LocalDate } from '@daymark/domain';
import { useEffect, useEffectEvent } from 'react';
import { useLocalHour } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import type { SurveyDraft } from './survey-drafts';

/** Calls `onExpire` when the open survey has passed midnight in the background, or has reached 01:00 on screen. */
export function useDraftExpiry({ date, isDated }: SurveyDraft, onExpire: () => void): void {
  const { clock, lifecycle } = usePlatform();
  const hour = useLocalHour();

  const expireIfDue = useEffectEvent((backgroundDate: LocalDate | null) => {
    const now = clock.getLocalNow();
    const wasHiddenAtMidnight = backgroundDate !== null && backgroundDate <= date && now.date > date;
    if (isDated && (wasHiddenAtMidnight || isPastGracePeriod(date, now))) onExpire();
  });

  useEffect(() => expireIfDue(null), [hour]);

  useEffect(() => {
    let backgroundDate: LocalDate | null = null;
    return lifecycle.subscribe((state) => {
      if (state === 'background') backgroundDate ??= clock.getLocalNow().date;
      if (state !== 'active') return;
      expireIfDue(backgroundDate);
      backgroundDate = null;
    });
  }, [clock, lifecycle]);
}
