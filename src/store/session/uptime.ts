// React Native has it too, though its types leave it out.
declare const performance: { now(): number };

/** For spans of time. Unlike the date, it does not jump when the phone's clock is set. */
export const uptimeMs = (): number => performance.now();
