import { TASK_TYPES } from '@daymark/domain';
import type { Scenario, ScenarioContext } from '../scenario';
import { publishAmendment } from './journeys/amendment';
import {
  askWalkingAid,
  completeTappingHand,
  COUNTDOWN_MS,
  createPegDragger,
  declineWithReason,
  FINISHED_STEP_MS,
  openTask,
  startHand,
  startTask,
  startWalk,
  tapAlternately,
  tapTarget,
} from './tasks/steps';

function defineScenario(
  state: string,
  run: (context: ScenarioContext) => Promise<unknown>,
  account: Scenario['account'] = 'new',
): Scenario {
  return { route: 'Task', state, account, run };
}

async function runCalculation(context: ScenarioContext) {
  await startTask(context, 'calc');
  await context.advanceClock(COUNTDOWN_MS + 13_000);
  await tapTarget(context, '11');
}

const introductionScenarios = [
  ...TASK_TYPES.map((taskType) => defineScenario(`${taskType} instructions`, (context) => openTask(context, taskType))),
  defineScenario('unconfirmed safe place', (context) => startTask(context, 'walk')),
  defineScenario('walking aid', askWalkingAid),
  defineScenario('hand', (context) => startTask(context, 'tapping'), 'demo'),
  {
    ...defineScenario('dominant hand', (context) => startTask(context, 'peg')),
    prepareServer: ({ server }: ScenarioContext) =>
      server.database.deleteFrom('profileFields').where('field', '=', 'dominantHand').execute(),
  },
  defineScenario(
    'leaving between hands',
    async (context) => {
      await startTask(context, 'tapping');
      await completeTappingHand(context, 2);
      await context.press('Close');
    },
    'demo',
  ),
  defineScenario('decline reason', async (context) => {
    await openTask(context, 'walk');
    await context.press('I can’t do this today');
  }),
  defineScenario('after practice', async (context) => {
    await openTask(context, 'calc');
    await context.press('Practice first');
    await context.advanceClock(22_000);
  }),
];

const runScenarios = [
  defineScenario('run countdown', (context) => startTask(context, 'memory')),
  defineScenario('run memory', async (context) => {
    await startTask(context, 'memory');
    await context.advanceClock(COUNTDOWN_MS + 2200);
  }),
  defineScenario('run calculation', runCalculation),
  defineScenario('run stop question', async (context) => {
    await runCalculation(context);
    await context.press('Stop');
  }),
  defineScenario(
    'run tapping',
    async (context) => {
      await startTask(context, 'tapping');
      await startHand(context);
      await tapAlternately(context, 2);
      await context.advanceClock(4500);
    },
    'demo',
  ),
  defineScenario(
    'run peg',
    async (context) => {
      await startTask(context, 'peg');
      await startHand(context);
      const dragPeg = await createPegDragger(context);
      for (const pegIndex of [0, 1, 2, 3]) await dragPeg(pegIndex);
    },
    'demo',
  ),
  defineScenario('run walk countdown', (context) => startWalk(context, 'walking')),
  defineScenario('run walk', async (context) => {
    await startWalk(context, 'walking');
    await context.advanceClock(22_000);
  }),
  defineScenario('run finished', async (context) => {
    await startWalk(context, 'standing');
    await context.advanceClock(25_000 + FINISHED_STEP_MS / 2);
  }),
];

const resultScenarios = [
  defineScenario(
    'result tapping',
    async (context) => {
      await startTask(context, 'tapping');
      await completeTappingHand(context, 54);
      await completeTappingHand(context, 41);
    },
    'demo',
  ),
  defineScenario(
    'result peg with one hand',
    async (context) => {
      await startTask(context, 'peg');
      await startHand(context);
      const dragPeg = await createPegDragger(context);
      const pegIndexes = [...Array(9).keys()];
      for (const pegIndex of pegIndexes) await dragPeg(pegIndex);
      for (const pegIndex of pegIndexes) await dragPeg(pegIndex, { x: 150, y: 320 });
      await context.advanceClock(FINISHED_STEP_MS);
      await declineWithReason(context, 'I can’t use this hand today');
    },
    'demo',
  ),
  defineScenario('result first walk', async (context) => {
    await startWalk(context, 'walking');
    await context.advanceClock(34_000);
    await context.page.evaluate(() => window.phone.motionSensor.setMotion('standing'));
    await context.advanceClock(10_000);
  }),
  ...(['standing', 'missingSensor', 'slowSensor'] as const).map((motion) =>
    defineScenario(`result walk ${motion}`, async (context) => {
      await startWalk(context, motion);
      await context.advanceClock(28_000);
    }),
  ),
  defineScenario('result interrupted', async (context) => {
    await runCalculation(context);
    await context.page.evaluate(() => window.phone.lifecycle.loseFocus());
  }),
  defineScenario('result declined', async (context) => {
    await openTask(context, 'memory');
    await declineWithReason(context, 'I can’t do this today');
  }),
  defineScenario(
    'result not saved',
    async (context) => {
      await startTask(context, 'calc');
      await context.page.evaluate(() => void (window.phone.databaseFiles.isDiskFull = true));
      await context.advanceClock(190_000);
    },
    'demo',
  ),
];

export const scenarios: Scenario[] = [
  { route: 'Tasks', state: 'first day', account: 'new', run: ({ press }) => press('Tasks') },
  {
    route: 'Tasks',
    state: 'with history',
    account: 'demo',
    async run(context) {
      await openTask(context, 'peg');
      await declineWithReason(context, 'I can’t do this today');
      await context.press('Done');
    },
  },
  {
    route: 'Tasks',
    state: 'paused',
    account: 'demo',
    prepareServer: publishAmendment,
    run: ({ press }) => press('Tasks'),
  },
  ...introductionScenarios,
  ...runScenarios,
  ...resultScenarios,
];
