/** From sizes as they were typed to measurements. An empty field is no mistake, only unfinished. */
import {
  amountOf,
  largestAmount,
  ownWorks,
  parseMeasurement,
  workNorms,
  type Issue,
  type MeasuredWorkItem,
  type OwnFigure,
} from '#contract';

import type { TypedOwnFigure, TypedWorkItem } from './planDraft';

export type MeasureField = 'amount' | 'length' | 'height' | 'openings' | 'personDays';
export type MeasureIssues = Partial<Record<MeasureField, Issue>>;

interface Reading<Measured> {
  /** Null until every field can be used. */
  measured: Measured | null;
  issues: MeasureIssues;
}

/** NaN where it cannot be used, with the reason added to `issues`. */
function read(typed: string, field: MeasureField, issues: MeasureIssues): number {
  const mayBeZero = field === 'openings';
  if (typed.trim() === '') return mayBeZero ? 0 : NaN;
  const parsed = parseMeasurement(typed);
  if (!parsed.ok) issues[field] = parsed;
  else if (parsed.value === 0 && !mayBeZero) issues[field] = { issue: 'NOT_POSITIVE' };
  else if (parsed.value > largestAmount)
    issues[field] = { issue: 'TOO_LARGE', limit: largestAmount };
  else return parsed.value;
  return NaN;
}

export function readWorkItem(item: TypedWorkItem): Reading<MeasuredWorkItem> {
  const { normId, bySides } = item;
  const issues: MeasureIssues = {};
  const size = (field: Exclude<MeasureField, 'personDays'>): number =>
    read(item[field], field, issues);
  const sides = bySides
    ? { length: size('length'), height: size('height'), openings: size('openings') }
    : undefined;
  const measure = sides ?? { amount: size('amount') };
  if (Object.values(measure).some(Number.isNaN)) return { measured: null, issues };

  const amount = amountOf(measure, workNorms[normId].unit);
  if (!amount.ok) return { measured: null, issues: { [sides ? 'openings' : 'amount']: amount } };
  return { measured: { normId, amount: amount.value, sides }, issues };
}

export function readOwnFigure(figure: TypedOwnFigure): Reading<OwnFigure> {
  const { ownWorkId } = figure;
  const issues: MeasureIssues = {};
  const size = read(figure.amount, 'amount', issues);
  const personDays = read(figure.personDays, 'personDays', issues);
  if (Number.isNaN(size + personDays)) return { measured: null, issues };

  const amount = amountOf({ amount: size }, ownWorks[ownWorkId].unit);
  if (!amount.ok) return { measured: null, issues: { amount } };
  return { measured: { ownWorkId, amount: amount.value, personDays }, issues };
}
