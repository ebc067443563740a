import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';
import { useAccountRequest, useLocalQuery, useSessionManager, type PendingRecordChoice } from '../../data';
import { Button, ConfirmDialog, InlineError, ListGroup, ListRow, Note, RadioGroup, Screen } from '../../ui';
import { getUploadStatus } from '../uploads';

const PENDING_RECORD_OPTIONS = [
  { value: 'send', label: 'Send them to the study' },
  { value: 'delete', label: 'Delete them' },
] as const;

export function WithdrawScreen(): ReactElement {
  const navigation = useNavigation();
  const manager = useSessionManager();
  const { pendingCount } = useLocalQuery(getUploadStatus);
  const [choice, setChoice] = useState<PendingRecordChoice | null>(null);
  const [step, setStep] = useState<'reading' | 'awaitingChoice' | 'confirming'>('reading');
  const isChoiceMissing = pendingCount > 0 && choice === null;
  // An upload can remove the need for a choice. A record that the app queues by itself does not close the confirmation.
  if (step === 'awaitingChoice' && !isChoiceMissing) setStep('confirming');
  const withdrawal = useAccountRequest(() => manager.withdraw(choice ?? 'delete'));

  function changeChoice(newChoice: PendingRecordChoice): void {
    setChoice(newChoice);
    setStep('reading');
  }

  return (
    <Screen
      title="Withdraw from study"
      subtitle="You can leave at any time, without giving a reason. Your medical care will not change."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError
            message={
              step === 'awaitingChoice' ? 'First choose whether to send or delete what hasn’t been uploaded.' : null
            }
          />
          <Button
            variant="danger"
            label="Withdraw"
            onPress={() => setStep(isChoiceMissing ? 'awaitingChoice' : 'confirming')}
          />
        </>
      }
    >
      {pendingCount > 0 && (
        <RadioGroup
          label={`What about unsent entries? You have ${pendingCount}.`}
          options={PENDING_RECORD_OPTIONS}
          value={choice}
          onChange={changeChoice}
        />
      )}
      <ListGroup>
        <ListRow
          icon={BellOff}
          title="Everything stops now"
          subtitle="Surveys, tasks, health data, reminders and any sub-study"
        />
        <ListRow
          icon={Smartphone}
          title="This phone is cleared"
          subtitle="Your entries, charts and reports are removed from it"
        />
        <ListRow
          icon={Archive}
          title="The study keeps what it has"
          subtitle="Data you already shared stays, as your consent describes"
        />
      </ListGroup>
      <Button
        variant="secondary"
        icon={Download}
        label="Export my data first"
        onPress={() => navigation.navigate('DataExport')}
      />
      <Note icon={RotateCcw}>You can join again later by signing a new consent.</Note>
      <ConfirmDialog
        isDestructive
        isVisible={step === 'confirming'}
        title="Withdraw now?"
        message="You will be signed out, and we will email you a confirmation. Thank you for taking part."
        confirmLabel="Yes, withdraw"
        cancelLabel="Stay in the study"
        isBusy={withdrawal.isSending}
        error={withdrawal.errorMessage}
        onConfirm={() => withdrawal.send()}
        onCancel={() => setStep('reading')}
      />
    </Screen>
  );
}
