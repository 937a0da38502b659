import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';

export interface Meter {
  url: string;
  /** Every byte that the server has sent since the last reading, headers included. */
  read(): number;
  close(): void;
}

/** A relay in front of the server, which counts what really crosses the wire. */
export async function startMeter(serverUrl: string): Promise<Meter> {
  const { hostname, port } = new URL(serverUrl);
  let bytes = 0;
  const relay = createServer((browser) => {
    const server = connect(Number(port), hostname).on('data', (data) => (bytes += data.length));
    // A browser drops its idle connections without ceremony.
    pipeline(browser, server, browser, () => undefined);
  });
  await once(relay.listen(0, hostname), 'listening');

  return {
    url: `http://${hostname}:${(relay.address() as AddressInfo).port}`,
    read() {
      const counted = bytes;
      bytes = 0;
      return counted;
    },
    close: () => void relay.close(),
  };
}
