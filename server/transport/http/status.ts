import type { ServerInfo } from '#contract';

import { ping } from '../../database';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';

export function statusHandlers(
  { db }: Services,
  info: ServerInfo,
): Handlers<'checkHealth' | 'getServerInfo'> {
  return {
    checkHealth: () => ping(db),
    getServerInfo: () => Promise.resolve(info),
  };
}
