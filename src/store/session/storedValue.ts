import * as z from 'zod';

import { salvage } from './salvage';
import type { UserStorage } from './userStorage';

/** The shape of what one key holds, and how every earlier shape becomes it. */
export interface StoredFormat<Value> {
  schema: z.ZodType<Value>;
  /**
   * The first step turns version 1 into version 2, and so on, so adding a step raises the version.
   * Each declares the old shape that it takes. A new field with a default needs no step.
   */
  upgrades: readonly ((earlier: never) => unknown)[];
}

/** The upgrade step of a cache, which refills from the server. */
export const startAfresh = (): undefined => undefined;

export interface StoredValue<Value> {
  /** Whatever can be used of what is stored, upgraded. With nothing, the blank value. */
  read(): Promise<Value>;
  /** Leaves alone what a newer release stored. An empty list or null frees the key. */
  write(value: Value): Promise<void>;
}

interface Stored {
  version: number;
  state: unknown;
}

/** 0.1.0 stored lists under `items`. */
const envelope = z.object({
  version: z.int().positive(),
  state: z.unknown().optional(),
  items: z.unknown().optional(),
});

/** The one way in which anything is kept on the phone. */
export function storedValue<Value>(
  storage: UserStorage,
  key: string,
  blank: Value,
  { schema, upgrades }: StoredFormat<Value>,
): StoredValue<Value> {
  const version = upgrades.length + 1;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** A write reads first, so without turns an older one could land last. */
  function inTurn<Result>(use: (stored: Stored) => Result | Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(() => storage.getItem(key)).then((text) => use(unwrap(text)));
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  function upgraded(stored: Stored): unknown {
    if (stored.state === undefined || stored.version > version) return undefined;
    try {
      const steps = upgrades.slice(stored.version - 1);
      return steps.reduce((state, step) => step(state as never), stored.state as unknown);
    } catch {
      // A step tripped over a damaged part. The parts that needed no step are still good.
      return stored.state;
    }
  }

  return {
    read: () => inTurn((stored) => salvage(schema, upgraded(stored), blank)),
    write: (state) =>
      inTurn(async (stored) => {
        if (stored.version > version) return;
        const isEmpty = state === null || (Array.isArray(state) && state.length === 0);
        if (isEmpty) await storage.removeItem(key);
        else await storage.setItem(key, JSON.stringify({ version, state }));
      }),
  };
}

/** 0.1.0 stored the session and the cache with no envelope, and the language as plain text. */
function unwrap(text: string | null): Stored {
  const content = text === null ? undefined : parseOrKeep(text);
  const { data } = envelope.safeParse(content);
  return data
    ? { version: data.version, state: data.state ?? data.items }
    : { version: 1, state: content };
}

function parseOrKeep(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
