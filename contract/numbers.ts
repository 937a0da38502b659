import type { Parsed } from './issues';
import { limits } from './limits';

const grouped = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ungrouped = /^(\d*)(?:[.,](\d*))?$/;

/**
 * Reads a number typed in either convention. With at most two decimals allowed, a separator before
 * exactly three digits can only be grouping, so `2,5` is 2.5 and `1.000` is a thousand.
 */
export function parseDecimal(typed: string): Parsed<number> {
  const text = typed.normalize('NFKC').trim();
  if (text === '') return { ok: false, issue: 'REQUIRED' };
  if (/^-\s*\d/.test(text)) return { ok: false, issue: 'NOT_POSITIVE' };

  const digits = splitDigits(text);
  if (!digits) return { ok: false, issue: 'NOT_A_NUMBER' };
  if (digits.fraction.length > 2) return { ok: false, issue: 'TOO_MANY_DECIMALS' };
  return { ok: true, value: Number(`0${digits.whole}.${digits.fraction}`) };
}

function splitDigits(text: string): { whole: string; fraction: string } | null {
  const withGroups = grouped.exec(text);
  if (withGroups) {
    const [, whole = '', , fraction = ''] = withGroups;
    return { whole: whole.replace(/\D/g, ''), fraction };
  }
  const [, whole = '', fraction = ''] = ungrouped.exec(text) ?? [];
  return whole + fraction === '' ? null : { whole, fraction };
}

export function parseQuantity(typed: string): Parsed<number> {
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
