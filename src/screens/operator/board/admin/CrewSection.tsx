import type { ReactElement } from 'react';

import type { BookingDetail } from '#contract';

import { CoverLine } from '../../../../components/booking/CoverLine';
import { Card, Section } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import { useAppNavigation } from '../../../shared/useAppNavigation';
import { namesOf } from '../jobs';
import { ContactRow } from './ContactRow';

/** Everyone on the order's jobs, each once, ready to be called. */
export function CrewSection({ booking }: { booking: BookingDetail }): ReactElement | null {
  const t = useT();
  const navigation = useAppNavigation();
  const { workers, requestedWorkers, status } = booking;
  const asked =
    requestedWorkers.length > 0
      ? t('board.crew.asksFor', { names: namesOf(requestedWorkers) })
      : undefined;
  if (workers.length === 0 && !asked) return null;

  const isReleased = status === 'cancelled' && workers.length > 0;
  return (
    <Section
      title={t('board.crew.title')}
      description={isReleased ? t('board.crew.released') : asked}
    >
      {workers.length > 0 && (
        <Card list testID="crew">
          {workers.map(({ id, name, phone }) => (
            <ContactRow
              key={id}
              name={name}
              phone={phone}
              onPress={() => navigation.navigate('Worker', { id })}
            >
              <CoverLine jobs={booking.jobs} workerId={id} />
            </ContactRow>
          ))}
        </Card>
      )}
    </Section>
  );
}
