import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getCurrentConsent, useAccountStore } from '../../data';
import { showToast } from '../../ui';
import { OnlineConsentFlow } from '../consent';
import type { SubStudyRoutes } from './routes';

/** Joins a sub-study, or signs an amendment to a study that is already joined. */
export function SignConsentScreen(): ReactElement {
  const navigation = useNavigation();
  const { studyId } = useRoute<RouteProp<SubStudyRoutes, 'SignConsent'>>().params;
  const store = useAccountStore();
  const [isAmendment] = useState(() => getCurrentConsent(store, studyId) !== null);

  function handleSigned(): void {
    showToast('Signed. We’ll email you a copy.');
    navigation.goBack();
  }

  return (
    <OnlineConsentFlow
      studyId={studyId}
      isAmendment={isAmendment}
      signTitle={isAmendment ? 'Sign to continue' : 'Sign to join'}
      onSigned={handleSigned}
      onExit={navigation.goBack}
    />
  );
}
