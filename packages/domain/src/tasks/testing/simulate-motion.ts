import type { AccelerometerSample } from '../task-events';

export type Gait = {
  cadenceStepsPerMin: number;
  amplitudeG: number;
  /** From 0, for equal steps, to 1, where every second step has no impact. */
  asymmetry: number;
};

export const TYPICAL_GAIT: Gait = { cadenceStepsPerMin: 108, amplitudeG: 0.25, asymmetry: 0.1 };

export function simulateStandingSample(timeMs: number): AccelerometerSample {
  return { timeMs, x: 0.05 + 0.002 * Math.sin(timeMs / 530), y: -0.99 + 0.002 * Math.sin(timeMs / 37), z: 0.1 };
}

/** Models a phone in a pocket: a vertical cycle per step, and a thigh swing per stride. */
export function simulateWalkingSample(timeMs: number, gait: Gait = TYPICAL_GAIT): AccelerometerSample {
  const stepPhase = (2 * Math.PI * timeMs * gait.cadenceStepsPerMin) / 60_000;
  const strideWave = Math.sin(stepPhase / 2 + Math.PI / 4);
  const stepAmplitudeG = gait.amplitudeG * (1 - (gait.asymmetry * (1 + strideWave)) / 2);
  const { x, y, z } = simulateStandingSample(timeMs);
  return {
    timeMs,
    x: x + 0.4 * gait.amplitudeG * Math.cos(stepPhase / 2),
    y: y - stepAmplitudeG * Math.sin(stepPhase),
    z: z + 0.8 * gait.amplitudeG * strideWave,
  };
}

/** Models a hand-held phone with a tremor whose amplitude rises and falls. */
export function simulateTremorSample(
  timeMs: number,
  tremor: { frequencyHz: number; amplitudeG: number },
): AccelerometerSample {
  const envelope = 1 + 0.3 * Math.sin((2 * Math.PI * timeMs) / 1700);
  const accelerationG = tremor.amplitudeG * envelope * Math.sin((2 * Math.PI * tremor.frequencyHz * timeMs) / 1000);
  const { x, y, z } = simulateStandingSample(timeMs);
  return { timeMs, x: x + 0.7 * accelerationG, y: y + 0.6 * accelerationG, z: z + 0.4 * accelerationG };
}

export function simulateSamples(
  durationSec: number,
  simulateSample: (timeMs: number) => AccelerometerSample,
  sampleRateHz = 50,
): AccelerometerSample[] {
  return Array.from({ length: Math.round(durationSec * sampleRateHz) }, (_, index) =>
    simulateSample((index * 1000) / sampleRateHz),
  );
}
