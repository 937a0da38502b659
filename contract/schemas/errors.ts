import * as z from 'zod';

import { errorCodes } from '../errors';

export const errorBody = z.object({
  code: z.enum(errorCodes),
  message: z.string(),
  details: z.unknown().optional(),
  /** With `RATE_LIMITED`. Over HTTP it is the `Retry-After` header too. */
  retryAfterSeconds: z.number().optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
