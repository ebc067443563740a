import type { ConsentDocument } from '@daymark/contracts';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { formatLongDate, Note, Stack, Tag } from '../../ui';

export function ApprovalNote({ document: { irbApproval } }: { document: ConsentDocument }): ReactElement {
  if (!irbApproval) {
    return (
      <Stack align="flex-start">
        <Tag tone="accent" label="Sample: not approved by an ethics board" />
      </Stack>
    );
  }
  const { boardName, approvedOn, protocolNumber } = irbApproval;
  return (
    <Note icon={ShieldCheck}>
      Approved by {boardName} on {formatLongDate(approvedOn)}. Protocol {protocolNumber}.
    </Note>
  );
}
