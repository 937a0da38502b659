import { useContext, type ReactElement } from 'react';
import { useT } from '../../utils/i18n';
import { makeStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { OfflineContext } from './offline';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  if (!useContext(OfflineContext)) return null;
  return (
    <Row
      role="alert"
      aria-live="polite"
      justify="center"
      testID="offline-banner"
      style={styles.banner}
    >
      <Icon name="cloud-off-outline" size={18} tone="warning" />
      <Text variant="label" tone="warning">
        {t('common.offline')}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  banner: {
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: tones.warning.soft,
  },
}));
