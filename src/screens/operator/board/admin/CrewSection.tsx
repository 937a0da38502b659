import type { ReactElement } from 'react';

import { Card, ListRow, Section } from '../../../../components/ui';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';
import { ContactRow } from './ContactRow';

export function CrewSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const { workers, workerCount, allowedActions } = booking;
  const canChange = allowedActions.includes('assignWorkers');
  if (workers.length === 0 && !canChange) return null;

  const change = {
    label: t(workers.length > 0 ? 'board.crew.change' : 'board.crew.assign'),
    needsConnection: true,
    onPress: () => open('assignWorkers'),
  };
  return (
    <Section
      title={t('board.crew.title')}
      description={
        booking.status === 'cancelled'
          ? t('board.crew.released')
          : t('board.crew.count', { assigned: workers.length, wanted: workerCount })
      }
      action={canChange ? change : undefined}
    >
      <Card list testID="crew">
        {workers.map(({ id, name, phone }) => (
          <ContactRow key={id} name={name} phone={phone} />
        ))}
        {workers.length === 0 && (
          <ListRow icon="account-hard-hat-outline" title={t('board.crew.nobody')} />
        )}
      </Card>
    </Section>
  );
}
