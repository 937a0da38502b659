import type { ReactElement } from 'react';

import { ChangeSummary } from '../../../../components/booking/ChangeSummary';
import { Button, Card, Section, Text } from '../../../../components/ui';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps } from '../actions/actionContext';

/** The change that waits. One that the customer asked for is a task, and is answered there. */
export function ChangeSection({ booking, open }: BookingPartProps): ReactElement | null {
  const t = useT();
  const format = useFormat();
  const change = booking.pendingChange;
  if (!change) return null;
  const isHers = change.proposedBy === 'customer';

  return (
    <Section
      title={t(isHers ? 'board.change.asked' : 'board.change.waiting')}
      description={[change.authorName, format.dateTime(change.createdAt)]
        .filter(Boolean)
        .join(' · ')}
    >
      <Card testID="pending-change">
        {change.reason !== null && <Text selectable>{change.reason}</Text>}
        <ChangeSummary effect={change} />
        {booking.allowedActions.includes('withdrawChange') && (
          <Button
            variant="outlined"
            needsConnection
            label={t('board.action.withdrawChange')}
            onPress={() => open('withdrawChange')}
          />
        )}
      </Card>
    </Section>
  );
}
