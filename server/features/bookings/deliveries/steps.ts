import {
  deliveriesOf,
  reschedulableDates,
  type BookingCommand,
  type DeliveryAction,
  type DeliveryNote,
  type PlannedDelivery,
} from '#contract';

import { invalidInput, Refusal } from '../../../basics/refusal';
import { todayOf } from '../actions/work';
import type { BookingRow } from '../rows';
import type { Acting, Outcome } from '../step';

type Command<Action extends DeliveryAction> = Extract<BookingCommand, { action: Action }>;

/** Without a date, it follows the work again. */
export function setDeliveryDate(
  acting: Acting,
  { deliveryId, date }: Command<'setDeliveryDate'>,
): Outcome | null {
  const before = findDelivery(acting, deliveryId);
  if (before.state === 'delivered') throw new Refusal('DELIVERY_CHANGED');
  if (date === (before.isDateSet ? before.date : null)) return null;
  const { min, max } = reschedulableDates(todayOf(acting));
  if (date && (date < min || date > max)) throw invalidInput({ path: 'date', issue: 'INVALID' });

  const changes = noting(acting, deliveryId, { date: date ?? undefined });
  const after = findDelivery({ ...acting, booking: { ...acting.booking, ...changes } }, deliveryId);
  return { changes, entry: { deliveryDate: after.date } };
}

/** The tick names the lines that were on the list, so it never covers a load that a change has altered. */
export function markDelivered(
  acting: Acting,
  { deliveryId, lines: seen }: Command<'markDelivered'>,
): Outcome | null {
  const { state, lines } = findDelivery(acting, deliveryId);
  if (state === 'delivered') return null;
  const isAsSeen =
    seen.length === lines.length &&
    lines.every((line) =>
      seen.some((it) => it.materialId === line.materialId && it.quantity === line.quantity),
    );
  if (!isAsSeen) throw new Refusal('DELIVERY_CHANGED');
  return { changes: noting(acting, deliveryId, { delivered: { on: todayOf(acting), lines } }) };
}

export function undoDelivered(
  acting: Acting,
  { deliveryId }: Command<'undoDelivered'>,
): Outcome | null {
  if (findDelivery(acting, deliveryId).state !== 'delivered') return null;
  return { changes: noting(acting, deliveryId, { delivered: undefined }) };
}

function findDelivery(acting: Acting, id: string): PlannedDelivery {
  const found = deliveriesOf(acting.booking, todayOf(acting)).find((it) => it.id === id);
  if (!found) throw new Refusal('DELIVERY_CHANGED');
  return found;
}

function noting(
  { booking: { deliveryNotes } }: Acting,
  id: string,
  note: DeliveryNote,
): Pick<BookingRow, 'deliveryNotes'> {
  return { deliveryNotes: { ...deliveryNotes, [id]: { ...deliveryNotes?.[id], ...note } } };
}
