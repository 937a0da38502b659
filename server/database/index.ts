export {
  byDialect,
  emptyJournal,
  isDatabaseError,
  isDatabaseUnavailable,
  isDeadlock,
  isForeignKeyViolation,
  isOneOf,
  isUniqueViolation,
  jsonArrayFrom,
  namedLock,
} from './dialect';
export { claimInstallation } from './installation';
export { migrate, readSchemaVersion, schemaVersion } from './migrate';
export { openDatabase, ping, type DatabaseLocation } from './open';
export { cutPage, lastKeysOf, mapPage, readPage, readPages } from './paging';
export { precompiled, type OrSlot, type Slots } from './precompiled';
export { contains, startsWith } from './search';
export type { Database, Row, Tables } from './tables';
export type { Content, Proposal } from './tables/bookings';
