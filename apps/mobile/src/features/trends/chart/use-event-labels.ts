import { type DateRange, EVENT_KIND_LABELS, isChartedEvent, type LocalDate } from '@daymark/domain';
import { useMemo } from 'react';
import { useRecords } from '../../../data';

/** Returns the names of the charted events of each date in `range` that has any. */
export function useEventLabels(range: DateRange): Map<LocalDate, string[]> {
  const records = useRecords('event', range);
  return useMemo(() => {
    const labelsByDate = new Map<LocalDate, string[]>();
    for (const { date, kind } of records.map(({ payload }) => payload).filter(isChartedEvent)) {
      labelsByDate.set(date, [...(labelsByDate.get(date) ?? []), EVENT_KIND_LABELS[kind]]);
    }
    return labelsByDate;
  }, [records]);
}
