import fc from 'fast-check';
import { expect, it } from 'vitest';

import { ticksUntilGap, trackPeers } from './peers';

function listen() {
  const heard: string[] = [];
  const peers = trackPeers({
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

it('delivers frames once and in order, however they arrive', () => {
  const later = [1, 2, 2, 3, 4, 5];
  fc.assert(
    fc.property(fc.shuffledSubarray(later, { minLength: later.length }), (order) => {
      const { heard, receive } = listen();
      for (const number of [0, ...order]) receive('a', number);
      expect(heard).toEqual(['a0', 'a1', 'a2', 'a3', 'a4', 'a5']);
    }),
    { seed: 1 },
  );
});

it('reports a frame that never comes, and carries on after it', () => {
  const { heard, receive, wait } = listen();
  receive('a', 0);
  receive('a', 2);
  wait(ticksUntilGap - 1);
  expect(heard).toEqual(['a0']);
  wait(1);
  receive('a', 3);
  expect(heard).toEqual(['a0', 'gap', 'gap', 'a3']);
});

it('reports a process that falls silent once, and one that said goodbye never', () => {
  const { heard, receive, wait } = listen();
  receive('a', 0, true);
  wait(3 * ticksUntilGap);
  receive('b', 0);
  wait(3 * ticksUntilGap);
  expect(heard).toEqual(['a0', 'b0', 'gap']);
});
