import { createContext, useContext } from 'react';

/** True while the server is out of reach. The app's root provides it. */
export const OfflineContext = createContext(false);

/** Whether an action has to wait for the connection to come back. */
export function useWaitsForConnection(needsConnection = false): boolean {
  return useContext(OfflineContext) && needsConnection;
}
