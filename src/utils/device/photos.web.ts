import { chooseFiles } from './chooseFiles.web';
import { shrinkPhotos } from './shrinkPhotos';
import type { SourcePhoto } from './shrinkPhotos';
import type { PickPhotos } from './types';

export type { PhotoSource, PhotosResult } from './types';

export const pickPhotos: PickPhotos = async (source, limit) => {
  const files = await chooseFiles({
    accept: 'image/*',
    ...(source === 'camera' ? { capture: 'environment' } : { multiple: limit > 1 }),
  });
  return shrinkPhotos(files.slice(0, limit), readFile);
};

async function readFile(file: File): Promise<SourcePhoto> {
  // Decoding applies the EXIF orientation, and the canvas leaves the rest of the EXIF behind.
  const image = await createImageBitmap(file);
  return {
    size: image,
    async toJpeg({ width, height }, quality) {
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Error('The browser gave no canvas');
      // JPEG has no transparency, which would otherwise turn black.
      context.fillStyle = 'white';
      context.fillRect(0, 0, width, height);
      context.imageSmoothingQuality = 'high';
      context.drawImage(image, 0, 0, width, height);
      const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
      return { uri: URL.createObjectURL(blob), blob, bytes: blob.size };
    },
  };
}
