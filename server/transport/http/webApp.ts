import { join, sep } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { webAppPolicy } from './headers';

/** Serves the built web app under `/app/`. */
export function addWebApp(app: FastifyInstance, webDir: string, mapTileUrl: string): void {
  const policy = webAppPolicy(mapTileUrl);
  const hashedAssets = join(webDir, 'assets', sep);

  void app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(reply, path) {
      reply.headers({
        'content-security-policy': policy,
        'cache-control': path.startsWith(hashedAssets)
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
        vary: 'accept-encoding',
      });
    },
  });

  for (const path of ['/', '/app']) app.get(path, (_request, reply) => reply.redirect('/app/'));

  app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
    const path = request.params['*'];
    // Any address that is not a file's is one of the app's own screens.
    return reply.sendFile(/\.\w+$/.test(path) ? path : 'index.html');
  });
}
