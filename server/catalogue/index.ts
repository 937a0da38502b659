export { catalogueHandlers } from './handlers';
export { findServedCity, quoteJob, type Quote } from './lookups';
export { matchesSearch } from './search';
export { readBankAccount } from './settings';
