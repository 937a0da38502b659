import type { Parsed } from './issues';
import { limits } from './limits';
import type { Language } from './schemas/accounts';

export const numberMarks = {
  id: { group: '.', decimal: ',' },
  en: { group: ',', decimal: '.' },
} as const;

/** Grouped, with up to two decimals unless told otherwise: `1.250,5` or `1,250.5`. */
export function formatNumber(value: number, language: Language, places = 2): string {
  const { group, decimal } = numberMarks[language];
  const [whole = '', fraction = ''] = value.toFixed(places).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${grouped}${decimal}${decimals}` : grouped;
}

export function formatRupiah(amountIdr: number, language: Language): string {
  return `${amountIdr < 0 ? '−' : ''}Rp${formatNumber(Math.abs(amountIdr), language)}`;
}

const grouped = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ungrouped = /^(\d*)(?:[.,](\d*))?$/;
const ambiguous = /^([1-9]\d{0,2})[.,](?!000)(\d{3})$/;

interface Digits {
  whole: string;
  fraction: string;
}

/**
 * Reads a number typed in either convention, with up to two decimals. A separator before exactly
 * three digits is grouping, so `2,5` is 2.5 and `65.500` is 65500.
 */
export function parseDecimal(typed: string): Parsed<number> {
  const digits = parseDigits(typed);
  if (!digits.ok) return digits;
  if (digits.value.fraction.length > 2) return { ok: false, issue: 'TOO_MANY_DECIMALS' };
  return { ok: true, value: numberOf(digits.value) };
}

/** What `1,125` may mean where fractions are usual: 1.125 or 1125. Other text has no readings. */
export function readingsOf(typed: string): number[] {
  const [, whole, rest] = ambiguous.exec(tidied(typed)) ?? [];
  return whole && rest ? [Number(`${whole}.${rest}`), Number(whole + rest)] : [];
}

/** A size, with up to three decimals. A zero after the third shows that they are decimals. */
export function parseMeasurement(typed: string): Parsed<number> {
  if (readingsOf(typed).length > 0) return { ok: false, issue: 'AMBIGUOUS_NUMBER' };
  const digits = parseDigits(typed);
  if (!digits.ok) return digits;
  if (/[1-9]/.test(digits.value.fraction.slice(3))) return { ok: false, issue: 'TOO_PRECISE' };
  return { ok: true, value: numberOf(digits.value) };
}

function tidied(typed: string): string {
  return typed.normalize('NFKC').trim();
}

function numberOf({ whole, fraction }: Digits): number {
  return Number(`0${whole}.${fraction}`);
}

function parseDigits(typed: string): Parsed<Digits> {
  const text = tidied(typed);
  if (text === '') return { ok: false, issue: 'REQUIRED' };
  if (/^-\s*\d/.test(text)) return { ok: false, issue: 'NOT_POSITIVE' };
  const digits = splitDigits(text);
  return digits ? { ok: true, value: digits } : { ok: false, issue: 'NOT_A_NUMBER' };
}

function splitDigits(text: string): Digits | null {
  const withGroups = grouped.exec(text);
  if (withGroups) {
    const [, whole = '', , fraction = ''] = withGroups;
    return { whole: whole.replace(/\D/g, ''), fraction };
  }
  const [, whole = '', fraction = ''] = ungrouped.exec(text) ?? [];
  return whole + fraction === '' ? null : { whole, fraction };
}

export function parseQuantity(typed: string): Parsed<number> {
  if (readingsOf(typed).length > 0) return { ok: false, issue: 'AMBIGUOUS_NUMBER' };
  const parsed = parseDecimal(typed);
  if (parsed.ok && parsed.value === 0) return { ok: false, issue: 'NOT_POSITIVE' };
  return within(parsed, 0, limits.quantity);
}

export function parseWholeNumber(typed: string, min: number, max: number): Parsed<number> {
  const parsed = parseDecimal(typed);
  if (parsed.ok && !Number.isInteger(parsed.value)) return { ok: false, issue: 'NOT_WHOLE' };
  return within(parsed, min, max);
}

/** Drops what people write around an amount: `Rp`, `IDR` and the `,-` that means no cents. */
export function withoutCurrency(typed: string): string {
  return typed
    .trim()
    .replace(/^(?:rp|idr)\.?\s*/i, '')
    .replace(/[.,]-{1,2}$/, '');
}

export function parseRupiah(typed: string, max: number = Number.MAX_SAFE_INTEGER): Parsed<number> {
  return parseWholeNumber(withoutCurrency(typed), 0, max);
}

function within(parsed: Parsed<number>, min: number, max: number): Parsed<number> {
  if (!parsed.ok) return parsed;
  if (parsed.value < min) return { ok: false, issue: 'TOO_SMALL', limit: min };
  if (parsed.value > max) return { ok: false, issue: 'TOO_LARGE', limit: max };
  return parsed;
}
