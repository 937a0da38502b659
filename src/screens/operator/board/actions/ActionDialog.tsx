import { useIsFocused } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { FormDialog, Notice } from '../../../../components/ui';
import { hasCode } from '../../../../store/api/ApiError';
import type { Command } from '../../../../store/queries/useApi';
import { useT } from '../../../../utils/i18n';
import { isOffered } from './offers';
import type { ActionProps } from './actionContext';

type Props = ActionProps &
  Omit<ComponentProps<typeof FormDialog>, 'visible' | 'title' | 'onDismiss'> & {
    /** Left out, the action's name. */
    title?: string;
    command: Pick<Command, 'isPending' | 'isSuccess' | 'error' | 'reset'>;
  };

/** The frame of every action. When someone else acts first it says who, and keeps what was typed. */
export function ActionDialog({
  context,
  command,
  title,
  disabled,
  ...dialog
}: Props): ReactElement {
  const t = useT();
  const { action, booking, latest } = context;
  const isSending = command.isPending || command.isSuccess;
  const isOvertaken = latest.version > booking.version && !isSending;
  const isExplained = isOvertaken && hasCode(command.error, 'BOOKING_CHANGED');

  function continueWithLatest(): void {
    command.reset();
    context.open(action, context.paymentId);
  }

  return (
    <FormDialog
      submitLabel={t(`board.action.${action}`)}
      {...dialog}
      visible={useIsFocused()}
      needsConnection

      title={`${title ?? t(`board.action.${action}`)} (${booking.code})`}
      loading={isSending}
      disabled={disabled || isOvertaken}
      error={isExplained ? undefined : command.error}
      notice={isOvertaken && <Overtaken context={context} onContinue={continueWithLatest} />}
      onDismiss={context.close}
    />
  );
}

function Overtaken({
  context,
  onContinue,
}: ActionProps & { onContinue: () => void }): ReactElement {
  const t = useT();
  const change = context.latest.timeline.at(-1);
  const canContinue = isOffered(context.action, context.latest);
  const what =
    change &&
    t('board.overtaken.change', {
      what: t(`booking.timeline.action.${change.action}`),
      who: change.actorName ?? t(`booking.timeline.role.${change.actorRole}`),
    });
  const outcome = t(canContinue ? 'board.overtaken.check' : 'board.overtaken.tooLate');
  return (
    <Notice
      tone="error"
      title={t('board.overtaken.title')}
      message={[what, outcome].filter(Boolean).join(' ')}
      action={
        canContinue ? { label: t('board.overtaken.continue'), onPress: onContinue } : undefined
      }
    />
  );
}
