import type { Language } from '#contract';

const marks = { id: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } } as const;

/** Grouped, with up to two decimals unless told otherwise: `1.250,5` or `1,250.5`. */
export function formatNumber(value: number, language: Language, places = 2): string {
  const { group, decimal } = marks[language];
  const [whole = '', fraction = ''] = value.toFixed(places).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${grouped}${decimal}${decimals}` : grouped;
}

export function formatRupiah(amountIdr: number, language: Language): string {
  return `${amountIdr < 0 ? '−' : ''}Rp${formatNumber(Math.abs(amountIdr), language)}`;
}
