import type { BookingStatus, CalendarDate } from '#contract';

export interface WorkerTables {
  /** The orders that each worker is on or has worked on, mirrored from their jobs. */
  workerOrders: {
    bookingId: string;
    workerId: string;
    submittedAt: number;
    status: BookingStatus;
    /** The order's rating and problems are his only if he worked on it. */
    rating: number | null;
    problemCount: number;
    /** His last day on it that is not counted: struck out, or not yet settled. */
    lastStruckDay: CalendarDate | null;
  };
  /** The ratings of `workerOrders` summed up, so that an average costs one row however long he has worked. */
  workerRatings: { workerId: string; ratingSum: number; ratingCount: number };
}
