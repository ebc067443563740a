import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { TextFieldProps } from '../../ui';

/** Returns the props that connect a text field to `name` in a form. */
export function useFieldProps<Values extends FieldValues>(
  control: Control<Values>,
  name: FieldPath<Values>,
): Partial<TextFieldProps> {
  const { field, fieldState } = useController({ control, name });
  return { ref: field.ref, value: field.value, error: fieldState.error?.message, onChangeText: field.onChange };
}
