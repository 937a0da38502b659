import type { SignedIn } from '#contract';
import { phone } from './phone';

interface SavedQuery {
  queryKey: string[];
  state: { dataUpdatedAt: number; data: { pages?: unknown[] } };
}

/** Every key and value that the app has stored. */
export function storedText(): string {
  return [...phone.storage.entries].flat().join('\n');
}

export const cacheKey = ({ user }: SignedIn): string => `user:${user.id}:queries`;

/** The saved answers of one endpoint. */
export function savedQueries(owner: SignedIn, name: string): SavedQuery[] {
  const saved = JSON.parse(phone.storage.entries.get(cacheKey(owner)) ?? '{"state":[]}');
  return (saved.state as SavedQuery[]).filter(({ queryKey }) => queryKey[0] === name);
}
