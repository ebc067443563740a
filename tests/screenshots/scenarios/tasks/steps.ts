import { PEG_HOLE_CENTERS, TASK_NAMES, type TaskType } from '@daymark/domain';
import type { FakeMotion } from '../../../../apps/mobile/src/platform/fakes/motion-sensor';
import type { ScenarioContext } from '../../scenario';

export const COUNTDOWN_MS = 3000;
export const FINISHED_STEP_MS = 1500;

export async function openTask({ press }: ScenarioContext, taskType: TaskType) {
  await press('Tasks');
  await press(new RegExp(`^${TASK_NAMES[taskType]},`));
}

export async function startTask(context: ScenarioContext, taskType: TaskType) {
  await openTask(context, taskType);
  await context.press('Start');
}

export async function startHand({ press, advanceClock }: ScenarioContext) {
  await press('I’m ready');
  await advanceClock(COUNTDOWN_MS);
}

export async function declineWithReason({ press }: ScenarioContext, buttonName: string) {
  await press(buttonName);
  await press('I’m too tired');
  await press('Save answer');
}

async function getCenter({ page }: ScenarioContext, label: string) {
  const box = (await page.getByLabel(label, { exact: true }).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

export async function tapTarget(context: ScenarioContext, label: string) {
  const { x, y } = await getCenter(context, label);
  await context.page.mouse.click(x, y);
}

export async function tapAlternately(context: ScenarioContext, tapCount: number) {
  const centers = [await getCenter(context, 'Left circle'), await getCenter(context, 'Right circle')];
  for (let index = 0; index < tapCount; index++) {
    await context.page.mouse.click(centers[index % 2]!.x, centers[index % 2]!.y);
  }
}

export async function completeTappingHand(context: ScenarioContext, tapCount: number) {
  await startHand(context);
  await tapAlternately(context, tapCount);
  await context.advanceClock(30_000);
}

/** Returns a function that drags a peg to a point on the board. Call it before any peg has moved. */
export async function createPegDragger(context: ScenarioContext) {
  const { mouse } = context.page;
  const board = (await context.page.getByLabel('Peg 1', { exact: true }).locator('../..').boundingBox())!;
  return async (pegIndex: number, end = PEG_HOLE_CENTERS[pegIndex]!) => {
    const start = await getCenter(context, `Peg ${pegIndex + 1}`);
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x, start.y - 1);
    await mouse.move(board.x + end.x, board.y + end.y, { steps: 3 });
    await context.page.evaluate(() => window.phone.clock.advance(1350));
    await mouse.up();
  };
}

export async function askWalkingAid(context: ScenarioContext) {
  await openTask(context, 'walk');
  await context.press('I am in a safe place to walk');
  await context.press('Start');
}

export async function startWalk(context: ScenarioContext, motion: FakeMotion) {
  await context.page.evaluate((value) => window.phone.motionSensor.setMotion(value), motion);
  await askWalkingAid(context);
  await context.press('One cane or crutch');
  await context.press('Start the countdown');
}
