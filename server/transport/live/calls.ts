import { fields, messageInput, type SocketCalls } from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Caller, SocketHandlers } from '../../services/handlers';
import { checkerFor } from '../validation';

const checkId = checkerFor(fields.id);
const checkMessage = checkerFor(messageInput);

type Answer = (user: Caller, payload: unknown) => Promise<unknown>;

/** Puts the contract's checks in front of the handlers. */
export function checkedCalls(
  handlers: SocketHandlers,
): (name: unknown, user: Caller, payload: unknown) => Promise<unknown> {
  const calls = new Map<unknown, Answer>(
    Object.entries({
      join: (user, payload) => handlers.join({ user, payload: checkId(payload) }),
      'message:send': (user, payload) => {
        if (hasOverlongText(payload)) throw new Refusal('MESSAGE_TOO_LONG');
        return handlers['message:send']({ user, payload: checkMessage(payload) });
      },
    } satisfies Record<keyof SocketCalls, Answer>),
  );

  return (name, user, payload) => {
    const call = calls.get(name);
    if (!call) throw notFound();
    return call(user, payload);
  };
}

/** A person can cause this one by pasting, so it has a refusal of its own. */
function hasOverlongText(payload: unknown): boolean {
  if (typeof payload !== 'object' || payload === null || !('text' in payload)) return false;
  const { error } = messageInput.shape.text.safeParse(payload.text);
  return error?.issues.some(({ code }) => code === 'too_big') ?? false;
}
