import sharp from 'sharp';
import { images } from '../../../e2e/native/support/images';
import { phone } from '../../../e2e/native/support/phone';
import { readFile } from '../../../e2e/native/support/standIns/disk';
import { pickPhotos } from './photos';
import { shrinkPhotos } from './shrinkPhotos';

async function pickFromLibrary(limit: number) {
  const result = await pickPhotos('library', limit);
  if (result.status !== 'picked') throw new Error(`Picking ended as ${result.status}`);
  return Promise.all(result.photos.map(({ uri }) => sharp(readFile(uri)).metadata()));
}

test.each([
  ['a 12-megapixel photo', images.twelveMegapixels, 4 / 3],
  ['a PNG screenshot', images.pngScreenshot, 1080 / 2400],
  ['a sideways photo', images.sideways, 200 / 400],
])('%s ends as an upright JPEG below 1 MB', async (_name, makeImage, aspectRatio) => {
  phone.photos.choose(await makeImage());
  const [photo] = await pickFromLibrary(1);
  expect(photo?.format).toBe('jpeg');
  expect(photo?.size).toBeLessThan(1_000_000);
  expect(photo && photo.autoOrient.width / photo.autoOrient.height).toBeCloseTo(aspectRatio);
});

test('a long receipt stays wide enough to read', async () => {
  phone.photos.choose(await images.longReceipt());
  expect(await pickFromLibrary(1)).toMatchObject([{ width: 678, height: 3771 }]);
});

test('a small photo is not enlarged', async () => {
  phone.photos.choose(await images.small());
  expect(await pickFromLibrary(1)).toMatchObject([{ width: 320, height: 240 }]);
});

test('no more photos come back than were asked for', async () => {
  const photo = await images.small();
  phone.photos.choose(photo, photo, photo);
  expect(await pickFromLibrary(2)).toHaveLength(2);
});

test('the camera gives its photo', async () => {
  phone.photos.choose(await images.small());
  expect(await pickPhotos('camera', 6)).toMatchObject({ photos: [{ type: 'image/jpeg' }] });
});

test.each(['denied', 'absent'] as const)(
  'with the camera %s, the library works',
  async (camera) => {
    phone.photos.camera = camera;
    phone.photos.choose(await images.small());
    expect(await pickPhotos('camera', 1)).toEqual({ status: 'cameraUnavailable' });
    expect(await pickFromLibrary(1)).toHaveLength(1);
  },
);

test.each(['camera', 'library'] as const)('backing out of the %s is no error', async (source) => {
  expect(await pickPhotos(source, 1)).toEqual({ status: 'cancelled' });
});

test('a file that is no image is reported', async () => {
  phone.photos.choose(Buffer.from('%PDF-1.7'));
  expect(await pickPhotos('library', 1)).toEqual({ status: 'unreadable' });
});

test('a photo is tried smaller and smaller, then refused', async () => {
  const widths: number[] = [];
  const result = await shrinkPhotos([{ name: 'gravel.jpg' }], async () => ({
    size: { width: 4000, height: 3000 },
    async toJpeg({ width }) {
      widths.push(width);
      return { uri: 'file:///photo', bytes: 1_000_000 };
    },
  }));
  expect(widths).toEqual([1847, 1280, 800]);
  expect(result).toEqual({ status: 'tooLarge' });
});

test('a picker that fails is reported', async () => {
  phone.photos.picker = 'fails';
  expect(await pickPhotos('library', 1)).toEqual({ status: 'unreadable' });
  expect(await pickPhotos('camera', 1)).toEqual({ status: 'cameraUnavailable' });
});
