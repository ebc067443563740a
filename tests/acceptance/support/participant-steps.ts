import { screen } from '@testing-library/react-native';
import type { RenderedApp } from '../../../apps/mobile/src/testing';
import { submitShortSurvey } from '../../../apps/mobile/src/testing/survey-steps';
import { readCode } from './joining-steps';
import type { StudyServer } from './study-server';

export type SignedInApp = Awaited<ReturnType<StudyServer['renderSignedInApp']>>;

/** `$1` in `statement` is the participant's id. */
export const queryOwnRows = ({ server, participant }: SignedInApp, statement: string) =>
  server.queryRows(statement, [participant.participantId]);

export const listSurveys = (app: SignedInApp) =>
  queryOwnRows(app, 'select consent_version from survey_responses where participant_id = $1');

export const listOpenConsents = (app: SignedInApp) =>
  queryOwnRows(
    app,
    'select study_id from consents where participant_id = $1 and withdrawn_at is null order by study_id',
  );

export const waitForWelcome = () => screen.findByRole('button', { name: 'Join' });

export const setConnected = (app: RenderedApp, isConnected: boolean) =>
  app.changeDevice(() => app.platform.network.setConnected(isConnected));

export async function openMoreRow(app: RenderedApp, name: string | RegExp) {
  await app.press('More');
  await app.press(name);
}

export async function renderAppWithPendingSurvey(server: StudyServer) {
  const app = await server.renderSignedInApp();
  await setConnected(app, false);
  await submitShortSurvey(app);
  await app.press('Done');
  return app;
}

export async function enterEmailedCode(app: SignedInApp, email = app.participant.email) {
  await screen.findByLabelText('6-digit code');
  await app.type('6-digit code', await readCode({ app, server: app.server, email }));
}

export async function confirmDeletion(app: SignedInApp) {
  await app.press('Email me a code');
  await enterEmailedCode(app);
  await app.press('Delete my account');
  await app.press('Yes, delete it');
}
