import { computeDailySleepMinutes } from './daily-sleep';

function buildInterval(start: string, end: string, stage: 'inBed' | 'awake' | 'asleep' = 'asleep') {
  return { start: new Date(start), end: new Date(end), stage };
}

describe('computeDailySleepMinutes', () => {
  it('dates every stage of a night by the morning on which it ends', () => {
    const intervals = [
      buildInterval('2027-01-10T22:00', '2027-01-10T23:30'),
      buildInterval('2027-01-10T23:45', '2027-01-11T06:00'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([{ date: '2027-01-11', value: 465 }]);
  });

  it('keeps a night together across a long awakening that starts before midnight', () => {
    const intervals = [
      buildInterval('2027-01-10T21:00', '2027-01-10T23:00'),
      buildInterval('2027-01-11T03:00', '2027-01-11T07:00'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([{ date: '2027-01-11', value: 360 }]);
  });

  it('counts time that two devices recorded once', () => {
    const intervals = [
      buildInterval('2027-01-11T01:00', '2027-01-11T07:00'),
      buildInterval('2027-01-10T23:00', '2027-01-11T06:00'),
      buildInterval('2027-01-11T02:00', '2027-01-11T03:00'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([{ date: '2027-01-11', value: 480 }]);
  });

  it('has no value for a night that was only in bed or awake', () => {
    const intervals = [
      buildInterval('2027-01-10T23:00', '2027-01-11T07:00', 'inBed'),
      buildInterval('2027-01-11T02:00', '2027-01-11T03:00', 'awake'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([]);
  });

  it('adds an afternoon nap to its own date', () => {
    const intervals = [
      buildInterval('2027-01-10T23:00', '2027-01-11T06:00'),
      buildInterval('2027-01-11T14:00', '2027-01-11T14:30'),
      buildInterval('2027-01-11T23:00', '2027-01-12T05:00'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([
      { date: '2027-01-11', value: 450 },
      { date: '2027-01-12', value: 360 },
    ]);
  });

  it("keeps a shift worker's daytime sleep on one date", () => {
    const intervals = [
      buildInterval('2027-01-11T11:00', '2027-01-11T18:00'),
      buildInterval('2027-01-11T18:15', '2027-01-11T19:15'),
    ];

    expect(computeDailySleepMinutes(intervals)).toEqual([{ date: '2027-01-11', value: 480 }]);
  });

  it.each([
    { start: '2027-03-13T23:00', end: '2027-03-14T07:00', date: '2027-03-14', value: 420 },
    { start: '2027-11-06T23:00', end: '2027-11-07T07:00', date: '2027-11-07', value: 540 },
  ])('counts elapsed minutes across the daylight saving change of $date', ({ start, end, date, value }) => {
    expect(computeDailySleepMinutes([buildInterval(start, end)])).toEqual([{ date, value }]);
  });
});
