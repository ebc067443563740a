import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { usePlatform } from '../../platform/ports/platform-context';

/** A focus change cancels speech, so an announcement follows those of the same press or screen transition. */
export const ANNOUNCEMENT_DELAY_MS = 600;

type Message = string | null | undefined;

/** Has the screen reader speak `message`, after its current speech, whenever it changes to a non-empty value. */
export function useAnnouncement(message: Message): void {
  const { clock } = usePlatform();
  useEffect(() => {
    if (!message) return;
    // react-native-web does not implement announceForAccessibilityWithOptions.
    return clock.schedule(
      () => AccessibilityInfo.announceForAccessibilityWithOptions?.(message, { queue: true }),
      ANNOUNCEMENT_DELAY_MS,
    );
  }, [clock, message]);
}

/** Interrupts the screen reader with `message`, for the stimuli of a timed task. */
export function useImmediateAnnouncement(message: Message): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
