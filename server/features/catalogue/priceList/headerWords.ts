import { foldText, type ColumnRole, type SheetLayout } from '#contract';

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

function wordsOf(header: string): string {
  if (header.length > longestHeader) return '';
  const spaced = header.replace(/([a-z])([A-Z])/g, '$1 $2').replaceAll('_', ' ');
  // Forms are often headed "U R A I A N".
  return foldText(/^(\S )+\S$/.test(header) ? header.replaceAll(' ', '') : spaced);
}

/** What a header says its column is. A weak word counts only where no column has a strong one. */
export function meaningOfHeader(header: string): { role?: ColumnRole; isWeak?: true } {
  const text = wordsOf(header);
  return vocabulary.find(({ words }) => words.test(text)) ?? {};
}

const sideColumns = {
  detail: anyOf(
    'jenis tipe type ukuran size dimensi tebal diameter spesifikasi spek spec specification merk merek brand warna colour color varian variant',
  ),
  category: anyOf('kategori category kelompok golongan group grup'),
  count: anyOf('kode kd code no nomor number id sku stok stock jumlah qty berat tahun year'),
  note: anyOf('ket keterangan catatan note notes'),
};

/** What a column is that holds no name, unit or price. "Kode kategori" is only a number. */
export function sideMeaningOf(header: string): keyof typeof sideColumns | undefined {
  const text = wordsOf(header);
  const kinds = ['count', 'category', 'detail', 'note'] as const;
  return kinds.find((kind) => sideColumns[kind].test(text));
}

const scaleWords = [
  { scale: 1_000_000, words: /(?<!per )\b(juta(an)?|jt|millions?)\b/ },
  {
    scale: 1_000,
    words:
      /(?<!per )\b(ribu(an)?|rb|thousands?)\b|\bx ?(rp\.? ?)?1[.,]?000\b|(rp|idr|\()[ .']*000\b/,
  },
] as const;

/** "Harga (ribu Rp)", or a title such as "dalam ribuan rupiah". "Per 1000 buah" is a unit. */
export function priceScaleOf(header: string, titles: string[]): SheetLayout['priceScale'] {
  const notes = titles.flatMap((title) => /\b(dalam|in) \S+/.exec(foldText(title))?.[0] ?? []);
  const text = [wordsOf(header), ...notes].join(' ');
  return scaleWords.find(({ words }) => words.test(text))?.scale ?? 1;
}
