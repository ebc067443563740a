import { screen } from '@testing-library/react-native';
import { getProfile } from '../../data';
import { APP_SETTINGS_URL } from '../../platform/fakes/link-opener';
import type { NotificationPermission } from '../../platform/ports/notification-scheduler';
import { renderParticipantApp, type RenderedApp } from '../../testing';

async function openReminderScreen(permission: NotificationPermission) {
  const app = await renderParticipantApp({
    prepare(_store, { notifications }) {
      notifications.permission = permission;
    },
  });
  await app.press('More');
  await app.press(/^Reminder time/);
  return app;
}

async function pickTime(app: RenderedApp, time: string) {
  await app.press('Reminder time, 7:00 PM');
  await app.type('Reminder time', time);
  await app.press('Done');
}

test('a new time is saved and scheduled', async () => {
  const app = await openReminderScreen('granted');

  await pickTime(app, '08:30');

  expect(getProfile(app.store).reminderTime).toBe('08:30');
  expect(app.platform.notifications.scheduledReminder?.time).toBe('08:30');
});

test('a time that cannot be saved shows an error, and the reminder stays', async () => {
  const app = await openReminderScreen('granted');
  app.platform.databaseFiles.isDiskFull = true;

  await pickTime(app, '08:30');

  expect(screen.getByRole('alert')).toHaveTextContent(/We couldn’t save that/);
  expect(app.platform.notifications.scheduledReminder?.time).toBe('19:00');
});

test('someone who skipped the permission can turn the reminder on', async () => {
  const app = await openReminderScreen('undetermined');

  await app.press('Turn on the reminder');

  expect(app.platform.notifications.permission).toBe('granted');
  expect(screen.queryByText('Your reminder is off')).toBeNull();
});

test('a denied permission links to the system settings', async () => {
  const app = await openReminderScreen('denied');

  await app.press('Open settings');

  expect(app.platform.links.openedUrls).toEqual([APP_SETTINGS_URL]);
});

test('a permission that is granted in the settings is noticed on return', async () => {
  const app = await openReminderScreen('denied');

  app.platform.notifications.permission = 'granted';
  await app.reopen();

  expect(screen.queryByText('Your reminder is off')).toBeNull();
});
