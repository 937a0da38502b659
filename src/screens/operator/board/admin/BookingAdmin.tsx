import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BookingDetail } from '#contract';

import { JobSummary } from '../../../../components/booking/JobSummary';
import { PriceLines } from '../../../../components/booking/PriceLines';
import { StatusPill } from '../../../../components/booking/StatusPill';
import { Timeline } from '../../../../components/booking/Timeline';
import { useHasLargeText } from '../../../../components/theme';
import { Card, QueryState, Row, Screen, Section, Stack } from '../../../../components/ui';
import { useBooking } from '../../../../store/queries/bookings';
import { useT } from '../../../../utils/i18n';
import type { BookingPartProps, OpenAction } from '../actions/actionContext';
import { ContactRow } from './ContactRow';
import { CrewSection } from './CrewSection';
import { MainAction } from './MainAction';
import { MoreActions } from './MoreActions';
import { PaymentsSection } from './PaymentsSection';
import { RefundSection } from './RefundSection';
import { StageNotice } from './StageNotice';

/** Beside the rail and the board, a window this wide has room for two columns. */
const twoColumnsFrom = 1200;

interface Props {
  id: string;
  onBack?: () => void;
  onAction: (opened: OpenAction) => void;
  /** Gives the main action the keyboard's focus. */
  autoFocus?: boolean;
  /** Offered as the main action when this booking needs nothing. */
  onNext?: () => void;
}

export function BookingAdmin({ id, ...props }: Props): ReactElement {
  const t = useT();
  const query = useBooking(id);
  if (query.data) return <Loaded booking={query.data} {...props} />;
  return (
    <Screen title={t('board.booking')} onBack={props.onBack} fullWidth>
      <QueryState query={query} />
    </Screen>
  );
}

function Loaded({
  booking,
  onBack,
  onAction,
  ...mainAction
}: Omit<Props, 'id'> & { booking: BookingDetail }): ReactElement {
  const t = useT();
  const hasTwoColumns = useWindowDimensions().width >= twoColumnsFrom;
  const hasLargeText = useHasLargeText();
  const parts: BookingPartProps = {
    booking,
    open: (action, paymentId) => onAction({ action, booking, paymentId }),
  };

  const status = (
    <Stack testID="booking-status">
      <StatusPill status={booking.status} />
    </Stack>
  );
  const job = (
    <Card list>
      <Stack padding="lg">
        <JobSummary job={booking} />
      </Stack>
      <ContactRow
        name={booking.customerName ?? t('board.deletedCustomer')}
        phone={booking.customerPhone}
      />
    </Card>
  );
  const work = (
    <>
      <RefundSection booking={booking} />
      <PaymentsSection {...parts} />
      <CrewSection {...parts} />
    </>
  );
  const price = (
    <Section title={t('board.price')}>
      <Card>
        <PriceLines job={booking} totalIdr={booking.totalIdr} />
      </Card>
    </Section>
  );
  const timeline = (
    <Section title={t('board.timeline')}>
      <Card>
        <Timeline entries={booking.timeline} />
      </Card>
    </Section>
  );

  return (
    <Screen
      testID="booking-admin"
      title={booking.code}
      resetKey={booking.status}
      onBack={onBack}
      fullWidth={hasTwoColumns}
      actions={!hasLargeText && <Stack padding="md">{status}</Stack>}
      footer={(booking.task || mainAction.onNext) && <MainAction {...parts} {...mainAction} />}
    >
      {hasLargeText && status}
      <StageNotice booking={booking} />
      {hasTwoColumns ? (
        <Row gap="lg" align="flex-start">
          <Stack gap="lg" grow>
            {job}
            {price}
          </Stack>
          <Stack gap="lg" grow>
            {work}
            <MoreActions {...parts} />
            {timeline}
          </Stack>
        </Row>
      ) : (
        <>
          {job}
          {work}
          {price}
          <MoreActions {...parts} />
          {timeline}
        </>
      )}
    </Screen>
  );
}
