import * as z from 'zod';

import { issueMessage, parseRupiah, parseWholeNumber, warrantyDays, type Parsed } from '#contract';

/** A form field that holds text while it is typed, and gives a number when it is submitted. */
export function typedNumber<Value extends number | undefined>(
  parse: (typed: string) => Parsed<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((typed, context) => {
    const parsed = parse(typed);
    if (parsed.ok) return parsed.value;
    context.addIssue(issueMessage(parsed.issue, parsed.limit));
    return z.NEVER;
  });
}

export function typedRupiah(max?: number): z.ZodType<number, string> {
  return typedNumber((typed) => parseRupiah(typed, max));
}

/** Left empty, there is none. */
export const typedWarrantyDays = typedNumber((typed) =>
  parseWholeNumber(typed.trim() || '0', 0, Number.MAX_SAFE_INTEGER),
).pipe(warrantyDays);

/** For `setValue`, so that a picked value counts like a typed one. */
export const asTyped = { shouldDirty: true, shouldValidate: true };
