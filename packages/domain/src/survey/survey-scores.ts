import type { SurveyAnswers, SurveyDefinition } from './survey-definition';

/** Returns the answered sliders by `symptomKey`. A skipped slider has no key. */
export function getSymptomScores(definition: SurveyDefinition, answers: SurveyAnswers): Record<string, number> {
  const scores: Record<string, number> = {};
  for (const item of definition.items) {
    const answer = answers[item.id];
    if (item.type === 'slider' && item.symptomKey && typeof answer === 'number') scores[item.symptomKey] = answer;
  }
  return scores;
}

/** Returns 1 or 0 by `factorKey`. The factors of a skipped item have no key. */
export function getFactorValues(definition: SurveyDefinition, answers: SurveyAnswers): Record<string, number> {
  const values: Record<string, number> = {};
  for (const item of definition.items) {
    const answer = answers[item.id];
    if (item.type !== 'multiChoice' || !Array.isArray(answer)) continue;
    for (const { id, factorKey } of item.options) {
      if (factorKey) values[factorKey] = answer.includes(id) ? 1 : 0;
    }
  }
  return values;
}

export type MetricLabel = { key: string; label: string };

/** Returns each symptom once, in survey order, with its label from the last of `definitions` that has it. */
export function listSymptoms(definitions: SurveyDefinition[]): MetricLabel[] {
  const labels = new Map<string, string>();
  for (const item of definitions.flatMap((definition) => definition.items)) {
    if (item.type === 'slider' && item.symptomKey) labels.set(item.symptomKey, item.label);
  }
  return Array.from(labels, ([key, label]) => ({ key, label }));
}

/** Returns each daily factor once, in survey order, with its label from the last of `definitions` that has it. */
export function listFactors(definitions: SurveyDefinition[]): MetricLabel[] {
  const labels = new Map<string, string>();
  const items = definitions.flatMap((definition) => definition.items);
  for (const option of items.flatMap((item) => (item.type === 'multiChoice' ? item.options : []))) {
    if (option.factorKey) labels.set(option.factorKey, option.label);
  }
  return Array.from(labels, ([key, label]) => ({ key, label }));
}
