import { toCardinal as inEnglish } from 'n2words/en-GB';
import { toCardinal as inIndonesian } from 'n2words/id-ID';
import type { Column, Content, TDocumentDefinitions } from 'pdfmake/interfaces';

import { formatPhone, formatRupiah, formatShortDate, type Language } from '#contract';

import { present, type Letterhead, type Note, type Paper, type Sum } from './paper';
import { itemsTable, padded, paymentsTable, sumsTable } from './tables';
import { texts } from './texts';
import { caption, colours, quiet, written } from './typesetting';

const margin = 44;
/** A4, less the margins. */
const width = 507;

const cardinals = { en: inEnglish, id: inIndonesian };

export function layOut(paper: Paper, letterhead: Letterhead): TDocumentDefinitions {
  const { kind, number, language, headline, payments, notes } = paper;
  const text = texts[language];
  const name = `${text.kinds[kind]} ${number}`;
  const firmName = letterhead.firm?.name ?? 'Renovasi';
  return {
    pageSize: 'A4',
    pageMargins: [margin, margin, margin, margin + 10],
    language,
    info: { title: name, author: firmName, creator: 'Renovasi' },
    defaultStyle: { fontSize: 9, lineHeight: 1.15, color: colours.ink },
    content: present<Content>(
      head(paper, firmName, letterhead),
      {
        canvas: [{ type: 'rect', x: 0, y: 0, w: width, h: 1.5, color: colours.clay }],
        margin: [0, 12, 0, 14],
      },
      parties(paper),
      headline && headlineBox(headline, language),
      itemsTable(paper),
      // As one cell, so that a page never ends between a total and its balance.
      {
        layout: 'noBorders',
        table: { widths: [width], dontBreakRows: true, body: [[sumsTable(paper)]] },
      },
      payments.length > 0 && paymentsTable(paper),
      ...notes.map(noteBlock),
    ),
    footer: (page, pages) => ({
      ...quiet,
      margin: [margin, 16, margin, 0],
      columns: [
        `${name} · ${text.asOf(formatShortDate(letterhead.today, language))}`,
        { width: 90, text: text.page(page, pages), alignment: 'right' },
      ],
    }),
  };
}

function head(
  { kind, number, date, stamp, language }: Paper,
  firmName: string,
  { firm, supportPhone }: Letterhead,
): Content {
  const text = texts[language];
  return {
    columnGap: 20,
    columns: [
      {
        width: 307,
        stack: present(
          written(firmName, { fontSize: 15, bold: true }),
          firm && written(firm.address, { color: colours.quiet }),
          supportPhone && written(formatPhone(supportPhone), { color: colours.quiet }),
        ),
      },
      {
        width: 180,
        alignment: 'right',
        stack: present(
          written(text.kinds[kind].toUpperCase(), {
            fontSize: 20,
            bold: true,
            color: colours.clay,
          }),
          written(`${text.number} ${number}`, { bold: true }),
          written(formatShortDate(date, language)),
          stamp &&
            written(stamp.text.toUpperCase(), {
              bold: true,
              fontSize: 11,
              marginTop: 4,
              color: stamp.isVoid ? colours.red : colours.teal,
            }),
        ),
      },
    ],
  };
}

function parties({ kind, customer, title, site, language }: Paper): Content {
  const text = texts[language];
  const block = (label: string, lines: (string | null)[]): Column => ({
    width: (width - 20) / 2,
    stack: [
      written(label.toUpperCase(), { ...caption, marginBottom: 2 }),
      ...present(...lines).map((line, index) =>
        written(line, index === 0 ? { bold: true, fontSize: 10.5 } : {}),
      ),
    ],
  });
  return {
    columnGap: 20,
    marginBottom: 14,
    columns: [block(text.addressee[kind], customer), block(text.work, [title, ...site])],
  };
}

function headlineBox({ label, amountIdr, detail }: Sum, language: Language): Content {
  const words = `${cardinals[language](amountIdr)} rupiah`.replace(/^./, (first) =>
    first.toUpperCase(),
  );
  const stack = present(
    written(label.toUpperCase(), caption),
    written(formatRupiah(amountIdr, language), { fontSize: 18, bold: true }),
    written(`${texts[language].inWords}: ${words}`, { italics: true }),
    detail && written(detail, { bold: true, marginTop: 4 }),
  );
  return {
    marginBottom: 12,
    layout: padded,
    table: { widths: [width - 12], body: [[{ stack, fillColor: colours.ground, margin: 6 }]] },
  };
}

function noteBlock({ title, text }: Note): Content {
  return {
    margin: [6, 10, 0, 0],
    columns: [
      { ...written(title, { bold: true }), width: 110 },
      { ...written(text), width: width - 122 },
    ],
  };
}
