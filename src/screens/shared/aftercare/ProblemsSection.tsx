import { useState, type ReactElement } from 'react';

import { isUnderWarranty, type BookingDetail, type Problem } from '#contract';

import { ProblemCard } from '../../../components/aftercare/ProblemCard';
import { Button, Card, ListRow, Section } from '../../../components/ui';
import { useProblemCommand, useReportProblem } from '../../../store/queries/aftercare';
import { useUser } from '../../../store/session/useSession';
import { useFormat } from '../../../utils/format';
import { useT } from '../../../utils/i18n';
import { useAppNavigation } from '../useAppNavigation';
import { useToday } from '../useToday';
import { NoteDialog } from './NoteDialog';
import { ResolveDialog } from './ResolveDialog';

interface Props {
  booking: BookingDetail;
}

interface DialogProps extends Props {
  onClose: () => void;
}

/** The problems so far, the warranty, and the way to report another. */
export function ProblemsSection({ booking }: Props): ReactElement {
  const t = useT();
  const [isReporting, setIsReporting] = useState(false);
  const warranty = useWarrantyLine(booking);
  const words = useReportingWords();
  const mayReport = booking.allowedAftercare.includes('reportProblem');
  return (
    <>
      {booking.problems.length > 0 && (
        <Section title={t('aftercare.problem.title')}>
          {booking.problems.map((problem) => (
            <OneProblem key={problem.id} booking={booking} problem={problem} />
          ))}
        </Section>
      )}
      {(warranty !== null || mayReport) && (
        <Card list>
          {warranty !== null && (
            <ListRow icon="shield-check-outline" tone="trust" title={warranty} />
          )}
          {mayReport && (
            <ListRow
              icon="alert-circle-outline"
              title={words.title}
              onPress={() => setIsReporting(true)}
            />
          )}
        </Card>
      )}
      {isReporting && <ProblemDialog booking={booking} onClose={() => setIsReporting(false)} />}
    </>
  );
}

/** She reports a problem herself, or an operator takes it down for her. */
function useReportingWords(): Record<'title' | 'message' | 'sent', string> {
  const t = useT();
  const isHers = useUser().role === 'customer';
  const say = (text: 'report' | 'message' | 'sent'): string =>
    isHers ? t(`aftercare.problem.${text}`) : t(`phoneOrders.problem.${text}`);
  return { title: say('report'), message: say('message'), sent: say('sent') };
}

function useWarrantyLine(booking: BookingDetail): string | null {
  const t = useT();
  const format = useFormat();
  const today = useToday(booking.timeZone);
  const { warrantyDays, warrantyUntil } = booking;
  const holds = isUnderWarranty(booking, today);
  if (warrantyUntil) {
    return t(`aftercare.warranty.${holds ? 'until' : 'ended'}`, {
      date: format.date(warrantyUntil),
    });
  }
  return holds ? t('aftercare.warranty.fromCompletion', { count: warrantyDays }) : null;
}

function OneProblem({ booking, problem }: Props & { problem: Problem }): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  const [dialog, setDialog] = useState<'resolve' | 'reopen'>();
  const dialogProps = { booking, problem, onClose: () => setDialog(undefined) };
  const openOrder = (id: string): void => navigation.push('Order', { id });
  return (
    <>
      <ProblemCard problem={problem} hasWarranty={booking.warrantyDays > 0} onOpenOrder={openOrder}>
        {problem.allowedActions.includes('resolveProblem') && (
          <Button
            needsConnection
            label={t('aftercare.resolve.action')}
            onPress={() => setDialog('resolve')}
          />
        )}
        {problem.allowedActions.includes('reopenProblem') && (
          <Button
            needsConnection
            variant="text"
            label={t('aftercare.problem.reopen')}
            onPress={() => setDialog('reopen')}
          />
        )}
      </ProblemCard>
      {dialog === 'resolve' && <ResolveDialog {...dialogProps} onRevisitBooked={openOrder} />}
      {dialog === 'reopen' && <ReopenDialog {...dialogProps} />}
    </>
  );
}

function ProblemDialog({ booking, onClose }: DialogProps): ReactElement {
  const t = useT();
  const words = useReportingWords();
  const command = useReportProblem(booking.id);
  return (
    <NoteDialog
      {...words}
      label={t('aftercare.problem.text')}
      command={command}
      onSend={command.mutate}
      onClose={onClose}
    />
  );
}

function ReopenDialog({
  booking,
  problem,
  onClose,
}: DialogProps & { problem: Problem }): ReactElement {
  const t = useT();
  const command = useProblemCommand(booking.id, problem.id);
  return (
    <NoteDialog
      title={t('aftercare.problem.reopenTitle')}
      label={t('aftercare.problem.reopenText')}
      sent={t('aftercare.problem.sent')}
      command={command}
      onSend={(note, then) => command.mutate({ ...note, action: 'reopenProblem' }, then)}
      onClose={onClose}
    />
  );
}
