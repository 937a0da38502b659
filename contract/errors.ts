/** Every refusal the server can give: its HTTP status and a message for developers. */
export const errorTable = {
  UNAUTHORIZED: [401, 'Sign in to continue.'],
  FORBIDDEN: [403, 'Your role cannot do this.'],
  NOT_FOUND: [404, 'There is no such record.'],

  INVALID_STATE: [409, 'This is not allowed in the current state.'],
  BOOKING_CHANGED: [409, 'Someone else changed this booking first.'],
  NO_WORKER_ASSIGNED: [409, 'The booking needs at least one worker.'],
  BANK_ACCOUNT_MISSING: [409, 'Set the bank account before confirming a booking.'],
  WORKER_UNAVAILABLE: [409, 'A worker is on another booking on those days.'],
  WORKER_ASSIGNED: [409, 'Restaff the bookings of this worker first.'],
  TOO_EARLY_TO_START: [409, 'The start date has not come yet.'],
  TOO_EARLY_TO_COMPLETE: [409, 'An operator can complete a job 3 days after its last work day.'],
  ALREADY_RATED: [409, 'This job has been rated.'],
  PROOF_PENDING: [409, 'A proof of payment is already waiting to be checked.'],
  PROOF_DECIDED: [409, 'This proof has already been checked.'],
  NO_REFUND_DUE: [409, 'No refund is due.'],
  REFUND_ACCOUNT_MISSING: [409, 'The customer has not given an account for the refund.'],
  ACTIVE_BOOKING: [409, 'The account has a booking that is paid or in progress.'],
  PHONE_IN_USE: [409, 'This number belongs to an account that is in use.'],
  LAST_OPERATOR: [409, 'The last operator cannot be removed.'],
  NAME_IN_USE: [409, 'The catalogue already has this entry.'],
  ALREADY_CLAIMED: [409, 'Another consultant claimed this consultation first.'],
  CONSULTATION_CLOSED: [409, 'This consultation is closed.'],
  PLAN_REPLACED: [409, 'This plan has already been revised.'],
  TOO_MANY_RECORDS: [409, 'The account has reached its limit for this kind of record.'],

  TOO_LARGE: [413, 'The request is too large.'],
  TOO_MANY_ROWS: [413, 'The price list has too many rows.'],

  INVALID_INPUT: [422, 'Some fields are not valid.'],
  CODE_WRONG: [422, 'The code is wrong.'],
  CODE_EXPIRED: [422, 'The code is no longer valid. Ask for a new one.'],
  ACCOUNT_DEACTIVATED: [422, 'This account has been deactivated.'],
  CITY_NOT_SERVED: [422, 'Not yet served in this city.'],
  PRICE_CHANGED: [422, 'The total, or what it buys, has changed.'],
  ITEM_UNAVAILABLE: [422, 'An item is no longer offered.'],
  ADDRESS_MISSING: [422, 'The address no longer exists.'],
  START_DATE_TOO_EARLY: [422, 'The start date is too early.'],
  START_DATE_TOO_LATE: [422, 'The start date is more than a year ahead.'],
  WORKER_UNSUITABLE: [422, "A worker is inactive or not of the booking's trade."],
  REFUND_NOT_ADJUSTABLE: [422, 'A refund can be lowered only after work has started.'],
  UPLOAD_MISSING: [422, 'A photo is missing. Upload it again.'],
  IMAGE_UNREADABLE: [422, 'The file is not a JPEG, PNG or WebP photo.'],
  MESSAGE_EMPTY: [422, 'A message needs text or a photo.'],
  MESSAGE_TOO_LONG: [422, 'The message is too long.'],
  NOT_A_PRICE_LIST: [422, 'The file is not a CSV or XLSX price list.'],
  COLUMNS_UNCLEAR: [422, 'Choose the name, unit and price columns.'],

  RATE_LIMITED: [429, 'Too many requests. Try again shortly.'],

  INTERNAL: [500, 'Something went wrong on the server.'],
  CODE_NOT_SENT: [503, 'The code could not be sent. Try again.'],
  STORAGE_UNAVAILABLE: [503, 'Storage is full or unreachable. Nothing was saved.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof errorTable;

export const errorCodes = Object.keys(errorTable) as ErrorCode[];
