import { fireEvent, screen, within } from '@testing-library/react-native';
import type { RenderedApp } from './render-app';

export const startSurvey = (app: RenderedApp) => app.press('Start today’s survey');

/** Taps the bar of `score` on the slider that is on screen. */
export function tapScore(score: number) {
  fireEvent.press(within(screen.getByRole('adjustable')).getByText(String(score)));
}

/** Answers consecutive sliders; null skips one. */
export async function answerSliders(app: RenderedApp, scores: (number | null)[]) {
  for (const score of scores) {
    if (score !== null) tapScore(score);
    await app.press(score === null ? 'Skip this question' : 'Next');
  }
}

export const skipQuestions = (app: RenderedApp, count: number) => answerSliders(app, Array(count).fill(null));

export async function saveEarly(app: RenderedApp) {
  await app.press('Finish later');
  await app.press('Save what I’ve answered');
}

/** From Home, answers only the first question and saves. It ends on the screen that shows the answers. */
export async function submitShortSurvey(app: RenderedApp, fatigue = 5) {
  await startSurvey(app);
  tapScore(fatigue);
  await saveEarly(app);
}
