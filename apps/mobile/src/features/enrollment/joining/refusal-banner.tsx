import type { ReactElement } from 'react';
import { Banner, useAnnouncement } from '../../../ui';

const TITLE = 'The study couldn’t accept your consent';

export function RefusalBanner({ message }: { message: string }): ReactElement {
  useAnnouncement(`${TITLE}. ${message}`);
  return <Banner title={TITLE} message={message} />;
}
