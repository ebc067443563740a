import type { ChoiceItem } from './survey-definition';
import { completeAnswers, isPastGracePeriod, toggleOption } from './survey-draft';

const FACTORS: ChoiceItem = {
  id: 'factors',
  type: 'multiChoice',
  text: 'Did any of these apply?',
  label: 'Factors',
  msOnly: false,
  options: [
    { id: 'heat', text: 'Heat', label: 'Heat' },
    { id: 'stress', text: 'Stress', label: 'Stress' },
    { id: 'none', text: 'None', label: 'None', isExclusive: true },
  ],
};

describe('isPastGracePeriod', () => {
  test.each([
    ['2027-01-10', '23:30', false],
    ['2027-01-11', '23:59', false],
    ['2027-01-12', '00:59', false],
    ['2027-01-12', '01:00', true],
    ['2027-01-13', '00:30', true],
  ])('for the survey of 2027-01-11, at %s %s, is %s', (date, time, expected) => {
    expect(isPastGracePeriod('2027-01-11', { date, time })).toBe(expected);
  });
});

describe('toggleOption', () => {
  test('keeps the order of the options', () => {
    expect(toggleOption(FACTORS, ['stress'], 'heat')).toEqual(['heat', 'stress']);
  });

  test('an exclusive option clears the others', () => {
    expect(toggleOption(FACTORS, ['heat', 'stress'], 'none')).toEqual(['none']);
  });

  test('any other option clears the exclusive one', () => {
    expect(toggleOption(FACTORS, ['none'], 'heat')).toEqual(['heat']);
  });

  test('clearing the last option leaves the question unanswered', () => {
    expect(toggleOption(FACTORS, ['heat'], 'heat')).toBeNull();
  });
});

describe('completeAnswers', () => {
  const buildItems = (...ids: string[]) => ids.map((id) => ({ ...FACTORS, id }));

  test('keeps 0 and false, and turns blank and missing answers into null', () => {
    const answers = completeAnswers(buildItems('pain', 'relapse', 'note', 'mood'), {
      pain: 0,
      relapse: false,
      note: ' ',
    });

    expect(answers).toEqual({ pain: 0, relapse: false, note: null, mood: null });
  });

  test('drops the answer of an item that is no longer shown', () => {
    expect(completeAnswers(buildItems('pain'), { pain: 3, medicine: 'taken' })).toEqual({ pain: 3 });
  });
});
