import type { BookingCommand, BookingDetail } from '#contract';

import { invalidInput } from '../../basics/refusal';
import type { Services } from '../../services';
import type { Caller } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { cancel } from './actions/cancelling';
import { complete, rate } from './actions/completing';
import { correctEntry, credit, recordRefund, setRefundAccount } from './actions/money';
import { edit, editIfDraft, OutdatedDraft, submit } from './actions/ordering';
import { finishJob, settleDays } from './actions/finishing';
import { assignWorkers, confirm } from './actions/staffing';
import { markAbsent, markPresent } from './actions/staffingDays';
import { explainLabour, extendJob, reschedule, start } from './actions/work';
import { lockWithMendedOrder } from './aftercare/cancelledRevisit';
import { changeBooking } from './change';
import { acceptChange, dropChange, proposeChange } from './changes/steps';
import { markDelivered, setDeliveryDate, undoDelivered } from './deliveries/steps';
import { readBooking } from './detail';
import { recordPayment } from './payments';
import { transactToSubmit } from './phoneOrders';
import type { Acting, Step, Target } from './step';

export async function actOnBooking(
  services: Services,
  target: Target,
  command: BookingCommand,
): Promise<BookingDetail> {
  const act = async (tx: Tx, user: Caller): Promise<BookingDetail> => {
    await runCommand(tx, { ...target, user }, command);
    return readBooking(tx, target.user, target.id);
  };
  try {
    return await (command.action === 'submit'
      ? transactToSubmit(services, target, act)
      : transactAs(services, target.user, act));
  } catch (error) {
    // The refusal rolled everything back, and Review needs the draft as it is now to show what changed.
    if (error instanceof OutdatedDraft) {
      await transactAs(services, target.user, (tx) => editIfDraft(tx, target, {}));
    }
    throw error;
  }
}

async function runCommand(tx: Tx, target: Target, command: BookingCommand): Promise<void> {
  const { action, version } = command;
  if (action === 'cancel') await lockWithMendedOrder(tx, target.id);
  return changeBooking(tx, target, ({ booking }) => {
    const isRepeatedSubmit = action === 'submit' && booking.status !== 'draft';
    if (isRepeatedSubmit) return null;
    return {
      action,
      version,
      jobId: 'jobId' in command ? command.jobId : undefined,
      retry: retryOf(command),
      perform: (acting) => perform(acting, command),
    };
  });
}

function retryOf(command: BookingCommand): Step['retry'] {
  switch (command.action) {
    case 'recordPayment':
      return { id: command.id, amountIdr: command.receivedIdr };
    case 'credit':
    case 'correctEntry':
    case 'recordRefund':
      return command.id ? { id: command.id, amountIdr: command.amountIdr } : undefined;
    case 'proposeChange':
      return { id: command.id, amountIdr: command.expectedTotalIdr };
    case 'extendJob':
      return { id: command.id };
    case 'acceptChange':
    case 'declineChange':
    case 'withdrawChange':
      return { id: `${command.action} ${command.changeId}` };
    default:
      return undefined;
  }
}

function perform(acting: Acting, command: BookingCommand): ReturnType<Step['perform']> {
  switch (command.action) {
    case 'edit':
      return edit(acting, command);
    case 'submit':
      return submit(acting, command);
    case 'assignWorkers':
      return assignWorkers(acting, command);
    case 'confirm':
      return confirm(acting, command);
    case 'reschedule':
      return reschedule(acting, command);
    case 'start':
      return start(acting, command);
    case 'finishJob':
      return finishJob(acting, command);
    case 'settleDays':
      return settleDays(acting, command);
    case 'extendJob':
      return extendJob(acting, command);
    case 'markAbsent':
      return markAbsent(acting, command);
    case 'markPresent':
      return markPresent(acting, command);
    case 'explainLabour':
      return explainLabour(acting, command);
    case 'proposeChange':
      return proposeChange(acting, command);
    case 'acceptChange':
      return acceptChange(acting, command);
    case 'declineChange':
      return dropChange(acting, 'declined', command);
    case 'withdrawChange':
      return dropChange(acting, 'withdrawn', command);
    case 'setDeliveryDate':
      return setDeliveryDate(acting, command);
    case 'markDelivered':
      return markDelivered(acting, command);
    case 'undoDelivered':
      return undoDelivered(acting, command);
    case 'complete':
      return complete(acting, command);
    case 'rate':
      return rate(acting, command);
    case 'cancel':
      if (acting.user.role === 'operator' && !command.reason) {
        throw invalidInput({ path: 'reason', issue: 'REQUIRED' });
      }
      return cancel(acting, command);
    case 'setRefundAccount':
      return setRefundAccount(acting, command);
    case 'recordPayment':
      return recordPayment(acting, command);
    case 'credit':
      return credit(acting, command);
    case 'correctEntry':
      return correctEntry(acting, command);
    case 'recordRefund':
      return recordRefund(acting, command);
  }
}
