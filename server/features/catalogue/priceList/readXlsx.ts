import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/universal';

import { limits } from '#contract';

import { Refusal } from '../../../basics/refusal';
import { notAPriceList, tooLargeToOpen } from './refusals';
import { cleanText, filledCount, type Cell, type Sheet } from './sheet';

export function isZip(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    if (unpackedSize(bytes) > limits.priceListUnpackedBytes) throw tooLargeToOpen();
    const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheets.length > 1 ? sheet : undefined,
      rows: data
        .map((values, index) => ({ line: index + 1, cells: values.map(toCell) }))
        .filter((row) => filledCount(row) > 0),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : notAPriceList('UNREADABLE');
  }
}

/** Read from the archive's directory. The reader keeps no more of a part than is declared there. */
function unpackedSize(bytes: Uint8Array): number {
  let total = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      total += originalSize;
      return false;
    },
  });
  return total;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  return value === null ? '' : cleanText(String(value));
}
