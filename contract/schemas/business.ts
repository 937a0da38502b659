import * as z from 'zod';

import { issueMessage } from '../issues';
import { amount, calendarDate, instant, name, phone, text, wholeNumber } from './fields';

export const bankAccountInput = z.strictObject({
  bank: name,
  holder: name,
  number: text(60)
    .overwrite((number) => number.replace(/[\s.-]/g, ''))
    .regex(/^\d{5,20}$/, issueMessage('ACCOUNT_NUMBER_FORMAT')),
});

export const bankAccount = z.object({ bank: z.string(), holder: z.string(), number: z.string() });
export type BankAccount = z.infer<typeof bankAccount>;

export const depositRule = z.strictObject({ percent: wholeNumber(1, 99), fromIdr: amount });

export const settings = z.object({
  /** Operators only. A customer sees it on a confirmed booking. */
  bankAccount: bankAccount.extend({ changedBy: z.string(), changedAt: instant }).nullable(),
  supportPhone: z.string().nullable(),
  /** Null where every order is paid at once. */
  deposit: z.object({ percent: z.number(), fromIdr: z.number() }).nullable(),
});
export type Settings = z.infer<typeof settings>;

export const settingsChanges = z
  .strictObject({
    bankAccount: bankAccountInput,
    /** The `changedAt` of the account that was on screen, so that a colleague's change is never undone unseen. */
    bankAccountChangedAt: text(40).nullable(),
    supportPhone: phone,
    deposit: depositRule.nullable(),
  })
  .partial();

export const setupSteps = [
  'cities',
  'trades',
  'workers',
  'materials',
  'bankAccount',
  'supportPhone',
  'consultant',
] as const;
export type SetupStep = (typeof setupSteps)[number];

export const setupChecklist = z.object({ missing: z.array(z.enum(setupSteps)) });

export const exportRange = z.strictObject({ from: calendarDate, to: calendarDate });

export const exportQuery = exportRange.extend({
  /** Excel splits on semicolons where the decimal mark is a comma, as in Indonesia. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
});
