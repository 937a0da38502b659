import { errorTable, type ErrorCode } from '#contract';

/** `UNKNOWN` is a refusal whose code is newer than this app. */
export type ApiErrorCode = ErrorCode | 'NETWORK' | 'TIMEOUT' | 'UNKNOWN';

/** A call that the server refused, or that never got an answer. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly details?: unknown,
    readonly retryAfterSeconds?: number,
  ) {
    super(code);
    this.name = 'ApiError';
  }

  /** The server could not be reached or could not cope, which the app treats as being offline. */
  get isOutage(): boolean {
    if (this.code === 'UNKNOWN') return false;
    return this.code === 'NETWORK' || this.code === 'TIMEOUT' || errorTable[this.code][0] >= 500;
  }
}

export function hasCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
