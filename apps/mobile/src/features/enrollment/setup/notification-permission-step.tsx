import BellOff from 'lucide-react-native/icons/bell-off';
import Bell from 'lucide-react-native/icons/bell';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import { useOnForeground, useProfile } from '../../../data';
import type { NotificationPermission } from '../../../platform/ports/notification-scheduler';
import { usePlatform } from '../../../platform/ports/platform-context';
import { Banner, Button, formatTime, Illustration, ListGroup, ListRow, Screen } from '../../../ui';

export function NotificationPermissionStep({ onDone }: { onDone(): void }): ReactElement {
  const { notifications, links } = usePlatform();
  const { reminderTime } = useProfile();
  const [isDenied, setIsDenied] = useState(false);

  function handlePermission(permission: NotificationPermission): void {
    if (permission === 'granted') onDone();
    else setIsDenied(permission === 'denied');
  }

  // This also ends the step when the participant comes back from allowing notifications in the settings.
  useOnForeground(() => void notifications.getPermission().then(handlePermission));

  return (
    <Screen
      header={<Illustration name="reminder" isRounded />}
      title="One reminder a day"
      subtitle={isDenied ? undefined : 'Your phone will ask whether Daymark may send notifications.'}
      footer={
        isDenied ? (
          <>
            <Button label="Continue without reminders" onPress={onDone} />
            <Button variant="text" label="Open settings" onPress={links.openAppSettings} />
          </>
        ) : (
          <>
            <Button
              label="Turn on reminders"
              onPress={() => notifications.requestPermission().then(handlePermission)}
            />
            <Button variant="text" label="Not now" onPress={onDone} />
          </>
        )
      }
    >
      {isDenied && (
        <Banner
          icon={BellOff}
          title="Notifications are off"
          message="You can still take part. To get the reminder, allow notifications in your phone’s settings."
        />
      )}
      <ListGroup>
        <ListRow
          icon={Bell}
          title={`Every day at ${formatTime(reminderTime)}`}
          subtitle="Change the time under More."
        />
        <ListRow icon={EyeOff} title="Private on your lock screen" subtitle="It never mentions MS or symptoms." />
      </ListGroup>
    </Screen>
  );
}
