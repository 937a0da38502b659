import type { JSONColumnType } from 'kysely';

import type {
  BankAccount,
  BookingAction,
  BookingStatus,
  CalendarDate,
  MaterialLine,
  OperatorTask,
  PackageTerms,
  PaymentStatus,
  Place,
  Price,
  PricedTrade,
  Role,
  TimeZone,
} from '#contract';

type OptionalJson<Value extends object> = JSONColumnType<
  Value | null,
  string | null,
  string | null
>;

/** Holds all that a list shows, and copies of the catalogue and address that submitting freezes. */
interface BookingsTable extends Price {
  id: string;
  code: string;
  status: BookingStatus;
  version: number;

  /** Null, like all else that is personal, once the customer has deleted her account. */
  customerId: string | null;
  customerName: string | null;
  customerPhone: string | null;
  /** Her name and phone as the board searches them. */
  searchText: string;

  tradeId: string;
  trade: JSONColumnType<PricedTrade>;
  workerCount: number;
  days: number;
  startDate: CalendarDate;
  description: string;
  photoIds: JSONColumnType<string[]>;
  materials: JSONColumnType<MaterialLine[]>;
  premiumPackageId: string | null;
  premiumPackage: OptionalJson<PackageTerms>;
  consultationId: string | null;
  addressId: string | null;
  address: OptionalJson<Place>;
  city: string | null;
  timeZone: TimeZone;

  assignedWorkerIds: JSONColumnType<string[]>;
  rating: number | null;
  cancelReason: string | null;
  cancelledFrom: BookingStatus | null;

  latestProof: PaymentStatus | null;
  receivedIdr: number;
  /** What the firm keeps for work done before a cancellation. */
  retainedIdr: number;
  refundedIdr: number;
  refundAccount: OptionalJson<BankAccount>;

  /** The operator's next task and when it falls due, so that the board can read it off an index. */
  taskKind: OperatorTask | null;
  taskDueAt: number | null;

  createdAt: number;
  /** Null for a draft. Lists are in this order. */
  submittedAt: number | null;
  updatedAt: number;
}

export interface BookingTables {
  bookings: BookingsTable;
  payments: {
    id: string;
    bookingId: string;
    /** The version of the booking that added it, which orders a booking's payments. */
    version: number;
    amountIdr: number;
    receivedIdr: number | null;
    proofId: string | null;
    status: PaymentStatus;
    reviewedBy: string | null;
    note: string | null;
    createdAt: number;
  };
  timelineEntries: {
    bookingId: string;
    /** The version of the booking that this change made. */
    version: number;
    action: BookingAction;
    status: BookingStatus;
    actorRole: Role;
    /** Staff only. The customer's name is on the booking. */
    staffName: string | null;
    /** Why it was done or, for a refund, the bank's reference. */
    note: string | null;
    startDate: CalendarDate | null;
    crewSize: number | null;
    amountIdr: number | null;
    rating: number | null;
    at: number;
  };
  /** The days that live bookings hold. Its key makes double-booking a worker impossible. */
  workerDays: { workerId: string; day: CalendarDate; bookingId: string };
  /** Each word of a customer's name and each ending of her phone, to be found by their start. */
  customerTerms: {
    customerId: string;
    term: string;
    searchText: string;
    /** When she last submitted a booking. */
    latestAt: number;
  };
}
