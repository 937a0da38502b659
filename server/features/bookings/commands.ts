import type { BookingCommand, BookingDetail } from '#contract';

import { Refusal } from '../../basics/refusal';
import type { Services } from '../../services';
import type { Tx } from '../../services/transact';
import { transactAs } from '../../services/transactAs';
import { cancel, recordRefund, setRefundAccount } from './actions/cancelling';
import { edit, editIfDraft, submit } from './actions/ordering';
import { assignWorkers, complete, confirm, rate, reschedule, start } from './actions/work';
import { changeBooking } from './change';
import { readBooking } from './detail';
import type { Acting, Step, Target } from './step';

export async function actOnBooking(
  services: Services,
  target: Target,
  command: BookingCommand,
): Promise<BookingDetail> {
  try {
    return await transactAs(services, target.user, async (tx, user) => {
      await runCommand(tx, { ...target, user }, command);
      return readBooking(tx, target.user, target.id);
    });
  } catch (error) {
    // The refusal rolled everything back, and Review needs the new prices to show what changed.
    if (error instanceof Refusal && error.body.code === 'PRICE_CHANGED') {
      await transactAs(services, target.user, (tx) => editIfDraft(tx, target, {}));
    }
    throw error;
  }
}

export function runCommand(tx: Tx, target: Target, command: BookingCommand): Promise<void> {
  const { action, version } = command;
  return changeBooking(tx, target, ({ user, booking }) => {
    const isRepeatedSubmit =
      action === 'submit' && user.role === 'customer' && booking.status !== 'draft';
    if (isRepeatedSubmit) return null;
    return { action, version, perform: (acting) => perform(acting, command) };
  });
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
      return confirm(acting);
    case 'reschedule':
      return reschedule(acting, command);
    case 'start':
      return start(acting);
    case 'complete':
      return complete(acting, command);
    case 'rate':
      return rate(command);
    case 'cancel':
      return cancel(acting, command);
    case 'setRefundAccount':
      return setRefundAccount(acting, command);
    case 'recordRefund':
      return recordRefund(acting, command);
  }
}
