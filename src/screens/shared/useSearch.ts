import { useEffect, useState } from 'react';

const pauseMs = 250;

interface Search {
  text: string;
  setText: (text: string) => void;
  /** What to ask the server for: the text once typing has paused, or nothing. */
  q: string | undefined;
  isTyping: boolean;
}

export function useSearch(): Search {
  const [text, setText] = useState('');
  const [settled, setSettled] = useState('');
  const wanted = text.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(wanted), wanted ? pauseMs : 0);
    return () => clearTimeout(timer);
  }, [wanted]);

  return { text, setText, q: (wanted && settled) || undefined, isTyping: wanted !== settled };
}
