export {
  byDialect,
  isDatabaseUnavailable,
  isDeadlock,
  isForeignKeyViolation,
  isUniqueViolation,
  jsonArrayFrom,
  jsonElements,
  namedLock,
} from './dialect';
export { migrate } from './migrate';
export { openDatabase, type DatabaseLocation } from './open';
export { mapPage, readPage } from './paging';
export { contains, startsWith } from './search';
export type { Database, Row, Tables } from './tables';
