/** Search that forgives the usual ways to spell an Indonesian word. The server and the app share it. */
import { foldText } from './names';

/** In order. Most undo the difference between a loan word as it came and as it is said. */
const spellingRules: readonly [RegExp, string][] = [
  [/ph|v/g, 'f'], // asphalt, ventilasi
  [/sc?h|z|c(?=[eiy])/g, 's'], // shower, zak, cement
  [/ck|q|c(?=[klort]|$)/g, 'k'], // lock, closet, acrylic
  [/x/g, 'ks'], // triplex
  [/th/g, 't'], // thinner
  [/([^n])y/g, '$1i'], // gypsum
  [/([a-z])\1+/g, '$1'], // hollow, fitting
  [/^al[ou]m[iu]n/, 'alumin'], // alumunium, whose vowels wander
  [/^se(?=[kpt])/, 's'], // sekrup
  [/^para/, 'pra'], // paralon
  [/([bdfgkpt])e(?=[lr][aeiou])/g, '$1'], // keran, sakelar
  [/(k)s$|(n)[dt]$|(s)t$|(o)w$/, '$1$2$3$4'], // tripleks, plafond, list, hollow
];

/** The same for every usual spelling of a folded word. Stored, so a change needs a migration. */
function soundOf(word: string): string {
  return spellingRules.reduce((sound, [pattern, plain]) => sound.replace(pattern, plain), word);
}

function wordsIn(folded: string): string[] {
  return folded.match(/[a-z]+|\d+/g) ?? [];
}

const isLetters = (word: string): boolean => /^[a-z]+$/.test(word);

/** Joining a number to the word after it lets `40kg` find "40 kg" too. */
export function searchTextOf(...texts: (string | null | undefined)[]): string {
  return foldText(texts.join(' ')).replace(/(\d) (?=[a-z])/g, '$1');
}

/** What is kept of an entry to find it by. */
export interface SearchIndex {
  searchText: string;
  /** Its words between spaces, then their sounds, each after a `~`. */
  searchWords: string;
}

export function searchIndexOf(...texts: (string | null | undefined)[]): SearchIndex {
  const searchText = searchTextOf(...texts);
  const words = wordsIn(searchText);
  // "Stop kontak" is also written as one word.
  const pairs = words.slice(1).map((word, index) => `${words[index]}${word}`);
  const sounds = [...words, ...pairs.filter(isLetters)].map((word) => `~${soundOf(word)}`);
  return { searchText, searchWords: ` ${[...new Set([...words, ...sounds])].join(' ')} ` };
}

type Piece = [within: keyof SearchIndex, text: string];

/** Met by an entry that holds some piece of every group. */
export type SearchTest = Piece[][];

/** A shorter sound begins too many words (`kran` begins "crane"), so it counts only whole. */
const shortestBeginning = 5;

/**
 * An entry is found if it meets `found`: it holds every typed word in some spelling, in any order.
 * Its rank is the first of `ranks` that it meets, and after them all if it meets none.
 */
export function searchTestsOf(typed: string): { found: SearchTest; ranks: SearchTest[] } {
  const folded = foldText(typed);
  const parts = folded.split(' ').filter(Boolean);
  const words = wordsIn(folded);
  const inAnySpelling = (part: string): Piece[] => {
    if (!isLetters(part)) return [];
    const sound = soundOf(part);
    return [['searchWords', sound.length < shortestBeginning ? ` ~${sound} ` : ` ~${sound}`]];
  };
  return {
    found: parts.map((part) => [['searchText', part], ...inAnySpelling(part)]),
    // Whole words come before parts of words, so "keran" has "Kran" before "Kerangka".
    ranks: [
      words.map((word) => [['searchWords', ` ${word} `]]),
      words.map((word) => [['searchWords', ` ~${soundOf(word)} `]]),
      parts.map((part) => [['searchText', part]]),
    ],
  };
}

/** How well an entry meets a search, from 0 for the best. Undefined where it is not found. */
export function searchRankOf(
  index: SearchIndex,
  { found, ranks }: ReturnType<typeof searchTestsOf>,
): number | undefined {
  const meets = (test: SearchTest): boolean =>
    test.every((pieces) => pieces.some(([within, text]) => index[within].includes(text)));
  return meets(found) ? [...ranks, found].findIndex(meets) : undefined;
}
