/** What can be wrong with one field. The app has a sentence for each, in both languages. */
export const inputIssues = [
  'REQUIRED',
  'INVALID',
  'UNKNOWN_FIELD',
  'TOO_LONG',
  'TOO_MANY',
  'TOO_SMALL',
  'TOO_LARGE',
  'NOT_POSITIVE',
  'NOT_A_NUMBER',
  'NOT_WHOLE',
  'TOO_MANY_DECIMALS',
  'TOO_PRECISE',
  'AMBIGUOUS_NUMBER',
  'NOT_A_DATE',
  'BAD_CHARACTERS',
  'LISTED_TWICE',
  'PHONE_LETTERS',
  'PHONE_COUNTRY',
  'PHONE_LENGTH',
  'CODE_FORMAT',
  'ACCOUNT_NUMBER_FORMAT',
  'OUTSIDE_INDONESIA',
] as const;

export type InputIssue = (typeof inputIssues)[number];

export interface Issue {
  issue: InputIssue;
  limit?: number;
}

/** One entry of `details.fields` in an `INVALID_INPUT` error. */
export interface FieldIssue extends Issue {
  path: string;
}

/** The result of reading something a person typed. */
export type Parsed<Value> = { ok: true; value: Value } | ({ ok: false } & Issue);

/** zod and form libraries carry only a message, so an issue travels as `CODE` or `CODE:limit`. */
export function issueMessage(issue: InputIssue, limit?: number): string {
  return limit === undefined ? issue : `${issue}:${limit}`;
}

export function readIssue(message: string): Issue {
  const [code, limit] = message.split(':');
  const issue = inputIssues.find((known) => known === code);
  if (!issue) return { issue: 'INVALID' };
  return limit === undefined ? { issue } : { issue, limit: Number(limit) };
}
