import {
  allowedActions,
  nextStep,
  operatorTask,
  revealsWorkerPhones,
  type AssignedWorker,
  type BankAccount,
  type Booking,
  type BookingDetail,
  type Language,
  type Payment,
  type Refund,
  type Role,
  type TimelineEntry,
} from '#contract';

import { toInstant } from '../../basics/time';
import type { Row } from '../../database';
import type { Services } from '../../services';
import { photoLink } from '../uploads';
import {
  factsOf,
  leftToPayIdr,
  progressOf,
  refundDueIdr,
  type BookingRow,
  type ListRow,
} from './rows';

type EntryRow = Omit<Row<'timelineEntries'>, 'bookingId' | 'version'>;
type PaymentRow = Omit<Row<'payments'>, 'version'>;

export interface DetailRow extends BookingRow {
  workers: AssignedWorker[];
  payments: PaymentRow[];
  timeline: EntryRow[];
}

export function presentBooking(services: Services, row: ListRow): Booking {
  const progress = progressOf(row, services.clock.now());
  return {
    id: row.id,
    code: row.code,
    customerId: row.customerId,
    customerName: row.customerName,
    status: row.status,
    tradeId: row.tradeId,
    trade: row.trade,
    workerCount: row.workerCount,
    days: row.days,
    startDate: row.startDate,
    description: row.description,
    photoUrls: row.photoIds.map((id) => photoLink(services, id)),
    addressId: row.addressId,
    city: row.city,
    premiumPackageId: row.premiumPackageId,
    consultationId: row.consultationId,
    laborIdr: row.laborIdr,
    materialsIdr: row.materialsIdr,
    premiumIdr: row.premiumIdr,
    serviceFeeIdr: row.serviceFeeIdr,
    totalIdr: row.totalIdr,
    assignedWorkerIds: row.assignedWorkerIds,
    rating: row.rating,
    cancelReason: row.cancelReason,
    nextStep: nextStep(progress),
    task: operatorTask(progress),
    createdAt: toInstant(row.createdAt),
    updatedAt: toInstant(row.updatedAt),
  };
}

/** Who is looking, and what a detail shows from outside the booking's own rows. */
interface DetailContext {
  role: Role;
  bankAccount: BankAccount | null;
  customerLanguage: Language | null;
}

export function presentDetail(
  services: Services,
  row: DetailRow,
  { role, bankAccount, customerLanguage }: DetailContext,
): BookingDetail {
  const showsPhones = role === 'operator' || revealsWorkerPhones(row.status);
  return Object.assign(presentBooking(services, row), {
    version: row.version,
    customerPhone: row.customerPhone,
    customerLanguage,
    address: row.address,
    timeZone: row.timeZone,
    premiumPackage: row.premiumPackage,
    materials: row.materials,
    workers: showsPhones ? row.workers : row.workers.map((worker) => ({ ...worker, phone: null })),
    payments: row.payments.map((payment) => presentPayment(services, payment)),
    receivedIdr: row.receivedIdr,
    timeline: row.timeline.map((entry) => presentEntry(entry, row.customerName)),
    refund: presentRefund(row),
    refundAccount: row.refundAccount,
    paymentInstructions:
      row.status === 'confirmed' && bankAccount
        ? { ...bankAccount, amountIdr: leftToPayIdr(row), orderCode: row.code }
        : null,
    allowedActions: allowedActions(role, factsOf(row, services.clock.now(), bankAccount !== null)),
  });
}

export function presentPayment(services: Services, row: PaymentRow): Payment {
  return {
    id: row.id,
    bookingId: row.bookingId,
    amountIdr: row.amountIdr,
    receivedIdr: row.receivedIdr,
    proofUrl: row.proofId && photoLink(services, row.proofId),
    status: row.status,
    reviewedBy: row.reviewedBy,
    note: row.note,
    createdAt: toInstant(row.createdAt),
  };
}

function presentEntry(entry: EntryRow, customerName: string | null): TimelineEntry {
  return {
    action: entry.action,
    status: entry.status,
    actorRole: entry.actorRole,
    actorName: entry.actorRole === 'customer' ? customerName : entry.staffName,
    note: entry.note,
    startDate: entry.startDate ?? undefined,
    crewSize: entry.crewSize ?? undefined,
    amountIdr: entry.amountIdr ?? undefined,
    rating: entry.rating ?? undefined,
    at: toInstant(entry.at),
  };
}

function presentRefund(row: DetailRow): Refund | null {
  const amountIdr = refundDueIdr(row);
  if (amountIdr > 0) return { status: 'due', amountIdr, reference: null, sentAt: null };

  const sent = row.timeline.findLast(({ action }) => action === 'recordRefund');
  if (!sent) return null;
  return {
    status: 'sent',
    amountIdr: row.refundedIdr,
    reference: sent.note,
    sentAt: toInstant(sent.at),
  };
}
