import { useImperativeHandle, useRef, type ReactElement, type RefObject } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { View, type ScrollView } from 'react-native';
import { RadioGroup, SPACING, type ChoiceOption } from '../../ui';

type ChoiceFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  options: ChoiceOption<string | boolean>[];
  /** The scroll view around the field. */
  scrollRef: RefObject<ScrollView | null>;
};

/** A radio group that is connected to `name` in a form. Two options stand side by side. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
  scrollRef,
}: ChoiceFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const viewRef = useRef<View>(null);

  // After a failed submit, the form calls `focus` on its first invalid field.
  useImperativeHandle(field.ref, () => ({
    focus() {
      // React Native's type declarations and its jest mock omit getInnerViewRef.
      const scrollView = scrollRef.current as ScrollView & { getInnerViewRef?(): View };
      const content = scrollView.getInnerViewRef?.();
      if (!content) return;
      viewRef.current?.measureLayout(content, (_left, top) =>
        scrollView.scrollTo({ y: top - SPACING.md, animated: false }),
      );
    },
  }));

  return (
    <View ref={viewRef}>
      <RadioGroup
        label={label}
        options={options}
        isHorizontal={options.length === 2}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </View>
  );
}
