/**
 * iOS ignores a request to present or dismiss anything while something else is arriving or leaving,
 * and tells React Native nothing. An unmounted Modal gets no `onDismiss`, and pickers answer before
 * they have gone, so the end of a transition is known only by how long it takes.
 */
import { Platform } from 'react-native';

/** A dialog has no animation, and needs only a few turns of the main loop. */
const durationsMs = { dialog: 100, sheet: 600 };

const underWay = new Set<Promise<unknown>>();

export function beginTransition(of: keyof typeof durationsMs): void {
  if (Platform.OS !== 'ios') return;
  const transition: Promise<unknown> = new Promise<void>((end) => {
    setTimeout(end, durationsMs[of]);
  }).then(() => underWay.delete(transition));
  underWay.add(transition);
}

export const isInTransition = (): boolean => underWay.size > 0;

export async function transitionsEnd(): Promise<void> {
  while (isInTransition()) await Promise.all(underWay);
}

/**
 * Opens a picker or a share sheet, and gives its answer once it has left the screen. Dialogs do not
 * wait while it is open, or one that never answered would block them all.
 */
export async function showSheet<Answer>(open: () => Promise<Answer>): Promise<Answer> {
  await transitionsEnd();
  try {
    return await open();
  } finally {
    beginTransition('sheet');
    await transitionsEnd();
  }
}
