import { SetupError } from '../basics/setupError';
import { isDatabaseError, isDatabaseUnavailable } from '../database';

/** A sentence that names the setting to look at. Nothing for a fault in the program itself. */
export function explainFailure(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  if (!(error instanceof Error)) return undefined;

  const { syscall, code, message } = error as NodeJS.ErrnoException;
  const cause = message || code;
  if (code === 'EADDRINUSE')
    return 'PORT is taken by another program. Choose another, or 0 for any.';
  if (syscall === 'listen') return `HOST and PORT cannot be listened on: ${cause}`;
  if (syscall === 'mkdir') return `DATA_DIR cannot be used: ${cause}`;
  if (syscall === 'getaddrinfo') return `HOST or DATABASE_URL names an unknown host: ${cause}`;
  if (isDatabaseError(error) || isDatabaseUnavailable(error) || code === 'ERR_INVALID_URL') {
    return `The database at DATABASE_URL, or else in DATA_DIR, cannot be used: ${cause}`;
  }
  return undefined;
}
