import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ComponentProps, type ReactElement } from 'react';

import type { JobDetail } from '#contract';

import { FormDialog } from '../../../../components/ui';
import { hasCode } from '../../../../store/api/ApiError';
import type { Command } from '../../../../store/queries/useApi';
import { useUser } from '../../../../store/session/useSession';
import { useFormat } from '../../../../utils/format';
import { useT } from '../../../../utils/i18n';
import { aboutJob, jobIn } from '../jobs';
import type { ActionProps } from './actionContext';
import { Overtaken, stepsSince } from './Overtaken';
import { Remedy } from './Remedy';

type Props = ActionProps &
  Omit<ComponentProps<typeof FormDialog>, 'visible' | 'title' | 'onDismiss'> & {
    /** Left out, the action's name. */
    title?: string;
    command: Pick<Command, 'isPending' | 'isSuccess' | 'error' | 'reset'>;
    /** The proof, entry or change that the dialog is about has been dealt with. */
    isSubjectGone?: boolean;
    /** The jobs whose crews are chosen in this dialog. */
    staffedJobs?: JobDetail[];
  };

/** The frame of every action. When someone else acts first it says what they did, and keeps what was typed. */
export function ActionDialog({
  context,
  command,
  title,
  disabled,
  isSubjectGone,
  staffedJobs,
  notice,
  ...dialog
}: Props): ReactElement {
  const t = useT();
  const format = useFormat();
  const { name } = useUser();
  const { action, seen, booking, job } = context;
  const isSending = command.isPending || command.isSuccess;
  const isOvertaken = booking.version > seen.version && !isSending;
  const isExplained = isOvertaken && hasCode(command.error, 'BOOKING_CHANGED');
  const subject = jobIn(seen, context.subjectId) ? job : booking;
  const stillApplies = subject?.allowedActions.includes(action) && !isSubjectGone;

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
      title={`${aboutJob(title ?? t(`board.action.${action}`), booking, job, format)} (${booking.code})`}
      loading={isSending}
      disabled={disabled || isOvertaken}
      notice={
        <>
          {isOvertaken ? (
            <Overtaken
              context={context}
              onContinue={stillApplies ? continueWithLatest : undefined}
            />
          ) : (
            notice
          )}
          {!isExplained && (
            <Remedy context={context} error={command.error} staffedJobs={staffedJobs} />
          )}
        </>
      }
      onDismiss={context.close}
    />
  );
}
