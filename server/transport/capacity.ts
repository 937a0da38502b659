import { rateLimited, type Refusal } from '../basics/refusal';
import { second } from '../basics/time';
import type { RoomLimits } from './room';

/** What one process holds for its callers at once. A carrier's address stands for thousands of people. */
export interface Capacity {
  /** Bodies that are arriving or being worked on, and answers that have not been read. */
  bytesInFlight: RoomLimits;
  /** Connections that have not yet shown a session. */
  handshakes: RoomLimits;
  sockets: RoomLimits;
}

export const defaultCapacity: Capacity = {
  bytesInFlight: { perUser: 16_000_000, perAddress: 64_000_000, overall: 96_000_000 },
  handshakes: { perUser: 1_000, perAddress: 1_000, overall: 2_000 },
  sockets: { perUser: 20, perAddress: 8_000, overall: 10_000 },
};

export const retryAfterMs = 5 * second;

export function noRoom(): Refusal {
  return rateLimited(retryAfterMs);
}
