import type { ConsentDocument } from '@daymark/contracts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Banner, formatLongDate, Note } from '../../ui';

export function ApprovalNote({ document: { irbApproval } }: { document: ConsentDocument }): ReactElement {
  if (!irbApproval) return <Banner title="Sample" message="An ethics review board has not approved this consent." />;
  const { boardName, approvedOn, protocolNumber } = irbApproval;
  return (
    <Note icon={ShieldCheck}>
      Approved by {boardName} on {formatLongDate(approvedOn)}. Protocol {protocolNumber}.
    </Note>
  );
}
