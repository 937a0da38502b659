/** Every stated limit, shared by the forms that explain it and the server that enforces it. */
export const limits = {
  workers: 20,
  days: 90,
  jobs: 12,
  waitDays: 60,
  /** On one job, beyond those that are billed. */
  extraDays: 90,
  /** In one spell of a worker's time off. */
  timeOffDays: 366,
  closedRanges: 100,
  closedRangeDays: 60,
  quantity: 10_000,
  materialLines: 200,
  unitPriceIdr: 1_000_000_000,
  photos: 6,
  /** Of those that she sent in the chat, so many reach an order that is booked from its plan. */
  planPhotos: 12,
  photoBytes: 1_000_000,
  nameLength: 120,
  materialNameLength: 200,
  unitLength: 40,
  addressLength: 300,
  noteLength: 500,
  topicLength: 200,
  descriptionLength: 1_000,
  planNotesLength: 2_000,
  messageLength: 4_000,
  unconfirmedOrders: 20,
  reportsPerOrder: 3_000,
  problemsPerOrder: 20,
  /** Of one problem. */
  reopenings: 10,
  consultationsPerDay: 50,
  /** A workbook is built in memory. A CSV export streams, and has no limit. */
  workbookLines: 30_000,
  pageSize: 200,
  /** Days worked are read whole, for up to so many days. */
  daysWorkedRange: 62,
  /** A worker's page shows so many of his latest ratings, and of his latest problems. */
  workerRecordRows: 20,
  switchedEntries: 500,
  priceListBytes: 5_000_000,
  /** An XLSX file is a zip archive, which can unpack to far more than it weighs. */
  priceListUnpackedBytes: 50_000_000,
  priceListRows: 30_000,
  /** The board stops counting here, so its counts cost the same however long the history is. */
  countedBookings: 1_000,
} as const;
