import * as z from 'zod';

import { startAfresh, storedValue, type StoredFormat } from './storedValue';

function holding(content: unknown) {
  const texts = new Map([['key', typeof content === 'string' ? content : JSON.stringify(content)]]);
  return {
    texts,
    getItem: async (key: string) => texts.get(key) ?? null,
    setItem: async (key: string, text: string) => void texts.set(key, text),
    removeItem: async (key: string) => void texts.delete(key),
  };
}

const line = z.object({ name: z.string(), note: z.string().nullable() });
const format = {
  schema: z.object({ title: z.string(), days: z.number(), lines: z.array(line) }),
  upgrades: [],
};
const blank = { title: '', days: 1, lines: [] };
const sand = { name: 'Sand', note: 'fine' };
const whole = { title: 'Roof', days: 3, lines: [sand] };
const read = (content: unknown, as: StoredFormat<unknown> = format, empty: unknown = blank) =>
  storedValue(holding(content), 'key', empty, as).read();

test('reads every form that 0.1.0 stored', async () => {
  expect(await read({ state: whole, version: 1 })).toEqual(whole);
  expect(await read(whole)).toEqual(whole);
  const list = { schema: z.array(line), upgrades: [] };
  expect(await read({ version: 1, items: [sand] }, list, [])).toEqual([sand]);
  expect(await read('id', { schema: z.enum(['id', 'en']), upgrades: [] }, 'en')).toBe('id');
});

test('a bad field or item costs only itself', async () => {
  const lines = [{ name: 7, note: null }, sand, null, { name: 'Nails', note: {} }];
  expect(await read({ version: 1, state: { title: 'Roof', days: 'x', lines } })).toEqual({
    title: 'Roof',
    days: 1,
    lines: [sand, { name: 'Nails', note: null }],
  });
  for (const damaged of ['{"version":1,"sta', 'null', '[]', '5']) {
    expect(await read(damaged)).toEqual(blank);
  }
});

test('runs the steps that the stored version still needs', async () => {
  const upgrades = [
    ({ name, ...rest }: { name: string }) => ({ ...rest, title: name }),
    (state: { weeks: number[] }) => ({ ...state, days: state.weeks.length * 7 }),
  ];
  const third = { ...format, upgrades };
  const roof = { ...blank, title: 'Roof', days: 7 };
  expect(await read({ version: 1, state: { name: 'Roof', weeks: [1] } }, third)).toEqual(roof);
  expect(await read({ version: 2, state: { title: 'Roof', weeks: [1] } }, third)).toEqual(roof);
  expect(await read({ version: 2, state: whole }, third)).toEqual(whole);
  expect(await read(whole, { ...format, upgrades: [startAfresh] })).toEqual(blank);
});

test('leaves what a newer release stored, even after this one has read the key', async () => {
  const storage = holding({ version: 1, state: whole });
  const stored = storedValue<unknown>(storage, 'key', blank, format);
  await stored.read();
  const newer = JSON.stringify({ version: 2, state: whole });
  storage.texts.set('key', newer);

  await stored.write({ ...whole, title: 'Wall' });
  expect(await stored.read()).toEqual(blank);
  expect(storage.texts.get('key')).toBe(newer);
});
