import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './ErrorNotice';
import { useWaitsForConnection } from './offline';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props extends ButtonProps {
  /** The running total beside the button, already formatted. */
  total?: { label: string; value: string };
  /** Disables the button, and says why. */
  disabledReason?: string;
  /** Says what is missing, where a press of the button leads to it. */
  hint?: string;
  /** A lesser action beside the main one. */
  secondary?: ButtonProps;
  /** What the action threw. */
  error?: unknown;
}

/** A screen's one main action, for its footer. */
export function ActionBar({
  total,
  disabledReason,
  hint,
  secondary,
  error,
  ...button
}: Props): ReactElement {
  const t = useT();
  const reason = useWaitsForConnection(button.needsConnection)
    ? t('common.needsConnection')
    : disabledReason;
  const status = reason ?? hint;
  return (
    <Stack gap="sm" style={styles.bar}>
      <ErrorNotice error={error} />
      {status !== undefined && (
        <Text variant="small" quiet align="center" role="status">
          {status}
        </Text>
      )}
      <Row wrap style={styles.actions}>
        {total && (
          <Stack gap="none" style={styles.grow}>
            <Text variant="caption" quiet>
              {total.label}
            </Text>
            <Text variant="title" tabular testID="running-total">
              {total.value}
            </Text>
          </Stack>
        )}
        {secondary && <Button variant="outlined" style={styles.grow} {...secondary} />}
        <Button
          {...button}
          disabled={button.disabled || reason !== undefined}
          style={styles.grow}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  actions: { columnGap: spacing.md },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
