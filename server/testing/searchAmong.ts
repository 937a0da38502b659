import { searchIndexOf, searchRankOf, searchTestsOf } from '#contract';

/** The names that the typed words find, best first, by the rules that the server's queries follow. */
export function searchAmong(names: string[], typed: string, ...alsoIndexed: string[]): string[] {
  const tests = searchTestsOf(typed);
  return names
    .flatMap((name) => {
      const rank = searchRankOf(searchIndexOf(name, ...alsoIndexed), tests);
      return rank === undefined ? [] : [{ name, rank }];
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ name }) => name);
}
