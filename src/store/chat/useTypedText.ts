import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useSession } from '../session/useSession';

/** Text that is typed but not yet sent. It outlives its screen and a restart. */
export function useTypedText(place: string): [text: string, setText: (text: string) => void] {
  const { typedTexts } = useSession();
  const text = useStore(typedTexts, (texts) => texts[place] ?? '');
  const setText = useCallback(
    // Undefined is left out of storage, so finished chats leave nothing behind.
    (typed: string) => typedTexts.setState({ [place]: typed || undefined }),
    [typedTexts, place],
  );
  return [text, setText];
}
