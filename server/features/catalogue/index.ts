export { catalogueHandlers } from './handlers';
export { findServedCity, quoteJob } from './lookups';
export { matchesSearch } from './search';
