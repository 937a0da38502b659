import { numberMarks, readingsOf, type Language } from '#contract';

export { formatNumber, formatRupiah } from '#contract';

/** As text for a field, which reads it in one way only: `1125`, `1,5`, and `1,1250` for 1.125. */
export function formatTyped(value: number, language: Language): string {
  const text = formatUngrouped(value, language);
  return readingsOf(text).length > 0 ? `${text}0` : text;
}

export function formatUngrouped(value: number, language: Language): string {
  return String(value).replace('.', numberMarks[language].decimal);
}
