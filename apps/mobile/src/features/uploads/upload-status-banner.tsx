import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Banner } from '../../ui';
import { formatEntryCount, type UploadStatus } from './upload-status';

export function PendingUploadsBanner({ pendingCount }: Pick<UploadStatus, 'pendingCount'>): ReactElement | null {
  if (pendingCount === 0) return null;
  return (
    <Banner
      icon={CloudUpload}
      title={`${formatEntryCount(pendingCount)} waiting to upload`}
      message="Safe on this phone until you’re online."
    />
  );
}

export function RejectedUploadsBanner({
  rejectedCount,
  onPress,
}: {
  rejectedCount: number;
  onPress(): void;
}): ReactElement | null {
  if (rejectedCount === 0) return null;
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={`The study couldn’t accept ${formatEntryCount(rejectedCount)}`}
      message="Nothing else is held up."
      action={{ label: 'See why', onPress }}
    />
  );
}
