import { addDays, getTrailingRange, getWeekStart, listDates, toLocalDate } from './local-date';

test('addDays crosses the end of daylight saving time by whole dates', () => {
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
});

test('a week starts on Monday', () => {
  expect(getWeekStart('2027-01-10')).toBe('2027-01-04');
});

test('a trailing range includes its last date', () => {
  expect(listDates(getTrailingRange('2027-01-01', 2))).toEqual(['2026-12-31', '2027-01-01']);
});

test('toLocalDate uses local time when the UTC date is already the next one', () => {
  expect(toLocalDate(new Date('2027-01-12T02:00:00Z'))).toBe('2027-01-11');
});
