import sharp from 'sharp';
import { expect, it } from 'vitest';

import { limits } from '#contract';

import { plainImage, speckledPng } from '../../testing/photos';
import { preparePhoto } from './images';

it('keeps a long receipt wide enough to read', async () => {
  const { full } = await preparePhoto(await plainImage(1080, 6000).png().toBuffer());
  expect(await sharp(full).metadata()).toMatchObject({ width: 868, height: 4827 });
});

it('stores little more than it was sent, also of a PNG that makes a heavy JPEG', async () => {
  const png = await speckledPng();
  const { full, thumb } = await preparePhoto(png);
  expect(full.length + thumb.length).toBeLessThan(png.length * 1.6);
  expect((await sharp(full).metadata()).width).toBeGreaterThan(900);
});

it('keeps a photo below the limit that its upload was held to', async () => {
  const png = await speckledPng(2800);
  expect(png.length).toBeLessThan(limits.photoBytes);
  expect((await preparePhoto(png)).full.length).toBeLessThan(limits.photoBytes);
});
