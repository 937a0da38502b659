/** The ways to narrow the materials that the other kinds of entry do not have. */
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';

import type { CheckedOf, Page } from '#contract';

import type { Database, Tables } from '../../database';

export function materialFilters({
  category,
  linked,
  ids,
}: CheckedOf<'listMaterials', 'query'>): Expression<SqlBool>[] {
  const eb = expressionBuilder<Tables, 'materials'>();
  return [
    ...(category === undefined ? [] : [eb('category', '=', category)]),
    ...(linked ? [eb('normMaterial', 'is not', null)] : []),
    ...(ids ? [eb('id', 'in', ids)] : []),
  ];
}

export async function listCategories(db: Database): Promise<Page<string>> {
  const rows = await db
    .selectFrom('materials')
    .select('category')
    .distinct()
    .where('category', 'is not', null)
    .where('active', '=', true)
    .orderBy('category')
    .$narrowType<{ category: string }>()
    .execute();
  return { items: rows.map((row) => row.category), nextCursor: null };
}
