export interface InstallationTables {
  /** What every process on this database shares. It has one row. */
  installation: {
    id: number;
    isDemo: boolean;
    /** Signs photo links and keys the hashes of sign-in codes. */
    signingKey: string;
  };
  housekeeping: { chore: string; nextRunAt: number };
}
