import { readingsOf, type Language } from '#contract';

const marks = { id: { group: '.', decimal: ',' }, en: { group: ',', decimal: '.' } } as const;

/** Grouped, with up to two decimals unless told otherwise: `1.250,5` or `1,250.5`. */
export function formatNumber(value: number, language: Language, places = 2): string {
  const { group, decimal } = marks[language];
  const [whole = '', fraction = ''] = value.toFixed(places).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, group);
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${grouped}${decimal}${decimals}` : grouped;
}

/** As text for a field, which reads it in one way only: `1125`, `1,5`, and `1,1250` for 1.125. */
export function formatTyped(value: number, language: Language): string {
  const text = formatUngrouped(value, language);
  return readingsOf(text).length > 0 ? `${text}0` : text;
}

export function formatUngrouped(value: number, language: Language): string {
  return String(value).replace('.', marks[language].decimal);
}

export function formatRupiah(amountIdr: number, language: Language): string {
  return `${amountIdr < 0 ? '−' : ''}Rp${formatNumber(Math.abs(amountIdr), language)}`;
}
