import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import type { AddressInfo, Socket } from 'node:net';
import { Listeners } from './listeners';

const changes = new Listeners<{ isConnected: boolean | null }>();
const sockets = new Set<Socket>();
let serverPort: number | undefined;
let isConnected: boolean | null = true;
let carriesTraffic = true;

// The app's server address is this relay, so going offline really breaks requests and sockets.
const relay = createServer({ noDelay: true }, (app) => {
  if (!carriesTraffic || serverPort === undefined) return void app.resetAndDestroy();
  const server = connect({ port: serverPort, host: '127.0.0.1', noDelay: true });
  forward(app, server);
  forward(server, app);
});

function forward(from: Socket, to: Socket): void {
  sockets.add(from);
  from.on('close', () => sockets.delete(from));
  from.on('error', () => to.destroy());
  from.pipe(to);
}

function dropConnections(): void {
  for (const socket of sockets) socket.destroy();
}

export async function startRelay(): Promise<string> {
  await once(relay.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
}

export async function stopRelay(): Promise<void> {
  dropConnections();
  await once(relay.close(), 'close');
}

export const network = {
  /** Sends the app's traffic to a server on 127.0.0.1, for the rest of the test file. */
  connectTo(serverUrl: string): void {
    serverPort = Number(new URL(serverUrl).port);
    dropConnections();
  },
  /** Aeroplane mode. */
  goOffline(): void {
    network.loseServer();
    network.report(false);
  },
  /** A weak signal: the phone claims a connection, but nothing gets through. */
  loseServer(): void {
    carriesTraffic = false;
    dropConnections();
  },
  goOnline(): void {
    carriesTraffic = true;
    network.report(true);
  },
  /** Changes only what NetInfo says. Null is its "not known yet". */
  report(connected: boolean | null): void {
    isConnected = connected;
    changes.emit({ isConnected });
  },
  reset(): void {
    isConnected = true;
    carriesTraffic = true;
  },
};

export const networkModules = {
  '@react-native-community/netinfo': () => ({
    default: {
      configure: jest.fn(),
      addEventListener(listener: (state: { isConnected: boolean | null }) => void) {
        listener({ isConnected });
        return changes.add(listener);
      },
    },
  }),
};
