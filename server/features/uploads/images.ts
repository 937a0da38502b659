import pLimit from 'p-limit';
import sharp from 'sharp';

import { fitArea, limits, type Size } from '#contract';

import { rateLimited, Refusal } from '../../basics/refusal';
import { second } from '../../basics/time';

export type PhotoSize = 'full' | 'thumb';

const maxPixels = 25_000_000;
const area = { full: 2048 * 2048, thumb: 400 * 300 };

// A PNG or WebP can be several times heavier as a JPEG. A page of small print may take the floor.
const maxGrowth = 1.5;
const alwaysAllowedBytes = 500_000;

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
      const { autoOrient: size } = await sharp(bytes, { limitInputPixels: false }).metadata();
      if (size.width * size.height > maxPixels)
        throw new Refusal('TOO_LARGE', { limit: maxPixels });
      const grown = Math.max(alwaysAllowedBytes, bytes.length * maxGrowth);
      const allowedBytes = Math.min(grown, limits.photoBytes);
      const full = await toJpegWithin(bytes, fitArea(size, area.full), allowedBytes);
      return { full, thumb: await toJpeg(full, fitArea(size, area.thumb)) };
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal('IMAGE_UNREADABLE');
    }
  });
}

/** Checked first, so that no other decoder ever sees a stranger's bytes. */
function isJpegPngOrWebp(bytes: Buffer): boolean {
  return /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/.test(bytes.toString('hex', 0, 12));
}

async function toJpegWithin(bytes: Buffer, size: Size, allowedBytes: number): Promise<Buffer> {
  const jpeg = await toJpeg(bytes, size);
  if (jpeg.length < allowedBytes) return jpeg;
  // Weight follows area. Aiming a little lower nearly always saves a third round.
  const pixels = size.width * size.height * (allowedBytes / jpeg.length) * 0.9;
  return toJpegWithin(jpeg, fitArea(size, pixels), allowedBytes);
}

function toJpeg(bytes: Buffer, size: Size): Promise<Buffer> {
  // It takes a second pass over the whole picture, which for a full photo more than doubles the
  // memory to save a few bytes in a hundred.
  const optimiseCoding = size.width * size.height <= area.thumb;
  // Some phones write JPEGs that draw a warning and are whole all the same.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, optimiseCoding })
    .toBuffer();
}
