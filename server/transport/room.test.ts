import { expect, it } from 'vitest';

import { createRoom } from './room';

function room() {
  const enter = createRoom({ perUser: 2, perAddress: 4, overall: 6 });
  const turnedOut: string[] = [];
  /** `ani1@a` is Ani's first place at the address `a`, and `1@a` a stranger's. */
  function take(name: string, { isFirm = false } = {}) {
    const [, userId, address = ''] = /^([a-z]+)?\d@(\w)$/.exec(name) ?? [];
    const place = enter({ address, userId });
    const fits = place.hold(1, isFirm ? undefined : () => turnedOut.push(name));
    if (!fits) place.leave();
    return { ...place, fits };
  }
  return { take, turnedOut };
}

it.each([
  ['a user, wherever she calls from', 'budi1@a ani1@a ani2@b ani3@c', 'ani1@a'],
  ["the strangers' share of an address", 'ani1@a 1@a 2@a 3@a', '1@a'],
  ['an address', 'ani1@a 1@a 2@a citra1@a budi1@a', '1@a'],
  ['the whole room', 'ani1@a budi1@b 1@c 2@c eka1@c citra1@d dewi1@e', '1@c'],
])('when %s is full, the oldest place of the heaviest holder gives way', (_, names, expected) => {
  const { take, turnedOut } = room();
  for (const name of names.split(' ')) expect(take(name).fits).toBe(true);
  expect(turnedOut).toEqual([expected]);
});

it('refuses a heavy holder rather than turn out a lighter one, until she leaves a place', () => {
  const { take, turnedOut } = room();
  take('ani1@a');
  const [first] = ['budi1@a', 'budi2@a', 'citra1@a'].map((name) => take(name, { isFirm: true }));
  expect(take('citra2@a').fits).toBe(false);

  first?.leave();
  first?.leave();
  expect(first?.hold(1)).toBe(false);
  expect([take('citra3@a', { isFirm: true }).fits, take('budi3@a').fits]).toEqual([true, false]);
  expect(turnedOut).toEqual([]);
});
