import { HEALTH_METRICS } from '@daymark/domain';
import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useAccountStore, useIsCollectionPaused, useLocalQuery } from '../../data';
import type { HealthStoreId } from '../../platform/ports/health-store';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, InlineError, ListGroup, Note, Screen, SectionHeading } from '../../ui';
import { PausedBanner } from '../events';
import { HEALTH_STORE_NAMES, linkHealthStore } from './health-link';
import { getWriteBackStatus, type LinkStatus, listTypeStatuses } from './health-status';
import { synchronizeHealth } from './health-sync';
import { HEALTH_TYPE_ICONS } from './health-type-icons';
import { LabResultList } from './lab-result-list';
import { LinkStatusRow } from './link-status-row';
import { StoreAvailabilityBanner } from './store-availability-banner';
import { useStoreAccess } from './use-store-access';
import { enableWalkWriteBack } from './walk-write-back';

const NO_DATA_HINTS: Record<HealthStoreId, string> = {
  healthKit:
    'Apple Health doesn’t tell us whether access is off or there is no data. To check, open Health, tap your picture, then Apps, then Daymark.',
  healthConnect: 'If you expected data, check that the app for your watch or phone shares it with Health Connect.',
};

export function HealthScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const { healthStore } = usePlatform();
  const { access, isBusy, error, runAction } = useStoreAccess();
  const isPaused = useIsCollectionPaused();
  const typeStatuses = useLocalQuery(listTypeStatuses);
  const storedWriteBackStatus = useLocalQuery(getWriteBackStatus);

  const storeName = HEALTH_STORE_NAMES[healthStore.id];
  const isAvailable = !access || access.availability === 'available';
  const hasStatus = (status: LinkStatus): boolean => isAvailable && typeStatuses.some((type) => type.status === status);
  const isWriteDenied = storedWriteBackStatus === 'linked' && access?.canWrite === false;
  const writeBackStatus = isWriteDenied ? 'denied' : storedWriteBackStatus;

  const openSettings = (): Promise<void> => runAction(healthStore.openSettings);
  const linkStore = (): Promise<void> =>
    runAction(async () => {
      await linkHealthStore(store, healthStore);
      await synchronizeHealth(store, healthStore);
    });

  return (
    <Screen
      title="Health data"
      subtitle={`Your phone and wearables reach the study through ${storeName}.`}
      onBack={navigation.goBack}
      footer={hasStatus('notRequested') && <Button label={`Link ${storeName}`} isBusy={isBusy} onPress={linkStore} />}
    >
      {isPaused && <PausedBanner />}
      <StoreAvailabilityBanner storeName={storeName} availability={access?.availability} onInstall={openSettings} />
      <InlineError message={error} />

      <SectionHeading isSubtle title={`Read from ${storeName}`} />
      <ListGroup>
        {typeStatuses.map(({ type, status, latestValueText }) => (
          <LinkStatusRow
            key={type}
            title={HEALTH_METRICS[type].label}
            icon={HEALTH_TYPE_ICONS[type]}
            status={isAvailable ? status : 'unavailable'}
            detail={isAvailable && status === 'dataFound' ? latestValueText : null}
            onRequest={linkStore}
            onOpenSettings={openSettings}
          />
        ))}
      </ListGroup>
      {hasStatus('failed') && (
        <Button
          variant="secondary"
          label="Try again"
          isBusy={isBusy}
          onPress={() => runAction(() => synchronizeHealth(store, healthStore))}
        />
      )}
      {hasStatus('noDataFound') && <Note>{NO_DATA_HINTS[healthStore.id]}</Note>}

      <SectionHeading isSubtle title={`Saved to ${storeName}`} />
      <ListGroup>
        <LinkStatusRow
          title="Walking tests"
          icon={Timer}
          status={isAvailable ? writeBackStatus : 'unavailable'}
          detail={isAvailable ? 'Only their steps and time' : null}
          onRequest={() => runAction(() => enableWalkWriteBack(store, healthStore))}
          onOpenSettings={openSettings}
        />
      </ListGroup>

      <LabResultList canAdd={!isPaused} />
    </Screen>
  );
}
