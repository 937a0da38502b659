import * as z from 'zod';

import { aftercareActions } from '../aftercare';
import { bookingActions, bookingStatuses, paymentStatuses } from '../bookingProcess';
import { timeZones } from '../calendar';
import { jobStates } from '../jobs';
import { entryKinds, paymentMethods } from '../money';
import { nextSteps } from '../nextStep';
import { operatorTasks } from '../tasks';
import { bookingReference, languages, roles } from './accounts';
import { place } from './addresses';
import { allowedAftercareSteps, problem, report } from './aftercare';
import { bankAccount } from './business';
import { pendingChange } from './changes';
import { delivery } from './deliveries';
import { flag, instant, searchQuery } from './fields';
import { materialLine, plannedJob, pricedContent, pricedTrade } from './job';
import { measurements } from './measurements';

const status = z.enum(bookingStatuses);
const action = z.enum(bookingActions);

const job = plannedJob.extend({
  id: z.string(),
  state: z.enum(jobStates),
  startDate: z.string(),
  endDate: z.string(),
  /** The days that are billed, then any that were added at no charge. */
  workDays: z.array(z.string()),
  finishedOn: z.string().nullable(),
  /** Days between its last and its ending, until an operator says which were worked. */
  unsettledDays: z.array(z.string()).optional(),
  assignedWorkerIds: z.array(z.string()),
});
export type BookingJob = z.infer<typeof job>;

const workerDates = z.array(z.object({ workerId: z.string(), days: z.array(z.string()) }));

const jobDetail = job.extend({
  /** Those of the crew who miss some of its days. */
  away: workerDates,
  /** Who comes in their place, and when. They are among the booking's `workers`. */
  standIns: workerDates,
  /** Which of its work days today is, or the last that has passed. Null unless it is under way. */
  dayNumber: z.number().nullable(),
  allowedActions: z.array(action),
});
export type JobDetail = z.infer<typeof jobDetail>;

export const booking = pricedContent.extend({
  id: z.string(),
  /** Short, and easy to read aloud or type into a transfer note. */
  code: z.string(),
  /** Null once the customer has deleted her account. */
  customerId: z.string().nullable(),
  customerName: z.string().nullable(),
  status,
  startDate: z.string(),
  endDate: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  addressId: z.string().nullable(),
  city: z.string().nullable(),
  premiumPackageId: z.string().nullable(),
  consultationId: z.string().nullable(),
  planId: z.string().nullable(),
  /** For a free revisit: the order whose work it mends. */
  revisitOf: bookingReference.nullable(),
  jobs: z.array(job),
  premiumIdr: z.number(),
  totalIdr: z.number(),
  /** Above zero she owes, below zero the firm does. */
  balanceIdr: z.number(),
  assignedWorkerIds: z.array(z.string()),
  rating: z.number().nullable(),
  cancelReason: z.string().nullable(),
  nextStep: z.enum(nextSteps),
  /** The most pressing first. `task` is the kind of that one. */
  tasks: z.array(
    z.object({
      kind: z.enum(operatorTasks),
      action: z.enum([...bookingActions, ...aftercareActions]),
      jobId: z.string().optional(),
    }),
  ),
  task: z.enum(operatorTasks).nullable(),
  createdAt: instant,
  updatedAt: instant,
});
export type Booking = z.infer<typeof booking>;

export const payment = z.object({
  id: z.string(),
  bookingId: z.string(),
  /** What was expected. Zero when nothing was owed. */
  amountIdr: z.number(),
  receivedIdr: z.number().nullable(),
  method: z.enum(paymentMethods),
  /** The firm's account as she was shown it. */
  bankAccount: bankAccount.nullable(),
  /** Null where an operator recorded the payment, and once a deleted customer's money is settled. */
  proofUrl: z.string().nullable(),
  status: z.enum(paymentStatuses),
  reviewedBy: z.string().nullable(),
  reviewerName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: instant,
});
export type Payment = z.infer<typeof payment>;

const ledgerEntry = z.object({
  id: z.string(),
  kind: z.enum(entryKinds),
  /** Negative where it reverses an earlier entry. */
  amountIdr: z.number(),
  /** The step that made it. */
  action,
  paymentId: z.string().nullable(),
  method: z.enum(paymentMethods).nullable(),
  /** The bank's, for a refund. */
  reference: z.string().nullable(),
  reason: z.string().nullable(),
  staffName: z.string().nullable(),
  /** Whether `correctEntry` takes it. What was received is corrected on its payment. */
  isCorrectable: z.boolean(),
  at: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

const money = z.object({
  chargedIdr: z.number(),
  creditedIdr: z.number(),
  receivedIdr: z.number(),
  refundedIdr: z.number(),
  depositIdr: z.number().nullable(),
  balanceIdr: z.number(),
  dueNowIdr: z.number(),
  dueLaterIdr: z.number(),
  refundDueIdr: z.number(),
});

const timelineEntry = z.object({
  action,
  /** The status after the change. */
  status,
  actorRole: z.enum(roles),
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  /** The customer's own order or answer, which the operator named here took down for her. */
  byPhone: z.literal(true).optional(),
  /** Whichever figures the action changed. */
  startDate: z.string().optional(),
  endDate: z.string().optional(),
  /** The job that it was about. */
  trade: pricedTrade.pick({ name: true, nameEn: true }).optional(),
  crewSize: z.number().optional(),
  workerNames: z.array(z.string()).optional(),
  amountIdr: z.number().optional(),
  rating: z.number().optional(),
  deliveryDate: z.string().optional(),
  /** Who had proposed a change that this step overtook. */
  lapsedChangeBy: z.enum(roles).optional(),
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
  /** False once he no longer works for the firm. */
  active: z.boolean(),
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
  jobs: z.array(jobDetail),
  materials: z.array(materialLine),
  /** Earliest first. */
  deliveries: z.array(delivery),
  /** What came with its plan: the whole notes, her photos from the chat, and the sizes. */
  fromPlan: z
    .object({
      notes: z.string(),
      photoUrls: z.array(z.string()),
      measurements: measurements.nullable(),
    })
    .nullable(),
  pendingChange: pendingChange.nullable(),
  /** Labour that was billed and never came, and is neither credited nor explained yet. */
  labourShortfall: z.object({ personDays: z.number(), amountIdr: z.number() }).nullable(),
  /** The longer of its package's and the firm's standard, as they were at submission. Zero is none. */
  warrantyDays: z.number(),
  /** The warranty's last day, counted from completion. */
  warrantyUntil: z.string().nullable(),
  /** Whether its package promises a report for every work day. */
  dailyReports: z.boolean(),
  latestReport: report.nullable(),
  reportCount: z.number(),
  /** Newest first. */
  problems: z.array(problem),
  ratingComment: z.string().nullable(),
  /** Whether the caller may post a report, or report a problem. */
  allowedAftercare: allowedAftercareSteps,
  workers: z.array(assignedWorker),
  /** Workers from her earlier orders whom she asked for. It is a wish, and holds nobody. */
  requestedWorkerIds: z.array(z.string()),
  requestedWorkers: z.array(assignedWorker.omit({ phone: true, active: true })),
  payments: z.array(payment),
  /** All the money that has arrived, short payments included. */
  receivedIdr: z.number(),
  money,
  deposit: z.object({ percent: z.number() }).nullable(),
  ledger: z.array(ledgerEntry),
  /** The most that the firm may keep for work done and materials delivered, if it cancels now. */
  keepableIdr: z.number(),
  /** From this day an operator may complete it. */
  completableFrom: z.string(),
  timeline: z.array(timelineEntry),
  /** What is due back, or else the latest refund. The ledger has them all. */
  refund: refund.nullable(),
  refundAccount: bankAccount.nullable(),
  paymentInstructions: bankAccount
    .extend({ amountIdr: z.number(), orderCode: z.string() })
    .nullable(),
  allowedActions: z.array(action),
});
export type BookingDetail = z.infer<typeof bookingDetail>;

export const bookingQuery = searchQuery.extend({
  status: status.optional(),
  /**
   * `active`: submitted and not yet over. `needsAction`: has a task for the operator.
   * `awaitingAccount`: a refund is due, with no account yet to send it to.
   */
  view: z.enum(['active', 'needsAction', 'awaitingAccount']).optional(),
  task: z.enum(operatorTasks).optional(),
  /** Leaves every `assignedWorkerIds` empty. Ids do not compress, and are a quarter of a page. */
  withoutCrews: flag.optional(),
});

/** Each count stops at `limits.countedBookings`. */
export const bookingCounts = z.object({
  statuses: z.record(status.exclude(['draft']), z.number()),
  tasks: z.record(z.enum(operatorTasks), z.number()),
  /** Orders, each of which can have several tasks. */
  needsAction: z.number(),
  awaitingAccount: z.number(),
});
export type BookingCounts = z.infer<typeof bookingCounts>;
