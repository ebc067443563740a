import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { startSurvey, type RenderedApp } from '../../apps/mobile/src/testing';
import { listControlProblems, listControls } from '../../apps/mobile/src/testing/screen-reader';
import dailySurvey from '../../study-content/surveys/daily/1.json';
import { joinStudy, startJourney } from './support/joining-steps';
import { startStudyServer, type StudyServer } from './support/study-server';

const SLIDER_COUNT = dailySurvey.items.filter(({ type }) => type === 'slider').length;

let server: StudyServer;
beforeAll(async () => {
  server = await startStudyServer();
});
afterAll(() => server.stop());

/** Fails unless a screen reader is offered `control`, on a screen whose controls all pass the audit. */
function checkControl(control: ReactTestInstance) {
  expect(listControls().includes(control)).toBe(true);
  expect(listControlProblems()).toEqual([]);
}

function restrictToScreenReader(app: RenderedApp): RenderedApp {
  return {
    ...app,
    async press(name) {
      checkControl(await screen.findByRole(/^(button|link|tab|radio|checkbox|switch)$/, { name }));
      await app.press(name);
    },
    async type(label, text) {
      checkControl(await screen.findByLabelText(label));
      await app.type(label, text);
    },
  };
}

async function swipeUpOnSlider() {
  const slider = screen.getByRole('adjustable');
  checkControl(slider);
  await act(async () => fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }));
}

async function getParticipantStatus(email: string) {
  const [row] = await server.queryRows(
    'select status from participants join accounts on accounts.id = account_id where email = $1',
    [email],
  );
  return row?.status;
}

describe('a screen reader alone can', () => {
  test('enroll', async () => {
    const journey = await startJourney(server);

    await joinStudy({ ...journey, app: restrictToScreenReader(journey.app) });

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('answer every question of the survey', async () => {
    const app = restrictToScreenReader(await server.renderSignedInApp());
    await startSurvey(app);

    for (let index = 0; index < SLIDER_COUNT; index++) {
      await swipeUpOnSlider();
      await app.press('Next');
    }
    for (const name of ['Heat', 'Next', 'Taken', 'Next', 'No', 'Save']) await app.press(name);

    expect(await screen.findByRole('heading', { name: 'Done for today' })).toBeOnTheScreen();
  });

  test('withdraw', async () => {
    const { participant, ...renderedApp } = await server.renderSignedInApp();
    const app = restrictToScreenReader(renderedApp);

    for (const name of ['More', 'Withdraw from study', 'Withdraw', 'Yes, withdraw']) await app.press(name);

    await waitFor(async () => expect(await getParticipantStatus(participant.email)).toBe('withdrawn'));
  });
});
