import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions, type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAccountStore, useToday } from '../../data';
import {
  Button,
  ConfirmDialog,
  DateField,
  InlineError,
  ListGroup,
  ListRow,
  Note,
  RadioGroup,
  Screen,
  showToast,
  TextField,
  useDiscardConfirmation,
} from '../../ui';
import { deleteLabResult, findLabResult, LAB_UNITS, labResultFormSchema, saveLabResult } from './lab-results';
import type { HealthRoutes } from './routes';

const UNIT_OPTIONS = LAB_UNITS.map((unit) => ({ value: unit, label: unit }));

export function LabResultScreen(): ReactElement {
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<HealthRoutes, 'LabResult'>>();
  const store = useAccountStore();
  const today = useToday();
  const [result] = useState(() => (params ? findLabResult(store, params.date) : null));
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(labResultFormSchema),
    defaultValues: { levelText: result ? String(result.value) : '', unit: LAB_UNITS[0], date: result?.date ?? today },
  });
  const { discardDialog, leaveWithoutConfirmation } = useDiscardConfirmation(formState.isDirty);

  function commitChange(writeChange: () => void, confirmation: string): void {
    setIsConfirmingDeletion(false);
    try {
      writeChange();
    } catch {
      return setError('root', { message: 'We couldn’t save that. Please try again.' });
    }
    showToast(confirmation);
    leaveWithoutConfirmation(CommonActions.goBack());
  }

  const submitForm = handleSubmit((values) => {
    if (values.date !== result?.date && findLabResult(store, values.date)) {
      return setError('date', { message: 'You already have a result for this date. Open that one to correct it.' });
    }
    commitChange(() => saveLabResult(store, values, result), 'Lab result saved');
  });

  return (
    <Screen
      title={result ? 'Edit lab result' : 'Add a lab result'}
      subtitle="On your lab report, look for “Vitamin D, 25-hydroxy” or “25(OH)D”."
      onBack={navigation.goBack}
      footer={
        <>
          <InlineError message={formState.errors.root?.message} />
          <Button label="Save" onPress={submitForm} />
        </>
      }
    >
      <Controller
        control={control}
        name="levelText"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Vitamin D level"
            inputMode="decimal"
            returnKeyType="done"
            autoComplete="off"
            maxLength={7}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="unit"
        render={({ field }) => (
          <RadioGroup
            isHorizontal
            isLabelHidden
            label="Unit"
            options={UNIT_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label="Date of the blood test"
            maximumDate={today}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Note>Results are kept and shown in ng/mL. Your care team can tell you what your level means.</Note>
      {result && (
        <>
          <ListGroup>
            <ListRow
              isDanger
              icon={Trash}
              title="Delete this result"
              accessoryIcon={null}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          </ListGroup>
          <ConfirmDialog
            isDestructive
            isVisible={isConfirmingDeletion}
            title="Delete this result?"
            message="It will no longer appear in your charts or reports."
            confirmLabel="Delete"
            onConfirm={() => commitChange(() => deleteLabResult(store, result), 'Lab result deleted')}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </>
      )}
      {discardDialog}
    </Screen>
  );
}
