import { accountSchema, consentRecordSchema, type ConsentRecord, type ConsentRequest } from '@daymark/contracts';
import { useState, type ReactElement } from 'react';
import { ACCOUNT, hasErrorCode, useSignedInAccount } from '../../data';
import { Banner } from '../../ui';
import { ConsentFlow } from './consent-flow';
import { DocumentLoadingScreen } from './document-loading-screen';
import { useConsentDocument } from './use-consent-document';

type OnlineConsentFlowProps = {
  studyId: string;
  signTitle: string;
  /** Shows what changed, for a participant who signed an earlier version. */
  isAmendment?: boolean;
  onSigned(record: ConsentRecord): void;
  onExit(): void;
};

/** The consent flow of an enrolled participant. It ends only when the server has accepted the signature. */
export function OnlineConsentFlow(props: OnlineConsentFlowProps): ReactElement {
  const { studyId, signTitle, isAmendment, onSigned, onExit } = props;
  const { api, store, sync } = useSignedInAccount();
  const query = useConsentDocument(studyId);
  const [outdatedMessage, setOutdatedMessage] = useState<string | null>(null);

  async function submitConsent(request: ConsentRequest): Promise<void> {
    try {
      const record = await sync.runExclusive(async () => {
        const acceptedRecord = await api.post('/consent', request, consentRecordSchema);
        store.values.set(ACCOUNT, await api.get('/account', accountSchema));
        return acceptedRecord;
      });
      void sync.run();
      onSigned(record);
    } catch (error) {
      if (hasErrorCode(error, 'consentOutdated')) {
        setOutdatedMessage(error.message);
        await query.refetch();
      }
      throw error;
    }
  }

  if (!query.data) return <DocumentLoadingScreen query={query} onBack={onExit} />;
  const change = outdatedMessage ?? (isAmendment ? query.data.changeSummary : null);
  return (
    <ConsentFlow
      key={query.data.contentHash}
      document={query.data}
      signTitle={signTitle}
      notice={change ? <Banner tone="primary" title="What has changed" message={change} /> : undefined}
      onSign={submitConsent}
      onBack={onExit}
      onCancel={onExit}
    />
  );
}
