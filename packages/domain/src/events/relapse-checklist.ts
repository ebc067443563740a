import type { ChecklistAnswer, RelapseChecklist } from './logged-event';

export type ChecklistItem = { key: keyof RelapseChecklist; question: string; label: string };

export const RELAPSE_CHECKLIST_ITEMS: ChecklistItem[] = [
  {
    key: 'lastedOver24Hours',
    question: 'Have your symptoms been new or worse for over 24 hours?',
    label: 'Over 24 hours',
  },
  {
    key: 'hasFeverInfectionOrHeat',
    question: 'Do you have a fever or an infection, or have you been in the heat?',
    label: 'Fever, infection or heat',
  },
  {
    key: 'is30DaysSinceLast',
    question: 'Has it been at least 30 days since your last relapse, if you have had one?',
    label: '30 days since last',
  },
];

export const CHECKLIST_ANSWER_LABELS: Record<ChecklistAnswer, string> = { yes: 'Yes', no: 'No', unsure: 'Unsure' };

/** Restates the answers without interpreting them. Returns null if all were skipped. */
export function describeRelapseChecklist(checklist: RelapseChecklist): string | null {
  const sentences = RELAPSE_CHECKLIST_ITEMS.flatMap(({ key, label }) => {
    const answer = checklist[key];
    return answer ? `${label}: ${CHECKLIST_ANSWER_LABELS[answer].toLowerCase()}.` : [];
  });
  return sentences.join(' ') || null;
}
