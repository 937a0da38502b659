import { nameKey } from '#contract';

// Folding can lengthen text many times over, and an index entry or a cursor holds only so much.
const keyLength = 400;

/** The same for the same parts, whatever their case and spacing. */
export function keyOf(...parts: string[]): string {
  return parts.map(nameKey).join(' ').slice(0, keyLength);
}

/** A material is its name and unit. `bh.` is `bh`. */
export function materialKey({ name, unit }: { name: string; unit: string }): string {
  return keyOf(name, unit.replace(/\.$/, ''));
}

/** An entry with no English name shows its Indonesian one. */
export function englishKey({ name, nameEn }: { name: string; nameEn: string | null }): string {
  return keyOf(nameEn ?? name);
}
