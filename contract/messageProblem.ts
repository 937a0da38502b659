import { limits } from './limits';
import type { MessageInput } from './schemas/consultations';

export type MessageContent = Pick<MessageInput, 'text' | 'photoUrl'>;
export type MessageProblem = 'MESSAGE_EMPTY' | 'MESSAGE_TOO_LONG';

/** Why a message cannot be sent. The app asks before queueing it, and the server on arrival. */
export function messageProblem({ text, photoUrl }: MessageContent): MessageProblem | null {
  // Counted as the schemas count: an emoji is one character.
  const { length } = [...(text?.trim() ?? '')];
  if (length > limits.messageLength) return 'MESSAGE_TOO_LONG';
  return length === 0 && !photoUrl ? 'MESSAGE_EMPTY' : null;
}
