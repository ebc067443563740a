import type { ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { formatCount, InlineError } from '../../ui';

/** Says beside the main button why it did not proceed, since the field at fault may be scrolled out of view. */
export function FormError({ errors: { root, ...fieldErrors } }: { errors: FieldErrors }): ReactElement {
  const errorCount = Object.keys(fieldErrors).length;
  const summary = errorCount > 0 ? `Please check ${formatCount(errorCount, 'answer')} to go on.` : null;
  return <InlineError message={root?.message ?? summary} />;
}
