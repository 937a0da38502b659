import * as z from 'zod';

import { id, listOf } from './fields';

/** This many fit in a URL that any proxy passes. */
export const idsPerErasureQuery = 100;

export const erasureQuery = z.strictObject({
  /** Separated by commas. */
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(listOf(id, idsPerErasureQuery)),
});

export const erasedCustomers = z.object({ ids: z.array(z.string()) });
