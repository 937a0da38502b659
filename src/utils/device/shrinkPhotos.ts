import { limits } from '#contract';
import type { LocalFile, PhotosResult } from './types';

export interface Size {
  width: number;
  height: number;
}

/** A picked image, as each platform can read it. */
export interface SourcePhoto {
  /** As it looks when upright. */
  size: Size;
  toJpeg(size: Size, quality: number): Promise<{ bytes: number } & Pick<LocalFile, 'uri' | 'blob'>>;
}

/** What every picked photo has become. */
export const jpegFile = { name: 'photo.jpg', type: 'image/jpeg' } as const;

/** Enough to read a transfer receipt or see a hairline crack. */
export const largestSide = 1600;

// Nearly every photo fits at once. Gravel and foliage can need the later steps.
const attempts = [
  { longestSide: largestSide, quality: 0.8 },
  { longestSide: 1280, quality: 0.7 },
  { longestSide: 800, quality: 0.6 },
];

/** Works on one photo at a time, because a cheap phone has no memory for six. */
export async function shrinkPhotos<Picked>(
  picked: Picked[],
  read: (item: Picked) => Promise<SourcePhoto>,
): Promise<PhotosResult> {
  if (picked.length === 0) return { status: 'cancelled' };
  const photos: LocalFile[] = [];
  try {
    for (const item of picked) {
      const photo = await shrink(await read(item));
      if (!photo) return { status: 'tooLarge' };
      photos.push(photo);
    }
  } catch {
    return { status: 'unreadable' };
  }
  return { status: 'picked', photos };
}

async function shrink(source: SourcePhoto): Promise<LocalFile | null> {
  for (const { longestSide, quality } of attempts) {
    const { bytes, ...file } = await source.toJpeg(fitWithin(source.size, longestSide), quality);
    if (bytes < limits.photoBytes) return { ...file, ...jpegFile };
  }
  return null;
}

function fitWithin({ width, height }: Size, longestSide: number): Size {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  const scaled = (side: number): number => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
