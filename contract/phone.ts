import type { Parsed } from './issues';

// Contact apps wrap copied numbers in direction marks and use typographic hyphens.
const separators = /[\s().\-/\u00AD\u200B-\u200F\u2010-\u2015\u202A-\u202E\u2060-\u2069\u2212]/g;

/** Reads an Indonesian number as people write it, giving `+62` and 9–13 more digits. */
export function parsePhone(typed: string): Parsed<string> {
  const compact = typed.normalize('NFKC').replace(separators, '');
  if (compact === '') return { ok: false, issue: 'REQUIRED' };
  if (!/^\+?\d*$/.test(compact)) return { ok: false, issue: 'PHONE_LETTERS' };

  const national = /^(?:(?:\+|00)?620?|0(?!0)|(?=8))(\d*)$/.exec(compact)?.[1];
  if (national === undefined) return { ok: false, issue: 'PHONE_COUNTRY' };
  if (!/^[1-9]\d{8,12}$/.test(national)) return { ok: false, issue: 'PHONE_LENGTH' };
  return { ok: true, value: `+62${national}` };
}

/** Every mobile number begins with 8, and no area code does. */
export function isLandline(phone: string): boolean {
  return !phone.startsWith('+628');
}

const mobileParts = /^\+62(\d{3})(\d{3,4})(\d{3,})$/;
// Jakarta, Bandung, Semarang, Surabaya and Medan have two-digit area codes, and all others three.
const landlineParts = /^\+62(21|22|24|31|61|\d{3})(\d{3,}?)(\d{3,4})$/;

/** `+62 812 3456 7890` or `(021) 555 1234`, with spaces at which a line cannot break. */
export function formatPhone(phone: string): string {
  return isLandline(phone)
    ? phone.replace(landlineParts, '(0$1)\u00a0$2\u00a0$3')
    : phone.replace(mobileParts, '+62\u00a0$1\u00a0$2\u00a0$3');
}
