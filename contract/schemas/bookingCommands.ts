import * as z from 'zod';

import { limits } from '../limits';
import { paymentMethods } from '../money';
import { addressInput } from './addresses';
import { bankAccountInput } from './business';
import { changeInput } from './changes';
import { deliveryId } from './deliveries';
import {
  amount,
  calendarDate,
  clearableText,
  id,
  listOf,
  name,
  optionalText,
  phone,
  photoUrl,
  text,
  wholeNumber,
} from './fields';
import { contentInput, materialInputs } from './job';

/** Whom an operator takes an order for. The name is used only if the firm has none for the number. */
export const phoneCustomer = z.strictObject({ phone, name });

const workerIds = listOf(id, limits.workers);

const draftFields = contentInput.extend({
  startDate: calendarDate,
  description: optionalText(limits.descriptionLength),
  /** A customer gives `addressId`. An operator gives `customer` and `address` instead. */
  addressId: id.optional(),
  customer: phoneCustomer.optional(),
  address: addressInput.optional(),
  /** Workers from her earlier orders whom she would like again. */
  requestedWorkerIds: workerIds.optional(),
  photoUrls: listOf(photoUrl, limits.photos).optional(),
  premiumPackageId: id.nullable().optional(),
  planId: id.nullable().optional(),
});

/** With the client's own `id`, a retry replaces the draft and never makes a second booking. */
export const bookingInput = draftFields.extend({ id: id.optional() });
export type BookingInput = z.infer<typeof bookingInput>;

const jobId = id.optional();
/** Several jobs' crews at once. */
const crews = listOf(
  z.strictObject({ jobId: id, workerIds }),
  limits.jobs,
  (crew) => crew.jobId,
).optional();
/** Whether the jobs that come after it move too. */
const moveLater = z.boolean().optional();
const rating = wholeNumber(1, 5);
const comment = clearableText(limits.descriptionLength);
const note = clearableText(limits.noteLength);
const reason = text(limits.noteLength);
/** An operator records the customer's own answer to a change that the firm proposed. */
const byPhone = z.boolean().optional();
const positiveAmount = wholeNumber(1, Number.MAX_SAFE_INTEGER);
const version = wholeNumber(0, 2 ** 31 - 1).optional();

function command<const Action extends string, Fields extends z.ZodRawShape>(
  action: Action,
  fields: Fields,
): z.ZodObject<{ action: z.ZodLiteral<Action>; version: typeof version } & Fields, z.core.$strict> {
  return z.strictObject({ action: z.literal(action), version, ...fields });
}

export const bookingCommand = z.discriminatedUnion('action', [
  command('edit', draftFields.partial().shape),
  command('submit', { expectedTotalIdr: amount }),
  command('assignWorkers', { jobId, workerIds: workerIds.optional(), crews }),
  command('confirm', { workerIds: workerIds.optional(), crews }),
  command('reschedule', {
    jobId,
    moveLater,
    startDate: calendarDate,
    workerIds: workerIds.optional(),
    reason: note,
  }),
  command('start', {
    jobId,
    moveLater,
    /** The crew began on the planned day and nobody said so, so the job keeps its days. */
    asPlanned: z.boolean().optional(),
  }),
  command('finishJob', { jobId, workedUntil: calendarDate.optional() }),
  command('settleDays', { jobId, workedUntil: calendarDate }),
  command('extendJob', {
    id,
    jobId,
    moveLater,
    days: wholeNumber(1, limits.extraDays),
    reason: note,
  }),
  command('markAbsent', { jobId, workerId: id, day: calendarDate }),
  command('markPresent', { jobId, workerId: id, day: calendarDate }),
  command('explainLabour', { reason }),
  command('setDeliveryDate', { deliveryId, date: calendarDate.nullable() }),
  command('markDelivered', { deliveryId, lines: materialInputs }),
  command('undoDelivered', { deliveryId }),
  command('proposeChange', {
    id,
    reason,
    ...changeInput.shape,
    expectedTotalIdr: amount.optional(),
  }),
  command('acceptChange', { changeId: id, byPhone }),
  command('declineChange', { changeId: id, reason: note, byPhone }),
  command('withdrawChange', { changeId: id }),
  command('complete', { rating: rating.optional(), comment }),
  command('rate', { rating, comment }),
  command('cancel', { reason: note, refundIdr: amount.optional(), keptIdr: amount.optional() }),
  command('setRefundAccount', bankAccountInput.shape),
  command('recordPayment', {
    id,
    receivedIdr: positiveAmount,
    method: z.enum(paymentMethods),
    note,
  }),
  command('credit', { id, amountIdr: positiveAmount, reason }),
  command('recordRefund', {
    id: id.optional(),
    reference: name,
    amountIdr: positiveAmount.optional(),
  }),
  command('correctEntry', { id, entryId: id, amountIdr: amount, reason }),
]);
export type BookingCommand = z.infer<typeof bookingCommand>;

export const proofInput = z.strictObject({ id: id.optional(), proofUrl: photoUrl });

/**
 * Rejecting needs a note. Repeating a checked proof's status with `receivedIdr` corrects the amount
 * and decides nothing.
 */
export const paymentDecision = z.strictObject({
  status: z.enum(['verified', 'rejected']),
  note,
  receivedIdr: amount.optional(),
  version,
});
export type PaymentDecision = z.infer<typeof paymentDecision>;

/** The `details` of `PRICE_CHANGED`. The stored draft has been priced again by then. */
export interface ChangedPrice {
  totalIdr: number;
}
