import { chooseFiles } from './chooseFiles.web';
import type { AppendFile, PickSpreadsheet, SaveFile, ShareFile } from './types';

export type { LocalFile } from './types';

export const appendFile: AppendFile = (form, { blob, name }) => {
  if (!(blob instanceof Blob)) throw new Error(`${name} has to be picked again after a reload`);
  form.append('file', blob, name);
};

export const pickSpreadsheet: PickSpreadsheet = async () => {
  const [file] = await chooseFiles({ accept: '.csv,.xlsx' });
  if (!file) return null;
  return { uri: URL.createObjectURL(file), name: file.name, type: file.type, blob: file };
};

export const saveFile: SaveFile = async (name, type, content) => {
  const href = URL.createObjectURL(new Blob([content], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'saved';
};

/** Most desktop browsers have no share sheet. */
export const canShareFiles = (): boolean =>
  'canShare' in navigator &&
  navigator.canShare({ files: [new File([], 'a.pdf', { type: 'application/pdf' })] });

export const shareFile: ShareFile = async (name, type, content) => {
  try {
    await navigator.share({ files: [new File([content], name, { type })] });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};
