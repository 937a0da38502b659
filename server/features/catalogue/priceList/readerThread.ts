import { parentPort, workerData } from 'node:worker_threads';

import { Refusal } from '../../../basics/refusal';
import type { ReaderAnswer, ReaderJob } from './readInThread';
import { readPriceList } from './readPriceList';

async function answer({ bytes, choices }: ReaderJob): Promise<ReaderAnswer> {
  try {
    return { priceList: await readPriceList(bytes, choices) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.body };
    throw error;
  }
}

void answer(workerData as ReaderJob).then((result) => parentPort?.postMessage(result));
