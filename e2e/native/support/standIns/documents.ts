import { fileAccess, readFile, writeFile } from './disk';
import { presenter } from './presenter';
import { silence } from './silence';
import { system } from './system';

let choices: { name: string; contents: Buffer | string }[] = [];

export const documents = {
  saveDialog: 'saves' as 'saves' | 'cancelled' | 'diskFull' | 'hangs',
  saved: [] as { name: string; bytes: Buffer }[],
  shared: [] as { name: string; bytes: Buffer }[],
  /** The file that the user picks next. With nothing chosen, she backs out. */
  choose(name: string, contents: Buffer | string): void {
    choices.push({ name, contents });
  },
  reset(): void {
    documents.saveDialog = 'saves';
    documents.saved = [];
    documents.shared = [];
    choices = [];
  },
};

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
const cancellation = () =>
  Object.assign(new Error('The user cancelled'), { code: errorCodes.OPERATION_CANCELED });

async function pick() {
  const file = choices.shift();
  if (!file) throw cancellation();
  // A document provider need not say what type a file is.
  return [{ uri: writeFile(file.contents), name: file.name, type: null }];
}

async function saveDocuments(options: { sourceUris: [string]; fileName: string }) {
  const { sourceUris, fileName: name } = options;
  if (documents.saveDialog === 'hangs') return silence();
  if (documents.saveDialog === 'cancelled') throw cancellation();
  if (documents.saveDialog === 'diskFull') return [{ name, error: 'No space left on device' }];
  documents.saved.push({ name, bytes: readFile(sourceUris[0]) });
  return [{ name, error: null }];
}

async function openShareSheet({ url }: { url: string }) {
  if (system.shareSheet === 'hangs') return silence();
  if (system.shareSheet === 'fails') throw new Error('Failed to open the share dialog');
  const success = system.shareSheet === 'shares';
  if (success) documents.shared.push({ name: url.replace(/.*\//, ''), bytes: readFile(url) });
  return { success };
}

const asSheet =
  <Options, Answer>(show: (options: Options) => Promise<Answer>) =>
  (options: Options) =>
    presenter.showSheet(() => show(options));

export const documentModules = {
  'react-native-share': () => ({ default: { open: asSheet(openShareSheet) } }),
  '@react-native-documents/picker': () => ({
    pick: asSheet(pick),
    saveDocuments: asSheet(saveDocuments),
    errorCodes,
    isErrorWithCode: (error: object) => 'code' in error,
    types: {},
  }),
  'react-native-file-access': () => fileAccess,
};
