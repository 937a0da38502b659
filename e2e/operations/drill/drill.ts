import { setTimeout as pause } from 'node:timers/promises';

import type { ServerProcess, Settings } from '../../support/serverProcess';
import { openBusiness, serve } from '../support/business';
import { bookingLoad, phoneLoad } from './bookingLoad';
import { chatLoad } from './chatLoad';
import type { Acknowledged, MessageRecord } from './acknowledged';
import { depositRule } from './expected';
import { randomFor } from './random';
import { targetOf, type Target } from './target';

const customers = 6;
const chats = 2;
/** So that what even the shortest drill covers follows from its seed. */
const fewestEach = 4;
const unlimited = {
  REQUESTS_PER_MINUTE_PER_IP: '1000000',
  SOCKET_CALLS_PER_MINUTE_PER_USER: '1000000',
  UPLOADS_PER_DAY_PER_USER: '1000000',
  ORDERS_PER_DAY_PER_USER: '1000000',
  LOG_LEVEL: 'error',
};

interface Drill {
  /** An empty database and folder. */
  storage: Settings;
  kills: number;
  /** Fixes what each user does and how many writes pass between kills, though not how they interleave. */
  seed: number;
  onKill?(counts: Target['counts']): void;
}

/** Kills a server again and again under load, and gives what it acknowledged. */
export async function runDrill({ storage, kills, seed, onKill }: Drill) {
  const settings = { ...storage, ...unlimited };
  const first = await serve(settings);
  const target = targetOf(first, settings);
  const acknowledged: Acknowledged = { bookings: new Map(), messages: new Map() };
  let isOver = false;

  async function keepKilling() {
    const random = randomFor(seed, 'kills');
    while (target.counts.kills < kills && !isOver) {
      await target.afterWrites(20 + random(130));
      // Otherwise every kill would fall just after an answer.
      await pause(random(20));
      if (!isOver) await target.killAndRestart();
      onKill?.(target.counts);
    }
    isOver = true;
  }

  try {
    const users = await gatherUsers(first, settings, target, acknowledged, seed);
    const working = users.map(async (doSomething) => {
      for (let done = 0; !isOver || done < fewestEach; done++) await doSomething();
    });
    await Promise.all([keepKilling(), ...working]);
  } finally {
    isOver = true;
    await target.stop();
  }
  return { acknowledged, counts: target.counts };
}

async function gatherUsers(
  server: ServerProcess,
  settings: Settings,
  target: Target,
  acknowledged: Acknowledged,
  seed: number,
) {
  const { operator, addCustomer, openChat } = await openBusiness(server, settings);
  await operator.call('updateSettings', { body: { deposit: depositRule } });
  const users = [phoneLoad(target, acknowledged, { operator, customer: await addCustomer() })];
  for (let index = 0; index < customers; index++) {
    const cast = { operator, customer: await addCustomer() };
    users.push(bookingLoad(target, acknowledged, cast, randomFor(seed, `customer ${index}`)));
  }
  for (let index = 0; index < chats; index++) {
    const { id, customer, consultant } = await openChat();
    const messages: MessageRecord[] = [];
    acknowledged.messages.set(id, messages);
    users.push(...[customer, consultant].map((sender) => chatLoad(target, messages, id, sender)));
  }
  return users;
}
