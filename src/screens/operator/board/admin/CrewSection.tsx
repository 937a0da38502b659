import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { Card, Section } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { ContactRow } from './ContactRow';

/** Everyone on the order's jobs, each once, ready to be called. */
export function CrewSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  if (booking.workers.length === 0) return null;
  return (
    <Section
      title={t('board.crew.title')}
      description={booking.status === 'cancelled' ? t('board.crew.released') : undefined}
    >
      <Card list testID="crew">
        {booking.workers.map(({ id, name, phone }) => (
          <ContactRow key={id} name={name} phone={phone} />
        ))}
      </Card>
    </Section>
  );
}
