import { emptyResponseSchema, type Reauthentication } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import {
  hasUnsentSharingChange,
  useAccount,
  useAccountRequest,
  useEnrollmentStage,
  useSessionManager,
} from '../../data';
import { Button, ConfirmDialog, ListGroup, ListRow, Screen } from '../../ui';
import { useReauthentication } from './use-reauthentication';

export function DeleteAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const manager = useSessionManager();
  const account = useAccount();
  const isInStudy = useEnrollmentStage() === 'active';
  const { fields, getProof, sendWithProof } = useReauthentication();
  const [reauthentication, setReauthentication] = useState<Reauthentication | null>(null);
  const deletion = useAccountRequest(async ({ api, store, sync }) => {
    // A queued refusal to share must reach the study, because the study keeps the coded data.
    const { error } = await sync.run();
    if (error && hasUnsentSharingChange(store)) throw error;
    const response = await sendWithProof(() =>
      api.post('/account/deletion', { reauthentication }, emptyResponseSchema),
    );
    if (response) await manager.clearDeletedAccount(store.accountId);
    else setReauthentication(null);
  });

  return (
    <Screen
      title="Delete account"
      subtitle={isInStudy ? 'This also withdraws you from the study. It can’t be undone.' : 'This can’t be undone.'}
      onBack={navigation.goBack}
      footer={<Button variant="danger" label="Delete my account" onPress={() => setReauthentication(getProof())} />}
    >
      <ListGroup>
        <ListRow
          icon={Trash}
          title="What is deleted"
          subtitle="Your sign-in, your email address, every note that you typed, and everything on this phone"
        />
        {(isInStudy || account?.participant) && (
          <ListRow
            icon={Archive}
            title="What the study keeps"
            subtitle="Your signed consent, which has your name and signature, and your coded study data"
          />
        )}
      </ListGroup>
      {isInStudy && (
        <Button
          variant="secondary"
          icon={Download}
          label="Export my data first"
          onPress={() => navigation.navigate('DataExport')}
        />
      )}
      {fields}
      <ConfirmDialog
        isDestructive
        isVisible={reauthentication !== null}
        title="Delete your account for good?"
        message="You won’t be able to sign in or see your history again."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        isBusy={deletion.isSending}
        error={deletion.errorMessage}
        onConfirm={() => deletion.send()}
        onCancel={() => setReauthentication(null)}
      />
    </Screen>
  );
}
