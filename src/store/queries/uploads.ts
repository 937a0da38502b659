import type { LocalFile } from '../../utils/device/files';
import { useCommand, type Command } from './useApi';

interface Upload {
  file: LocalFile;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Resolves to the stored photo's link, ready to attach. */
export function useUploadPhoto(): Command<Upload, string> {
  return useCommand(async ({ api }, { file, onProgress }) => {
    const { url } = await api.uploadPhoto({ file }, { onProgress });
    return url;
  });
}
