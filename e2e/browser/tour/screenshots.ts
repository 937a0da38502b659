import { spawnSync } from 'node:child_process';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import sharp, { type OverlayOptions, type Sharp } from 'sharp';

import { picturesDir, readmePictures, sheetsDir } from './pictures';

const gap = 28;
const sheetWidth = 2_700;

const svg = (width: number, height: number, shapes: string): Buffer =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    ${shapes}</svg>`);

/** Lays a folder's pictures out in rows, each with whatever `decorate` draws around it. */
async function layOut(
  folder: string,
  background: string,
  decorate: (name: string, width: number, height: number) => string,
): Promise<Sharp> {
  const layers: OverlayOptions[] = [];
  let [left, top, right, bottom] = [gap, gap, 0, 0];
  for (const file of (await readdir(folder)).sort()) {
    const input = join(folder, file);
    const { width, height } = await sharp(input).metadata();
    if (left + width > sheetWidth) [left, top] = [gap, bottom];
    const shapes = decorate(basename(file, '.png'), width, height);
    const frame = svg(
      width + gap,
      height + gap * 2,
      `<g transform="translate(${gap / 2} ${gap})">${shapes}</g>`,
    );
    layers.push({ input, left, top }, { input: frame, left: left - gap / 2, top: top - gap });
    left += width + gap;
    right = Math.max(right, left);
    bottom = Math.max(bottom, top + height + gap);
  }
  const create = { width: right, height: bottom, channels: 3, background } as const;
  return sharp({ create }).composite(layers);
}

async function writeContactSheets(): Promise<void> {
  const caption = (name: string): string =>
    `<text y="-7" font-family="sans-serif" font-size="17" fill="#fff">${name}</text>`;
  for (const name of await readdir(picturesDir)) {
    const sheet = await layOut(join(picturesDir, name), '#56504c', caption);
    await sheet.toFile(join(sheetsDir, `${name.replaceAll(' ', '.')}.png`));
  }
  console.log(`Contact sheets are in ${sheetsDir}`);
}

async function writeReadmePictures(): Promise<void> {
  const bezel = (_: string, width: number, height: number): string =>
    `<rect x="-3" y="-3" width="${width + 6}" height="${height + 6}" rx="14" fill="none"
       stroke="#2a1f1a" stroke-width="10"/>`;
  for (const { file } of readmePictures) {
    await mkdir(dirname(file), { recursive: true });
    const composite = await layOut(join(picturesDir, basename(file)), '#f3ddd0', bezel);
    await composite.webp({ quality: 90, effort: 6, smartSubsample: true }).toFile(file);
    console.log(`Wrote ${file}`);
  }
}

/** `--all` photographs every stop. Other arguments go to Playwright, such as `-g sign-in`. */
async function main(args: string[]): Promise<void> {
  const all = args.includes('--all');
  const config = ['--config', 'e2e/browser/tour/screenshots.config.ts'];
  await rm(picturesDir, { recursive: true, force: true });
  const { status } = spawnSync(
    'playwright',
    ['test', ...config, ...args.filter((arg) => arg !== '--all')],
    { stdio: 'inherit', env: { ...process.env, EVERY_STOP: all ? 'yes' : '' } },
  );
  process.exitCode = status ?? 1;
  // The sheets of a walk that failed still show how far it came.
  if (all) await writeContactSheets();
  else if (status === 0) await writeReadmePictures();
}

void main(process.argv.slice(2));
