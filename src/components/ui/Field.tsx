import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { makeStyles, radius, spacing, touchTarget, typography } from '../theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Already translated. It takes the hint's place. */
  error?: string;
}

interface Props extends FieldProps {
  children: ReactNode;
  /** Under the error: a way to settle it. */
  remedy?: ReactNode;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  children,
  remedy,
}: Props): ReactElement {
  const t = useT();
  return (
    <Stack gap="xs" style={styles.field}>
      {!hideLabel && (
        <Row gap="xs" wrap>
          <Text variant="label">{label}</Text>
          {optional && (
            <Text variant="small" quiet>
              {t('common.optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Row role="alert" gap="xs" align="flex-start">
          <Icon name="alert-circle" size={18} tone="error" />
          <Text variant="small" tone="error">
            {error}
          </Text>
        </Row>
      ) : null}
      {remedy}
      {!error && hint !== undefined && (
        <Text variant="small" quiet>
          {hint}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ field: { maxWidth: '100%' } });

/** The box and the typed text that all fields share. */
export const useFieldStyles = makeStyles(({ surface, outline, ink, tones }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: touchTarget,
    borderRadius: radius,
    borderWidth: 1,
    borderColor: outline,
    backgroundColor: surface,
  },
  padded: { gap: spacing.sm, paddingHorizontal: spacing.md },
  // Teal, because terracotta is too close to an error's red.
  focused: { borderColor: tones.trust.main, boxShadow: `inset 0 0 0 1px ${tones.trust.main}` },
  invalid: { borderColor: tones.error.main, boxShadow: `inset 0 0 0 1px ${tones.error.main}` },
  disabled: { opacity: 0.6 },
  input: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    minHeight: touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    color: ink,
  },
}));
