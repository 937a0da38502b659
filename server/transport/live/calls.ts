import { fields, messageInput, type SocketCalls } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Caller, SocketHandlers } from '../../services/handlers';
import { checkerFor } from '../validation';

const checkId = checkerFor(fields.id);
const checkMessage = checkerFor(messageInput);

type CheckedCall = (user: Caller) => Promise<unknown>;
type Check = (payload: unknown) => CheckedCall;

/**
 * Checks a call as it arrives, so that only what the contract allows is kept while it waits its turn.
 * A refusal waits too, which keeps the answers in order.
 */
export function checkedCalls(
  handlers: SocketHandlers,
): (name: unknown, payload: unknown) => CheckedCall {
  const calls = new Map<unknown, Check>(
    Object.entries({
      join(given) {
        const payload = checkId(given);
        return (user) => handlers.join({ user, payload });
      },
      'message:send'(given) {
        if (hasOverlongText(given)) throw new Refusal('MESSAGE_TOO_LONG');
        const payload = checkMessage(given);
        return (user) => handlers['message:send']({ user, payload });
      },
    } satisfies Record<keyof SocketCalls, Check>),
  );

  return (name, payload) => {
    try {
      const check = calls.get(name);
      if (!check) throw notFound();
      return check(payload);
    } catch (error) {
      return () => {
        throw error;
      };
    }
  };
}

/** A person can cause this one by pasting, so it has a refusal of its own. */
function hasOverlongText(payload: unknown): boolean {
  if (typeof payload !== 'object' || payload === null || !('text' in payload)) return false;
  const { error } = messageInput.shape.text.safeParse(payload.text);
  return error?.issues.some(({ code }) => code === 'too_big') ?? false;
}
