import { countAnswers, type LocalDate } from '@daymark/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAccountStore } from '../../data';
import { discardExpiredDrafts, findDraft } from './survey-drafts';

/**
 * Discards expired drafts, and returns the number of answers in today's. It acts only while the calling screen has
 * focus, so it leaves an open survey alone at midnight, and does not render under it.
 */
export function useDraftAnswerCount(surveyId: string, today: LocalDate): number {
  const store = useAccountStore();
  const [answerCount, setAnswerCount] = useState(0);
  useFocusEffect(
    useCallback(() => {
      discardExpiredDrafts(store, today);
      setAnswerCount(countAnswers(findDraft(store, surveyId, today)?.answers ?? {}));
    }, [store, surveyId, today]),
  );
  return answerCount;
}
