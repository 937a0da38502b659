import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

/**
 * Lets `close()` end as soon as the requests in progress have. Node alone would also wait for
 * connections that fall idle later, and for those that a browser opens ahead of need.
 */
export function drainOnClose(app: FastifyInstance): void {
  let inProgress = 0;
  let sweep: NodeJS.Timeout | undefined;
  const finish = (): void => void inProgress--;

  app.server.on('request', (_request, response: ServerResponse) => {
    inProgress++;
    response.on('close', finish);
  });
  app.server.on('close', () => clearInterval(sweep));

  app.addHook('preClose', (done) => {
    sweep = setInterval(() => {
      if (inProgress === 0) app.server.closeAllConnections();
      else app.server.closeIdleConnections();
    }, 20).unref();
    done();
  });
}
