import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactElement } from 'react';
import { useAccount, useSubStudies } from '../../data';
import { EmptyState, Illustration, ListGroup, ListRow, Screen } from '../../ui';
import { describeSignature, getStudyTitle } from './consent-labels';

export function SignedConsentsScreen(): ReactElement {
  const navigation = useNavigation();
  const subStudies = useSubStudies();
  const consents = [...(useAccount()?.consents ?? [])].reverse();
  return (
    <Screen
      header={consents.length > 0 && <Illustration isRounded name="consent" />}
      title="Signed consents"
      subtitle="Everything you have agreed to, newest first."
      onBack={navigation.goBack}
    >
      {consents.length === 0 ? (
        <EmptyState
          illustration="offline"
          title="Your consent is waiting to upload"
          message="It is safe on this phone. Your copy will appear here once you’re online."
        />
      ) : (
        <ListGroup>
          {consents.map((consent) => (
            <ListRow
              key={consent.id}
              icon={FilePenLine}
              title={getStudyTitle(consent, subStudies)}
              subtitle={describeSignature(consent)}
              value={consent.withdrawnAt ? 'Ended' : undefined}
              onPress={() => navigation.navigate('SignedConsent', { consentId: consent.id })}
            />
          ))}
        </ListGroup>
      )}
    </Screen>
  );
}
