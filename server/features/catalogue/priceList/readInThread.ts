import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import type { ColumnChoices, ErrorBody } from '#contract';

import { Refusal } from '../../../basics/refusal';
import { second } from '../../../basics/time';
import { tooLargeToOpen } from './refusals';
import type { PriceList } from './readPriceList';

export interface ReaderJob {
  bytes: Uint8Array;
  choices: ColumnChoices;
}

export type ReaderAnswer = { priceList: PriceList } | { refusal: ErrorBody };

const patience = 45 * second;
// Left to itself, the young generation would grow to 48 MB.
const resourceLimits = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 6 };
const oneAtATime = pLimit(1);

/** A thread keeps other requests moving and bounds what a file can cost. Turns bound their sum. */
export function readInThread(job: ReaderJob): Promise<PriceList> {
  return oneAtATime(runThread, job);
}

async function runThread(job: ReaderJob): Promise<PriceList> {
  const thread = new Worker(new URL('./priceListThread.mjs', import.meta.url), {
    workerData: job,
    resourceLimits,
  });
  try {
    const signal = AbortSignal.timeout(patience);
    const [answer] = (await once(thread, 'message', { signal })) as [ReaderAnswer];
    if ('refusal' in answer) throw new Refusal(answer.refusal.code, answer.refusal.details);
    return answer.priceList;
  } catch (error) {
    throw ranOut(error) ? tooLargeToOpen() : error;
  } finally {
    await thread.terminate();
  }
}

function ranOut(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'ABORT_ERR' || code === 'ERR_WORKER_OUT_OF_MEMORY';
}
