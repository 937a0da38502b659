import sharp, { type Sharp } from 'sharp';

export function plainImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}
