export { backUp } from './backUp';
export type { Totals } from './format';
export type { Copying } from './copying';
export { restore } from './restore';
