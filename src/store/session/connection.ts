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
  let probe: AbortController | undefined;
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

  function stopProbing(): void {
    probe?.abort();
    probe = undefined;
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  function check(): void {
    if (probe || closed.aborted) return;
    stopProbing();
    probe = new AbortController();
    const { signal } = probe;
    function conclude(isThere: boolean): void {
      if (signal.aborted) return;
      stopProbing();
      // An answer outweighs the phone's own word, which can be stale after a time asleep.
      if (isThere) state.setState({ isOffline: false });
      else reportOutage();
    }
    checkHealth({}, { signal }).then(
      () => conclude(true),
      () => conclude(false),
    );
  }

  const stopWatching = watchConnection((connected) => {
    hasNetwork = connected;
    // A probe that left over the last network says nothing about this one.
    stopProbing();
    if (!connected) reportOutage();
    else if (state.getState().isOffline) check();
  });

  closed.addEventListener('abort', () => {
    stopWatching();
    stopProbing();
  });

  return { state, reportOutage, check };
}
