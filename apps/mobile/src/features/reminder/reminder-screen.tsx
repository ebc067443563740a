import type { LocalTime } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { saveProfile, useAccountStore, useOnForeground, useProfile } from '../../data';
import type { NotificationPermission } from '../../platform/ports/notification-scheduler';
import { usePlatform } from '../../platform/ports/platform-context';
import {
  Card,
  formatTime,
  Illustration,
  InlineError,
  Note,
  Row,
  Screen,
  SectionHeading,
  showToast,
  Stack,
  Text,
  TimeField,
} from '../../ui';
import { PermissionBanner } from './permission-banner';
import { REMINDER_TEXT, scheduleReminder } from './schedule-reminder';

const ILLUSTRATION_HEIGHT = 180;
const APP_ICON_WIDTH = 40;
const PERMISSION_ERROR = 'We couldn’t check your phone’s notification settings. Please try again.';

function ReminderPreview(): ReactElement {
  return (
    <Card>
      <Row>
        <Illustration name="appIcon" width={APP_ICON_WIDTH} isRounded />
        <Stack gap="xs" style={{ flex: 1 }}>
          <Text variant="label">{REMINDER_TEXT.title}</Text>
          <Text variant="caption" color="textSecondary">
            {REMINDER_TEXT.body}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

export function ReminderScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { notifications } = usePlatform();
  const { reminderTime } = useProfile();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [error, setError] = useState<string | null>(null);

  useOnForeground(() => void notifications.getPermission().then(setPermission, () => setError(PERMISSION_ERROR)));

  async function requestPermission(): Promise<void> {
    setError(null);
    try {
      const response = await notifications.requestPermission();
      if (response === 'granted') await scheduleReminder(notifications, reminderTime);
      setPermission(response);
    } catch {
      setError(PERMISSION_ERROR);
    }
  }

  function saveTime(time: LocalTime): void {
    try {
      saveProfile(store, { reminderTime: time });
    } catch {
      return setError('We couldn’t save that. Please try again.');
    }
    setError(null);
    showToast(`Reminder set for ${formatTime(time)}`);
  }

  return (
    <Screen
      onBack={navigation.goBack}
      header={<Illustration name="reminder" height={ILLUSTRATION_HEIGHT} isRounded />}
      title="Daily reminder"
      subtitle="One a day, never more. Evening works well, since the survey is about your day."
    >
      {permission && permission !== 'granted' && (
        <PermissionBanner permission={permission} onRequest={requestPermission} />
      )}
      <TimeField label="Reminder time" value={reminderTime} onChange={saveTime} />
      <InlineError message={error} />
      <SectionHeading isSubtle title="What you’ll see" />
      <ReminderPreview />
      <Note>It never mentions MS, and it follows your phone’s clock when you travel.</Note>
    </Screen>
  );
}
