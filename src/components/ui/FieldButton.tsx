import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { spacing, type Tone } from '../theme';
import { Field, useFieldStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FieldButtonProps extends FieldProps {
  /** The chosen value in words, if there is one. */
  text: string | undefined;
  placeholder?: string;
  icon?: IconName;
  /** The icon's, once there is a value. */
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens whatever picks its value. */
export function FieldButton({
  text,
  placeholder,
  icon,
  tone = 'primary',
  disabled,
  onPress,
  ...frame
}: FieldButtonProps): ReactElement {
  const t = useT();
  const field = useFieldStyles();
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <Field {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        disabled={disabled}
        onPress={onPress}
        style={[
          field.box,
          field.padded,
          styles.button,
          Boolean(frame.error) && field.invalid,
          disabled && field.disabled,
        ]}
      >
        {icon && <Icon name={icon} size={20} tone={text === undefined ? 'neutral' : tone} />}
        <Text grow quiet={text === undefined}>
          {shown}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: spacing.md } });
