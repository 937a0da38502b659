export { localDay } from './dates';
export { useFormat, wordsIn, type Format } from './useFormat';
export { mapLink } from './mapLink';
