import { createContext, useEffect, useState } from 'react';
import { Linking } from 'react-native';

/** The part of React Navigation's linking options that supplies the links. */
export interface IncomingLinks {
  getInitialURL(): Promise<string | null | undefined>;
  subscribe(follow: (url: string) => void): () => void;
}

export const IncomingLinksContext = createContext<IncomingLinks | undefined>(undefined);

/**
 * Keeps the latest link until a navigator is there to follow it, and hands it over once. Left to
 * itself, React Navigation misses a link at the sign-in screen and repeats one for the next user.
 */
export function useIncomingLinks(): IncomingLinks {
  const [{ listen, links }] = useState(createInbox);
  useEffect(() => listen(), [listen]);
  return links;
}

function createInbox(): { listen: () => () => void; links: IncomingLinks } {
  let waiting = Linking.getInitialURL();
  let follower: ((url: string) => void) | undefined;

  return {
    listen() {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        if (follower) follower(url);
        else waiting = Promise.resolve(url);
      });
      return () => subscription.remove();
    },
    links: {
      getInitialURL() {
        const link = waiting;
        waiting = Promise.resolve(null);
        return link;
      },
      subscribe(follow) {
        follower = follow;
        return () => (follower = undefined);
      },
    },
  };
}
