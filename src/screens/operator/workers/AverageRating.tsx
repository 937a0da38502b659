import type { ReactElement } from 'react';

import type { WorkerRating } from '#contract';

import { Icon, Row, Text } from '../../../components/ui';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';

export function AverageRating({ rating }: { rating: WorkerRating }): ReactElement {
  const t = useT();
  const format = useFormat();
  return (
    <Row gap="xs">
      <Icon name="star" size={16} tone="primary" />
      <Text variant="small" tabular grow>
        {t('workers.rating', { average: format.decimal(rating.average, 1), count: rating.count })}
      </Text>
    </Row>
  );
}
