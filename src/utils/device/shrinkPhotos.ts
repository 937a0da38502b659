import { fitArea, limits, type Size } from '#contract';
import type { LocalFile, PhotosResult } from './types';

/** A picked image, as each platform can read it. */
export interface SourcePhoto {
  /** As it looks when upright. */
  size: Size;
  toJpeg(size: Size, quality: number): Promise<{ bytes: number } & Pick<LocalFile, 'uri' | 'blob'>>;
}

/** What every picked photo has become. */
export const jpegFile = { name: 'photo.jpg', type: 'image/jpeg' } as const;

// The first is enough to read a transfer receipt or see a hairline crack, and nearly every photo
// fits at once. Gravel and foliage can need the later steps.
const attempts = [
  { pixels: 1600 * 1600, quality: 0.8 },
  { pixels: 1280 * 960, quality: 0.7 },
  { pixels: 800 * 600, quality: 0.6 },
];

/** What a picker says about a file. */
interface Labelled {
  name?: string;
  type?: string;
}

/** Works on one photo at a time, because a cheap phone has no memory for six. */
export async function shrinkPhotos<Picked extends Labelled>(
  picked: Picked[],
  read: (item: Picked) => Promise<SourcePhoto>,
): Promise<PhotosResult> {
  if (picked.length === 0) return { status: 'cancelled' };
  const photos: LocalFile[] = [];
  for (const item of picked) {
    try {
      const photo = await shrink(await read(item));
      if (!photo) return { status: 'tooLarge' };
      photos.push(photo);
    } catch {
      return whyUnreadable(item);
    }
  }
  return { status: 'picked', photos };
}

/** Asked only after a failure, since phones and Safari do read HEIC. */
function whyUnreadable({ name = '', type = '' }: Labelled): PhotosResult {
  const is = (format: RegExp): boolean => format.test(name) || format.test(type);
  if (is(/[./]pdf$/i)) return { status: 'pdf', name };
  if (is(/[./]hei[cf]$/i)) return { status: 'heic', name };
  return { status: 'unreadable' };
}

async function shrink(source: SourcePhoto): Promise<LocalFile | null> {
  for (const { pixels, quality } of attempts) {
    const { bytes, ...file } = await source.toJpeg(fitArea(source.size, pixels), quality);
    if (bytes < limits.photoBytes) return { ...file, ...jpegFile };
  }
  return null;
}
