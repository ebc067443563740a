import { Accelerometer } from 'expo-sensors';
import type { MotionSensor } from '../ports/motion-sensor';

const SAMPLE_INTERVAL_MS = 20;

export function createNativeMotionSensor(): MotionSensor {
  return {
    isAvailable: () => Accelerometer.isAvailableAsync(),
    subscribe(listener) {
      Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
      const subscription = Accelerometer.addListener(({ timestamp, x, y, z }) =>
        listener({ timeMs: timestamp * 1000, x, y, z }),
      );
      return () => subscription.remove();
    },
  };
}
