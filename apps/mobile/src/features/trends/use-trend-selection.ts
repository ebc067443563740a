import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useAccountStore, useStoredValue } from '../../data';
import { showToast } from '../../ui';
import { TREND_SELECTION, type TrendSelection } from './trend-selection';

type TabRoute = RouteProp<{ Trends: Partial<TrendSelection> | undefined }, 'Trends'>;

/** Returns the remembered selection and a function that changes it. A link's route parameters change it too. */
export function useTrendSelection(): [TrendSelection, (changes: Partial<TrendSelection>) => void] {
  const store = useAccountStore();
  const selection = useStoredValue(TREND_SELECTION);
  const { params } = useRoute<TabRoute>();

  function changeSelection({
    metricKeys = selection.metricKeys,
    dayCount = selection.dayCount,
  }: Partial<TrendSelection>): void {
    try {
      store.values.set(TREND_SELECTION, { metricKeys, dayCount });
    } catch {
      showToast('We couldn’t change the chart. Check that your phone has free storage.', 'error');
    }
  }

  const applyParams = useEffectEvent(changeSelection);
  useLayoutEffect(() => {
    if (params) applyParams(params);
  }, [params]);

  return [selection, changeSelection];
}
