import type { ScenarioContext } from '../../scenario';

export const startSurvey = ({ press }: ScenarioContext) => press('Start today’s survey');

const findBar = ({ page }: ScenarioContext, score: number) =>
  page.getByRole('slider').getByText(String(score), { exact: true });

export async function dragSlider(context: ScenarioContext, fromScore: number, toScore: number) {
  await findBar(context, fromScore).dragTo(findBar(context, toScore), { steps: 10 });
  await context.page.locator(`[role="slider"][aria-valuenow="${toScore}"]`).waitFor();
}

/** Starts the survey and answers consecutive sliders; null skips one. */
export async function answerSliders(context: ScenarioContext, scores: (number | null)[]) {
  await startSurvey(context);
  for (const score of scores) {
    if (score !== null) await findBar(context, score).click();
    await context.press(score === null ? 'Skip this question' : 'Next');
  }
}

export const TYPICAL_SCORES = [6, 3, 2, 4, 3, 5, null, 0, 1, 2];

export async function submitSurvey(context: ScenarioContext, scores = TYPICAL_SCORES, relapseAnswer = 'No') {
  await answerSliders(context, scores);
  for (const name of ['Heat', 'Stress', 'Next', 'Taken', 'Next', relapseAnswer, 'Save']) await context.press(name);
  await context.waitForText('Today’s answers');
  await context.page.getByText('Saved', { exact: true }).waitFor({ state: 'hidden' });
}
