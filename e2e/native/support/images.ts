import { createCipheriv } from 'node:crypto';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

/** Noise compresses worse than any real scene. A cipher's stream is the same noise every run. */
function noise(width: number, height: number): Sharp {
  const zeros = Buffer.alloc(16);
  const cipher = createCipheriv('aes-128-ctr', zeros, zeros);
  const pixels = cipher.update(Buffer.alloc(width * height * 3));
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

function plain(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: '#B0431F' } });
}

export const images = {
  small: () => plain(320, 240).jpeg().toBuffer(),
  twelveMegapixels: () => noise(4000, 3000).jpeg({ quality: 90 }).toBuffer(),
  pngScreenshot: () => noise(1080, 2400).png({ compressionLevel: 0 }).toBuffer(),
  longReceipt: () => plain(1080, 6000).png().toBuffer(),
  /** Stored 400×200, and 200×400 when upright. */
  sideways: () => plain(400, 200).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
};
