import { createHash } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

export function plainImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Black and white dots: a bit a pixel as it is sent, and five times that as a JPEG. */
export function speckledPng(side = 2048): Promise<Buffer> {
  const raw = { width: side, height: side, channels: 1 } as const;
  const noise = createHash('shake128', { outputLength: raw.width * raw.height }).digest();
  const dots = noise.map((value) => (value < 128 ? 0 : 255));
  return sharp(dots, { raw }).png({ colours: 2, effort: 1 }).toBuffer();
}
