import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useT } from '../../utils/i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';
import { useWaitsForConnection } from './offline';
import { Row } from './Row';
import { Text } from './Text';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Name it when "Cancel" would be ambiguous, as beside "Cancel order". */
  dismissLabel?: string;
  onConfirm: () => void;
  onDismiss: () => void;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  needsConnection?: boolean;
  /** Lets Enter confirm, where there is no field to press it in. */
  autoFocus?: boolean;
  /** What the request threw. It shows above the buttons, and the dialog stays open. */
  error?: unknown;
  /** Stays in view above the buttons, like the error. */
  notice?: ReactNode;
  /** For two columns at a desk. */
  wide?: boolean;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  destructive,
  error,
  notice,
  wide,
  children,
  ...button
}: ConfirmDialogProps): ReactElement {
  const t = useT();
  const waits = useWaitsForConnection(button.needsConnection);
  // A bare question is narrower, which sets it apart from a form that it opens over.
  const width = children ? 'usual' : 'narrow';
  const footer = (
    <>
      {notice}
      <ErrorNotice error={error} />
      {waits && (
        <Text variant="small" quiet align="center">
          {t('common.needsConnection')}
        </Text>
      )}
      <Row wrap>
        <Button
          variant="outlined"
          tone="neutral"
          label={dismissLabel ?? t('common.cancel')}
          onPress={onDismiss}
          style={styles.button}
        />
        <Button
          {...button}
          tone={destructive ? 'error' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          style={styles.button}
        />
      </Row>
    </>
  );
  return (
    <Dialog
      visible={visible}
      title={title}
      onDismiss={onDismiss}
      footer={footer}
      width={wide ? 'wide' : width}
    >
      {message !== undefined && <Text quiet>{message}</Text>}
      {children}
    </Dialog>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
