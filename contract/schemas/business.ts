import * as z from 'zod';

import { issueMessage } from '../issues';
import { limits } from '../limits';
import { warrantyDays } from './catalogue';
import { amount, calendarDate, instant, listOf, name, phone, text, wholeNumber } from './fields';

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

export const closedDatesInput = z
  .strictObject({ from: calendarDate, to: calendarDate, name })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: issueMessage('INVALID') })
  .refine(
    ({ from, to }) => !(Date.parse(to) - Date.parse(from) >= limits.closedRangeDays * 86_400_000),
    {
      path: ['to'],
      error: issueMessage('TOO_LARGE', limits.closedRangeDays),
    },
  );

const timeOfDay = z.iso.time({ precision: -1, error: issueMessage('INVALID') });

export const workingHoursInput = z
  .strictObject({ from: timeOfDay, to: timeOfDay })
  .refine(({ from, to }) => from < to, { path: ['to'], error: issueMessage('INVALID') });

export const firmInput = z.strictObject({ name, address: text(limits.addressLength) });

const closedDates = z.object({ from: z.string(), to: z.string(), name: z.string() });

export const settings = z.object({
  /** What heads its quotes, invoices and receipts. */
  firm: z.object({ name: z.string(), address: z.string() }).nullable(),
  /** Operators only. A customer sees it on a confirmed booking. */
  bankAccount: bankAccount.extend({ changedBy: z.string(), changedAt: instant }).nullable(),
  supportPhone: z.string().nullable(),
  /** Null where every order is paid at once. */
  deposit: z.object({ percent: z.number(), fromIdr: z.number() }).nullable(),
  /** Weekly, from 1 for Monday to 7 for Sunday. */
  restDays: z.array(z.number()),
  closedDates: z.array(closedDates),
  workingHours: z.object({ from: z.string(), to: z.string() }),
  /** What every new order gets, unless its package gives more. 0 is none. */
  warrantyDays: z.number(),
});
export type Settings = z.infer<typeof settings>;

export const settingsChanges = z
  .strictObject({
    firm: firmInput,
    bankAccount: bankAccountInput,
    /** The `changedAt` of the account that was on screen, so that a colleague's change is never undone unseen. */
    bankAccountChangedAt: text(40).nullable(),
    supportPhone: phone,
    deposit: depositRule.nullable(),
    restDays: listOf(wholeNumber(1, 7), 6),
    closedDates: listOf(closedDatesInput, limits.closedRanges),
    workingHours: workingHoursInput,
    warrantyDays,
    /** The settings that were on screen, so that a colleague's change is never replaced unseen. */
    seen: settings.omit({ bankAccount: true }).partial(),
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

export const dateRange = z.strictObject({ from: calendarDate, to: calendarDate });

export const exportQuery = dateRange.extend({
  /** Excel splits on semicolons where the decimal mark is a comma, as in Indonesia. */
  separator: z.enum(['comma', 'semicolon']).default('comma'),
});
