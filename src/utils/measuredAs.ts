/**
 * The measurements in a job's place, if they are that job's. A program can revise a plan's jobs
 * alone, which leaves its measurements as they were.
 */
export function measuredAs<Measured extends { tradeId: string }>(
  job: { tradeId: string },
  measured: Measured | undefined,
): Measured | undefined {
  return measured?.tradeId === job.tradeId ? measured : undefined;
}
