import { getCalendars } from 'expo-localization';
import { createNativeClock } from './clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

afterEach(() => jest.useRealTimers());

// The process runs in New York, so Intl reports that zone.
test.each([
  ['2027-01-12T00:05:00-05:00', { date: '2027-01-12', time: '00:05' }],
  ['2027-07-04T23:59:00-04:00', { date: '2027-07-04', time: '23:59' }],
])('after a change of time zone, %s is read as the local date and time', (instant, expected) => {
  (getCalendars as jest.Mock)
    .mockReturnValueOnce([{ timeZone: 'America/Los_Angeles' }])
    .mockReturnValue([{ timeZone: 'America/New_York' }]);
  const clock = createNativeClock();
  jest.useFakeTimers({ now: new Date(instant) });

  expect(clock.getLocalNow()).toEqual(expected);
});
