import type { Database } from '../database';
import type { PhotoStore } from '../services';
import type { Totals } from './format';

/** What a backup and a restore both work with. */
export interface Copying {
  file: string;
  db: Database;
  photoStore: PhotoStore;
  /** Stops the copying, which then leaves nothing behind. */
  signal: AbortSignal;
  onProgress(stage: 'Copying' | 'Checking' | 'Restoring', done: Totals): void;
}
