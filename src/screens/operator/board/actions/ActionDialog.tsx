import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from 'react';

import { FormDialog } from '../../../../components/ui';
import { hasCode } from '../../../../store/api/ApiError';
import type { Command } from '../../../../store/queries/useApi';
import { useUser } from '../../../../store/session/useSession';
import { useT } from '../../../../utils/i18n';
import type { ActionProps } from './actionContext';
import { Overtaken, stepsSince } from './Overtaken';

type Props = ActionProps &
  Omit<ComponentProps<typeof FormDialog>, 'visible' | 'title' | 'onDismiss'> & {
    /** Left out, the action's name. */
    title?: string;
    command: Pick<Command, 'isPending' | 'isSuccess' | 'error' | 'reset'>;
    /** The proof or entry that the dialog is about has been dealt with. */
    isSubjectGone?: boolean;
  };

/** The frame of every action. When someone else acts first it says what they did, and keeps what was typed. */
export function ActionDialog({
  context,
  command,
  title,
  disabled,
  isSubjectGone,
  ...dialog
}: Props): ReactElement {
  const t = useT();
  const { name } = useUser();
  const { action, seen, booking } = context;
  const isSending = command.isPending || command.isSuccess;
  const isOvertaken = booking.version > seen.version && !isSending;
  const isExplained = isOvertaken && hasCode(command.error, 'BOOKING_CHANGED');
  const stillApplies = booking.allowedActions.includes(action) && !isSubjectGone;

  // The answer was lost, but the timeline shows that the step was taken.
  const wentThrough =
    command.error?.isOutage === true &&
    stepsSince(seen, booking).some((step) => step.action === action && step.actorName === name);
  const finish = useEffectEvent(context.onSuccess);
  useEffect(() => {
    if (wentThrough) finish();
  }, [wentThrough]);

  function continueWithLatest(): void {
    command.reset();
    context.open(action, context.subjectId);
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
      notice={
        isOvertaken && (
          <Overtaken
            seen={seen}
            booking={booking}
            onContinue={stillApplies ? continueWithLatest : undefined}
          />
        )
      }
      onDismiss={context.close}
    />
  );
}
