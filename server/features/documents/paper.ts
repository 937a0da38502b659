import type { CalendarDate, DocumentKind, Language, Settings } from '#contract';

/** What a document says, already in its reader's language. `layout.ts` decides how it looks. */
export interface Paper {
  kind: DocumentKind;
  number: string;
  language: Language;
  date: CalendarDate;
  stamp: Stamp | null;
  title: string;
  customer: (string | null)[];
  site: (string | null)[];
  /** The one figure that the reader came for. It is also written in words. */
  headline: Sum | null;
  groups: Group[];
  sums: Sum[];
  payments: (Sum & { date: CalendarDate })[];
  notes: Note[];
}

export interface Stamp {
  text: string;
  isVoid?: boolean;
}

export interface Group {
  title: string;
  items: Item[];
}

export interface Item extends Sum {
  quantity: string;
  /** Null where no one rate gives the amount, as after a change at a new price. */
  unitPriceIdr: number | null;
}

export interface Sum {
  label: string;
  detail?: string | null;
  amountIdr: number;
  isTotal?: boolean;
}

export interface Note {
  title: string;
  text: string;
}

export interface Letterhead extends Pick<Settings, 'firm' | 'supportPhone'> {
  today: CalendarDate;
}

/** Drops the lines that do not apply. */
export function present<Line>(...lines: (Line | false | null | undefined | '')[]): Line[] {
  return lines.filter((line): line is Line => Boolean(line));
}
