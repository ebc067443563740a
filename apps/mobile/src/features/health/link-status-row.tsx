import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui';
import { type LinkStatus, STATUS_LABELS } from './health-status';

const PROBLEM_STATUSES: LinkStatus[] = ['denied', 'noDataFound', 'failed'];

type LinkStatusRowProps = {
  title: string;
  icon: LucideIcon;
  status: LinkStatus;
  /** Shown under the status. */
  detail?: string | null;
  onRequest(): void;
  onOpenSettings(): void;
};

/** Shows a permission's state, and leads to where that state is changed. */
export function LinkStatusRow({
  title,
  icon,
  status,
  detail,
  onRequest,
  onOpenSettings,
}: LinkStatusRowProps): ReactElement {
  const navigation = useNavigation();
  const statusLabel = STATUS_LABELS[status];
  const texts = PROBLEM_STATUSES.includes(status)
    ? { eyebrow: statusLabel, subtitle: 'Check its access in settings' }
    : { subtitle: [statusLabel, detail].filter(Boolean).join('\n') };
  const content = {
    title,
    icon,
    ...texts,
    accessibilityLabel: [title, statusLabel, detail].filter(Boolean).join(', '),
  };
  if (status === 'unavailable') return <ListRow {...content} />;
  if (status === 'sharingOff') return <ListRow {...content} onPress={() => navigation.navigate('DataSharing')} />;
  if (status === 'notRequested') return <ListRow {...content} onPress={onRequest} />;
  return (
    <ListRow
      {...content}
      role="link"
      accessibilityLabel={`${content.accessibilityLabel}. Open settings`}
      accessoryIcon={ExternalLink}
      onPress={onOpenSettings}
    />
  );
}
