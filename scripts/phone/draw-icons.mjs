// Draws the app's icon, a brick wall going up under a roof, in every size that the shells need.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';

const TERRACOTTA = '#B0431F';
const LIMEWASH = '#FBF6F0';
const TEAL = '#7FD6CE';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Renovasi/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const brick = (x, y, width, fill) =>
  `<rect x="${x}" y="${y}" width="${width}" height="13" rx="2.5" fill="${fill}"/>`;

/** On a 100 × 100 canvas. `scale` is the mark's share of it, and no `cornerRadius` means no tile. */
function icon({ scale, cornerRadius, ink = LIMEWASH, accent = TEAL }) {
  const tile = `<rect width="100" height="100" rx="${cornerRadius}" fill="${TERRACOTTA}"/>`;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">',
    ...(cornerRadius === undefined ? [] : [tile]),
    `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">`,
    `<path d="M8 45 50 10l42 35" fill="none" stroke="${ink}" stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>`,
    brick(35.5, 41, 29, accent),
    brick(19, 58, 29, ink),
    brick(52, 58, 29, ink),
    brick(19, 75, 12.5, ink),
    brick(35.5, 75, 29, ink),
    brick(68.5, 75, 12.5, ink),
    '</g></svg>\n',
  ].join('\n');
}

async function save(path, contents) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
}

async function savePng(path, svg, pixels, { opaque = false } = {}) {
  const image = sharp(Buffer.from(svg), { density: (72 * pixels) / 100 }).resize(pixels, pixels);
  await save(path, await (opaque ? image.removeAlpha() : image).png().toBuffer());
}

const rounded = icon({ scale: 0.68, cornerRadius: 22 });
const round = icon({ scale: 0.62, cornerRadius: 50 });
const square = icon({ scale: 0.68, cornerRadius: 0 });
// A launcher may crop an adaptive icon to the circle of its middle 66 of 108 dp.
const foreground = icon({ scale: 0.44 });
const silhouette = icon({ scale: 0.92, ink: 'white', accent: 'white' });

await save('web/public/icon.svg', rounded);
// The App Store refuses an icon with an alpha channel.
await savePng(`${IOS}/AppIcon.appiconset/icon.png`, square, 1024, { opaque: true });
for (const scale of [2, 3]) {
  await savePng(`${IOS}/LaunchIcon.imageset/icon@${scale}x.png`, rounded, 96 * scale);
}
for (const [density, scale] of Object.entries(DENSITIES)) {
  await savePng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, rounded, 48 * scale);
  await savePng(`${ANDROID}/mipmap-${density}/ic_launcher_round.png`, round, 48 * scale);
  await savePng(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, foreground, 108 * scale);
  await savePng(`${ANDROID}/drawable-${density}/ic_notification.png`, silhouette, 24 * scale);
}
