import { createEligibilitySchema } from './eligibility-form';

function parseBirthDate(month: string, day: string, year: string) {
  const answers = { birthDate: { month, day, year }, usResident: true, readsEnglish: true, ownsPhone: true };
  return createEligibilitySchema('2027-01-11').safeParse(answers);
}

test('accepts a month and a day without a leading zero', () => {
  expect(parseBirthDate('4', '8', '1984').data?.birthDate).toBe('1984-04-08');
});

test.each([
  ['', '18', '1984', /Enter the month, day and year/],
  ['04', '18', '84', /4 digits/],
  ['02', '29', '1985', /isn’t a date/],
  ['18', '04', '1984', /isn’t a date/],
  ['01', '12', '2027', /in the future/],
])('explains what is wrong with %j/%j/%j', (...[month, day, year, expectedMessage]) => {
  expect(parseBirthDate(month, day, year).error?.issues[0].message).toMatch(expectedMessage);
});
