/** The rows of a preview, as they are grouped, ticked and counted. */
import type { PriceListImport, SheetChoice } from '#contract';

import { choicesOf } from './sheets';

export type PricedLine = PriceListImport['rows'][number] & { id: string };
export type ProblemLine = PriceListImport['problems'][number] & { id: string };

export interface SectionLine {
  id: string;
  /** Blank for rows under no heading. */
  title: string;
  hasLargeMoves: boolean;
  rows: PricedLine[];
}

export type Line = PricedLine | ProblemLine | SectionLine;

export const groups = ['changed', 'new', 'unreadable', 'same'] as const;
export type Group = (typeof groups)[number];
export type Grouped = Record<PricedLine['change'], PricedLine[]> & { unreadable: ProblemLine[] };

/** What the operator has ticked and unticked herself, by the id of the line. */
export type Ticks = ReadonlyMap<string, boolean>;

export function groupLines({ rows, problems }: PriceListImport): Grouped {
  const withId = <Row extends Pick<PricedLine, 'sheetIndex' | 'line'>>(
    row: Row,
  ): Row & { id: string } => ({
    ...row,
    id: `${row.sheetIndex}:${row.line}`,
  });
  const lines: Grouped = { changed: [], new: [], same: [], unreadable: problems.map(withId) };
  for (const row of rows) lines[row.change].push(withId(row));
  return lines;
}

/** Wages are not put on sale unless she ticks them. */
export function isTicked(row: PricedLine, ticks: Ticks): boolean {
  return ticks.get(row.id) ?? !(row.isWage && row.change === 'new');
}

/** Large moves come first, under a heading of their own. */
export function underHeadings(rows: PricedLine[], sheetName: (index: number) => string): Line[] {
  const largeMoves: SectionLine = { id: 'large', title: '', hasLargeMoves: true, rows: [] };
  const sections = new Map([[largeMoves.id, largeMoves]]);
  for (const row of rows) {
    const title = [sheetName(row.sheetIndex), row.section].filter(Boolean).join(' · ');
    const id = row.isLargeMove ? largeMoves.id : `under ${title}`;
    const section = sections.get(id) ?? { id, title, hasLargeMoves: false, rows: [] };
    section.rows.push(row);
    sections.set(id, section);
  }
  const filled = [...sections.values()].filter((section) => section.rows.length > 0);
  const needsHeadings = filled.some(({ title, hasLargeMoves }) => title || hasLargeMoves);
  return needsHeadings ? filled.flatMap((section) => [section, ...section.rows]) : rows;
}

export function choicesLeavingOut({ sheets }: PriceListImport, rows: PricedLine[]): SheetChoice[] {
  return choicesOf(sheets).map((choice) => ({
    ...choice,
    leaveOut: rows.filter(({ sheetIndex }) => sheetIndex === choice.index).map(({ line }) => line),
  }));
}
