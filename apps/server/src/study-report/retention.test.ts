import { estimateRetention } from './retention';

const listShares = (groups) => estimateRetention(groups).map(({ share }) => share);

test('a participant who is still active does not lower retention', () => {
  const groups = [3, 14].map((dayCount) => ({ dayCount, participantCount: 1, endedCount: 0 }));
  expect(listShares(groups)).toEqual([1, 1, 1]);
});

test('each ending is a share of those who were still followed', () => {
  const groups = [
    { dayCount: 2, participantCount: 4, endedCount: 2 },
    { dayCount: 8, participantCount: 2, endedCount: 2 },
    { dayCount: 14, participantCount: 2, endedCount: 0 },
  ];
  expect(listShares(groups)).toEqual([1, 0.75, 0.375]);
});

test('an entry on day 7 counts as retained at week 1', () => {
  expect(listShares([{ dayCount: 7, participantCount: 1, endedCount: 1 }])).toEqual([1, 1]);
});
