import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BookingDetail } from '#contract';

import { PriceLines } from '../../../../components/booking/PriceLines';
import { StatusPill } from '../../../../components/booking/StatusPill';
import { Timeline } from '../../../../components/booking/Timeline';
import { useHasLargeText } from '../../../../components/theme';
import {
  ActionBar,
  Card,
  QueryState,
  Row,
  Screen,
  Section,
  Stack,
} from '../../../../components/ui';
import { useBooking } from '../../../../store/queries/bookings';
import { useT } from '../../../../utils/i18n';
import {
  ProblemsSection,
  RatingSection,
  ReportsSection,
  RevisitNotice,
} from '../../../shared/aftercare';
import { DocumentButton } from '../../../shared/DocumentButton';
import { DeliveriesSection } from '../../deliveries/DeliveriesSection';
import { WhatsAppRows } from '../../whatsApp/WhatsAppRows';
import type { BookingPartProps, OpenAction } from '../actions/actionContext';
import { actionOf, tasksInTurn } from '../tasks';
import { ChangeSection } from './ChangeSection';
import { CrewSection } from './CrewSection';
import { MainAction } from './MainAction';
import { LedgerSection, PaymentSection } from './moneySections';
import { MoreActions } from './MoreActions';
import { RefundSection } from './RefundSection';
import { StageNotice } from './StageNotice';
import { JobsSection, PlanSection, SummaryCard } from './workSections';

/** Beside the rail and the board, a window this wide has room for two columns. */
const twoColumnsFrom = 1200;

interface Props {
  id: string;
  /** The board's filter. If it names one of the booking's tasks, that one comes first. */
  filter?: string;
  onBack?: () => void;
  onAction: (opened: OpenAction) => void;
  /** Gives the main action the keyboard's focus. */
  autoFocus?: boolean;
  /** Offered as the main action when this booking has none of its own. */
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
  filter,
  onBack,
  onAction,
  autoFocus,
  onNext,
}: Omit<Props, 'id'> & { booking: BookingDetail }): ReactElement {
  const t = useT();
  const hasTwoColumns = useWindowDimensions().width >= twoColumnsFrom;
  const hasLargeText = useHasLargeText();
  const parts: BookingPartProps = {
    booking,
    open: (action, subjectId) => onAction({ action, seen: booking, subjectId }),
  };
  const tasks = tasksInTurn(booking, filter);
  const mainTask = tasks.find(actionOf);
  const action = actionOf(mainTask);

  const status = (
    <Stack testID="booking-status">
      <StatusPill order={booking} />
    </Stack>
  );
  const job = (
    <>
      <SummaryCard {...parts} />
      <JobsSection {...parts} />
      <ReportsSection booking={booking} />
    </>
  );
  const work = (
    <>
      <RefundSection {...parts} />
      <PaymentSection {...parts} />
      <CrewSection booking={booking} />
      <DeliveriesSection booking={booking} />
      <PlanSection booking={booking} />
    </>
  );
  const price = (
    <Section title={t('board.price')}>
      <Card>
        <PriceLines job={booking} totalIdr={booking.totalIdr} />
      </Card>
      <WhatsAppRows booking={booking} />
      <DocumentButton booking={booking} />
    </Section>
  );
  const timeline = (
    <Section title={t('board.timeline')}>
      <Card>
        <Timeline entries={booking.timeline} />
      </Card>
    </Section>
  );
  const next = onNext && { label: t('board.next'), onPress: onNext };
  const footer = action ? (
    <MainAction
      key={`${action} ${mainTask?.jobId}`}
      {...parts}
      action={action}
      jobId={mainTask?.jobId}
      autoFocus={autoFocus}
      next={next}
    />
  ) : (
    next && <ActionBar icon="arrow-right" autoFocus={autoFocus && 'afterPause'} {...next} />
  );

  return (
    <Screen
      testID="booking-admin"
      title={booking.code}
      resetKey={[
        booking.status,
        booking.pendingChange?.id,
        booking.labourShortfall?.amountIdr,
      ].join()}
      onBack={onBack}
      fullWidth={hasTwoColumns}
      actions={!hasLargeText && <Stack padding="md">{status}</Stack>}
      footer={footer}
    >
      {hasLargeText && status}
      <RevisitNotice booking={booking} />
      <StageNotice {...parts} tasks={tasks} mainTask={mainTask} />
      <ChangeSection {...parts} />
      <ProblemsSection booking={booking} />
      <RatingSection booking={booking} />
      {hasTwoColumns ? (
        <Row gap="lg" align="flex-start">
          <Stack gap="lg" grow>
            {job}
            {price}
            <LedgerSection {...parts} />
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
          <LedgerSection {...parts} />
          {timeline}
        </>
      )}
    </Screen>
  );
}
