import { fileAccess, readFile, writeFile } from './disk';

let choices: { name: string; contents: Buffer | string }[] = [];

export const documents = {
  saveDialog: 'saves' as 'saves' | 'cancelled' | 'diskFull',
  saved: [] as { name: string; bytes: Buffer }[],
  /** The file that the user picks next. With nothing chosen, she backs out. */
  choose(name: string, contents: Buffer | string): void {
    choices.push({ name, contents });
  },
  reset(): void {
    documents.saveDialog = 'saves';
    documents.saved = [];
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
  if (documents.saveDialog === 'cancelled') throw cancellation();
  if (documents.saveDialog === 'diskFull') return [{ name, error: 'No space left on device' }];
  documents.saved.push({ name, bytes: readFile(sourceUris[0]) });
  return [{ name, error: null }];
}

export const documentModules = {
  '@react-native-documents/picker': () => ({
    pick,
    saveDocuments,
    errorCodes,
    isErrorWithCode: (error: object) => 'code' in error,
    types: {},
  }),
  'react-native-file-access': () => fileAccess,
};
