import type { Generated } from 'kysely';

export interface UploadTables {
  uploads: {
    id: string;
    /** Null once the uploader's account is deleted. */
    userId: string | null;
    /** The row outlasts its files at both ends, so a crash never leaves a file that nothing names. */
    status: 'writing' | 'stored' | 'erased';
    /** What its files take. Zero while it is written, and for those from before 0.2. */
    bytes: Generated<number>;
    createdAt: number;
    /** When housekeeping removes it, unless a record uses it. Null once one is known to. */
    sweepAt: number | null;
  };
  /** Which bookings, payments and messages use an upload. */
  attachments: { recordId: string; uploadId: string };
}
