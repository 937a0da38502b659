import { randomInt } from 'node:crypto';

// No 0/O/Q, 1/I/L or U/V, and only the digit of 2/Z, 5/S, 6/G and 8/B.
const letters = 'ACDEFHJKMNPRTWXY';
const alphabet = `23456789${letters}`;
export const codeLength = 6;
export const shortestCodePart = 3;
const whole = new RegExp(`^[${letters}][${alphabet}]{${codeLength - 1}}$`);
const part = new RegExp(`^[${alphabet}]{${shortestCodePart},${codeLength - 1}}$`);
const misreadings: Record<string, string> = { Z: '2', S: '5', G: '6', B: '8' };

/** It begins with a letter, so neither the search nor a spreadsheet takes it for a number. */
export function newOrderCode(): string {
  return oneOf(letters) + Array.from({ length: codeLength - 1 }, () => oneOf(alphabet)).join('');
}

function oneOf(characters: string): string {
  return characters.charAt(randomInt(characters.length));
}

/** What someone meant, whatever the case, spacing or look-alikes they typed. */
function spell(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/[ZSGB]/g, (letter) => misreadings[letter] ?? letter);
}

/** The text as one code, and each of its words that is one, as in a transfer's note. */
export function readOrderCodes(typed: string): string[] {
  return [typed, ...typed.split(/[^\p{L}\p{N}]+/u)].map(spell).filter((code) => whole.test(code));
}

export function readCodePart(typed: string): string | null {
  const spelt = spell(typed);
  return part.test(spelt) ? spelt : null;
}
