import { extractText } from 'unpdf';

/** What a PDF says, in reading order, with every run of spaces and line breaks as one space. */
export async function readPdf(bytes: ArrayBuffer | Uint8Array): Promise<string> {
  const { text } = await extractText(new Uint8Array(bytes).slice());
  return text.join(' ').replace(/\s+/g, ' ');
}
