import {
  createContext,
  useContext,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { issueMessage, readingsOf } from '#contract';
import { useFormat } from '../../utils/format';
import { useIssueText } from '../../utils/i18n';
import { spacing, useTheme } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Readings } from './Readings';
import { Text } from './Text';

/** What Enter does in a single-line field that has no `onSubmit` of its own. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'inputMode'
      | 'autoComplete'
      | 'textContentType'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'autoFocus'
      | 'enterKeyHint'
      | 'maxLength'
      | 'multiline'
      | 'selectTextOnFocus'
      | 'style'
      | 'testID'
    > {
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  onBlur?: () => void;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** An icon button at the end of the box. */
  trailing?: ReactNode;
  /** A size, read by `parseMeasurement`. Where it could mean two numbers, the field asks which. */
  measurement?: boolean;
  disabled?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error: givenError,
  onSubmit,
  onBlur,
  icon,
  prefix,
  suffix,
  trailing,
  measurement,
  disabled,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const issueText = useIssueText();
  const field = useFieldStyles();
  const submitForm = useContext(SubmitContext);
  const [focused, setFocused] = useState(false);
  const submit = input.multiline ? undefined : (onSubmit ?? submitForm);
  const readings = measurement ? readingsOf(input.value) : [];
  const error = readings.length > 0 ? issueText(issueMessage('AMBIGUOUS_NUMBER')) : givenError;
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      optional={optional}
      hint={hint}
      error={error}
      remedy={
        <Readings readings={readings} onPick={(value) => input.onChangeText(format.typed(value))} />
      }
    >
      <View
        style={[
          field.box,
          field.padded,
          focused && field.focused,
          Boolean(error) && field.invalid,
          disabled && field.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} />}
        {prefix !== undefined && <Text quiet>{prefix}</Text>}
        <TextInput
          inputMode={measurement ? 'decimal' : undefined}
          {...input}
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          placeholderTextColor={theme.quietInk}
          cursorColor={theme.tones.trust.main}
          onSubmitEditing={submit && (() => submit())}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={[field.input, styles.input, input.multiline && styles.multiline, style]}
        />
        {suffix !== undefined && <Text quiet>{suffix}</Text>}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flexBasis: 0 },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
});
