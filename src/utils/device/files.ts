import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { showSheet } from './transitions';
import type { AppendFile, PickSpreadsheet, SaveFile, ShareFile } from './types';

export type { LocalFile } from './types';

export const appendFile: AppendFile = (form, { uri, name, type }) => {
  form.append('file', { uri, name, type });
};

export const pickSpreadsheet: PickSpreadsheet = async () => {
  try {
    // Android's file managers often label a CSV as plain text or as an old Excel file.
    const type = [types.csv, types.xlsx, types.xls, types.plainText].flat();
    const [file] = await showSheet(() => pick({ type }));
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

export const saveFile: SaveFile = async (name, mimeType, content) => {
  const path = `${Dirs.CacheDir}/${name}`;
  if (typeof content === 'string') await FileSystem.writeFile(path, content);
  else await FileSystem.writeFile(path, toBase64(content), 'base64');
  try {
    const [saved] = await showSheet(() =>
      saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: name,
        mimeType,
        copy: true,
      }),
    );
    if (saved.error) throw new Error(saved.error);
    return 'saved';
  } catch (error) {
    if (isCancellation(error)) return 'cancelled';
    throw error;
  } finally {
    await FileSystem.unlink(path);
  }
};

export const canShareFiles = (): boolean => true;

/** The other app reads the file after the sheet has closed, so it stays until the next one is shared. */
export const shareFile: ShareFile = async (name, type, content) => {
  const folder = `${Dirs.CacheDir}/shared`;
  if (await FileSystem.exists(folder)) await FileSystem.unlink(folder);
  await FileSystem.mkdir(folder);
  await FileSystem.writeFile(`${folder}/${name}`, toBase64(content), 'base64');
  const url = encodeURI(`file://${folder}/${name}`);
  const { success } = await showSheet(() => Share.open({ url, type, failOnCancel: false }));
  return success ? 'shared' : 'cancelled';
};

// Hermes has it, and React Native's types leave it out.
declare function btoa(binary: string): string;

function toBase64(bytes: ArrayBuffer): string {
  return btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}
