import * as z from 'zod';

import { errorCodes } from '../errors';
import { limits } from '../limits';
import { id, listOf } from './fields';

export const switchableKinds = [
  'trades',
  'materials',
  'packages',
  'workers',
  'commonJobs',
] as const;
export type SwitchableKind = (typeof switchableKinds)[number];

export const entrySwitch = z.strictObject({
  kind: z.enum(switchableKinds),
  ids: listOf(id, limits.switchedEntries),
  active: z.boolean(),
});
export type EntrySwitch = z.infer<typeof entrySwitch>;

/** Those that stayed as they were, each with the refusal that changing it alone would get. */
export const switchOutcome = z.object({
  refused: z.array(z.object({ id: z.string(), code: z.enum(errorCodes) })),
});
export type SwitchOutcome = z.infer<typeof switchOutcome>;
