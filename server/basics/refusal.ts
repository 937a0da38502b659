import { errorTable, type ErrorBody, type ErrorCode, type FieldIssue } from '#contract';

import { second } from './time';

/** An answer that the contract foresees. Throwing one rolls back the transaction it is in. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, details?: unknown) {
    const [status, message] = errorTable[code];
    super(message);
    this.status = status;
    this.body = details === undefined ? { code, message } : { code, message, details };
  }
}

export function invalidInput(...fields: FieldIssue[]): Refusal {
  return new Refusal('INVALID_INPUT', { fields });
}

export function rateLimited(
  waitMs: number,
  code: 'RATE_LIMITED' | 'DAILY_LIMIT' = 'RATE_LIMITED',
): Refusal {
  const refusal = new Refusal(code);
  refusal.body.retryAfterSeconds = Math.max(1, Math.ceil(waitMs / second));
  return refusal;
}

/** For `executeTakeFirstOrThrow`. Another user's record is missing too. */
export function notFound(): Refusal {
  return new Refusal('NOT_FOUND');
}
