import { formatCount, formatDateRange, formatList, formatTime, formatWeekdayDate } from './formatters';

test('a date keeps its day in a time zone west of UTC', () => {
  expect(formatWeekdayDate('2027-01-11')).toBe('Monday, January 11');
});

test.each([
  ['2027-01-04', '2027-01-04', 'January 4'],
  ['2027-01-04', '2027-01-10', 'January 4–10'],
  ['2026-12-28', '2027-01-03', 'Dec 28 – Jan 3'],
])('the range from %s to %s reads "%s"', (from, to, expected) => {
  expect(formatDateRange({ from, to })).toBe(expected);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['19:30', '7:30 PM'],
])('the time %s reads "%s"', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('a count of %i reads "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

test.each([
  [['pain'], 'pain'],
  [['fatigue', 'pain', 'mood'], 'fatigue, pain and mood'],
])('the list %j reads "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});
