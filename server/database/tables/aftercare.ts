import type { JSONColumnType } from 'kysely';

import type { ProblemStatus, ProblemStep } from '#contract';

/** Their photos are attached to the booking, so they are kept and erased with it. */
interface Note {
  bookingId: string;
  /** The client's own, and unique within the booking. */
  id: string;
  /** Its place among the booking's others, from 1. */
  position: number;
  text: string;
  photoIds: JSONColumnType<string[]>;
  createdAt: number;
}

type StoredStep = Omit<ProblemStep, 'photoUrls' | 'at'> & { photoIds: string[]; at: number };

export interface AftercareTables {
  reports: Note & { jobId: string | null; authorName: string | null };
  problems: Note & {
    status: ProblemStatus;
    rating: number | null;
    recordedBy: string | null;
    steps: JSONColumnType<StoredStep[]>;
  };
}
