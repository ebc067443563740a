import {
  MAXIMUM_SLIDER_VALUE,
  MAXIMUM_TEXT_ANSWER_LENGTH,
  type ChoiceItem,
  type SurveyAnswer,
  type SurveyAnswers,
  type SurveyDefinition,
  type SurveyItem,
} from './survey-definition';

function isValidSelection(item: ChoiceItem, optionIds: string[]): boolean {
  const selectedOptions = item.options.filter((option) => optionIds.includes(option.id));
  if (selectedOptions.length !== optionIds.length) return false;
  return selectedOptions.some((option) => option.isExclusive) ? optionIds.length === 1 : optionIds.length > 0;
}

function isValidAnswer(item: SurveyItem, answer: SurveyAnswer): boolean {
  if (answer === null) return true;
  switch (item.type) {
    case 'slider':
      return typeof answer === 'number' && Number.isInteger(answer) && answer >= 0 && answer <= MAXIMUM_SLIDER_VALUE;
    case 'yesno':
      return typeof answer === 'boolean';
    case 'text':
      return typeof answer === 'string' && answer.length <= MAXIMUM_TEXT_ANSWER_LENGTH;
    case 'choice':
      return item.options.some((option) => option.id === answer);
    case 'multiChoice':
      return Array.isArray(answer) && isValidSelection(item, answer);
  }
}

/** Returns the keys of `answers` that are not items of `definition`, or whose value does not fit the item. */
export function findInvalidAnswerIds(definition: SurveyDefinition, answers: SurveyAnswers): string[] {
  return Object.entries(answers)
    .filter(([itemId, answer]) => {
      const item = definition.items.find((candidate) => candidate.id === itemId);
      return !item || !isValidAnswer(item, answer);
    })
    .map(([itemId]) => itemId);
}
