export { findServedCity } from './cities';
export { createEntry, listEntries, updateEntry, type Kind } from './entries';
export { catalogueHandlers } from './handlers';
export { englishKey, keyOf } from './keys';
export { byShownName, ownFields } from './kinds';
export { lookUp, type Offers } from './lookups';
export { flatFieldsOf, jobsIn, linked, pricedJobs, quote } from './quote';
export { matchesSearch } from './search';
