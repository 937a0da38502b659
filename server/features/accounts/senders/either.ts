import type { CodeChannel } from '#contract';

import type { CodeSender } from '../../../services';

/** Offers several channels, the usual one first. */
export function eitherSender(senders: ReadonlyMap<CodeChannel, CodeSender>): CodeSender {
  return {
    channels: [...senders.keys()],
    async send(phone, code, language, channel) {
      const sender = channel && senders.get(channel);
      if (!sender) throw new Error('No such channel is set up');
      await sender.send(phone, code, language);
    },
  };
}
