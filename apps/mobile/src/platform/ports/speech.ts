export type VibrationCue = 'start' | 'end';

/** Cues for a participant who is not looking at the screen. */
export interface Speech {
  speak(text: string): void;
  /** Cancels the current and all queued utterances. */
  stop(): void;
  /** Vibrates strongly enough to be felt through a pocket: once for `start`, three times for `end`. */
  vibrate(cue: VibrationCue): void;
}
