import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { RadioGroup, type ChoiceOption } from '../../ui';

type ChoiceFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: ChoiceOption<string | boolean>[];
};

/** A radio group that is connected to `name` in a form. Two options stand side by side. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <RadioGroup
      label={label}
      options={options}
      isHorizontal={options.length === 2}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
