/**
 * The demo server, run from source with two things that its command does not offer: pushes, which
 * go to the FCM stand-in, and a clock that starts at `STARTS_AT` and skips a day at SIGUSR2.
 */
import { day } from '../basics/time';
import { demoOptions } from '../cli/options';
import { runServer } from '../cli/run';

const { FCM_URL = '', FCM_PROJECT = '', FCM_TOKEN = '', STARTS_AT } = process.env;
let offsetMs = STARTS_AT ? Date.parse(STARTS_AT) - Date.now() : 0;
process.on('SIGUSR2', () => (offsetMs += day));

void runServer({
  ...demoOptions(process.env),
  clock: { now: () => Date.now() + offsetMs },
  fcm: { baseUrl: FCM_URL, projectId: FCM_PROJECT, accessToken: async () => FCM_TOKEN },
});
