import { randomUUID } from 'node:crypto';

import { decide, type ChangeEffect, type ChangeInput, type Plan } from '#contract';

import { Refusal } from '../../../basics/refusal';
import type { Services } from '../../../services';
import type { Call, Caller } from '../../../services/handlers';
import type { Tx } from '../../../services/transact';
import { transactAs } from '../../../services/transactAs';
import { changeBooking, lockBooking } from '../change';
import { factsOf, type BookingRow } from '../rows';
import { dropChange, proposeChange, workOut } from './steps';
import { findWaiting } from './waiting';

export function previewChange(
  services: Services,
  { user, params: { id }, body }: Call<'previewChange'>,
): Promise<ChangeEffect> {
  return transactAs(services, user, async (tx) => {
    const booking = await lockBooking(tx, { user, id });
    const decision = decide('proposeChange', user.role, factsOf(booking, tx.now, false));
    if (!decision.ok) throw new Refusal(decision.code);
    return (await workOut({ tx, user, booking }, randomUUID(), body)).effect;
  });
}

/** A consultant's revision of a booked plan reaches its order as a change, in place of an earlier revision's. */
export async function proposeRevision(
  tx: Tx,
  user: Caller,
  bookingId: string,
  plan: Plan,
): Promise<void> {
  await withdrawRevision(tx, user, bookingId);
  await changeBooking(tx, { user, id: bookingId }, ({ booking }) => {
    const change = {
      ...changeToMatch(booking, plan),
      id: randomUUID(),
      reason: null,
      planId: plan.id,
    };
    return { action: 'proposeChange', perform: (acting) => proposeChange(acting, change) };
  });
}

/** The booking must be locked. False where no revision was waiting. */
export async function withdrawRevision(tx: Tx, user: Caller, id: string): Promise<boolean> {
  const change = await findWaiting(tx.db, id);
  if (change?.proposedBy !== 'consultant') return false;
  await changeBooking(tx, { user, id }, () => ({
    action: 'withdrawChange',
    perform: (acting) => dropChange(acting, 'withdrawn', { changeId: change.id }),
  }));
  return true;
}

/** Each of the plan's jobs is the order's next of that trade, where it has one. */
function changeToMatch(booking: BookingRow, plan: Plan): ChangeInput {
  const unmatched = [...booking.jobs];
  return {
    jobs: plan.jobs.map(({ tradeId, workerCount, days, alongside, waitDays }) => {
      const index = unmatched.findIndex((job) => job.tradeId === tradeId);
      const [kept] = index < 0 ? [] : unmatched.splice(index, 1);
      return { id: kept?.id, tradeId, workerCount, days, alongside, waitDays };
    }),
    materials: plan.materials.map(({ materialId, quantity, isCustom, name, unit, unitPriceIdr }) =>
      isCustom ? { materialId, quantity, name, unit, unitPriceIdr } : { materialId, quantity },
    ),
  };
}
