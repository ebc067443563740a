import { findReportRangeError, getDefaultReportRange } from './report-range';

const TODAY = '2027-01-11';
const buildVisit = (date, overrides = {}) => ({ kind: 'clinicVisit', date, isDeleted: false, ...overrides });

describe('getDefaultReportRange', () => {
  it.each([
    ['the last 90 dates without a visit', [buildVisit('2026-12-01', { kind: 'fall' })], '2026-10-14'],
    ['the date of the latest visit', [buildVisit('2026-12-01'), buildVisit('2026-06-01')], '2026-12-01'],
    ['the visit before one logged today', [buildVisit('2026-06-01'), buildVisit(TODAY)], '2026-06-01'],
    ['the last 90 dates if the visit was deleted', [buildVisit('2026-12-01', { isDeleted: true })], '2026-10-14'],
    ['the last 365 dates after an older visit', [buildVisit('2024-01-01')], '2026-01-12'],
  ])('starts from %s', (_, events, expectedFrom) => {
    expect(getDefaultReportRange(events, TODAY)).toEqual({ from: expectedFrom, to: TODAY });
  });
});

describe('findReportRangeError', () => {
  it.each([
    [TODAY, TODAY, null],
    ['2026-01-12', TODAY, null],
    ['2026-01-11', TODAY, 'tooLong'],
    [TODAY, '2027-01-10', 'endsBeforeStart'],
    [TODAY, '2027-01-12', 'endsInFuture'],
  ])('%s to %s gives %s', (from, to, expectedError) => {
    expect(findReportRangeError({ from, to }, TODAY)).toBe(expectedError);
  });
});
