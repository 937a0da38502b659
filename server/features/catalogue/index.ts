export { findServedCity } from './cities';
export { catalogueHandlers } from './handlers';
export { quoteJob } from './lookups';
export { matchesSearch } from './search';
