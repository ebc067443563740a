import type { DemoDay, DemoRecord } from './demo-days';

export function buildHealthHistory(_day: DemoDay): DemoRecord[] {
  return [];
}
