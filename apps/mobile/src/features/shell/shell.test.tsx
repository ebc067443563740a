import { screen } from '@testing-library/react-native';
import { createTestPlatform, renderApp, renderParticipantApp, seedAccount } from '../../testing';

const COVER_LABEL = 'Daymark is hidden while you are away';

test('an enrolled participant gets the five tabs', async () => {
  await renderParticipantApp();

  expect(screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel)).toEqual([
    'Home',
    'Tasks',
    'Trends',
    'Library',
    'More',
  ]);
});

test('the app switcher shows a cover', async () => {
  const app = await renderParticipantApp();

  await app.changeDevice(() => app.platform.lifecycle.setState('inactive'));

  expect(screen.getByLabelText(COVER_LABEL)).toBeOnTheScreen();
});

test('an open sheet does not show above the cover', async () => {
  const app = await renderParticipantApp();
  await app.press('More');
  await app.press('Sign out');

  await app.changeDevice(() => app.platform.lifecycle.setState('inactive'));

  expect(screen.getByRole('button', { name: 'Close' })).not.toBeVisible();
});

test('a launch that cannot read the secure store recovers with the same session', async () => {
  const platform = await createTestPlatform();
  await seedAccount(platform);
  platform.secureStore.isLocked = true;
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const app = await renderApp(platform);

  platform.secureStore.isLocked = false;
  await app.press('Open Daymark again');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
