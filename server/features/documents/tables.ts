/** Every column has a fixed width, since one that is free grows off the page with a long word. */
import type {
  Content,
  ContentTable,
  CustomTableLayout,
  Style,
  TableCell,
} from 'pdfmake/interfaces';

import { formatRupiah, formatShortDate, type Language } from '#contract';

import { present, type Paper, type Sum } from './paper';
import { texts } from './texts';
import { caption, colours, quiet, written } from './typesetting';

const right: Style = { alignment: 'right' };

export const padded: CustomTableLayout = {
  hLineWidth: () => 0,
  vLineWidth: () => 0,
  paddingLeft: () => 6,
  paddingRight: () => 6,
  paddingTop: () => 4,
  paddingBottom: () => 3,
};

const ruled: CustomTableLayout = {
  ...padded,
  hLineWidth: (line) => (line === 0 ? 0 : 0.5),
  hLineColor: (line) => (line === 1 ? colours.ink : colours.hairline),
};

/** A row is never split between pages, so one that line breaks made taller than a page would be cut off. */
function flowing(words: string, style?: Style): Content {
  return written(words.replace(/\s+/g, ' '), style);
}

function described({ label, detail }: Sum, style?: Style): TableCell {
  return { stack: present(flowing(label, style), detail && flowing(detail, quiet)) };
}

function money(amountIdr: number | null, language: Language, style?: Style): TableCell {
  return written(amountIdr === null ? '–' : formatRupiah(amountIdr, language), {
    ...right,
    ...style,
  });
}

function heading(words: string, style?: Style): TableCell {
  return written(words.toUpperCase(), { ...caption, ...style });
}

export function itemsTable({ groups, language }: Paper): ContentTable {
  const text = texts[language];
  const header = [
    heading(text.item),
    ...[text.quantity, text.unitPrice, text.amount].map((words) => heading(words, right)),
  ];
  const rows = groups.flatMap(({ title, items }): TableCell[][] => [
    [{ text: title, bold: true, colSpan: 4, fillColor: colours.ground }, '', '', ''],
    ...items.map((item) => [
      described(item),
      written(item.quantity, right),
      money(item.unitPriceIdr, language),
      money(item.amountIdr, language),
    ]),
  ]);
  return {
    layout: ruled,
    table: {
      widths: [199, 90, 74, 96],
      headerRows: 1,
      dontBreakRows: true,
      body: [header, ...rows],
    },
  };
}

export function sumsTable({ sums, language }: Paper): Content {
  return {
    margin: [230, 6, 0, 0],
    layout: {
      ...padded,
      paddingTop: () => 3,
      paddingBottom: () => 2,
      hLineWidth: (line) => (sums[line]?.isTotal ? 0.5 : 0),
      hLineColor: () => colours.ink,
    },
    table: {
      widths: [153, 100],
      body: sums.map((sum) => {
        const style = { bold: sum.isTotal };
        return [described(sum, style), money(sum.amountIdr, language, style)];
      }),
    },
  };
}

export function paymentsTable({ payments, language }: Paper): ContentTable {
  const text = texts[language];
  const rows = payments.map((payment) => [
    formatShortDate(payment.date, language),
    described(payment),
    money(payment.amountIdr, language),
  ]);
  return {
    margin: [0, 14, 0, 0],
    layout: ruled,
    table: {
      widths: [70, 301, 100],
      headerRows: 1,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body: [[heading(text.date), heading(text.payments), heading(text.amount, right)], ...rows],
    },
  };
}
