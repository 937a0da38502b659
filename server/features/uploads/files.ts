import pLimit from 'p-limit';

import { Refusal } from '../../basics/refusal';
import type { Services } from '../../services';
import type { PhotoSize } from './images';

export const photoSizes = ['full', 'thumb'] as const satisfies PhotoSize[];

// A photo's size is not known until it is in memory, so a burst of requests must not read all at once.
const reading = pLimit(16);

export function photoKey(uploadId: string, size: PhotoSize): string {
  return `${uploadId.slice(0, 2)}/${uploadId}-${size}.jpg`;
}

export function writeFiles(
  services: Services,
  uploadId: string,
  photo: Record<PhotoSize, Buffer>,
): Promise<void> {
  return reachStore(services, async () => {
    for (const size of photoSizes)
      await services.photoStore.put(photoKey(uploadId, size), photo[size]);
  });
}

export function readFile(
  services: Services,
  uploadId: string,
  size: PhotoSize,
): Promise<Buffer | undefined> {
  return reachStore(services, () =>
    reading(() => services.photoStore.get(photoKey(uploadId, size))),
  );
}

/** The row goes last, so housekeeping finishes whatever a failure here leaves. */
export async function removeUpload({ db, photoStore }: Services, uploadId: string): Promise<void> {
  await Promise.all(photoSizes.map((size) => photoStore.delete(photoKey(uploadId, size))));
  await db.deleteFrom('uploads').where('id', '=', uploadId).execute();
}

async function reachStore<Result>({ log }: Services, use: () => Promise<Result>): Promise<Result> {
  try {
    return await use();
  } catch (err) {
    log.error({ err }, 'The photo store failed');
    throw new Refusal('STORAGE_UNAVAILABLE');
  }
}
