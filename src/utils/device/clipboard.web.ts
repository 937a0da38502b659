import type { CopyText } from './types';

export const copyText: CopyText = async (text) => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    // A page on plain HTTP has no clipboard, and a browser may refuse it.
    return false;
  }
};
