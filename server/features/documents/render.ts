import { createRequire } from 'node:module';

import { layOut } from './layout';
import type { Letterhead, Paper } from './paper';

const { resolve } = createRequire(import.meta.url);

const roboto = (face: string): string => resolve(`pdfmake/fonts/Roboto/Roboto-${face}.ttf`);

export async function render(paper: Paper, letterhead: Letterhead): Promise<Buffer> {
  // Loaded here, so that a server pays for it only once someone wants a document.
  const { default: pdfmake } = await import('pdfmake');
  const emoji = resolve('@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf');
  const fonts = {
    Roboto: { normal: roboto('Regular'), bold: roboto('Medium'), italics: roboto('Italic') },
    Emoji: { normal: emoji, bold: emoji },
  };
  const fontFiles = [...Object.values(fonts.Roboto), emoji];

  pdfmake.setFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((path) => fontFiles.includes(path));
  return pdfmake.createPdf(layOut(paper, letterhead)).getBuffer();
}
