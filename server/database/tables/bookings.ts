import type { JSONColumnType } from 'kysely';

import type {
  AssignedWorker,
  BankAccount,
  BookingAction,
  BookingReference,
  BookingStatus,
  CalendarDate,
  DeliveryNotes,
  DepositTerms,
  EntryKind,
  Job,
  MaterialLine,
  Measurements,
  PlannedJob,
  OperatorTask,
  PackageTerms,
  PaymentMethod,
  PaymentStatus,
  Place,
  Price,
  Role,
  Sums,
  TimeZone,
  Warranty,
} from '#contract';

type OptionalJson<Value extends object> = JSONColumnType<
  Value | null,
  string | null,
  string | null
>;

export interface FromPlan {
  notes: string;
  photoIds: string[];
  measurements: Measurements | null;
}

/** What an order buys and when. */
export interface Content extends Price {
  jobs: Job[];
  materials: MaterialLine[];
}

/** What a change asks for, at the prices of the day on which it was proposed. */
export interface Proposal {
  startDate?: CalendarDate;
  jobs: (PlannedJob & { id: string })[];
  materials: MaterialLine[];
  /** The revision that it came from. */
  planId?: string;
}

/** Holds all that a list shows, and copies of the catalogue and address that submitting freezes. */
interface BookingsTable extends Price, DepositTerms, Sums, Warranty {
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
  /** The operator who is taking the order by phone. It has no `customerId` until it is submitted. */
  draftedBy: string | null;

  title: string | null;
  /** In the row, since they are always read and changed with it. `crews` and `workerDays` mirror them. */
  jobs: JSONColumnType<Job[]>;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** Everyone on any of its crews. */
  workerIds: JSONColumnType<string[]>;
  /** Those from her earlier orders whom she asked for. */
  requestedWorkers: JSONColumnType<Omit<AssignedWorker, 'phone' | 'active'>[]>;
  /** The day on which the last job was finished, or the order completed. */
  finishedOn: CalendarDate | null;
  /** How much of the labour that never came has been credited or explained. */
  labourSettledIdr: number;
  /** Who proposed the change that is waiting, if one is. */
  changeBy: Role | null;
  description: string;
  photoIds: JSONColumnType<string[]>;
  materials: JSONColumnType<MaterialLine[]>;
  deliveryNotes: OptionalJson<DeliveryNotes>;
  /** The date of its earliest delivery, while it is paid or in progress. The list of deliveries reads its index. */
  firstDeliveryOn: CalendarDate | null;
  premiumPackageId: string | null;
  premiumPackage: OptionalJson<PackageTerms>;
  consultationId: string | null;
  planId: string | null;
  /** The first of its plan's revisions. An index allows it one order that is not cancelled. */
  firstPlanId: string | null;
  fromPlan: OptionalJson<FromPlan>;
  addressId: string | null;
  address: OptionalJson<Place>;
  city: string | null;
  timeZone: TimeZone;

  dailyReports: boolean;
  revisitOf: OptionalJson<BookingReference>;
  /** These four sum up its reports and problems. */
  reportCount: number;
  reportedOn: CalendarDate | null;
  problemCount: number;
  openProblemCount: number;

  rating: number | null;
  cancelReason: string | null;
  cancelledFrom: BookingStatus | null;

  latestProof: PaymentStatus | null;
  /** The transfer that she is asked for, so that an operator can search for what the bank shows. */
  askedIdr: number;
  /** What changes added after it was paid, which does not hold up the start. */
  addedWhenPaidIdr: number;
  refundAccount: OptionalJson<BankAccount>;
  /** The last reminder to pay that was sent, and the start date that it was about. */
  reminded: string | null;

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
    method: PaymentMethod;
    /** The firm's account as she was shown it. */
    toBank: string | null;
    toHolder: string | null;
    toNumber: string | null;
    proofId: string | null;
    status: PaymentStatus;
    reviewedBy: string | null;
    reviewerName: string | null;
    note: string | null;
    createdAt: number;
  };
  /** Every movement of money. Rows are only added, and hold no personal text, so erasure never touches them. */
  ledgerEntries: {
    id: string;
    bookingId: string;
    /** The step that made it, whose timeline entry has the reason. */
    version: number;
    /** Its place among the entries of that step. */
    position: number;
    action: BookingAction;
    kind: EntryKind;
    /** Negative where it reverses an earlier entry. */
    amountIdr: number;
    reversesId: string | null;
    paymentId: string | null;
    method: PaymentMethod | null;
    reference: string | null;
    staffName: string | null;
    at: number;
  };
  /** What `tasksOf` gives, as instants, so that the board reads its queue off an index. */
  tasks: {
    bookingId: string;
    /** A refund that awaits an account is listed like a task, but is outside the queue. */
    kind: OperatorTask | 'awaitingAccount';
    showsFrom: number;
    showsUntil: number;
  };
  timelineEntries: {
    bookingId: string;
    /** The version of the booking that this change made. */
    version: number;
    /** The client's own id for the step, by which a retry is known. */
    commandId: string | null;
    action: BookingAction;
    status: BookingStatus;
    actorRole: Role;
    /** Staff only. The customer's name is on the booking. */
    staffName: string | null;
    /** Why it was done or, for a refund, the bank's reference. */
    note: string | null;
    startDate: CalendarDate | null;
    endDate: CalendarDate | null;
    /** The whole order's, after the step, so that a past export can show it as it was. */
    orderStartDate: CalendarDate | null;
    tradeName: string | null;
    tradeNameEn: string | null;
    deliveryDate: CalendarDate | null;
    lapsedChangeBy: Role | null;
    crewSize: number | null;
    /** One to a line. */
    workerNames: string | null;
    amountIdr: number | null;
    rating: number | null;
    at: number;
  };
  changes: {
    id: string;
    bookingId: string;
    status: 'pending' | 'accepted' | 'declined' | 'withdrawn' | 'overtaken';
    proposedBy: Role;
    authorName: string | null;
    reason: string | null;
    proposal: JSONColumnType<Proposal>;
    before: JSONColumnType<Content>;
    after: JSONColumnType<Content>;
    createdAt: number;
    decidedAt: number | null;
  };
  /** Who is on each job that is not yet over. */
  crews: {
    jobId: string;
    workerId: string;
    bookingId: string;
    /** Once the job has started: its last day, past which it holds the worker until it is finished. */
    lastDay: CalendarDate | null;
  };
  /** The days that were worked, and those that are held. Its key makes double-booking a worker impossible. */
  workerDays: { workerId: string; day: CalendarDate; bookingId: string; jobId: string };
  /** Each word of a customer's name and each ending of her phone, to be found by their start. */
  customerTerms: {
    customerId: string;
    term: string;
    searchText: string;
    /** When she last submitted a booking. */
    latestAt: number;
  };
}
