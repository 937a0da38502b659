export { findServedCity } from './cities';
export { catalogueHandlers } from './handlers';
export { lookUp, type Offers } from './lookups';
export { flatFieldsOf, jobsIn, linked, quote } from './quote';
export { matchesSearch } from './search';
