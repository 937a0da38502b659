import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { connect } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { Transform, type Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { lag } from '../../../support/lag';

export interface Call {
  /** Such as `PATCH /me`. */
  line: string;
  token: string | undefined;
}

export type Leg = 'request' | 'reply';

/** What lies between the app and its server. */
export interface Route {
  /** Undefined when nothing gets through. */
  port(): number | undefined;
  carriesSockets(): boolean;
  /** Gives the body that the app gets for the one that the server sent. */
  reword(call: Call, body: Buffer): Buffer;
  /** Awaited before each leg of a call. A status answers in the server's place, as a proxy would. */
  pass(leg: Leg, call: Call): Promise<number | undefined>;
}

/** A proxy on loopback that is the app's server address, so a lost signal really breaks calls. */
export function createRelay(route: Route) {
  const sockets = new Set<Duplex>();
  const tunnels = new Set<Duplex>();
  const host = '127.0.0.1';

  function track(socket: Duplex): void {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  }

  async function forward(app: IncomingMessage, toApp: ServerResponse): Promise<void> {
    const { method, url: path, headers } = app;
    const call = { line: `${method} ${path}`, token: headers.authorization?.split(' ')[1] };
    const body = await buffer(app);
    const status = await route.pass('request', call);
    if (status) return void toApp.writeHead(status).end('<h1>The proxy is sorry</h1>');
    if (app.socket.destroyed) return;

    // A compressed reply could not be reworded.
    headers['accept-encoding'] = 'identity';
    const sent = request({ host, port: route.port(), method, path, headers, agent: false });
    sent.on('socket', track).end(body);
    const [reply] = (await once(sent, 'response')) as [IncomingMessage];
    const replyBody = route.reword(call, await buffer(reply));
    await route.pass('reply', call);
    // The body is passed on whole, and a length beside chunked encoding is no valid reply.
    delete reply.headers['transfer-encoding'];
    toApp
      .writeHead(reply.statusCode!, { ...reply.headers, 'content-length': replyBody.length })
      .end(replyBody);
  }

  function tunnel({ method, url, headers }: IncomingMessage, app: Duplex): void {
    if (!route.carriesSockets()) return void app.destroy();
    const server = connect({ host, port: route.port()!, noDelay: true });
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    track(server);
    tunnels.add(app).add(server);
    server.write(`${method} ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    const events = new Transform({
      transform: (chunk, _, pass) => void lag('events').then(() => pass(null, chunk)),
    });
    server
      .on('error', () => app.destroy())
      .pipe(events)
      .pipe(app);
    app.on('error', () => server.destroy()).pipe(server);
  }

  // An idle connection is never closed, so no call can race its closing.
  const relay = createServer({ noDelay: true, keepAliveTimeout: 0 })
    .on('connection', (app: Socket) => (route.port() ? track(app) : app.resetAndDestroy()))
    .on('request', (app, toApp) => void forward(app, toApp).catch(() => toApp.destroy()))
    .on('upgrade', tunnel);

  function dropConnections(): void {
    for (const socket of sockets) socket.destroy();
  }

  return {
    dropConnections,
    dropSockets: (): void => tunnels.forEach((socket) => socket.destroy()),
    async start(): Promise<string> {
      await once(relay.listen(0, host).unref(), 'listening');
      return `http://${host}:${(relay.address() as AddressInfo).port}`;
    },
    async stop(): Promise<void> {
      dropConnections();
      await once(relay.close(), 'close');
    },
  };
}
