/** A category exists while a material names it. Its row holds only what the operator has added. */
import { suits, type Category, type CheckedOf, type Page } from '#contract';

import { notFound } from '../../basics/refusal';
import type { Database } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import { changeCatalogue } from './entries';
import { checkTradeIds } from './tradeOrder';

const undescribed: Omit<Category, 'name'> = { nameEn: null, drawing: 'box', tradeIds: [] };

/** Those of the active materials. */
async function readCategories(db: Database): Promise<Category[]> {
  const inUse = db
    .selectFrom('materials')
    .select('category')
    .distinct()
    .where('category', 'is not', null)
    .where('active', '=', true)
    .$narrowType<{ category: string }>();
  const rows = await db
    .selectFrom(inUse.as('inUse'))
    .leftJoin('categories', 'categories.name', 'inUse.category')
    .select(['category as name', 'nameEn', 'drawing', 'tradeIds'])
    .orderBy('category')
    .execute();
  return rows.map(({ drawing, tradeIds, ...names }) => ({
    ...names,
    drawing: drawing ?? undescribed.drawing,
    tradeIds: tradeIds ?? undescribed.tradeIds,
  }));
}

export async function listCategoryDetails(db: Database): Promise<Page<Category>> {
  return { items: await readCategories(db), nextCursor: null };
}

export async function listCategories(db: Database): Promise<Page<string>> {
  return { items: (await readCategories(db)).map(({ name }) => name), nextCursor: null };
}

export async function categoriesSuiting(db: Database, tradeIds: string[]): Promise<string[]> {
  const categories = await readCategories(db);
  return categories.filter((category) => suits(category, tradeIds)).map(({ name }) => name);
}

export function updateCategory(
  services: Services,
  { user, body }: Call<'updateCategory'>,
): Promise<Category> {
  return changeCatalogue(services, user, async ({ db }) => {
    await checkNames(db, body);
    const previous = await db
      .selectFrom('categories')
      .selectAll()
      .where('name', '=', body.name)
      .executeTakeFirst();
    const category = { ...undescribed, ...previous, ...body };
    const row = { ...category, tradeIds: JSON.stringify(category.tradeIds) };
    await db
      .insertInto('categories')
      .values(row)
      .onConflict((conflict) => conflict.column('name').doUpdateSet(row))
      .execute();
    return category;
  });
}

async function checkNames(
  db: Database,
  { name, tradeIds = [] }: CheckedOf<'updateCategory', 'body'>,
): Promise<void> {
  await db
    .selectFrom('materials')
    .select('id')
    .where('category', '=', name)
    .limit(1)
    .executeTakeFirstOrThrow(notFound);
  await checkTradeIds(db, tradeIds, 'tradeIds');
}
