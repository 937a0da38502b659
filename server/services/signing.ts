import { createHmac, hash, timingSafeEqual } from 'node:crypto';

import type { Services } from '.';

/** `purpose` keeps a signature made for one use from passing in another. */
export function sign({ signingKey }: Services, purpose: string, text: string): string {
  return createHmac('sha256', signingKey).update(`${purpose}:${text}`).digest('base64url');
}

export function isSameSignature(expected: string, given: string): boolean {
  const [left, right] = [Buffer.from(expected), Buffer.from(given)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** What is stored in place of a token. */
export function digest(token: string): string {
  return hash('sha256', token, 'base64url');
}
