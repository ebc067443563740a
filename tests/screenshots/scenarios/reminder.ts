import type { NotificationPermission } from '../../../apps/mobile/src/platform/ports/notification-scheduler';
import type { Scenario, ScenarioContext } from '../scenario';

const openReminder =
  (permission: NotificationPermission) =>
  async ({ page, press, waitForText }: ScenarioContext) => {
    await page.evaluate((value) => (window.phone.notifications.permission = value), permission);
    await press('More');
    await press(/^Reminder time/);
    await waitForText('Daily reminder');
  };

export const scenarios: Scenario[] = [
  { route: 'Reminder', state: 'on', account: 'new', run: openReminder('granted') },
  { route: 'Reminder', state: 'not asked yet', account: 'new', run: openReminder('undetermined') },
  { route: 'Reminder', state: 'denied', account: 'new', run: openReminder('denied') },
  {
    route: 'Reminder',
    state: 'picking a time',
    account: 'new',
    async run(context) {
      await openReminder('granted')(context);
      await context.press('Reminder time, 7:00 PM');
    },
  },
];
