import { saveProfile, useAccountStore, useOnForeground } from '../../data';

/** Keeps the profile's `timezone` equal to the phone's. */
export function useTimeZoneRecording(): void {
  const store = useAccountStore();
  useOnForeground(() => {
    try {
      saveProfile(store, { timezone: store.clock.getTimeZone() });
    } catch {
      // The next foreground repeats the write, and every record carries its own time zone.
    }
  });
}
