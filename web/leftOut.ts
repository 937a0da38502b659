/** Takes the place of library code that the app never runs. `vite.config.mts` says which. */
function leftOut(): never {
  throw new Error('This part of a library is left out of the web build.');
}

export { leftOut as default, leftOut as getAssetByID, leftOut as getFetch };
export const isFetchAdapter = (): boolean => false;
