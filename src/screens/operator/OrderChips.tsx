import type { ReactElement } from 'react';

import type { BookingReference } from '#contract';

import { Chip, Row } from '../../components/ui';
import { useAppNavigation } from '../shared/useAppNavigation';

interface Props {
  orders: readonly (BookingReference & { customerName?: string | null })[];
  onLeave?: () => void;
}

/** The orders that a notice is about. Each opens. */
export function OrderChips({ orders, onLeave }: Props): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      {orders.map(({ id, code, customerName }) => (
        <Chip
          key={id}
          icon="open-in-new"
          label={[code, customerName].filter(Boolean).join(' · ')}
          onPress={() => {
            onLeave?.();
            navigation.navigate('Order', { id });
          }}
        />
      ))}
    </Row>
  );
}
