import { screen, waitFor } from '@testing-library/react-native';
import { linkHealthStore } from '../../apps/mobile/src/features/health/health-link';
import { completeTappingHand, startTask } from '../../apps/mobile/src/testing/task-steps';
import type { FakeHealthStore } from '../../apps/mobile/src/platform/fakes/health-store';
import { completeProfile, signInWithCode, startJourney, waitForHome } from './support/joining-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

const TODAY = '2027-01-11';

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

function renderLinkedApp(prepareStore: (healthStore: FakeHealthStore) => void) {
  return server.renderSignedInApp({
    async prepare(store, { healthStore }) {
      prepareStore(healthStore);
      await linkHealthStore(store, healthStore);
    },
  });
}

/** Waits until the server has exactly `expectedRows` for the participant, in order of arrival. */
function waitForSamples({ participant }, expectedRows) {
  const statement = 'select type, date, value from health_samples where participant_id = $1 order by sequence';
  return waitFor(async () =>
    expect(await server.queryRows(statement, [participant.participantId])).toEqual(expectedRows),
  );
}

const buildStepRow = (value: number) => ({ type: 'steps', date: TODAY, value });

it("check 7: both hands' tap counts appear on Trends for today", async () => {
  const app = await server.renderSignedInApp();
  await startTask(app, 'tapping');
  await completeTappingHand(app, 12);
  await completeTappingHand(app, 9);

  await app.press('See in Trends');

  expect(screen.getByText('Today, Jan 11')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finger tapping, right hand, 12 taps')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finger tapping, left hand, 9 taps')).toBeOnTheScreen();
});

it('uploads health data after the link is made during setup', async () => {
  const participant = await server.enrollParticipant();
  const journey = await startJourney(server, { email: participant.email });
  const { healthStore } = journey.app.platform;
  healthStore.data.deviceSteps.push({ date: TODAY, value: 900 });
  await signInWithCode(journey);
  await completeProfile(journey);

  for (const name of ['Save my walking tests', 'Link Apple Health', 'Turn on reminders']) await journey.app.press(name);

  await waitForHome();
  await waitForSamples({ participant }, [buildStepRow(900)]);
  expect(await healthStore.hasWritePermission()).toBe(true);
});

it('field report 14: 4,000 phone steps and 6,000 watch steps are never 10,000', async () => {
  const app = await renderLinkedApp(({ data }) => {
    data.deviceSteps.push({ date: TODAY, value: 4000 }, { date: TODAY, value: 6000 });
  });

  await waitForSamples(app, [buildStepRow(6000)]);
});

it('field report 15: a total of 3,000, then 5,000, then 5,000 again ends as 5,000', async () => {
  const app = await renderLinkedApp(({ data }) => data.deviceSteps.push({ date: TODAY, value: 3000 }));
  await waitForSamples(app, [buildStepRow(3000)]);

  app.platform.healthStore.data.deviceSteps = [{ date: TODAY, value: 5000 }];
  await app.reopen();
  await app.reopen();
  await app.press('Trends');

  expect(await screen.findByLabelText('Steps, 5,000 steps')).toBeOnTheScreen();
  await waitForSamples(app, [buildStepRow(3000), buildStepRow(5000)]);
});

it('field report 16: sleep that is denied on iOS shows as no data, never as 0 minutes', async () => {
  const app = await renderLinkedApp((healthStore) => {
    healthStore.generateData({ from: TODAY, to: TODAY });
    Object.assign(healthStore.data, {
      deviceSteps: [{ date: TODAY, value: 900 }],
      bodyTemperatures: [],
      vitaminDIntakes: [],
    });
    healthStore.deniedPermissions.add('sleepMinutes');
  });
  await waitForSamples(app, [buildStepRow(900)]);

  for (const name of ['Trends', 'Add a measure', 'Sleep', 'Done']) await app.press(name);

  expect(screen.getByLabelText('Sleep, No data')).toBeOnTheScreen();
});
