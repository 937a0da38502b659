/** The fold as this version has it. It stays as it is, whatever becomes of the live one. */
const strays = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const glue = /[\u115F\u1160\u180E\u2800\u3164\uFFA0\u200C]|\u200D|[\uFE00-\uFE0F]/g;

export function fold(text: string): string {
  return text
    .replace(strays, '')
    .replace(glue, '')
    .replace(/(\d)(?=[¼-¾⅐-⅞])/g, '$1 ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .replace(/×/g, 'x')
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-―−]/g, '-')
    .replace(/[“”]|′′/g, '"')
    .replace(/[‘’′]/g, "'")
    .replace(/\s+/g, ' ')
    .replace(/(\d) ?x ?(?=\d)/g, '$1x')
    .trim();
}

export function keyOf(...parts: string[]): string {
  return parts
    .map((part) => fold(part).replace(/ /g, ''))
    .join(' ')
    .slice(0, 400);
}

export function searchTextOf(...texts: (string | null | undefined)[]): string {
  return fold(texts.join(' ')).replace(/(\d) (?=[a-z])/g, '$1');
}

const spellingRules: readonly [RegExp, string][] = [
  [/ph|v/g, 'f'],
  [/sc?h|z|c(?=[eiy])/g, 's'],
  [/ck|q|c(?=[klort]|$)/g, 'k'],
  [/x/g, 'ks'],
  [/th/g, 't'],
  [/([^n])y/g, '$1i'],
  [/([a-z])\1+/g, '$1'],
  [/^al[ou]m[iu]n/, 'alumin'],
  [/^se(?=[kpt])/, 's'],
  [/^para/, 'pra'],
  [/([bdfgkpt])e(?=[lr][aeiou])/g, '$1'],
  [/(k)s$|(n)[dt]$|(s)t$|(o)w$/, '$1$2$3$4'],
];

export function searchWordsOf(searchText: string): string {
  const words: string[] = searchText.match(/[a-z]+|\d+/g) ?? [];
  const pairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const sounds = [...words, ...pairs.filter((pair) => /^[a-z]+$/.test(pair))].map((word) =>
    spellingRules.reduce((sound, [pattern, plain]) => sound.replace(pattern, plain), word),
  );
  return ` ${[...new Set([...words, ...sounds.map((sound) => `~${sound}`)])].join(' ')} `;
}

export function wordsOf(name: string): string[] {
  const plain = fold(name)
    .normalize('NFD')
    .replace(/[\p{M}'’`]/gu, '');
  return plain.match(/[\p{L}\p{N}]+/gu) ?? [];
}
