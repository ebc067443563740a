import { HEALTH_METRICS, HEALTH_STORE_TYPES } from '@daymark/domain';
import { type ReactElement, useState } from 'react';
import { useAccountStore } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, Illustration, InlineError, ListGroup, Row, Screen, type ScreenProps, SwitchRow, Tag } from '../../ui';
import { HEALTH_STORE_NAMES, linkHealthStore } from './health-link';
import { HEALTH_TYPE_ICONS } from './health-type-icons';
import { StoreAvailabilityBanner } from './store-availability-banner';
import { useStoreAccess } from './use-store-access';
import { enableWalkWriteBack } from './walk-write-back';

type HealthPermissionStepProps = Pick<ScreenProps, 'progress' | 'onBack'> & { onDone(): void };

/** The enrollment step that offers the link. The first read follows on Home. */
export function HealthPermissionStep({ onDone, ...screenProps }: HealthPermissionStepProps): ReactElement {
  const store = useAccountStore();
  const { healthStore } = usePlatform();
  const { access, isBusy, error, runAction } = useStoreAccess();
  const [savesWalks, setSavesWalks] = useState(false);
  const storeName = HEALTH_STORE_NAMES[healthStore.id];
  const canLink = !access || access.availability === 'available';

  async function linkAndContinue(): Promise<void> {
    await linkHealthStore(store, healthStore);
    if (savesWalks) await enableWalkWriteBack(store, healthStore);
    onDone();
  }

  return (
    <Screen
      {...screenProps}
      header={<Illustration name="healthLink" isRounded />}
      title="Add your health data"
      subtitle={`See your symptoms beside what ${storeName} records. The study receives one value a day for each type that you allow, starting with the last 30 days.`}
      footer={
        canLink ? (
          <>
            <InlineError message={error} />
            <Button label={`Link ${storeName}`} isBusy={isBusy || !access} onPress={() => runAction(linkAndContinue)} />
            <Button variant="text" label="Not now" onPress={onDone} />
          </>
        ) : (
          <Button label="Continue" onPress={onDone} />
        )
      }
    >
      <StoreAvailabilityBanner
        storeName={storeName}
        availability={access?.availability}
        onInstall={() => runAction(healthStore.openSettings)}
      />
      {canLink && (
        <>
          <Row isWrapping gap="sm">
            {HEALTH_STORE_TYPES.map((type) => (
              <Tag key={type} tone="primary" icon={HEALTH_TYPE_ICONS[type]} label={HEALTH_METRICS[type].label} />
            ))}
          </Row>
          <ListGroup>
            <SwitchRow
              title="Save my walking tests"
              subtitle={`Adds their steps and time to ${storeName}.`}
              isOn={savesWalks}
              onChange={setSavesWalks}
            />
          </ListGroup>
        </>
      )}
    </Screen>
  );
}
