import { nameKey } from './names';
import { formatNumber } from './numbers';
import type { Language } from './schemas/accounts';

/** The English for one and for several, then the ways that shops write the unit. */
const commonUnits: [one: string, several: string, ...indonesian: string[]][] = [
  ['bag', 'bags', 'sak', 'zak', 'kantong'],
  ['sack', 'sacks', 'karung'],
  ['length', 'lengths', 'batang', 'btg', 'lonjor'],
  ['sheet', 'sheets', 'lembar', 'lbr'],
  ['can', 'cans', 'kaleng', 'klg'],
  ['box', 'boxes', 'dus', 'dos', 'doos', 'kotak', 'boks'],
  ['pc', 'pcs', 'buah', 'bh', 'biji', 'bj', 'keping'],
  // A "galon" of paint is a tub of about 5 kg, and no measure.
  ['tub', 'tubs', 'galon', 'gln'],
  ['pail', 'pails', 'pail', 'ember'],
  ['roll', 'rolls', 'rol', 'roll', 'gulung'],
  ['pack', 'packs', 'pak', 'bungkus', 'bks'],
  ['bundle', 'bundles', 'ikat'],
  ['bottle', 'bottles', 'botol', 'btl'],
  ['cylinder', 'cylinders', 'tabung'],
  ['pair', 'pairs', 'pasang', 'psg'],
  ['dozen', 'dozen', 'lusin'],
  ['set', 'sets', 'set', 'stel'],
  ['unit', 'units', 'unit'],
  ['package', 'packages', 'paket'],
  ['point', 'points', 'titik'],
  ['load', 'loads', 'rit'],
  ['truckload', 'truckloads', 'truk'],
  ['litre', 'litres', 'liter', 'ltr'],
  ['m', 'm', 'meter', 'mtr'],
  ['m³', 'm³', 'kubik'],
  ['hour', 'hours', 'jam'],
  ['day', 'days', 'hari'],
];

const english = new Map(
  commonUnits.flatMap(([one, several, ...spellings]) =>
    spellings.map((spelling) => [spelling, { one, several }] as const),
  ),
);

/** A material's unit is free text. A common one has an English name, and any other stays as typed. */
export function unitInLanguage(unit: string, language: Language, quantity = 1): string {
  const names = language === 'en' && english.get(nameKey(unit).replace(/\.$/, ''));
  if (!names) return unit;
  return quantity === 1 ? names.one : names.several;
}

/** `3 sak`, or `3 bags`. */
export function formatAmount(quantity: number, unit: string, language: Language): string {
  return `${formatNumber(quantity, language)} ${unitInLanguage(unit, language, quantity)}`;
}
