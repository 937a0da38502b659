import pLimit from 'p-limit';
import sharp from 'sharp';

import { rateLimited, Refusal } from '../../basics/refusal';
import { second } from '../../basics/time';

export type PhotoSize = 'full' | 'thumb';

const maxPixels = 25_000_000;
const longestSide = { full: 2048, thumb: 400 };

// Decoding runs on Node's four worker threads. Two photos at a time, on one thread each, leave the
// other threads to files and DNS, and the main one to chat.
sharp.concurrency(1);
sharp.cache(false);
const decoding = pLimit(2);
const maxWaiting = 64;

/** Re-encodes a photo as upright JPEGs. Nothing but its pixels survives, so EXIF and GPS are gone. */
export function preparePhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!isJpegPngOrWebp(bytes)) throw new Refusal('IMAGE_UNREADABLE');
  if (decoding.pendingCount >= maxWaiting) throw rateLimited(5 * second);

  return decoding(async () => {
    try {
      const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
      if (width * height > maxPixels) throw new Refusal('TOO_LARGE', { limit: maxPixels });
      const full = await shrink(bytes, 'full');
      return { full, thumb: await shrink(full, 'thumb') };
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('IMAGE_UNREADABLE');
    }
  });
}

/** Checked first, so that no other decoder ever sees a stranger's bytes. */
function isJpegPngOrWebp(bytes: Buffer): boolean {
  return /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/.test(bytes.toString('hex', 0, 12));
}

function shrink(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  // Some phones write JPEGs that draw a warning and are whole all the same.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(longestSide[size], longestSide[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer();
}
