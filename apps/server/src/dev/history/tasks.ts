import type { DemoDay, DemoRecord } from './demo-days';

export function buildTaskHistory(_day: DemoDay): DemoRecord[] {
  return [];
}
