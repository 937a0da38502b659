export interface UploadTables {
  uploads: {
    id: string;
    /** Null once the uploader's account is deleted. */
    userId: string | null;
    /** The row outlasts its files at both ends, so a crash never leaves a file that nothing names. */
    status: 'writing' | 'stored' | 'erased';
    createdAt: number;
  };
  /** Which bookings, payments and messages use an upload. */
  attachments: { recordId: string; uploadId: string };
}
