import { readPages, type Database, type Row } from '../../../database';
import type { ListedMaterial } from './rows';

export type KnownMaterial = Pick<Row<'materials'>, 'id' | 'key' | 'name' | 'unit' | 'priceIdr'>;

const pageSize = 1_000;

/**
 * Pairs rows with the materials that they price, each material once. A row finds one by its name,
 * else by a name that it had before, else by the name's own column if no other row shares that.
 */
export async function matchMaterials(
  db: Database,
  listed: ListedMaterial[],
): Promise<Map<ListedMaterial, KnownMaterial>> {
  const [byKey, byFormerKey] = [new Map<string, KnownMaterial>(), new Map<string, KnownMaterial>()];
  const all = db
    .selectFrom('materials')
    .select(['id', 'key', 'name', 'unit', 'priceIdr', 'formerKeys']);
  for await (const page of readPages(all, { key: 'text' }, pageSize)) {
    for (const material of page) {
      byKey.set(material.key, material);
      for (const key of material.formerKeys ?? []) byFormerKey.set(key, material);
    }
  }
  const sharers = new Map<string, number>();
  for (const { bareKey } of listed) sharers.set(bareKey, (sharers.get(bareKey) ?? 0) + 1);

  const ways: ((row: ListedMaterial) => KnownMaterial | undefined)[] = [
    ({ key }) => byKey.get(key),
    ({ key }) => byFormerKey.get(key),
    ({ bareKey }) =>
      sharers.get(bareKey) === 1 ? (byKey.get(bareKey) ?? byFormerKey.get(bareKey)) : undefined,
  ];
  const matches = new Map<ListedMaterial, KnownMaterial>();
  const matched = new Set<KnownMaterial>();
  for (const find of ways) {
    for (const row of listed) {
      const material = matches.has(row) ? undefined : find(row);
      if (!material || matched.has(material)) continue;
      matches.set(row, material);
      matched.add(material);
    }
  }
  return matches;
}
