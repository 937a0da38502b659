import { second } from '../../basics/time';
import type { PushSender, Services } from '../../services';
import { fcmSender, type FcmOptions } from './fcm';
import { pushNextBatch } from './pushes';

/** New pushes go at once. This finds the retries, and what a stopped process left behind. */
const pollMs = 5 * second;

interface RunningPushSender extends PushSender {
  /** Waits for the pushes under way. The rest stay stored. */
  stop(): Promise<void>;
}

/** `services` is a function because the sender is itself one of them. */
export function startPushSender(fcm: FcmOptions, services: () => Services): RunningPushSender {
  const send = fcmSender(fcm);
  let running = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  async function drain(): Promise<void> {
    isQueued = false;
    try {
      while (!isStopped && (await pushNextBatch(services(), send)));
    } catch (err) {
      services().log.error({ err }, 'Could not read the pushes that are due');
    }
  }

  function sendDue(): Promise<void> {
    if (!isQueued) running = running.then(drain);
    isQueued = true;
    return running;
  }

  const poll = setInterval(() => void sendDue(), pollMs).unref();
  void sendDue();
  return {
    sendDue,
    async stop() {
      isStopped = true;
      clearInterval(poll);
      await running;
    },
  };
}
