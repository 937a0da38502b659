import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import { foldText } from '#contract';

import { contains } from '../../database';

/** Joining a number to the word after it lets `40kg` find "40 kg" too. */
export function searchTextOf(...texts: (string | null)[]): string {
  return foldText(texts.join(' ')).replace(/(\d) (?=[a-z])/g, '$1');
}

/** The entry holds every typed word, in any order. */
export function matchesSearch(typed = ''): Expression<SqlBool> {
  const words = foldText(typed).split(' ').filter(Boolean);
  return expressionBuilder().and(words.map((word) => contains('searchText', word)));
}
