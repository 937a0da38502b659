import { lag } from '../../../support/lag';
import { Listeners } from './listeners';
import { createRelay, type Call, type Leg } from './relay';

interface Gate {
  released: Promise<void>;
  release(): void;
}

interface Hold extends Gate {
  leg: Leg;
  line: RegExp;
  isHolding: boolean;
}

function createGate(): Gate {
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  return { released, release };
}

const changes = new Listeners<{ isConnected: boolean | null }>();
let serverPort: number | undefined;
let isConnected: boolean | null = true;
let carriesTraffic = true;
let carriesSockets = true;
let proxyStatus: number | undefined;
let stall: Gate | undefined;
let holds: Hold[] = [];
let rewording: { line: RegExp; change: (json: string) => string } | undefined;

export const relay = createRelay({
  port: () => (carriesTraffic ? serverPort : undefined),
  carriesSockets: () => carriesSockets,
  reword: ({ line }, body) =>
    rewording?.line.test(line) ? Buffer.from(rewording.change(body.toString())) : body,
  async pass(leg, call) {
    if (leg === 'request') network.calls.push(call);
    const hold = holds.find((it) => !it.isHolding && it.leg === leg && it.line.test(call.line));
    if (hold) await Object.assign(hold, { isHolding: true }).released;
    await stall?.released;
    await lag('calls');
    return proxyStatus;
  },
});

export const network = {
  /** Every call that has left the phone. */
  calls: [] as Call[],
  /** Sends the app's traffic to a server on 127.0.0.1, for the rest of the test file. */
  connectTo(serverUrl: string): void {
    serverPort = Number(new URL(serverUrl).port);
    relay.dropConnections();
  },
  /** Aeroplane mode. */
  goOffline(): void {
    network.loseServer();
    network.report(false);
  },
  /** A weak signal: the phone claims a connection, but nothing gets through. */
  loseServer(): void {
    carriesTraffic = false;
    relay.dropConnections();
  },
  /** The live connection breaks and stays broken, while calls still get through. */
  loseSockets(): void {
    carriesSockets = false;
    relay.dropSockets();
  },
  /** Calls leave the phone, and no answer comes. */
  stall(): void {
    stall = createGate();
    network.loseSockets();
  },
  /** A proxy answers every call with this status and a page of its own. */
  failWith(status: number): void {
    proxyStatus = status;
  },
  /** Calls get through again, and nothing tells the app. */
  regainServer(): void {
    carriesTraffic = true;
    carriesSockets = true;
    proxyStatus = undefined;
    stall?.release();
  },
  goOnline(): void {
    network.regainServer();
    network.report(true);
  },
  /** Keeps the request or the reply of the next matching call on its way until it is released. */
  hold(leg: Leg, line: RegExp): Pick<Hold, 'isHolding' | 'release'> {
    const hold = { ...createGate(), leg, line, isHolding: false };
    holds.push(hold);
    return hold;
  },
  /** Changes the answers to matching calls, as a newer server's would differ. */
  reword(line: RegExp, change: (json: string) => string): void {
    rewording = { line, change };
  },
  /** Changes only what NetInfo says. Null is its "not known yet". */
  report(connected: boolean | null): void {
    isConnected = connected;
    changes.emit({ isConnected });
  },
  reset(): void {
    network.regainServer();
    network.calls = [];
    isConnected = true;
    holds = [];
    rewording = undefined;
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
