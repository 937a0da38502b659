import NetInfo from '@react-native-community/netinfo';
import type { WatchConnection } from './types';

// NetInfo would otherwise poll a Google host. What counts is whether our own server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection: WatchConnection = (listener) => {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    // Null means not known yet.
    const connected = isConnected !== false;
    if (connected === reported) return;
    reported = connected;
    listener(connected);
  });
};
