import type { ReactElement } from 'react';

import { changesAnything, reschedulableDates, type ChangeEffect } from '#contract';

import { ChangeSummary } from '../../../../../components/booking/ChangeSummary';
import { DateField } from '../../../../../components/platform/DateField';
import {
  Card,
  ErrorNotice,
  Notice,
  ReceiptLine,
  Text,
  useRecordForm,
} from '../../../../../components/ui';
import { useChangePreview } from '../../../../../store/queries/bookings';
import { useSettings } from '../../../../../store/queries/catalogue';
import type { Query } from '../../../../../store/queries/useApi';
import { useFormat } from '../../../../../utils/format';
import { useT } from '../../../../../utils/i18n';
import { useRefusedFields } from '../../../../shared/useRefusedFields';
import { useToday } from '../../../../shared/useToday';
import type { ActionProps } from '../actionContext';
import { ActionDialog } from '../ActionDialog';
import { reasonForm } from '../correctionDialogs';
import { CustomerTextField } from '../moneyFields';
import { useAction } from '../useAction';
import { ChangedJobs } from './ChangedJobs';
import { ChangedMaterials } from './ChangedMaterials';
import { useChangeDraft } from './useChangeDraft';

export function ProposeChangeDialog({ context }: ActionProps): ReactElement {
  const t = useT();
  const { booking } = context;
  const draft = useChangeDraft(booking);
  const refused = useRefusedFields();
  const preview = useChangePreview(booking.id, draft.isEdited ? draft.input : null);
  const effect = preview.isSuccess && changesAnything(preview.data) ? preview.data : undefined;
  const { command, send, id } = useAction(context);
  const { control, handleSubmit, isEdited } = useRecordForm(reasonForm, { reason: '' });
  const dates = reschedulableDates(useToday(booking.timeZone));
  const calendar = useSettings().data;
  const submit = handleSubmit(({ reason }) =>
    send({
      action: 'proposeChange',
      id,
      reason,
      ...draft.input,
      expectedTotalIdr: effect?.totalIdr,
    }),
  );

  return (
    <ActionDialog
      context={context}
      command={command}
      message={t('board.change.message')}
      submitLabel={t('board.change.send')}
      dirty={isEdited || draft.isEdited}
      disabled={!effect || refused.hasAny}
      notice={<PreviewStatus preview={preview} effect={effect} lacksTrade={!draft.input} />}
      onSubmit={() => void submit()}
    >
      {booking.jobs.every(({ state }) => state === 'planned') && (
        <DateField
          {...dates}
          calendar={calendar}
          label={t('board.overtaken.start')}
          value={draft.startDate}
          onChange={draft.setStartDate}
        />
      )}
      <ChangedJobs draft={draft} onValidChange={refused.report} />
      <ChangedMaterials draft={draft} onValidChange={refused.report} />
      <CustomerTextField
        context={context}
        control={control}
        name="reason"
        label={t('board.reason')}
      />
      {effect && (
        <Card>
          <ChangeSummary effect={effect} />
        </Card>
      )}
    </ActionDialog>
  );
}

interface StatusProps {
  preview: Query<ChangeEffect>;
  effect: ChangeEffect | undefined;
  lacksTrade: boolean;
}

/** Stays in view beside the button: what would be sent, or why nothing can be yet. */
function PreviewStatus({ preview, effect, lacksTrade }: StatusProps): ReactElement {
  const t = useT();
  const format = useFormat();
  if (preview.error?.code === 'DAYS_WORKED') {
    return <Notice tone="error" message={t('board.change.daysWorked')} />;
  }
  if (preview.error) {
    const retry = preview.error.isOutage ? () => void preview.refetch() : undefined;
    return <ErrorNotice error={preview.error} onRetry={retry} />;
  }
  if (effect) {
    return (
      <ReceiptLine
        label={t('booking.change.newTotal')}
        detail={t('board.change.ends', { end: format.date(effect.endDate) })}
        value={format.rupiah(effect.totalIdr)}
      />
    );
  }
  const idle = lacksTrade ? 'board.change.chooseTrade' : 'errors.NOTHING_CHANGED';
  return (
    <Text variant="small" quiet align="center" role="status">
      {t(preview.isLoading ? 'common.loading' : idle)}
    </Text>
  );
}
