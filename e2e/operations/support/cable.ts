import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { listenOnLoopback } from '../../../server/testing/ports';

/** A loopback relay in front of one of the test's own servers, which the test can break. */
export async function cableTo(target: string) {
  const links = new Set<{ near: Socket; far: Socket; listens: boolean }>();
  let isCut = false;

  const relay = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(Number(new URL(target).port), '127.0.0.1');
    const link = { near, far, listens: false };
    links.add(link);
    near.on('data', (bytes) => (link.listens ||= bytes.includes('LISTEN ')));
    near.pipe(far).pipe(near);
    for (const end of [near, far]) {
      end.on('error', () => undefined);
      end.on('close', () => {
        links.delete(link);
        near.destroy();
        far.destroy();
      });
    }
  });
  const port = await listenOnLoopback(relay);

  function cut() {
    isCut = true;
    for (const { near } of links) near.destroy();
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });

  return {
    url: Object.assign(new URL(target), { port }).href,
    cut,
    mend: () => void (isCut = false),
    /** PostgreSQL's notifications stop arriving with no error, as when a firewall forgets a connection. */
    deafen() {
      for (const { near, far, listens } of links) if (listens) far.unpipe(near);
    },
  };
}
