import { MAXIMUM_SIGNED_NAME_LENGTH } from '@daymark/contracts';
import { getDefaultReportRange, type DateRange } from '@daymark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import MessageQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useAccountStore, useToday } from '../../../data';
import {
  Button,
  Chip,
  DateField,
  ListGroup,
  ListRow,
  Note,
  Row,
  Screen,
  SectionHeading,
  showToast,
  TextField,
} from '../../../ui';
import { useEvents } from '../../events';
import { getDefaultReportName, REPORT_NAME } from './load-provider-report';
import { createReportFormSchema, listRangePresets } from './report-form';

const DATE_FIELDS = [
  { name: 'from', label: 'First day' },
  { name: 'to', label: 'Last day' },
] as const;

export function ProviderReportScreen(): ReactElement {
  const navigation = useNavigation();
  const store = useAccountStore();
  const today = useToday();
  const events = useEvents();
  const { control, handleSubmit, setValue, trigger } = useForm({
    resolver: zodResolver(createReportFormSchema(today)),
    defaultValues: { name: getDefaultReportName(store), ...getDefaultReportRange(events, today) },
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const presets = listRangePresets(events, today);
  const selectedPreset = presets.find(({ range }) => range.from === from && range.to === to);

  function changeRange(range: DateRange): void {
    setValue('from', range.from);
    setValue('to', range.to);
    void trigger(['from', 'to']);
  }

  const openPreview = handleSubmit((options) => {
    try {
      store.values.set(REPORT_NAME, options.name);
    } catch {
      showToast('We couldn’t remember this name for next time.', 'error');
    }
    navigation.navigate('ProviderReportPreview', options);
  });

  return (
    <Screen
      title="Provider report"
      subtitle="A one-minute read for your clinician."
      onBack={navigation.goBack}
      footer={<Button label="Preview report" onPress={openPreview} />}
    >
      <Controller
        control={control}
        name="name"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label="Name on the report"
            value={value}
            error={fieldState.error?.message}
            maxLength={MAXIMUM_SIGNED_NAME_LENGTH}
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={onChange}
          />
        )}
      />
      <SectionHeading isSubtle title="Dates to cover" />
      <Row isWrapping gap="sm" role="radiogroup" aria-label="Dates to cover">
        {presets.map((preset) => (
          <Chip
            key={preset.label}
            role="radio"
            label={preset.label}
            isSelected={preset === selectedPreset}
            onPress={() => changeRange(preset.range)}
          />
        ))}
      </Row>
      {DATE_FIELDS.map(({ name, label }) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState }) => (
            <DateField
              label={label}
              value={field.value}
              maximumDate={today}
              error={fieldState.error?.message}
              onChange={(date) => changeRange({ from, to, [name]: date })}
            />
          )}
        />
      ))}
      <ListGroup>
        <ListRow
          icon={MessageQuestion}
          title="Add a question for your visit"
          onPress={() => navigation.navigate('EventEditor', { kind: 'question' })}
        />
      </ListGroup>
      <Note icon={Lock}>The report is made on this phone. The study sees only its dates and when you made it.</Note>
    </Screen>
  );
}
