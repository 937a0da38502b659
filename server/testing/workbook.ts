import { strToU8, zipSync } from 'fflate';

export type WorkbookRows = (string | number | null)[][];

const main = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function cellXml(value: string | number | null, address: string): string {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  const text = value.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

export function rowsXml(rows: WorkbookRows): string {
  return rows
    .map((cells, index) => {
      const line = index + 1;
      const xml = cells.map((value, at) => cellXml(value, String.fromCharCode(65 + at) + line));
      return cells.length === 0 ? '' : `<row r="${line}">${xml.join('')}</row>`;
    })
    .join('');
}

interface Extras {
  /** The names of the hidden sheets. */
  hidden?: string[];
  /** The XML of the parts that cells refer to. */
  shared?: { sharedStrings?: string; styles?: string };
}

/** An XLSX file. A sheet is given by its rows (`null` is an empty cell) or by their XML. */
export function workbook(
  sheets: Record<string, WorkbookRows | string>,
  { hidden = [], shared = {} }: Extras = {},
): Buffer {
  const parts: Record<string, string> = {};
  let [entries, links] = ['', ''];
  Object.entries(sheets).forEach(([name, rows], index) => {
    const [id, path] = [index + 1, `worksheets/sheet${index + 1}.xml`];
    const data = typeof rows === 'string' ? rows : rowsXml(rows);
    const state = hidden.includes(name) ? 'hidden' : 'visible';
    entries += `<sheet name="${name}" sheetId="${id}" state="${state}" r:id="rId${id}"/>`;
    links += `<Relationship Id="rId${id}" Type="${relationships}/worksheet" Target="${path}"/>`;
    parts[`xl/${path}`] = `<worksheet xmlns="${main}"><sheetData>${data}</sheetData></worksheet>`;
  });
  for (const [type, xml] of Object.entries(shared)) {
    links += `<Relationship Id="${type}" Type="${relationships}/${type}" Target="/xl/${type}.xml"/>`;
    parts[`xl/${type}.xml`] = xml;
  }
  parts['xl/workbook.xml'] =
    `<workbook xmlns="${main}" xmlns:r="${relationships}"><sheets>${entries}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] = `<Relationships>${links}</Relationships>`;
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)] as const);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
