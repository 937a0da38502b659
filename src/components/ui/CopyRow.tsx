import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copyText } from '../../utils/device/clipboard';
import { useT } from '../../utils/i18n';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useToast } from './Toast';

interface Props {
  label: string;
  value: string;
  /** What is copied when it differs from what is shown, such as an amount's bare digits. */
  copyValue?: string;
}

export function CopyRow({ label, value, copyValue = value }: Props): ReactElement {
  const t = useT();
  const toast = useToast();

  async function copy(): Promise<void> {
    if (await copyText(copyValue)) toast(t('common.copied', { label }));
    else toast(t('common.copyFailed'), 'error');
  }

  return (
    <Row style={styles.row}>
      <Stack gap="none" grow>
        <Text variant="small" quiet>
          {label}
        </Text>
        <Text variant="subtitle" tabular selectable>
          {value}
        </Text>
      </Stack>
      <IconButton
        icon="content-copy"
        tone="primary"
        label={t('common.copyLabel', { label })}
        onPress={() => void copy()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
