import * as z from 'zod';

import { issueMessage } from '../issues';
import { limits } from '../limits';
import { cleanText } from '../names';
import { parsePhone } from '../phone';

const missingOrInvalid = {
  error: ({ input }: { input: unknown }): string =>
    issueMessage(input === undefined || input === null || input === '' ? 'REQUIRED' : 'INVALID'),
};

// PostgreSQL cannot store NUL, and a lone surrogate is not valid UTF-8.
const unstorable = /[\0\uD800-\uDFFF]/u;

export function optionalText(maxLength: number): z.ZodString {
  return z
    .string(missingOrInvalid)
    .overwrite(cleanText)
    .max(maxLength, issueMessage('TOO_LONG', maxLength))
    .refine((value) => !unstorable.test(value), issueMessage('BAD_CHARACTERS'));
}

export function text(maxLength: number): z.ZodString {
  return optionalText(maxLength).min(1, issueMessage('REQUIRED'));
}

/** Text that can be left out or cleared. Blank is stored as null. */
export function clearableText(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return optionalText(maxLength)
    .nullable()
    .transform((value) => value || null)
    .optional();
}

export function decimal(min: number, max: number): z.ZodNumber {
  return z
    .number(missingOrInvalid)
    .min(min, issueMessage('TOO_SMALL', min))
    .max(max, issueMessage('TOO_LARGE', max));
}

export function wholeNumber(min: number, max: number): z.ZodNumber {
  return decimal(min, max).int(issueMessage('NOT_WHOLE'));
}

export function listOf<Item extends z.ZodType>(
  item: Item,
  maxLength: number,
  keyOf: (item: z.output<Item>) => unknown = (value) => value,
): z.ZodArray<Item> {
  return z
    .array(item)
    .max(maxLength, issueMessage('TOO_MANY', maxLength))
    .refine(
      (items) => new Set(items.map(keyOf)).size === items.length,
      issueMessage('LISTED_TWICE'),
    );
}

export const id = z.guid(missingOrInvalid).toLowerCase();
export const name = text(limits.nameLength);
export const unitPrice = wholeNumber(0, limits.unitPriceIdr);
export const amount = wholeNumber(0, Number.MAX_SAFE_INTEGER);
export const latitude = decimal(-90, 90);
export const longitude = decimal(-180, 180);
export const photoUrl = text(500);

export const quantity = z
  .number(missingOrInvalid)
  .positive(issueMessage('NOT_POSITIVE'))
  .max(limits.quantity, issueMessage('TOO_LARGE', limits.quantity))
  .refine((value) => Math.round(value * 100) / 100 === value, issueMessage('TOO_MANY_DECIMALS'));

// The century keeps date arithmetic inside four-digit years.
export const calendarDate = z.iso
  .date({ error: ({ input }) => issueMessage(input ? 'NOT_A_DATE' : 'REQUIRED') })
  .startsWith('20', issueMessage('NOT_A_DATE'));

export const phone = z
  .string(missingOrInvalid)
  .max(60, issueMessage('PHONE_LENGTH'))
  .transform((typed, context) => {
    const parsed = parsePhone(typed);
    if (parsed.ok) return parsed.value;
    context.addIssue(issueMessage(parsed.issue));
    return z.NEVER;
  });

/** A boolean in a query string. */
export const flag = z.union([z.boolean(), z.stringbool()]);

/** Ids in a query string, separated by commas. */
export function joinedIds(maxLength: number): z.ZodType<string[], string> {
  return z
    .string()
    .transform((joined) => joined.split(','))
    .pipe(listOf(id, maxLength));
}

/** An instant in a response: ISO 8601 in UTC. */
export const instant = z.string().meta({ format: 'date-time' });

export const pageQuery = z.strictObject({
  limit: z.coerce.number<number>().pipe(wholeNumber(1, limits.pageSize)).default(20),
  cursor: optionalText(2_000).optional(),
});

export const searchQuery = pageQuery.extend({ q: optionalText(limits.nameLength).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
