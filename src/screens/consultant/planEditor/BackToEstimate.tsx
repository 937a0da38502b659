import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Row, Text } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

interface Props {
  /** What the figure is called, for a screen reader. */
  label: string;
  estimate: string;
  onPress: () => void;
}

/** Under a figure that was changed by hand: what the norms give, and the way back to it. */
export function BackToEstimate({ label, estimate, onPress }: Props): ReactElement {
  const t = useT();
  return (
    <Row gap="none">
      <Text variant="small" quiet tabular grow>
        {t('plan.estimated', { estimate })}
      </Text>
      <Button
        compact
        variant="text"
        tone="trust"
        style={styles.button}
        label={t('plan.useEstimate')}
        accessibilityLabel={`${t('plan.useEstimate')}: ${label}`}
        onPress={onPress}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '55%' } });
