export { localDay } from './dates';
export { createFormat, useFormat, type Format } from './useFormat';
export { mapLink } from './mapLink';
