import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useAnnouncement } from '../accessibility/use-announcement';
import { Icon } from './icon';
import { Row } from './stack';
import { Text } from './text';

/** Shows and announces `message`, and renders nothing without one. */
export function InlineError({ message }: { message: string | null | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={CircleAlert} color="danger" size="medium" />
      <Text role="alert" variant="captionStrong" color="danger">
        {message}
      </Text>
    </Row>
  );
}
