import { consentDocumentSchema, type ConsentRecord } from '@daymark/contracts';
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useAccount, useAccountRequest, useApi, useSubStudies } from '../../data';
import { usePlatform } from '../../platform/ports/platform-context';
import { Button, InlineError, Screen } from '../../ui';
import { ConsentDocumentText } from '../consent';
import { describeSignature, getStudyTitle } from './consent-labels';
import { LoadingState } from './loading-state';
import type { StudyInformationRoutes } from './routes';

function SignedConsent({ consent }: { consent: ConsentRecord }): ReactElement {
  const navigation = useNavigation();
  const { files } = usePlatform();
  const api = useApi();
  const { id, studyId, version, signedDate, signedName } = consent;
  const title = getStudyTitle(consent, useSubStudies());
  const query = useQuery({
    queryKey: ['consentDocument', studyId, version],
    queryFn: () => api.get(`/consent-documents/${studyId}?version=${version}`, consentDocumentSchema),
  });
  const sharing = useAccountRequest(async () => {
    const uri = await files.writeFile(
      `daymark-consent-${studyId}-${signedDate}.pdf`,
      await api.getPdf(`/consents/${id}/pdf`),
    );
    await files.share({ uri, mimeType: 'application/pdf', title: 'Your signed consent' });
  });

  return (
    <Screen
      title={title}
      subtitle={`${describeSignature(consent)} by ${signedName}`}
      onBack={navigation.goBack}
      footer={
        !query.isError && (
          <>
            <InlineError message={sharing.errorMessage} />
            <Button icon={Share} label="Share signed PDF" isBusy={sharing.isSending} onPress={() => sharing.send()} />
          </>
        )
      }
    >
      {query.data ? (
        <ConsentDocumentText document={query.data} />
      ) : (
        <LoadingState query={query} subject="the consent" />
      )}
    </Screen>
  );
}

export function SignedConsentScreen(): ReactElement | null {
  const { params } = useRoute<RouteProp<StudyInformationRoutes, 'SignedConsent'>>();
  const consent = useAccount()?.consents.find(({ id }) => id === params.consentId);
  return consent ? <SignedConsent consent={consent} /> : null;
}
