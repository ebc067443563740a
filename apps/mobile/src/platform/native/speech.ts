import { speak, stop } from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import type { Speech, VibrationCue } from '../ports/speech';

// An Android pattern alternates pauses and pulses. An iOS pattern lists the delays before pulses of 400 ms.
const VIBRATION_PATTERNS_MS: Record<VibrationCue, number[]> =
  Platform.OS === 'android'
    ? { start: [0, 600], end: [0, 400, 300, 400, 300, 400] }
    : { start: [0], end: [0, 700, 700] };

export function createNativeSpeech(): Speech {
  return {
    // With useApplicationAudioSession off, iOS gives speech its own audio session, which ducks other audio.
    speak: (text) => speak(text, { language: 'en-US', useApplicationAudioSession: false }),
    stop: () => void stop(),
    vibrate: (cue) => Vibration.vibrate(VIBRATION_PATTERNS_MS[cue]),
  };
}
