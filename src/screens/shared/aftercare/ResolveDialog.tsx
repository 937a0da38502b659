import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import {
  fields,
  limits,
  netChargeIdr,
  reschedulableDates,
  revisitInput,
  type BookingDetail,
  type Problem,
  type ProblemCommand,
} from '#contract';

import { DateField } from '../../../components/platform/DateField';
import {
  FormDialog,
  FormField,
  MoneyField,
  SegmentedControl,
  Stepper,
  useRecordForm,
  useReview,
  useToast,
  type RecordForm,
} from '../../../components/ui';
import { useProblemCommand } from '../../../store/queries/aftercare';
import { useSettings } from '../../../store/queries/catalogue';
import { newId } from '../../../utils/device/ids';
import { useFormat } from '../../../utils/format';
import { useIssueText, useT } from '../../../utils/i18n';
import { typedMovement } from '../../operator/board/actions/moneyFields';
import { useRefusedFields } from '../useRefusedFields';
import { useToday } from '../useToday';
import { begunJobs, JobField } from './JobField';

const remedies = ['reply', 'credit', 'revisit'] as const;

interface Typed {
  remedy: (typeof remedies)[number];
  text: string;
  creditIdr: string;
  revisit: z.input<typeof revisitInput>;
}
type Checked = Pick<
  Extract<ProblemCommand, { action: 'resolveProblem' }>,
  'text' | 'creditIdr' | 'revisit'
>;

/** Only the chosen remedy's fields are checked and sent. */
function resolutionForm(maxCreditIdr: number): z.ZodType<Checked, Typed> {
  const text = fields.text(limits.noteLength);
  const schema = z.discriminatedUnion('remedy', [
    z.object({ remedy: z.literal('reply'), text }),
    z.object({ remedy: z.literal('credit'), text, creditIdr: typedMovement(maxCreditIdr) }),
    z.object({ remedy: z.literal('revisit'), text, revisit: revisitInput }),
  ]);
  return z
    .transform((typed: Typed): unknown => typed)
    .pipe(schema)
    .transform(({ remedy: _remedy, ...checked }) => checked);
}

interface Props {
  booking: BookingDetail;
  problem: Problem;
  onRevisitBooked: (id: string) => void;
  onClose: () => void;
}

export function ResolveDialog({ booking, problem, onRevisitBooked, onClose }: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const toast = useToast();
  const [id] = useState(newId);
  const command = useProblemCommand(booking.id, problem.id);
  const refused = useRefusedFields();
  const maxCreditIdr = netChargeIdr(booking.money);
  const { control, handleSubmit, isEdited } = useRecordForm(resolutionForm(maxCreditIdr), {
    remedy: 'reply',
    text: '',
    creditIdr: '',
    revisit: { jobId: begunJobs(booking)[0]?.id, startDate: '', workerCount: 1, days: 1 },
  });
  const remedy = useController({ control, name: 'remedy' }).field;
  const review = useReview({
    [t('aftercare.resolve.status')]: t(`aftercare.problem.status.${problem.status}`),
    [t('aftercare.resolve.latest')]: problem.steps[problem.steps.length - 1]?.text,
  });
  // Her own answer was saved and its reply lost, so sending it again only closes this.
  const isSaved = problem.steps.some((step) => step.id === id);

  function onSuccess({ steps }: Problem): void {
    onClose();
    toast(t('aftercare.resolve.done'));
    const revisit = steps.find((step) => step.id === id)?.revisit;
    if (revisit) onRevisitBooked(revisit.id);
  }
  const submit = handleSubmit((resolution) =>
    command.mutate(
      { action: 'resolveProblem', id, version: problem.version, ...resolution },
      { onSuccess },
    ),
  );

  return (
    <FormDialog
      visible
      needsConnection
      title={`${t('aftercare.resolve.action')} (${booking.code})`}
      submitLabel={t('aftercare.resolve.confirm')}
      dirty={isEdited}
      review={isSaved ? undefined : review}
      disabled={(problem.status !== 'open' && !isSaved) || refused.hasAny}
      loading={command.isPending}
      error={command.error}
      onSubmit={() => void submit()}
      onDismiss={onClose}
    >
      <SegmentedControl
        label={t('aftercare.resolve.how')}
        options={remedies
          .filter((value) => value !== 'credit' || maxCreditIdr > 0)
          .map((value) => ({ value, label: t(`aftercare.resolve.by.${value}`) }))}
        value={remedy.value}
        onChange={remedy.onChange}
      />
      <FormField control={control} name="text" label={t('aftercare.resolve.text')} multiline />
      {remedy.value === 'credit' && (
        <MoneyField
          control={control}
          name="creditIdr"
          label={t('aftercare.resolve.amount')}
          hint={t('aftercare.resolve.amountHint', { amount: format.rupiah(maxCreditIdr) })}
        />
      )}
      {remedy.value === 'revisit' && (
        <RevisitFields booking={booking} control={control} report={refused.report} />
      )}
    </FormDialog>
  );
}

interface RevisitProps {
  booking: BookingDetail;
  control: RecordForm<Typed, Checked>['control'];
  report: (valid: boolean, field: string) => void;
}

function RevisitFields({ booking, control, report }: RevisitProps): ReactElement {
  const t = useT();
  const issueText = useIssueText();
  const today = useToday(booking.timeZone);
  const calendar = useSettings().data;
  const job = useController({ control, name: 'revisit.jobId' }).field;
  const date = useController({ control, name: 'revisit.startDate' });
  const workers = useController({ control, name: 'revisit.workerCount' }).field;
  const days = useController({ control, name: 'revisit.days' }).field;
  return (
    <>
      <JobField booking={booking} value={job.value} onChange={job.onChange} />
      <DateField
        {...reschedulableDates(today)}
        calendar={calendar}
        label={t('aftercare.resolve.date')}
        hint={t('aftercare.resolve.revisitHint')}
        error={issueText(date.fieldState.error?.message)}
        value={date.field.value || null}
        onChange={date.field.onChange}
      />
      <Stepper
        label={t('aftercare.resolve.workers')}
        max={limits.workers}
        value={workers.value}
        onChange={workers.onChange}
        onValidChange={(valid) => report(valid, workers.name)}
      />
      <Stepper
        label={t('aftercare.resolve.days')}
        max={limits.days}
        value={days.value}
        onChange={days.onChange}
        onValidChange={(valid) => report(valid, days.name)}
      />
    </>
  );
}
