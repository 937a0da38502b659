import * as z from 'zod';

import { bookingActions, bookingStatuses, paymentStatuses } from '../bookingProcess';
import { timeZones } from '../calendar';
import { nextSteps, operatorTasks } from '../nextStep';
import { bookingReference, languages, roles } from './accounts';
import { place } from './addresses';
import { bankAccount } from './business';
import { worker } from './catalogue';
import { calendarDate, instant, searchQuery } from './fields';
import { materialLine, pricedJob } from './job';

const status = z.enum(bookingStatuses);

export const booking = pricedJob.extend({
  id: z.string(),
  /** Short, and easy to read aloud or type into a transfer note. */
  code: z.string(),
  /** Null once the customer has deleted her account. */
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  status,
  startDate: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  addressId: z.string().nullable(),
  city: z.string().nullable(),
  premiumPackageId: z.string().nullable(),
  consultationId: z.string().nullable(),
  premiumIdr: z.number(),
  totalIdr: z.number(),
  assignedWorkerIds: z.array(z.string()),
  rating: z.number().nullable(),
  cancelReason: z.string().nullable(),
  nextStep: z.enum(nextSteps),
  task: z.enum(operatorTasks).nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Booking = z.infer<typeof booking>;

export const payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  amountIdr: z.number(),
  receivedIdr: z.number().nullable(),
  /** Null once the customer has deleted her account and the money is settled. */
  proofUrl: z.string().nullable(),
  status: z.enum(paymentStatuses),
  reviewedBy: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type Payment = z.infer<typeof payment>;

const timelineEntry = z.object({
  action: z.enum(bookingActions),
  /** The status after the change. */
  status,
  actorRole: z.enum(roles),
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  /** Whichever figures the action changed. */
  startDate: z.string().optional(),
  crewSize: z.number().optional(),
  amountIdr: z.number().optional(),
  rating: z.number().optional(),
  at: instant,
});
export type TimelineEntry = z.infer<typeof timelineEntry>;

const refund = z.object({
  status: z.enum(['due', 'sent']),
  amountIdr: z.number(),
  reference: z.string().nullable(),
  sentAt: instant.nullable(),
});
export type Refund = z.infer<typeof refund>;

const assignedWorker = z.object({
  id: z.string(),
  name: z.string(),
  tradeId: z.string(),
  /** Hidden from the customer until the booking is paid. */
  phone: z.string().nullable(),
});
export type AssignedWorker = z.infer<typeof assignedWorker>;

export const packageTerms = z.object({
  name: z.string(),
  nameEn: z.string().nullable(),
  description: z.string(),
  descriptionEn: z.string().nullable(),
});
export type PackageTerms = z.infer<typeof packageTerms>;

export const bookingDetail = booking.extend({
  /** Rises with every change. Send it with an action to act only on what you saw. */
  version: z.number(),
  customerPhone: z.string().nullable(),
  /** The language to write to her in. */
  customerLanguage: z.enum(languages).nullable(),
  address: place.nullable(),
  timeZone: z.enum(timeZones),
  premiumPackage: packageTerms.nullable(),
  materials: z.array(materialLine),
  workers: z.array(assignedWorker),
  payments: z.array(payment),
  /** All the money that has arrived, short payments included. */
  receivedIdr: z.number(),
  timeline: z.array(timelineEntry),
  refund: refund.nullable(),
  refundAccount: bankAccount.nullable(),
  paymentInstructions: bankAccount
    .extend({ amountIdr: z.number(), orderCode: z.string() })
    .nullable(),
  allowedActions: z.array(z.enum(bookingActions)),
});
export type BookingDetail = z.infer<typeof bookingDetail>;

export const bookingQuery = searchQuery.extend({
  status: status.optional(),
  /** `active`: submitted and not yet over. `needsAction`: has a task for the operator. */
  view: z.enum(['active', 'needsAction']).optional(),
  task: z.enum(operatorTasks).optional(),
});

/** Each count stops at `limits.countedBookings`. */
export const bookingCounts = z.object({
  statuses: z.record(status.exclude(['draft']), z.number()),
  tasks: z.record(z.enum(operatorTasks), z.number()),
});
export type BookingCounts = z.infer<typeof bookingCounts>;

export const crewQuery = searchQuery.extend({
  /** Asks about other dates, before a reschedule. */
  startDate: calendarDate.optional(),
});

export const crewOption = worker.extend({
  /** The bookings that hold this worker on those days. Empty means free. */
  busyWith: z.array(bookingReference.extend({ startDate: z.string(), days: z.number() })),
  isFromAnotherCity: z.boolean(),
});
export type CrewOption = z.infer<typeof crewOption>;
