import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useIssueText } from '../../utils/i18n';
import { TextField, type TextFieldProps } from './TextField';

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Told of what the user types, once the form has it. */
  onTyped?: (text: string) => void;
}

/** A text field bound to a form. The schema's issue code shows as a sentence in the user's language. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  onTyped,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const issueText = useIssueText();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onTyped?.(text);
      }}
      onBlur={onBlur}
      error={issueText(fieldState.error?.message) ?? error}
    />
  );
}
