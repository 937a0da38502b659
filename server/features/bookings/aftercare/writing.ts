/** What every write of a report or a problem does. */
import { isDeepStrictEqual } from 'node:util';

import { aftercareRefusal, type AftercareAction, type ProblemStatus } from '#contract';

import { Refusal } from '../../../basics/refusal';
import { attachUploads, uploadIdOf } from '../../uploads';
import { standingOf } from '../rows';
import type { Acting } from '../step';

export function refuseUnlessAllowed(
  { user, booking }: Acting,
  action: AftercareAction,
  problem?: ProblemStatus,
): void {
  const code = aftercareRefusal(action, user.role, standingOf(booking), problem);
  if (code) throw new Refusal(code);
}

export function refuseIfFull(count: number, limit: number): void {
  if (count >= limit) throw new Refusal('ORDER_FULL', { limit });
}

/** An id that comes back with other words or photos was edited after a lost answer, and must not pass as saved. */
export function refuseIfEdited(
  saved: { text: string; photoIds: string[] },
  { text, photoUrls = [] }: { text: string; photoUrls?: string[] },
): void {
  const hasSamePhotos = isDeepStrictEqual(saved.photoIds, [...new Set(photoUrls.map(uploadIdOf))]);
  if (saved.text !== text || !hasSamePhotos) throw new Refusal('ALREADY_SENT');
}

export function attachPhotos(
  { tx, user, booking }: Acting,
  urls: string[] = [],
): Promise<string[]> {
  return attachUploads(tx, { userId: user.id, recordId: booking.id, urls });
}
