import { emptyResponseSchema } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useAccount, useAccountRequest } from '../../data';
import { ConfirmDialog, ListGroup, ListRow, Note, Screen, showToast } from '../../ui';

export function AccountSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutOthers = useAccountRequest(async ({ api }) => {
    await api.post('/auth/logout-others', {}, emptyResponseSchema);
    setIsConfirming(false);
    showToast('Your other phones are signed out');
  });

  return (
    <Screen title="Email and password" onBack={navigation.goBack}>
      <ListGroup>
        <ListRow
          icon={Mail}
          title="Change email address"
          subtitle={account?.email}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon={KeyRound}
          title={account?.hasPassword ? 'Change password' : 'Set a password'}
          subtitle={account?.hasPassword ? 'An emailed code always works too' : 'You sign in with an emailed code'}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ListRow
          icon={Smartphone}
          title="Sign out other phones"
          subtitle="For a phone that you lost or gave away"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      <Note>These changes need a connection.</Note>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Sign out other phones?"
        message="You stay signed in here. Anything still waiting on another phone uploads when you sign in on it again."
        confirmLabel="Sign them out"
        isBusy={signOutOthers.isSending}
        error={signOutOthers.errorMessage}
        onConfirm={() => signOutOthers.send()}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
