import { eventNoteSchema, localDateSchema, removeUnstorableCharacters } from '@daymark/contracts';
import {
  EVENT_KIND_LABELS,
  EVENT_KINDS,
  MAXIMUM_EVENT_NOTE_LENGTH,
  type EventKind,
  type LoggedEvent,
} from '@daymark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAccountStore, useToday } from '../../data';
import {
  Button,
  DateField,
  InlineError,
  Note,
  Screen,
  Sheet,
  showToast,
  TextField,
  useDiscardConfirmation,
} from '../../ui';
import { EventKindPicker } from './event-kind-picker';
import { EVENT_KIND_PRESENTATIONS } from './event-kinds';
import { findEvent, SAVE_ERROR_TEXT, saveEvent } from './event-repository';
import { SavedEventActions } from './saved-event-actions';

const eventFormSchema = z
  .object({
    kind: z.enum(EVENT_KINDS),
    date: localDateSchema,
    note: z.string().transform(removeUnstorableCharacters).pipe(eventNoteSchema.trim()),
  })
  .refine(({ kind, note }) => kind !== 'question' || note !== '', { path: ['note'], error: 'Type your question.' });

type EventFormProps = { initialKind: EventKind; event?: LoggedEvent };

export function EventForm({ initialKind, event }: EventFormProps): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const today = useToday();
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: { kind: initialKind, date: event?.date ?? today, note: event?.note ?? '' },
  });
  const kind = useWatch({ control, name: 'kind' });
  const [isChoosingKind, setIsChoosingKind] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const { discardDialog, leaveWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);

  const submitEvent = handleSubmit((values) => {
    // The checklist is edited on its own screen, possibly after this form opened.
    const checklist = findEvent(store, event?.eventId)?.checklist ?? null;
    let eventId: string;
    try {
      eventId = saveEvent(store, { ...values, note: values.note || null, checklist }, event?.eventId);
    } catch {
      return setSaveError(SAVE_ERROR_TEXT);
    }
    if (values.kind === 'possibleRelapse' && event?.kind !== 'possibleRelapse') {
      return leaveWithoutConfirmation(StackActions.replace('RelapseChecklist', { eventId }));
    }
    showToast('Saved to your event log');
    leaveWithoutConfirmation(StackActions.pop());
  });

  function changeKind(newKind: EventKind): void {
    setValue('kind', newKind, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    setIsChoosingKind(false);
  }

  return (
    <Screen
      title={EVENT_KIND_LABELS[kind]}
      onBack={navigation.goBack}
      action={<Button variant="inline" label="Change type" onPress={() => setIsChoosingKind(true)} />}
      footer={
        <>
          <InlineError message={saveError} />
          <Button label="Save" onPress={submitEvent} />
        </>
      }
    >
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="Date"
            value={field.value}
            maximumDate={today}
            error={fieldState.error && 'Choose a more recent date.'}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            multiline
            label={kind === 'question' ? 'Your question' : 'Note (optional)'}
            hint={EVENT_KIND_PRESENTATIONS[kind].noteHint}
            value={value}
            error={fieldState.error?.message}
            maxLength={MAXIMUM_EVENT_NOTE_LENGTH}
            onChangeText={onChange}
          />
        )}
      />
      {event && <SavedEventActions event={event} onDeleted={() => leaveWithoutConfirmation(StackActions.pop())} />}
      <Note>Nobody monitors your entries. For medical help, call your care team, or 911 in an emergency.</Note>
      <Sheet isVisible={isChoosingKind} title="Type of event" onClose={() => setIsChoosingKind(false)}>
        <EventKindPicker onSelect={changeKind} />
      </Sheet>
      {discardDialog}
    </Screen>
  );
}
