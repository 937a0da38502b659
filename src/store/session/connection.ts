import { createStore, type StoreApi } from 'zustand';

import { watchConnection } from '../../utils/device/network';
import { createApi } from '../api/client';

export interface Connection {
  state: StoreApi<{ isOffline: boolean }>;
  /** A call timed out or got a 5xx. */
  reportOutage(): void;
  /** Asks the server whether it is there, and goes offline only if it is not. */
  check(): void;
}

const firstProbeMs = 1_000;
const slowestProbeMs = 15_000;
/** After this long without trouble, probing starts fast again. */
const calmMs = 30_000;

/** Knows whether the server can be used, and finds the way back by probing `/health`. */
export function createConnection(closed: AbortSignal): Connection {
  const state = createStore(() => ({ isOffline: false }));
  const { checkHealth } = createApi();
  let hasNetwork = true;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let probeDelayMs = firstProbeMs;
  let lastOutageAt = 0;

  function reportOutage(): void {
    if (closed.aborted) return;
    state.setState({ isOffline: true });
    if (probeTimer !== undefined || !hasNetwork) return;

    const isFresh = Date.now() - lastOutageAt > calmMs;
    probeDelayMs = isFresh ? firstProbeMs : Math.min(probeDelayMs * 1.5, slowestProbeMs);
    lastOutageAt = Date.now();
    // Jitter keeps every phone from returning to a restarted server at once.
    probeTimer = setTimeout(check, probeDelayMs * (0.5 + Math.random() / 2));
  }

  function check(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
    checkHealth({}, { signal: closed }).then(
      () => state.setState({ isOffline: !hasNetwork }),
      reportOutage,
    );
  }

  const stopWatching = watchConnection((connected) => {
    hasNetwork = connected;
    if (!connected) reportOutage();
    else if (state.getState().isOffline) check();
  });

  closed.addEventListener('abort', () => {
    stopWatching();
    clearTimeout(probeTimer);
  });

  return { state, reportOutage, check };
}
