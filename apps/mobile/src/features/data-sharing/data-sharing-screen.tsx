import { isSharingEnabled, type SharingKey } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Pill from 'lucide-react-native/icons/pill';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import {
  disableSharing,
  enableSharing,
  getErrorMessage,
  listSharingChanges,
  useAccountRequest,
  useLocalQuery,
} from '../../data';
import { Button, InlineError, ListGroup, Note, Screen, SectionHeading, SwitchRow } from '../../ui';

type Toggle = { key: SharingKey; icon: LucideIcon; title: string; subtitle?: string };

const HEALTH_TOGGLES: Toggle[] = [
  { key: 'sleepMinutes', icon: Moon, title: 'Sleep' },
  { key: 'steps', icon: Footprints, title: 'Steps' },
  { key: 'bodyTempC', icon: Thermometer, title: 'Body temperature' },
  { key: 'vitaminDIntakeMcg', icon: Pill, title: 'Vitamin D intake' },
];

const WRITE_BACK_TOGGLE: Toggle = {
  key: 'walkWriteBack',
  icon: Timer,
  title: 'Save my walking tests',
  subtitle: 'Adds their steps and time to your phone’s health app',
};

const RESEARCHER_TOGGLE: Toggle = {
  key: 'externalResearchers',
  icon: Users,
  title: 'Outside researchers',
  subtitle: 'Coded data only, without your name, email, birth date or notes',
};

const OFFLINE_MESSAGE = 'Turning this on needs a connection. Try again when you’re online.';

function ToggleGroup({ toggles }: { toggles: Toggle[] }): ReactElement {
  const changes = useLocalQuery(listSharingChanges);
  const change = useAccountRequest((account, { key, isEnabled }: { key: SharingKey; isEnabled: boolean }) =>
    isEnabled ? enableSharing(account, key) : disableSharing(account.store, key),
  );
  return (
    <>
      <ListGroup>
        {toggles.map(({ key, ...row }) => (
          <SwitchRow
            key={key}
            {...row}
            isOn={isSharingEnabled(changes, key)}
            onChange={(isEnabled) => change.send({ key, isEnabled })}
          />
        ))}
      </ListGroup>
      <InlineError message={change.error ? getErrorMessage(change.error, OFFLINE_MESSAGE) : null} />
    </>
  );
}

export function DataSharingScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      title="Data sharing"
      subtitle="You decide what Daymark reads, and who may use it."
      onBack={navigation.goBack}
    >
      <SectionHeading isSubtle title="Read from your phone’s health app" />
      <ToggleGroup toggles={HEALTH_TOGGLES} />
      <Note>
        Your phone must allow each one too. Days when one was off are never read, even if you turn it back on.
      </Note>
      <Button variant="inline" label="See what your phone allows" onPress={() => navigation.navigate('Health')} />
      <SectionHeading isSubtle title="Write to your phone’s health app" />
      <ToggleGroup toggles={[WRITE_BACK_TOGGLE]} />
      <SectionHeading isSubtle title="Share beyond the study team" />
      <ToggleGroup toggles={[RESEARCHER_TOGGLE]} />
      <Note>Turning this off stops future sharing. Copies that were already shared can’t be taken back.</Note>
    </Screen>
  );
}
