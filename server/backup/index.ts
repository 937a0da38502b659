export { backUp } from './backUp';
export type { Totals } from './format';
export type { Job } from './job';
export { restore } from './restore';
