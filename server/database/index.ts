export {
  byDialect,
  isDatabaseError,
  isDatabaseUnavailable,
  isDeadlock,
  isForeignKeyViolation,
  isUniqueViolation,
  jsonArrayFrom,
  jsonElements,
  namedLock,
} from './dialect';
export { claimInstallation } from './installation';
export { migrate, readSchemaVersion, schemaVersion } from './migrate';
export { openDatabase, ping, type DatabaseLocation } from './open';
export { mapPage, readPage } from './paging';
export { contains, startsWith } from './search';
export type { Database, Row, Tables } from './tables';
