import type { ServerInfo } from '#contract';

import { ping } from '../database';
import type { Handlers } from '../handlers';
import type { Services } from '../services';

export function statusHandlers(
  { db }: Services,
  info: ServerInfo,
): Handlers<'checkHealth' | 'getServerInfo'> {
  return {
    checkHealth: () => ping(db),
    getServerInfo: () => Promise.resolve(info),
  };
}
