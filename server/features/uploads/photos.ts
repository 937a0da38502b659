import { randomUUID } from 'node:crypto';

import pLimit from 'p-limit';

import { notFound } from '../../basics/refusal';
import { hour } from '../../basics/time';
import type { Services } from '../../services';
import type { Caller, Handlers } from '../../services/handlers';
import { transactAs } from '../../services/transactAs';
import { unusedLifetime } from './attachments';
import { checkDailyBytes, checkDailyCount } from './dailyLimit';
import { readFile, removeUpload, writeFiles } from './files';
import { preparePhoto } from './images';
import { photoLink, secondsLeft } from './links';

// A burst of uploads would otherwise take every database connection, and chat would queue behind it.
const reserving = pLimit(2);

export function uploadHandlers(services: Services): Handlers<'uploadPhoto' | 'getPhoto'> {
  return {
    uploadPhoto: async ({ user, file }) => ({
      url: await storePhoto(services, user, file.bytes),
    }),

    async getPhoto({ params: { id }, query }) {
      const maxAgeSeconds = secondsLeft(services, id, query);
      if (maxAgeSeconds <= 0) throw notFound();
      await services.db
        .selectFrom('uploads')
        .select('id')
        .where('id', '=', id)
        .where('status', '=', 'stored')
        .executeTakeFirstOrThrow(notFound);

      const bytes = await readFile(services, id, query.size);
      if (!bytes) throw notFound();
      return { bytes, maxAgeSeconds };
    },
  };
}

/** Checks, cleans and stores a photo, and gives its link. */
export async function storePhoto(services: Services, user: Caller, bytes: Buffer): Promise<string> {
  const id = await reserving(reserveUpload, services, user);
  try {
    const photo = await preparePhoto(bytes);
    await writeFiles(services, id, photo);
    await transactAs(services, user, async (tx) => {
      // Uploads that began together all passed the first check.
      await checkDailyBytes(tx, user.id);
      await tx.db
        .updateTable('uploads')
        .set((eb) => ({
          status: 'stored',
          bytes: photo.full.length + photo.thumb.length,
          sweepAt: eb('createdAt', '+', unusedLifetime),
        }))
        .where('id', '=', id)
        .where('status', '=', 'writing')
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
    });
  } catch (error) {
    // The row opens nothing and cannot be attached. If the store is down, housekeeping removes it.
    await removeUpload(services, id).catch(() => undefined);
    throw error;
  }
  return photoLink(services, id);
}

function reserveUpload(services: Services, user: Caller): Promise<string> {
  return transactAs(services, user, async (tx, { id: userId }) => {
    await checkDailyCount(tx, userId);
    await checkDailyBytes(tx, userId);

    const id = randomUUID();
    await tx.db
      .insertInto('uploads')
      .values({ id, userId, status: 'writing', createdAt: tx.now, sweepAt: tx.now + hour })
      .execute();
    return id;
  });
}
