import { MAXIMUM_NOTE_LENGTH, removeUnstorableCharacters } from '@daymark/contracts';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { saveRecord, useAccountRequest, useRecords } from '../../data';
import {
  Banner,
  Button,
  EmptyState,
  formatLongDate,
  Illustration,
  InlineError,
  Note,
  Screen,
  TextField,
  useDiscardConfirmation,
} from '../../ui';

export function VolunteerScreen(): ReactElement {
  const navigation = useNavigation();
  const lastOffer = useRecords('feedback')
    .filter(({ payload }) => payload.volunteer)
    .at(-1);
  const [note, setNote] = useState('');
  const [isSaved, setIsSaved] = useState(false);
  const { discardDialog } = useDiscardConfirmation(!isSaved && note.trim() !== '');
  const offer = useAccountRequest(({ store }) => {
    const { date } = store.clock.getLocalNow();
    const text = removeUnstorableCharacters(note).trim();
    saveRecord(store, {
      type: 'feedback',
      payload: { date, definitionVersion: null, answers: {}, volunteer: true, note: text || null },
    });
    setIsSaved(true);
  });

  if (isSaved) {
    return (
      <Screen onBack={navigation.goBack} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <EmptyState
          illustration="allDone"
          title="Thank you for offering"
          message="The study team will email you when there is something to try or talk about."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<Illustration isRounded name="volunteer" />}
      title="Help build the app"
      subtitle="Try new ideas early, tell us what gets in your way, or lend a skill. It doesn’t affect your part in the study."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={offer.errorMessage} />
          <Button label="Volunteer" isBusy={offer.isSending} onPress={() => offer.send()} />
        </>
      }
    >
      {lastOffer && (
        <Banner
          tone="primary"
          title={`You volunteered on ${formatLongDate(lastOffer.payload.date)}`}
          message="You can send another note at any time."
        />
      )}
      <TextField
        multiline
        label="How would you like to help?"
        hint="Optional"
        maxLength={MAXIMUM_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <Note>The study team sees this note with your email address, so that they can reply.</Note>
      {discardDialog}
    </Screen>
  );
}
