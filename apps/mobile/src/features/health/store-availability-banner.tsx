import type { ReactElement } from 'react';
import type { HealthStoreAvailability } from '../../platform/ports/health-store';
import { Banner } from '../../ui';

type StoreAvailabilityBannerProps = { storeName: string; availability?: HealthStoreAvailability; onInstall(): void };

export function StoreAvailabilityBanner({
  storeName,
  availability,
  onInstall,
}: StoreAvailabilityBannerProps): ReactElement | null {
  if (availability === 'installRequired') {
    return (
      <Banner
        title={`${storeName} is missing or out of date`}
        message="Install or update it, then come back here."
        action={{ label: `Get ${storeName}`, onPress: onInstall }}
      />
    );
  }
  if (availability === 'unavailable') {
    return (
      <Banner
        tone="neutral"
        title={`${storeName} isn’t available on this phone`}
        message="You can take part in the rest of the study without it."
      />
    );
  }
  return null;
}
