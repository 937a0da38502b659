import { useEffect, useState, type ReactElement } from 'react';

import { limits } from '#contract';

import { ChangeSummary } from '../../../../components/booking/ChangeSummary';
import { ConfirmDialog, Notice, TextField } from '../../../../components/ui';
import { ApiError, hasCode } from '../../../../store/api/ApiError';
import { useT } from '../../../../utils/i18n';
import { useCommandDialog, type OrderDialogProps } from '../useCommandDialog';

interface Props extends OrderDialogProps {
  action: 'acceptChange' | 'declineChange' | 'withdrawChange';
}

/** The dialog's button opens under her finger, where a double tap would press it unread. */
const doubleTapMs = 400;

/** Answers the change that was on screen when it opened, and never one that came after. */
export function AnswerDialog({ action, ...props }: Props): ReactElement | null {
  const t = useT();
  const { order, onClose } = props;
  const { frame, run } = useCommandDialog(props);
  const [change] = useState(order.pendingChange);
  const [reason, setReason] = useState('');
  const isGone = order.pendingChange?.id !== change?.id;

  const [hasJustOpened, setHasJustOpened] = useState(action === 'acceptChange');
  useEffect(() => {
    const timer = setTimeout(() => setHasJustOpened(false), doubleTapMs);
    return () => clearTimeout(timer);
  }, []);

  // Her answer may have arrived, and the order behind this dialog says what came of it.
  const isSettledUnheard = isGone && frame.error instanceof ApiError && frame.error.isOutage;
  useEffect(() => {
    if (isSettledUnheard) onClose();
  }, [isSettledUnheard, onClose]);

  if (!change) return null;
  const changeId = change.id;
  const isTooLate = isGone && !frame.loading;
  const problem = hasCode(frame.error, 'WORKER_UNAVAILABLE') && t('orders.change.crewBusy');
  const warning = isTooLate ? t('orders.change.gone') : problem;
  return (
    <ConfirmDialog
      {...frame}
      {...(warning && { error: undefined, notice: <Notice tone="warning" message={warning} /> })}
      disabled={isTooLate || hasJustOpened}
      title={t(`orders.change.${action}.title`)}
      message={t(`orders.change.${action}.message`)}
      confirmLabel={t(`orders.change.${action}.confirm`)}
      dismissLabel={t('common.back')}
      onConfirm={() =>
        run(action === 'declineChange' ? { action, changeId, reason } : { action, changeId })
      }
    >
      {action === 'acceptChange' && <ChangeSummary effect={change} />}
      {action === 'declineChange' && (
        <TextField
          optional
          label={t('orders.change.reason')}
          maxLength={limits.noteLength}
          value={reason}
          onChangeText={setReason}
        />
      )}
    </ConfirmDialog>
  );
}
