import { getWeekdayIndex, type LocalDate, toDayNumber } from '../../local-date';
import { createSeededRandom, drawNormal } from '../../seeded-random';

/**
 * Returns plausible hours of sleep for the night that ends on `date`. The demo history and the fake health store share
 * it, so that linking the store leaves the demo's relationship between sleep and fatigue intact.
 */
export function simulateSleepHours(date: LocalDate): number {
  const weekendHours = getWeekdayIndex(date) >= 5 ? 0.3 : 0;
  return Math.min(9.5, Math.max(4, 6.9 + weekendHours + drawNormal(createSeededRandom(-toDayNumber(date)))));
}
