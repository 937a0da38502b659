import {
  allowedActions,
  allowedAftercare,
  allowedOnJob,
  coverOf,
  crewOf,
  shortfallOf,
  firstOf,
  lastOf,
  type BookingJob,
  type CalendarDate,
  type Job,
  type PendingChange,
  completableFrom,
  keepableIdr,
  nextStep,
  revealsWorkerPhones,
  tasksOn,
  type AssignedWorker,
  type BankAccount,
  type Booking,
  type BookingDetail,
  type Language,
  type Role,
  type Shortfall,
  type TimelineEntry,
} from '#contract';

import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { flatFieldsOf } from '../catalogue';
import { photoLink } from '../uploads';
import { wasByPhone } from './byPhone';
import { presentDeliveries } from './deliveries/reading';
import { firstJobOf } from './jobs';
import {
  presentLedger,
  presentPayment,
  presentRefund,
  type LedgerRow,
  type PaymentRow,
} from './presentMoney';
import { factsOf, progressOf, type BookingRow, type ListRow } from './rows';

type EntryRow = Omit<Row<'timelineEntries'>, 'bookingId' | 'commandId' | 'orderStartDate'>;

export interface DetailRow extends BookingRow {
  /** Inside JSON, SQLite gives a boolean as a number. */
  workers: (Omit<AssignedWorker, 'active'> & { active: boolean | number })[];
  payments: PaymentRow[];
  ledger: LedgerRow[];
  timeline: EntryRow[];
}

export function presentBooking(services: Services, row: ListRow): Booking {
  const progress = progressOf(row, services.clock.now());
  const tasks = tasksOn(progress.today, progress);
  return {
    id: row.id,
    code: row.code,
    customerId: row.customerId,
    customerName: row.customerName,
    status: row.status,
    title: row.title,
    ...flatFieldsOf(row),
    jobs: row.jobs.map(presentJob),
    startDate: row.startDate,
    endDate: progress.endDate,
    description: row.description,
    photoUrls: row.photoIds.map((id) => photoLink(services, id)),
    addressId: row.addressId,
    city: row.city,
    premiumPackageId: row.premiumPackageId,
    consultationId: row.consultationId,
    planId: row.planId,
    revisitOf: row.revisitOf,
    laborIdr: row.laborIdr,
    materialsIdr: row.materialsIdr,
    premiumIdr: row.premiumIdr,
    serviceFeeIdr: row.serviceFeeIdr,
    totalIdr: row.totalIdr,
    balanceIdr: progress.money.balanceIdr,
    assignedWorkerIds: crewOf(firstJobOf(row)),
    rating: row.rating,
    cancelReason: row.cancelReason,
    nextStep: nextStep(progress),
    tasks,
    task: tasks[0]?.kind ?? null,
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

function presentJob(job: Job): BookingJob {
  return {
    id: job.id,
    tradeId: job.tradeId,
    trade: job.trade,
    workerCount: job.workerCount,
    days: job.days,
    alongside: job.alongside,
    waitDays: job.waitDays,
    laborIdr: job.laborIdr,
    state: job.state,
    startDate: firstOf(job.workDays),
    endDate: lastOf(job.workDays),
    workDays: job.workDays,
    finishedOn: job.finishedOn,
    unsettledDays: job.unsettledDays,
    assignedWorkerIds: crewOf(job),
  };
}

/** What is not yet credited or explained, with the days that it stands for. */
function openShortfall({ jobs, status }: ListRow, amountIdr: number): Shortfall | null {
  if (amountIdr === 0) return null;
  const whole = shortfallOf(jobs, status === 'completed');
  return { personDays: Math.ceil((whole.personDays * amountIdr) / whole.amountIdr), amountIdr };
}

function dayNumberOf({ state, workDays }: Job, today: CalendarDate): number | null {
  return state === 'started' ? workDays.filter((day) => day <= today).length : null;
}

/** Who is looking, and what a detail shows from outside the booking's own rows. */
interface DetailContext extends Pick<BookingDetail, 'latestReport' | 'problems'> {
  role: Role;
  bankAccount: BankAccount | null;
  customerLanguage: Language | null;
  pendingChange: PendingChange | null;
}

export function presentDetail(
  services: Services,
  row: DetailRow,
  { role, bankAccount, customerLanguage, pendingChange, latestReport, problems }: DetailContext,
): BookingDetail {
  const showsPhones = role === 'operator' || revealsWorkerPhones(row.status);
  const facts = factsOf(row, services.clock.now(), bankAccount !== null);
  return Object.assign(presentBooking(services, row), {
    version: row.version,
    customerPhone: row.customerPhone,
    customerLanguage,
    address: row.address,
    timeZone: row.timeZone,
    premiumPackage: row.premiumPackage,
    jobs: row.jobs.map((job) =>
      Object.assign(presentJob(job), coverOf(job), {
        dayNumber: dayNumberOf(job, facts.today),
        allowedActions: allowedOnJob(role, facts, job),
      }),
    ),
    materials: row.materials,
    deliveries: presentDeliveries(row, role, facts),
    fromPlan: row.fromPlan && {
      notes: row.fromPlan.notes,
      measurements: row.fromPlan.measurements,
      photoUrls: row.fromPlan.photoIds.map((id) => photoLink(services, id)),
    },
    pendingChange,
    labourShortfall: openShortfall(row, facts.labourShortIdr),
    warrantyDays: row.warrantyDays,
    warrantyUntil: row.warrantyUntil,
    dailyReports: row.dailyReports,
    latestReport,
    reportCount: row.reportCount,
    problems,
    ratingComment: row.timeline.find(({ rating }) => rating !== null)?.note ?? null,
    allowedAftercare: allowedAftercare(role, facts),
    workers: row.workers.map(({ id, name, tradeId, phone, active }) => ({
      id,
      name,
      tradeId,
      phone: showsPhones ? phone : null,
      active: Boolean(active),
    })),
    requestedWorkerIds: row.requestedWorkers.map(({ id }) => id),
    requestedWorkers: row.requestedWorkers,
    payments: row.payments.map((payment) => presentPayment(services, payment)),
    receivedIdr: row.receivedIdr,
    money: facts.money,
    deposit: row.depositPercent === null ? null : { percent: row.depositPercent },
    ledger: presentLedger(row),
    keepableIdr: keepableIdr(row),
    completableFrom: completableFrom(facts.endDate),
    timeline: row.timeline.map((entry) => presentEntry(entry, row)),
    refund: presentRefund(row.ledger, facts.money),
    refundAccount: row.refundAccount,
    paymentInstructions:
      row.askedIdr > 0 && bankAccount
        ? { ...bankAccount, amountIdr: row.askedIdr, orderCode: row.code }
        : null,
    allowedActions: allowedActions(role, facts),
  });
}

function presentEntry(entry: EntryRow, { customerName, timeline }: DetailRow): TimelineEntry {
  return {
    byPhone: wasByPhone(entry, timeline) || undefined,
    action: entry.action,
    status: entry.status,
    actorRole: entry.actorRole,
    actorName: entry.actorRole === 'customer' ? customerName : entry.staffName,
    note: entry.note,
    startDate: entry.startDate ?? undefined,
    endDate: entry.endDate ?? undefined,
    trade:
      entry.tradeName === null ? undefined : { name: entry.tradeName, nameEn: entry.tradeNameEn },
    crewSize: entry.crewSize ?? undefined,
    workerNames: entry.workerNames?.split('\n'),
    amountIdr: entry.amountIdr ?? undefined,
    rating: entry.rating ?? undefined,
    deliveryDate: entry.deliveryDate ?? undefined,
    lapsedChangeBy: entry.lapsedChangeBy ?? undefined,
    at: toInstant(entry.at),
  };
}
