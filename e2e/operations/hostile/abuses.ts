import { setTimeout as pause } from 'node:timers/promises';

import type { BookingInput, EndpointName } from '#contract';

import { createClient, type LooseRequest } from '../../../server/testing/client';
import { speckledPng } from '../../../server/testing/photos';
import {
  formType,
  formWith,
  frames,
  openWebSocket,
  sendHalf,
  type Wire,
} from '../../../server/testing/wire';
import { rowsXml, workbook } from '../../../server/testing/workbook';

/** The throwaway server, and a session for each abuser who needs one. */
export interface Cast {
  url: string;
  tokens: Record<'talker' | 'orderer' | 'uploader' | 'staller' | 'importer', string>;
  order: BookingInput;
}

export interface Abuse {
  /** One round starts this often, or as soon as the last has ended. */
  everyMs: number;
  /** Gives what came of each try. `from` is the address that the server is told it comes from. */
  play(from: string): Promise<string[]>;
}

/** What each must meet at least once. Otherwise it never reached the code that it is meant to strain. */
export const expectedOutcomes = {
  'repeated handshakes': 'closed',
  'calls never read': 'closed',
  orders: 'TOO_MANY_UNCONFIRMED',
  consultations: 'TOO_MANY_RECORDS',
  'photos that grow': 'ok',
  'half-sent uploads': 'closed',
  'half-sent anonymous bodies': 'closed',
  'stray-cell workbooks': 'ok',
};

export type AbuseName = keyof typeof expectedOutcomes;

const times = <Value>(length: number, make: () => Value): Value[] => Array.from({ length }, make);

/** Gives the server a while to close these, and then hangs up on the rest. */
async function watch(wires: Wire[]): Promise<string[]> {
  await Promise.race([Promise.all(wires.map(({ closed }) => closed)), pause(4_000)]);
  const outcomes = wires.map(({ raw }) => (raw.destroyed ? 'closed' : 'held'));
  for (const { raw } of wires) raw.destroy();
  return outcomes;
}

export async function prepareAbuses({
  url,
  tokens,
  order,
}: Cast): Promise<Record<AbuseName, Abuse>> {
  const handshakes = frames('40', 100_000);
  const calls = frames('421["join"]', 1_000_000);
  const photo = { name: 'photo.png', bytes: await speckledPng() };
  const [form, json] = [formWith(Buffer.alloc(990_000)), Buffer.alloc(255_000, ' ')];
  const rows = rowsXml([
    ['Nama', 'Satuan', 'Harga'],
    ['Pasir', 'm3', 300_000],
  ]);
  const stray = '<row r="1048576"><c r="Z1048576"><v>1</v></c></row>';
  const priceList = { name: 'harga.xlsx', bytes: workbook({ Harga: rows + stray }) };

  async function ask(token: string, from: string, name: EndpointName, request: LooseRequest) {
    const headers = { 'x-forwarded-for': from };
    const { body } = await createClient(url, token).attempt(name, { ...request, headers });
    const answer = body as { code?: string; message?: string; id: string; totalIdr: number };
    return { ...answer, outcome: answer.message ? String(answer.code) : 'ok' };
  }

  async function submit(from: string) {
    const draft = await ask(tokens.orderer, from, 'createBooking', { body: order });
    if (draft.outcome !== 'ok') return draft;
    const body = { action: 'submit', expectedTotalIdr: draft.totalIdr };
    return ask(tokens.orderer, from, 'actOnBooking', { params: { id: draft.id }, body });
  }

  const atOnce = async (count: number, send: () => Promise<{ outcome: string }>) =>
    (await Promise.all(times(count, send))).map(({ outcome }) => outcome);

  return {
    'repeated handshakes': {
      everyMs: 200,
      async play(from) {
        const wire = await openWebSocket(url, { from });
        wire.raw.write(handshakes);
        return watch([wire]);
      },
    },
    'calls never read': {
      everyMs: 1_000,
      async play(from) {
        const wire = await openWebSocket(url, { from, token: tokens.talker });
        wire.raw.pause().write(calls);
        return watch([wire]);
      },
    },
    orders: { everyMs: 60, play: (from) => atOnce(10, () => submit(from)) },
    consultations: {
      everyMs: 200,
      play: (from) =>
        atOnce(4, () =>
          ask(tokens.orderer, from, 'createConsultation', { body: { topic: 'Atap' } }),
        ),
    },
    'photos that grow': {
      everyMs: 200,
      play: (from) => atOnce(4, () => ask(tokens.uploader, from, 'uploadPhoto', { file: photo })),
    },
    'half-sent uploads': {
      everyMs: 5_000,
      play(from) {
        const request = { line: 'POST /uploads', token: tokens.staller, from };
        return watch(times(600, () => sendHalf(url, request, formType, form)));
      },
    },
    'half-sent anonymous bodies': {
      everyMs: 5_000,
      play(from) {
        const request = { line: 'POST /auth/otp', from };
        return watch(times(1_000, () => sendHalf(url, request, 'application/json', json)));
      },
    },
    'stray-cell workbooks': {
      everyMs: 3_000,
      play: (from) =>
        atOnce(4, () => ask(tokens.importer, from, 'importPriceList', { file: priceList })),
    },
  };
}
