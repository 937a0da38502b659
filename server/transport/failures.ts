import type { Logger } from 'pino';

import { notFound, Refusal } from '../basics/refusal';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database';

/** What the caller is told about anything thrown. What the contract does not foresee is logged. */
export function refusalFor(error: unknown, log: Logger, context: object): Refusal {
  if (error instanceof Refusal) return error;
  // The record that a write refers to was deleted at the same moment.
  if (isForeignKeyViolation(error)) return notFound();
  log.error({ ...context, err: error }, 'A call failed');
  return new Refusal(isDatabaseUnavailable(error) ? 'STORAGE_UNAVAILABLE' : 'INTERNAL');
}
