import { createContext } from 'react';
import type { ServerInfo } from '#contract';

export type Tiles = Pick<ServerInfo, 'mapTileUrl' | 'mapTileCredit'>;

/** Where the web map gets its tiles. The server names it, and its pages may load from no other. */
export const TilesContext = createContext<Tiles | undefined>(undefined);
