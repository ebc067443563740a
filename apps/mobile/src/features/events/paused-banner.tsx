import type { ReactElement } from 'react';
import { Banner } from '../../ui';

export function PausedBanner(): ReactElement {
  return (
    <Banner
      title="New entries are paused"
      message="The study’s consent has changed. Review it on Home to add entries again."
    />
  );
}
