import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { createStorage, serverForTest } from '../../server/testing';
import { claimedChat } from '../../server/testing/chats';
import { eventually, isAck, isNewMessage, numbered, startDevice, storedMessages } from './device';

const eachSide = 500;

type Fault = 'none' | 'lostAck' | 'lostAckAndEcho' | 'disconnect';

/** What happens when each message comes back to its sender, the same on every run. */
function faultsFor(seed: number): Fault[] {
  const fault = fc.oneof(
    { weight: 85, arbitrary: fc.constant<Fault>('none') },
    { weight: 8, arbitrary: fc.constant<Fault>('lostAck') },
    { weight: 2, arbitrary: fc.constant<Fault>('lostAckAndEcho') },
    { weight: 5, arbitrary: fc.constant<Fault>('disconnect') },
  );
  return fc.sample(fault, { seed, numRuns: eachSide, unbiased: true });
}

it('delivers 1,000 messages once and in order through disconnects, lost acks and a restart', async () => {
  const storage = await createStorage();
  onTestFinished(() => storage.remove());
  const first = await serverForTest({ storage });
  const { id, customer, consultant } = await claimedChat(first);
  const suffered = new Set<Fault>();

  async function startSide(client: typeof customer, name: string, seed: number) {
    const device = await startDevice(first, client);
    const screen = device.open(id);
    const faults = faultsFor(seed);
    const ownText = new RegExp(`"text":"${name}(\\d+)"`);

    device.network.loses = (frame) => {
      const index = Number(ownText.exec(frame)?.[1]) - 1;
      const fault = faults[index] ?? 'none';
      if (fault === 'none' || (fault === 'lostAck' && isNewMessage(frame))) return false;
      suffered.add(fault);
      if (fault === 'disconnect') device.socket.io.engine.close();
      if (fault === 'disconnect' || isAck(frame)) faults[index] = 'none';
      return true;
    };
    return { device, screen, texts: numbered(1, eachSide, name) };
  }
  const sides = [
    await startSide(customer, 'customer', 3),
    await startSide(consultant, 'consultant', 4),
  ];
  const shown = () => sides.map(({ screen }) => screen.texts().length);

  for (const { device } of sides) await eventually(() => device.socket.connected).toBe(true);
  for (const { screen, texts } of sides) texts.slice(0, 300).forEach(screen.send);
  await eventually(() => Math.max(...shown())).toBeGreaterThan(300);

  await first.close();
  for (const { screen, texts } of sides) texts.slice(300).forEach(screen.send);
  const second = await serverForTest({ storage, http: { port: Number(new URL(first.url).port) } });

  for (const { device } of sides) await eventually(() => device.queued().length).toBe(0);
  const stored = await storedMessages(second, id);
  const storedTexts = stored.map(({ text }) => text);
  expect(stored.map(({ seq }) => String(seq))).toEqual(numbered(1, 2 * eachSide));
  for (const { screen, texts } of sides) {
    expect(storedTexts.filter((text) => texts.includes(text ?? ''))).toEqual(texts);
    await eventually(() => screen.state().messages.at(-1)?.seq).toBe(2 * eachSide);
    await eventually(screen.texts).toEqual(storedTexts);
  }
  expect(suffered.size).toBe(3);
}, 180_000);
