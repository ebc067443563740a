import { MAIN_STUDY_ID, type ConsentRequest } from '@daymark/contracts';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { CONSENT_REFUSAL, useEnrollmentValues, useSessionState, useValueIn } from '../../../data';
import { ConsentFlow, DocumentLoadingScreen, getSignedProgress, useConsentDocument } from '../../consent';
import {
  cancelEnrollment,
  CONSENT_DRAFT,
  ELIGIBILITY_ANSWERS,
  getSignedRequest,
  holdConsent,
  saveConsentProgress,
} from './enrollment-draft';
import { RefusalBanner } from './refusal-banner';

export function ConsentScreen(): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useSessionState().account !== null;
  const values = useEnrollmentValues();
  const eligibility = useValueIn(values, ELIGIBILITY_ANSWERS);
  const refusal = useValueIn(values, CONSENT_REFUSAL);
  const query = useConsentDocument(MAIN_STUDY_ID);

  // The enrollment was canceled, or it expired while this screen or a later one was open.
  useEffect(() => {
    if (!eligibility) navigation.dispatch(StackActions.popToTop());
  }, [eligibility, navigation]);

  /** For a signed-in account, holding the consent uploads it and ends this stage. */
  function signConsent(request: ConsentRequest): void {
    holdConsent(values, { ...request, eligibility: eligibility ?? undefined });
    if (!isSignedIn) navigation.navigate('SignUp');
  }

  if (!query.data) return <DocumentLoadingScreen query={query} onBack={navigation.goBack} />;
  const signedRequest = getSignedRequest(values);
  return (
    <ConsentFlow
      key={query.data.contentHash}
      document={query.data}
      signTitle="Sign to join the study"
      notice={refusal ? <RefusalBanner message={refusal.error.message} /> : undefined}
      savedProgress={
        values.get(CONSENT_DRAFT)?.progress ?? (signedRequest && getSignedProgress(query.data, signedRequest))
      }
      onProgressChange={(progress) => saveConsentProgress(values, progress)}
      onSign={signConsent}
      onBack={navigation.goBack}
      onCancel={() => cancelEnrollment(values)}
    />
  );
}
