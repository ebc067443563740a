export const DAILY_SURVEY_ID = 'daily';
export const FEEDBACK_SURVEY_ID = 'feedback';
export const MAXIMUM_SLIDER_VALUE = 10;
export const MAXIMUM_TEXT_ANSWER_LENGTH = 2000;

export type HasMs = 'yes' | 'no' | 'unsure';

export type SurveyOption = {
  id: string;
  text: string;
  /** Short name for summaries and charts. */
  label: string;
  /** In a `multiChoice` item, selecting this option clears the others. */
  isExclusive?: boolean;
  /** Marks the option as a daily factor, which Trends charts as 0 or 1. */
  factorKey?: string;
};

type SurveyItemBase = {
  id: string;
  text: string;
  /** Short name for summaries and charts. */
  label: string;
  hint?: string;
  msOnly: boolean;
};

export type SliderItem = SurveyItemBase & {
  type: 'slider';
  symptomKey?: string;
  minimumLabel: string;
  maximumLabel: string;
};
export type ChoiceItem = SurveyItemBase & { type: 'choice' | 'multiChoice'; options: SurveyOption[] };
export type SurveyItem =
  SliderItem | ChoiceItem | (SurveyItemBase & { type: 'yesno' }) | (SurveyItemBase & { type: 'text' });

export type SurveyDefinition = {
  id: string;
  version: number;
  /** `main` or a sub-study id. */
  studyId: string;
  title: string;
  frequency: 'daily' | 'weekly' | 'anytime';
  items: SurveyItem[];
};

/** `null` is a question that was skipped or not reached. An item that was hidden has no key. */
export type SurveyAnswer = number | string | boolean | string[] | null;
export type SurveyAnswers = Record<string, SurveyAnswer>;

export function listVisibleItems(definition: SurveyDefinition, hasMs: HasMs): SurveyItem[] {
  return definition.items.filter((item) => !item.msOnly || hasMs !== 'no');
}
