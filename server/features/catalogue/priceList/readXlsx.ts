import { posix } from 'node:path';

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { unzipSync } from 'fflate';

import { limits } from '#contract';

import { Refusal } from '../../../basics/refusal';
import { notAPriceList, tooLargeToOpen } from './refusals';
import type { Sheet } from './sheet';
import { readDateStyles, readSharedStrings, readWorksheet } from './xlsxCells';
import { elementsOf } from './xml';

export function isZip(bytes: Uint8Array): boolean {
  return Buffer.from('PK\x03\x04').equals(bytes.subarray(0, 4));
}

export function readXlsx(bytes: Uint8Array): Sheet[] {
  return orUnreadable(() => {
    if (unpackedSize(bytes) > limits.priceListUnpackedBytes) throw tooLargeToOpen();
    const links = elementsOf(
      partAt(bytes, '_rels/workbook.xml.rels'),
      'Relationships',
      'Relationship',
    );
    const partOfType = (type: string): string => {
      const target = links.find((link) => link.Type?.endsWith(`/${type}`))?.Target;
      return target ? partAt(bytes, target) : '<none/>';
    };
    const shared = {
      strings: readSharedStrings(partOfType('sharedStrings')),
      isDateStyle: readDateStyles(partOfType('styles')),
    };

    return elementsOf(partAt(bytes, 'workbook.xml'), 'sheets', 'sheet').map(
      ({ name = '', id, state = 'visible' }) => {
        const target = links.find((link) => link.Id === id)?.Target ?? '';
        return {
          name,
          isHidden: state !== 'visible',
          readRows: (maxRows) =>
            orUnreadable(() => readWorksheet(partAt(bytes, target), shared, maxRows)),
        };
      },
    );
  });
}

function orUnreadable<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    throw error instanceof Refusal ? error : notAPriceList('UNREADABLE');
  }
}

/** `target` is relative to the workbook's folder, unless it starts with a slash. */
function partAt(bytes: Uint8Array, target: string): string {
  const path = posix.resolve('/xl', target).slice(1);
  const part = unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  if (!part) throw notAPriceList('UNREADABLE');
  return legacyHookDecode(part, 'utf-8');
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
