/** What materials have that the other kinds of entry do not: filters, norm links and photos. */
import { expressionBuilder, type Insertable } from 'kysely';

import { searchIndexOf, type Material, type Page } from '#contract';

import type { Tables } from '../../database';
import type { Services } from '../../services';
import type { Call } from '../../services/handlers';
import type { Tx } from '../../services/transact';
import { attachUploads, detachUploads, photoLink, uploadIdOf } from '../uploads';
import { categoriesSuiting } from './categories';
import { listEntries, type Kind } from './entries';
import { englishKey, materialKey } from './keys';
import { byShownName, ownFields } from './kinds';
import { inAnySpelling } from './search';

export function materialRow({
  normLink,
  photoUrl,
  ...material
}: Material): Insertable<Tables['materials']> {
  return {
    ...material,
    normMaterial: normLink?.normMaterial ?? null,
    unitHolds: normLink?.unitHolds ?? null,
    photoId: photoIdOf(photoUrl),
    key: materialKey(material),
    keyEn: englishKey(material),
    ...searchIndexOf(material.name, material.nameEn, material.unit),
  };
}

function photoIdOf(photoUrl: string | null): string | null {
  return photoUrl && (uploadIdOf(photoUrl) ?? '');
}

export function materialsWith(services: Services): Kind<'materials', Material> {
  return {
    table: 'materials',
    defaults: { nameEn: null, category: null, normLink: null, photoUrl: null },
    order: byShownName,
    search: inAnySpelling,
    toRow: materialRow,
    toEntry({ normMaterial, unitHolds, photoId, ...row }) {
      const { formerKeys: _formerKeys, searchWords: _searchWords, ...fields } = ownFields(row);
      return {
        ...fields,
        normLink: normMaterial && unitHolds ? { normMaterial, unitHolds } : null,
        photoUrl: photoId && photoLink(services, photoId),
      };
    },
    async beforeSave(tx, material, previous, user) {
      if (previous && materialKey(previous) !== materialKey(material)) {
        await rememberKey(tx, previous);
      }
      if (photoIdOf(material.photoUrl) !== photoIdOf(previous?.photoUrl ?? null)) {
        await replacePhoto(tx, material, user.id);
      }
      const { normLink } = material;
      if (!normLink) return;
      // It takes its norm material over from the previous default.
      await tx.db
        .updateTable('materials')
        .set({ normMaterial: null, unitHolds: null })
        .where('normMaterial', '=', normLink.normMaterial)
        .execute();
    },
  };
}

async function rememberKey({ db }: Tx, material: Material): Promise<void> {
  const { formerKeys } = await db
    .selectFrom('materials')
    .select('formerKeys')
    .where('id', '=', material.id)
    .executeTakeFirstOrThrow();
  const keys = new Set(formerKeys).add(materialKey(material));
  await db
    .updateTable('materials')
    .set({ formerKeys: JSON.stringify([...keys]) })
    .where('id', '=', material.id)
    .execute();
}

async function replacePhoto(tx: Tx, { id, photoUrl }: Material, userId: string): Promise<void> {
  // A client may choose a material's id, which must not let go of an order's photos.
  const recordId = `material:${id}`;
  await detachUploads(tx, [recordId]);
  await attachUploads(tx, { userId, recordId, urls: photoUrl ? [photoUrl] : [] });
}

export async function listMaterials(
  services: Services,
  call: Call<'listMaterials'>,
): Promise<Page<Material>> {
  const { category, suits, linked, ids } = call.query;
  const suited = suits ? await categoriesSuiting(services.db, suits) : [];
  const eb = expressionBuilder<Tables, 'materials'>();
  return listEntries(services, materialsWith(services), call, [
    ...(category === undefined ? [] : [eb('category', '=', category)]),
    ...(suited.length > 0 ? [eb('category', 'in', suited)] : []),
    ...(linked ? [eb('normMaterial', 'is not', null)] : []),
    ...(ids ? [eb('id', 'in', ids)] : []),
  ]);
}
