/** A native call whose callback never comes. */
export const silence = (): Promise<never> => new Promise(() => {});
