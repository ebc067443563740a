import { screen } from '@testing-library/react-native';
import { getProfile } from '../../../data';
import { renderParticipantApp, type ParticipantAppOptions } from '../../../testing';

async function openProfile(options?: ParticipantAppOptions) {
  const app = await renderParticipantApp(options);
  await app.press('More');
  await app.press('Profile');
  return app;
}

test('a comparison participant can add a diagnosis', async () => {
  const app = await openProfile({ profile: { hasMs: 'no', diagnosisYear: null, msType: null } });

  await app.press('Yes');
  await app.type('Year of diagnosis', '2027');
  await app.press('Clinically isolated syndrome');
  await app.press('Save');

  expect(getProfile(app.store)).toMatchObject({ hasMs: 'yes', diagnosisYear: 2027, msType: 'CIS' });
});

test('removing the diagnosis clears its year and type, even an invalid year', async () => {
  const app = await openProfile();

  await app.type('Year of diagnosis', '19');
  await app.press('Unsure');
  await app.press('Save');

  expect(getProfile(app.store)).toMatchObject({ hasMs: 'unsure', diagnosisYear: null, msType: null });
});

test('a year before birth is refused beside its field', async () => {
  const app = await openProfile();

  await app.type('Year of diagnosis', '1970');
  await app.press('Save');

  expect(screen.getByText('Enter a year from 1984 to 2027, or leave it empty.')).toBeVisible();
  expect(getProfile(app.store).diagnosisYear).toBe(2016);
});

test('a failed save is shown and keeps the answers', async () => {
  const app = await openProfile();
  await app.press('Left');
  app.platform.databaseFiles.isDiskFull = true;

  await app.press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
});

test('leaving with changes asks first', async () => {
  const app = await openProfile();

  await app.press('Left');
  await app.press('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
