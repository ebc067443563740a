import { addDays, getTrailingRange, getWeekStart, isLocalDate, listDates, toLocalDate } from './local-date';

test('addDays crosses the end of daylight saving time by whole dates', () => {
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '', 'today'])('isLocalDate rejects "%s"', (text) => {
  expect(isLocalDate(text)).toBe(false);
});

test('isLocalDate accepts a leap day', () => {
  expect(isLocalDate('2028-02-29')).toBe(true);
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
