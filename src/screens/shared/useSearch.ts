import { useEffect, useState } from 'react';

const pauseMs = 250;

interface Search {
  text: string;
  setText: (text: string) => void;
  /** What to ask the server for: the text once typing has paused, or nothing. */
  q: string | undefined;
  isTyping: boolean;
}

/** The text as it was when typing last paused. Clearing it needs no pause. */
export function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const wanted = text.trim();
  const settled = useSettled(wanted);

  return { text, setText, q: (wanted && settled) || undefined, isTyping: wanted !== settled };
}
