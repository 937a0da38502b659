import type { JSONColumnType } from 'kysely';

import type { JobInput, JobPicture } from '#contract';

import type { EntryColumns } from './catalogue';

export interface CommonJobTables {
  /** It holds no price. Trades and materials are never deleted, so its ids always find them. */
  commonJobs: EntryColumns & {
    nameEn: string | null;
    keyEn: string;
    otherWords: string | null;
    picture: JobPicture;
    jobs: JSONColumnType<JobInput[]>;
    materials: JSONColumnType<{ materialId: string; quantity: number }[]>;
  };
}
