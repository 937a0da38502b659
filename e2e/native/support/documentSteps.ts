import { execFileSync } from 'node:child_process';
import type { DocumentKind } from '#contract';
import { phone } from './phone';
import { press, until } from './user';

const reader = `
  const { readPdf } = require(${JSON.stringify(require.resolve('../../../server/testing/pdf'))});
  readPdf(require('node:fs').readFileSync(0)).then(console.log);`;

/** In a process of its own, since PDF.js does not load under Jest. */
function textOf(input: Buffer): string {
  return execFileSync(process.execPath, ['--import', 'tsx', '-e', reader], { input }).toString();
}

/** Saves the PDF of the order or plan that is on screen, and reads it. */
export async function saveDocument(kind: DocumentKind): Promise<{ name: string; text: string }> {
  const earlier = phone.documents.saved.length;
  await press(`Save ${kind} (PDF)`);
  await until(() => expect(phone.documents.saved).toHaveLength(earlier + 1));
  const { name, bytes } = phone.documents.saved[earlier]!;
  return { name, text: textOf(bytes) };
}
