/**
 * The demo server, run from source with two things that its command does not offer: pushes, which
 * go to the FCM stand-in, and a clock that starts at `STARTS_AT` and goes to each instant that it reads.
 */
import { createInterface } from 'node:readline';

import { demoOptions } from '../cli/options';
import { runServer } from '../cli/run';

const { FCM_URL = '', FCM_PROJECT = '', FCM_TOKEN = '', STARTS_AT } = process.env;
let offsetMs = STARTS_AT ? Date.parse(STARTS_AT) - Date.now() : 0;
createInterface({ input: process.stdin }).on('line', (instant) => {
  offsetMs = Date.parse(instant) - Date.now();
  process.stdout.write(`${instant}\n`);
});

void runServer({
  ...demoOptions(process.env),
  clock: { now: () => Date.now() + offsetMs },
  fcm: { baseUrl: FCM_URL, projectId: FCM_PROJECT, accessToken: async () => FCM_TOKEN },
});
