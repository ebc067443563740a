import { checkEligibility } from './eligibility';

const ELIGIBLE_INPUT = {
  birthDate: '1984-04-18',
  today: '2027-01-11',
  usResident: true,
  readsEnglish: true,
  ownsPhone: true,
};

test.each([
  ['2009-01-11', '2027-01-11', []],
  ['2009-01-12', '2027-01-11', ['age']],
  ['2008-02-29', '2026-02-28', ['age']],
  ['2008-02-29', '2026-03-01', []],
])('birthDate %s on %s fails %j', (birthDate, today, expectedCriteria) => {
  expect(checkEligibility({ ...ELIGIBLE_INPUT, birthDate, today }).failedCriteria).toEqual(expectedCriteria);
});

test('every failed criterion is named', () => {
  const input = {
    ...ELIGIBLE_INPUT,
    birthDate: '2015-01-01',
    usResident: false,
    readsEnglish: false,
    ownsPhone: false,
  };

  expect(checkEligibility(input).failedCriteria).toEqual(['age', 'usResident', 'readsEnglish', 'ownsPhone']);
});
