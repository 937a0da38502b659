import { constants } from 'node:zlib';

import compress, { type FastifyCompressOptions } from '@fastify/compress';
import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import * as z from 'zod';

import {
  endpointNames,
  endpoints,
  fields,
  xlsxType,
  type Endpoint,
  type EndpointName,
} from '#contract';

import { notFound, Refusal } from '../../basics/refusal';
import type { Authenticate } from '../../features/accounts';
import type { Clock } from '../../services';
import type { Caller, Download, Handlers, Photo } from '../../services/handlers';
import { createRateLimiter } from '../rateLimiter';
import { checkerFor } from '../validation';
import { readForm } from './bodies';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
    /** What limits count by, which for IPv6 is wider than `ip`. */
    address: string;
  }
}

const nothing = z.strictObject({});
const pathIds = z.compile(z.record(z.string(), fields.id));

const compression: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: {
    params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 17 },
  },
  // In one call, so that a slow reader of a page holds no compressor.
  syncThreshold: 256_000,
  // A small request must never unpack into a large one.
  globalDecompression: false,
};

/** Makes a route of each row of the endpoint table. */
export function addRoutes(
  app: FastifyInstance,
  handlers: Handlers,
  authenticate: Authenticate,
  clock: Clock,
): void {
  app.decorateRequest('caller', undefined);
  const takesFile = (name: EndpointName): boolean => 'file' in endpoints[name];
  const route = (name: EndpointName): RouteOptions =>
    routeFor(endpoints[name], handlers[name] as Handler, authenticate, clock);

  void app.register(async (api) => {
    await api.register(compress, compression);
    for (const name of endpointNames) if (!takesFile(name)) api.route(route(name));
    await api.register(async (forms) => {
      await forms.register(multipart);
      for (const name of endpointNames.filter(takesFile)) forms.route(route(name));
    });
  });
}

/** A handler seen without its endpoint's types, which the checks below make true. */
type Handler = (call: object) => Promise<unknown>;

function routeFor(
  endpoint: Endpoint,
  handle: Handler,
  authenticate: Authenticate,
  clock: Clock,
): RouteOptions {
  const { access, perMinute } = endpoint;
  const countCall = perMinute === undefined ? null : createRateLimiter(perMinute, clock);
  const checkQuery = checkerFor(endpoint.query ?? nothing);
  const checkBody = checkerFor(endpoint.body ?? nothing);

  async function checkCaller(request: FastifyRequest): Promise<void> {
    if (access === 'public') return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token === undefined) throw new Refusal('UNAUTHORIZED');
    request.caller = await authenticate(token);
    if (!access.includes(request.caller.role)) throw new Refusal('FORBIDDEN');
  }

  return {
    method: endpoint.method,
    url: endpoint.path,

    // Before the body is read, so a stranger cannot make the server take in an upload.
    onRequest: checkCaller,

    async handler(request, reply) {
      const params = pathIds.safeParse({ ...(request.params as object) }).data;
      if (!params) throw notFound();
      const query = checkQuery(request.query);
      const form = endpoint.file && (await readForm(request, endpoint.file));
      request.flight?.beginWork();
      // A body can take minutes to arrive. Fastify reads none with a GET.
      if (endpoint.method !== 'GET') await checkCaller(request);
      const body = checkBody(form?.fields ?? request.body ?? {});
      const { caller: user, address: ip } = request;
      countCall?.(user?.id ?? ip);
      const answer = await handle({ user, params, query, body, file: form?.file, ip });
      return send(reply, endpoint, answer);
    },
  };
}

function send(reply: FastifyReply, endpoint: Endpoint, answer: unknown): FastifyReply {
  switch (endpoint.response) {
    case undefined:
      return reply.code(204).send();
    case 'text/csv':
    case 'application/pdf':
    case xlsxType: {
      const { fileName, content } = answer as Download;
      return reply
        .type(endpoint.response === 'text/csv' ? 'text/csv; charset=utf-8' : endpoint.response)
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(content);
    }
    case 'image/jpeg': {
      const { bytes, maxAgeSeconds } = answer as Photo;
      return reply
        .type('image/jpeg')
        .header('cache-control', `private, max-age=${maxAgeSeconds}, immutable`)
        .send(bytes);
    }
    default:
      return reply.code(endpoint.creates ? 201 : 200).send(answer);
  }
}
