import type { ReactElement } from 'react';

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
    <Row wrap gap="none" justify="space-between">
      <Text variant="small" quiet tabular>
        {t('plan.estimated', { estimate })}
      </Text>
      <Button
        compact
        variant="text"
        tone="trust"
        label={t('plan.useEstimate')}
        accessibilityLabel={`${t('plan.useEstimate')}: ${label}`}
        onPress={onPress}
      />
    </Row>
  );
}
