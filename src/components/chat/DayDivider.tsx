import type { ReactElement } from 'react';

import { useFormat } from '../../utils/format';
import { Pill, Row } from '../ui';

export function DayDivider({ instant }: { instant: string }): ReactElement {
  const format = useFormat();
  return (
    <Row justify="center" padding="sm">
      <Pill label={format.day(instant)} />
    </Row>
  );
}
