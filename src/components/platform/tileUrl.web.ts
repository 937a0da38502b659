import { createContext } from 'react';

/** Where the web map gets its tiles. The server names it, and its pages may load from no other. */
export const TileUrlContext = createContext<string | undefined>(undefined);
