import { useState, type ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Timeline } from '../../../components/booking/Timeline';
import { Card, Section } from '../../../components/ui';
import { useT } from '../../../utils/i18n';

/** Folded to its latest step. */
export function HistorySection({ order }: { order: BookingDetail }): ReactElement {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const { timeline, status } = order;
  const toggle = {
    label: t(isOpen ? 'orders.showLess' : 'orders.showAll'),
    onPress: () => setIsOpen(!isOpen),
  };
  return (
    <Section title={t('orders.timeline')} action={toggle}>
      <Card>
        {isOpen ? (
          <Timeline entries={timeline} status={status} />
        ) : (
          <Timeline entries={timeline.slice(-1)} />
        )}
      </Card>
    </Section>
  );
}
