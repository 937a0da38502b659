import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { AppendFile, PickSpreadsheet, SaveTextFile } from './types';

export type { LocalFile } from './types';

export const appendFile: AppendFile = (form, { uri, name, type }) => {
  form.append('file', { uri, name, type });
};

export const pickSpreadsheet: PickSpreadsheet = async () => {
  try {
    // Android's file managers often label a CSV as plain text or as an old Excel file.
    const [file] = await pick({ type: [types.csv, types.xlsx, types.xls, types.plainText].flat() });
    return {
      uri: file.uri,
      name: file.name ?? 'price-list',
      type: file.type ?? 'application/octet-stream',
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
};

export const saveTextFile: SaveTextFile = async (name, text) => {
  const path = `${Dirs.CacheDir}/${name}`;
  await FileSystem.writeFile(path, text);
  try {
    const [saved] = await saveDocuments({
      sourceUris: [encodeURI(`file://${path}`)],
      fileName: name,
      mimeType: 'text/csv',
      copy: true,
    });
    if (saved.error) throw new Error(saved.error);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  } finally {
    await FileSystem.unlink(path);
  }
};

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
