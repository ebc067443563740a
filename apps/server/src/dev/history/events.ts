import type { DemoDay, DemoRecord } from './demo-days';

export function buildEventHistory(_day: DemoDay): DemoRecord[] {
  return [];
}
