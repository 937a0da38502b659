import { expect, it } from 'vitest';

import { ticksUntilGap, trackPeers } from './peers';

function listen() {
  const heard: string[] = [];
  const peers = trackPeers<string>({
    deliver: (item) => heard.push(item),
    onGap: () => heard.push('gap'),
    onNewPeer: () => undefined,
  });
  return {
    heard,
    receive: (from: string, number: number, isLast = false) =>
      peers.receive({ from, number, items: [`${from}${number}`], isLast }),
    wait(ticks: number) {
      for (let tick = 0; tick < ticks; tick++) peers.tick();
    },
  };
}

it('delivers frames once and in order, and reports those that were skipped', () => {
  const { heard, receive } = listen();
  for (const number of [0, 1, 1, 3, 2, 4]) receive('a', number);
  receive('b', 7);
  expect(heard).toEqual(['a0', 'a1', 'gap', 'a3', 'a4', 'gap', 'b7']);
});

it('waits for a process as long as its heartbeats come', () => {
  const { heard, receive, wait } = listen();
  for (const number of [0, 1]) {
    receive('a', number);
    wait(ticksUntilGap - 1);
  }
  expect(heard).toEqual(['a0', 'a1']);
});

it('reports a process that falls silent once, and one that said goodbye never', () => {
  const { heard, receive, wait } = listen();
  receive('a', 0, true);
  wait(3 * ticksUntilGap);
  receive('b', 0);
  wait(3 * ticksUntilGap);
  expect(heard).toEqual(['a0', 'b0', 'gap']);
});
