import { MS_PER_MINUTE, parseLocalTime, type LocalDate } from '@daymark/domain';
import { useCallback, useSyncExternalStore } from 'react';
import type { Clock } from '../../platform/ports/clock';
import { usePlatform } from '../../platform/ports/platform-context';

function getDelayUntilNextHourMs(clock: Clock): number {
  const { minute } = parseLocalTime(clock.getLocalNow().time);
  return (60 - minute) * MS_PER_MINUTE - (clock.getNow().getTime() % MS_PER_MINUTE);
}

/** Reads the clock at the start of each local hour and on foreground, when the time zone may have changed. */
function useHourlyValue<Value extends string | number>(readClock: (clock: Clock) => Value): Value {
  const { clock, lifecycle } = usePlatform();
  const subscribe = useCallback(
    (listener: () => void) => {
      let cancelTimer = clock.schedule(handleChange, getDelayUntilNextHourMs(clock));
      function handleChange(): void {
        cancelTimer();
        cancelTimer = clock.schedule(handleChange, getDelayUntilNextHourMs(clock));
        listener();
      }
      const unsubscribe = lifecycle.subscribe(handleChange);
      return () => {
        cancelTimer();
        unsubscribe();
      };
    },
    [clock, lifecycle],
  );
  return useSyncExternalStore(subscribe, () => readClock(clock));
}

export function useToday(): LocalDate {
  return useHourlyValue((clock) => clock.getLocalNow().date);
}

/** Returns 0 to 23. */
export function useLocalHour(): number {
  return useHourlyValue((clock) => parseLocalTime(clock.getLocalNow().time).hour);
}
