import type { GestureResponderEvent } from 'react-native';

const restMs = 400;

let enterPressedAt = -Infinity;

// A held Enter counts once. Its repeats would press whatever takes the focus next.
addEventListener(
  'keydown',
  (event) => {
    if (event.key !== 'Enter') return;
    enterPressedAt = performance.now();
    if (!event.repeat) return;
    event.preventDefault();
    event.stopPropagation();
  },
  { capture: true },
);

/** Whether a press is the second or a later click in one place, as the browser counts them. */
export function isRepeatedTap({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail > 1;
}

/** Acts once Enter has been left alone for a moment. Gives a function that calls it off. */
export function whenEnterRests(act: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    const waitMs = enterPressedAt + restMs - performance.now();
    if (waitMs > 0) timer = setTimeout(check, waitMs);
    else act();
  }
  check();
  return () => clearTimeout(timer);
}
