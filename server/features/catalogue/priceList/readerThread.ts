import { parentPort, workerData } from 'node:worker_threads';

import { Refusal } from '../../../basics/refusal';
import type { ReaderAnswer, ReaderJob } from './readInThread';
import { readPriceList } from './readPriceList';

function answer({ bytes, choices }: ReaderJob): ReaderAnswer {
  try {
    return { priceList: readPriceList(bytes, choices) };
  } catch (error) {
    if (error instanceof Refusal) return { refusal: error.body };
    throw error;
  }
}

parentPort?.postMessage(answer(workerData as ReaderJob));
