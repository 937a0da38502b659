import { foldText, type ColumnRole } from '#contract';

function anyOf(words: string): RegExp {
  return new RegExp(`\\b(${words.replaceAll(' ', '|')})\\b`);
}

/** The first match decides, so "Harga satuan" is a price and "Kode barang" is nothing. */
const vocabulary: { words: RegExp; role?: ColumnRole; isWeak?: true }[] = [
  {
    words: anyOf('harga hrg price prices tarif biaya cost rate hpp het rp idr'),
    role: 'priceColumn',
  },
  { words: anyOf('kode kd code no nomor number id sku kategori category kelompok group') },
  {
    words: anyOf('supplier pemasok vendor toko merk merek brand stok stock jumlah qty berat foto'),
  },
  { words: anyOf('satuan sat stn unit units uom'), role: 'unitColumn' },
  { words: anyOf('kemasan'), role: 'unitColumn', isWeak: true },
  { words: anyOf('nama name'), role: 'nameColumn' },
  {
    words: anyOf(
      'barang bahan material materials item items produk product komponen uraian deskripsi description',
    ),
    role: 'nameColumn',
    isWeak: true,
  },
];

const longestHeader = 80;

/** What a header says its column is. A weak word counts only where no column has a strong one. */
export function meaningOfHeader(header: string): { role?: ColumnRole; isWeak?: true } {
  if (header.length > longestHeader) return {};
  const spaced = header.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  // Forms are often headed "U R A I A N".
  const text = foldText(/^(\S )+\S$/.test(header) ? header.replaceAll(' ', '') : spaced);
  return vocabulary.find(({ words }) => words.test(text)) ?? {};
}
