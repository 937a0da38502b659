import { randomUUID } from 'node:crypto';

import { fastify, type FastifyInstance, type FastifyReply } from 'fastify';

import { invalidInput, notFound, Refusal } from '../../basics/refusal';
import { minute } from '../../basics/time';
import type { Authenticate } from '../../features/accounts';
import type { Services } from '../../services';
import type { Handlers } from '../../services/handlers';
import type { AddressOf } from '../addresses';
import type { Capacity } from '../capacity';
import { refusalFor } from '../failures';
import { maxPayloadBytes } from '../validation';
import { acceptJsonBodies } from './bodies';
import { drainOnClose } from './draining';
import { httpsOnlyHeaders, securityHeaders } from './headers';
import { boundInFlight } from './inFlight';
import { describeApi } from './openApi';
import { addRoutes } from './routes';
import { refuseUnreadable } from './unreadable';
import { addWebApp } from './webApp';

export interface HttpSettings {
  /** The proxies whose `X-Forwarded-*` headers are believed, as addresses or ranges. */
  trustedProxies: string[];
  webDir: string;
  mapTileUrl: string;
}

interface AppOptions extends HttpSettings {
  services: Services;
  handlers: Handlers;
  authenticate: Authenticate;
  addressOf: AddressOf;
  /** Throws `RATE_LIMITED` past the address's allowance. */
  countRequest(address: string): void;
  capacity: Capacity;
}

export function createApp(options: AppOptions): FastifyInstance {
  const { log, clock } = options.services;

  const app = fastify({
    genReqId: () => randomUUID(),
    trustProxy: options.trustedProxies.length > 0 && options.trustedProxies,
    bodyLimit: maxPayloadBytes,
    // Long enough for a photo on a slow mobile connection.
    requestTimeout: 2 * minute,
    // A request that reaches a closing server is answered as usual.
    return503OnClosing: false,
    clientErrorHandler: refuseUnreadable,
    frameworkErrors: (_error, _request, reply) => void refuse(reply, notFound()),
  });

  app.decorateRequest('address', '');
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(securityHeaders).header('x-request-id', request.id);
    if (request.protocol === 'https') reply.headers(httpsOnlyHeaders);
    request.address = options.addressOf(request.raw);
    options.countRequest(request.address);
    done();
  });

  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, not its address: that holds search text and photo signatures.
    log.info({
      requestId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
      userId: request.caller?.id,
    });
    done();
  });

  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound()));
  app.setErrorHandler((error, request, reply) =>
    refuse(reply, requestFault(error) ?? refusalFor(error, log, { requestId: request.id })),
  );

  drainOnClose(app);
  boundInFlight(app, options.capacity.bytesInFlight, clock);
  acceptJsonBodies(app);
  addRoutes(app, options.handlers, options.authenticate, clock);
  addWebApp(app, options.webDir, options.mapTileUrl);

  let description: string | undefined;
  app.get('/openapi.json', (_request, reply) =>
    reply.type('application/json').send((description ??= JSON.stringify(describeApi()))),
  );
  return app;
}

function refuse(reply: FastifyReply, { status, body }: Refusal): FastifyReply {
  if (body.retryAfterSeconds !== undefined) reply.header('retry-after', body.retryAfterSeconds);
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  return reply.code(status).type('application/json').send(body);
}

/** Puts Fastify's own complaints about a request into the contract's terms. */
function requestFault(error: unknown): Refusal | undefined {
  const status = error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (status >= 500) return undefined;
  if (status === 413) return new Refusal('TOO_LARGE', { limit: maxPayloadBytes });
  if (status === 403 || status === 404) return notFound();
  return invalidInput({ path: '', issue: 'INVALID' });
}
