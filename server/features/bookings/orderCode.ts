import { randomInt } from 'node:crypto';

// No 0/O/Q, 1/I/L or U/V, and only the digit of 2/Z, 5/S, 6/G and 8/B.
const letters = 'ACDEFHJKMNPRTWXY';
const alphabet = `23456789${letters}`;
const wellFormed = new RegExp(`^[${letters}][${alphabet}]{5}$`);
const misreadings: Record<string, string> = { Z: '2', S: '5', G: '6', B: '8' };

/** It begins with a letter, so neither the search nor a spreadsheet takes it for a number. */
export function newOrderCode(): string {
  return oneOf(letters) + Array.from({ length: 5 }, () => oneOf(alphabet)).join('');
}

function oneOf(characters: string): string {
  return characters.charAt(randomInt(characters.length));
}

/** The code that someone meant, whatever the case, spacing or look-alikes they typed. */
export function readOrderCode(typed: string): string | null {
  const code = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(/[ZSGB]/g, (letter) => misreadings[letter] ?? letter);
  return wellFormed.test(code) ? code : null;
}
