import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import type { NotificationPermission } from '../../platform/ports/notification-scheduler';
import { usePlatform } from '../../platform/ports/platform-context';
import { Banner } from '../../ui';

type PermissionBannerProps = { permission: Exclude<NotificationPermission, 'granted'>; onRequest(): unknown };

export function PermissionBanner({ permission, onRequest }: PermissionBannerProps): ReactElement {
  const { links } = usePlatform();
  const details =
    permission === 'denied'
      ? {
          message: 'Notifications for Daymark are turned off in your phone’s settings.',
          action: { label: 'Open settings', onPress: () => links.openAppSettings() },
        }
      : {
          message: 'Your phone will ask whether Daymark may send notifications.',
          action: { label: 'Turn on the reminder', onPress: onRequest },
        };
  return <Banner icon={BellOff} title="Your reminder is off" {...details} />;
}
