import * as z from 'zod';

import { limits } from '../limits';
import { decimal, text, wholeNumber } from './fields';

/** What a plan was worked out from. It is stored with the plan, and copied into its order. */
export const measurements = z.strictObject({
  items: z
    .array(
      z.strictObject({
        job: wholeNumber(0, limits.jobs - 1),
        normId: text(60),
        amount: decimal(0, limits.quantity),
      }),
    )
    .max(limits.materialLines),
});
export type Measurements = z.infer<typeof measurements>;
