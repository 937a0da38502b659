import { day, second } from '../../basics/time';
import type { Services } from '../../services';
import { isSameSignature, sign } from '../../services/signing';

/** A link is the same all day, so caches work, and opens the photo until the next day ends. */
export function photoLink(services: Services, uploadId: string): string {
  const expires = String(((Math.floor(services.clock.now() / day) + 2) * day) / second);
  return `/photos/${uploadId}?expires=${expires}&signature=${signature(services, uploadId, expires)}`;
}

/** How long a link still works. Not positive when it is forged or has expired. */
export function secondsLeft(
  services: Services,
  uploadId: string,
  link: { expires?: string; signature?: string },
): number {
  const { expires = '', signature: given = '' } = link;
  if (!isSameSignature(signature(services, uploadId, expires), given)) return 0;
  return Math.floor(Number(expires) - services.clock.now() / second);
}

/** The upload that a link names, whether or not the link has expired. */
export function uploadIdOf(link: string): string | undefined {
  return /\/photos\/([0-9a-f-]{36})(?:\?|$)/.exec(link)?.[1];
}

function signature(services: Services, uploadId: string, expires: string): string {
  return sign(services, 'photo', `${uploadId}:${expires}`);
}
