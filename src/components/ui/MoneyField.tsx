import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from './FormField';

/** An amount as the user types it. The form's schema reads `65.000` and `65,000` alike. */
export function MoneyField<Values extends FieldValues, Output>(
  props: FormFieldProps<Values, Output>,
): ReactElement {
  return <FormField prefix="Rp" inputMode="numeric" autoComplete="off" {...props} />;
}
