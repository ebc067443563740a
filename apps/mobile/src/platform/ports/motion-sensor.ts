import type { AccelerometerSample } from '@daymark/domain';

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /**
   * Calls `listener` at about 50 Hz with irregular spacing, and returns a function that unsubscribes.
   * `timeMs` is on the sensor's own clock.
   */
  subscribe(listener: (sample: AccelerometerSample) => void): () => void;
}
