export { localDay } from './dates';
export { useFormat, type Format } from './useFormat';
