import { addDays, type LocalDate, type LocalTime } from '../local-date';
import type { ChoiceItem, SurveyAnswer, SurveyAnswers, SurveyItem } from './survey-definition';

/** A survey that is on screen at midnight can be finished until this time. */
export const GRACE_PERIOD_END: LocalTime = '01:00';

/** Whether the survey for `date`, if it stayed on screen through midnight, can no longer be saved at `now`. */
export function isPastGracePeriod(date: LocalDate, now: { date: LocalDate; time: LocalTime }): boolean {
  const nextDate = addDays(date, 1);
  return now.date > nextDate || (now.date === nextDate && now.time >= GRACE_PERIOD_END);
}

/** 0 and false are answers; blank text is not. */
export function isAnswered(answer: SurveyAnswer | undefined): boolean {
  return typeof answer === 'string' ? answer.trim() !== '' : answer !== null && answer !== undefined;
}

export function countAnswers(answers: SurveyAnswers): number {
  return Object.values(answers).filter(isAnswered).length;
}

/** Returns one key for each of `items`, with null for a question that was skipped or not reached. */
export function completeAnswers(items: SurveyItem[], answers: SurveyAnswers): SurveyAnswers {
  return Object.fromEntries(items.map(({ id }) => [id, isAnswered(answers[id]) ? (answers[id] ?? null) : null]));
}

/** Returns the selection after a tap on `optionId`, in the item's order, or null if it is empty. */
export function toggleOption(item: ChoiceItem, selectedIds: string[], optionId: string): string[] | null {
  const isExclusive = item.options.some((option) => option.id === optionId && option.isExclusive);
  const nextIds = item.options
    .filter((option) =>
      option.id === optionId
        ? !selectedIds.includes(optionId)
        : selectedIds.includes(option.id) && !isExclusive && !option.isExclusive,
    )
    .map((option) => option.id);
  return nextIds.length > 0 ? nextIds : null;
}
