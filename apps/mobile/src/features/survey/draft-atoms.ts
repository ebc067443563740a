import type { SurveyAnswer } from '@daymark/domain';
import { atom, type Atom, type PrimitiveAtom, type WritableAtom } from 'jotai';
import type { AccountStore } from '../../data';
import { saveDraft, type SurveyDraft } from './survey-drafts';

const DRAFT_ERROR =
  'We couldn’t keep your progress on this phone. Your answers are still here while this screen is open.';

export type AnswerAtom = WritableAtom<SurveyAnswer, [SurveyAnswer], void>;

/** Each component subscribes to the one value that it shows, so an answer renders only its own control. */
export type DraftAtoms = {
  draftAtom: Atom<SurveyDraft>;
  questionIndexAtom: WritableAtom<number, [number], void>;
  /** False while the last change to the draft has failed to reach the database. */
  isStoredAtom: Atom<boolean>;
  errorAtom: PrimitiveAtom<string | null>;
  createAnswerAtom(itemId: string): AnswerAtom;
};

export function createDraftAtoms(store: AccountStore, initialDraft: SurveyDraft): DraftAtoms {
  const draftAtom = atom(initialDraft);
  const isStoredAtom = atom(true);
  const errorAtom = atom<string | null>(null);

  const updateAtom = atom(null, (get, set, changes: Partial<SurveyDraft>) => {
    set(draftAtom, { ...get(draftAtom), ...changes });
    try {
      saveDraft(store, get(draftAtom));
      set(isStoredAtom, true);
      set(errorAtom, null);
    } catch {
      set(isStoredAtom, false);
      set(errorAtom, DRAFT_ERROR);
    }
  });

  return {
    draftAtom,
    isStoredAtom,
    errorAtom,
    questionIndexAtom: atom(
      (get) => get(draftAtom).questionIndex,
      (_get, set, questionIndex: number) => set(updateAtom, { questionIndex }),
    ),
    createAnswerAtom: (itemId) =>
      atom(
        (get) => get(draftAtom).answers[itemId] ?? null,
        (get, set, answer: SurveyAnswer) =>
          set(updateAtom, { answers: { ...get(draftAtom).answers, [itemId]: answer } }),
      ),
  };
}
