import { expressionBuilder, sql, type Expression, type SqlBool } from 'kysely';

import { foldText, searchTestsOf, type SearchTest } from '#contract';

import { contains } from '../../database';

/** The entry holds every typed word, in any order. */
export function matchesSearch(typed = ''): Expression<SqlBool> {
  const words = foldText(typed).split(' ').filter(Boolean);
  return meets(words.map((word) => [['searchText', word]]));
}

export interface RankedSearch {
  matches: Expression<SqlBool>;
  /** Lower is better. */
  rank: Expression<number>;
}

/** For a table that keeps the whole search index: any usual spelling finds an entry. */
export function inAnySpelling(typed: string): RankedSearch {
  const { found, ranks } = searchTestsOf(typed);
  const cases = ranks.map((test, rank) => sql`when ${meets(test)} then ${sql.lit(rank)}`);
  return {
    matches: meets(found),
    rank: sql<number>`case ${sql.join(cases, sql` `)} else ${sql.lit(ranks.length)} end`,
  };
}

function meets(test: SearchTest): Expression<SqlBool> {
  const eb = expressionBuilder();
  return eb.and(test.map((pieces) => eb.or(pieces.map((piece) => contains(...piece)))));
}
