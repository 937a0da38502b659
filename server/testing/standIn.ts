import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished, vi } from 'vitest';

import { listenOnLoopback } from './ports';

export interface ReceivedRequest {
  method: string | undefined;
  path: string | undefined;
  headers: IncomingHttpHeaders;
  body: string;
}

export type StandInAnswer = [status: number, body: object | string] | 'hang up' | 'silence';

/** A loopback HTTP server for the length of one test. Gives its address. */
export async function startStandIn(
  answer: (request: ReceivedRequest) => StandInAnswer,
): Promise<string> {
  const server = createServer((request, response) => {
    void text(request).then((body) => {
      const { method, url: path, headers } = request;
      const answered = answer({ method, path, headers, body });
      if (answered === 'hang up') return response.destroy();
      if (answered === 'silence') return undefined;
      const [status, content] = answered;
      return response
        .writeHead(status)
        .end(typeof content === 'string' ? content : JSON.stringify(content));
    });
  });
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${await listenOnLoopback(server)}`;
}

/** Makes the next call with this time limit give up at once, so that no test sits through it. */
export function hurryTimeout(limitMs: number): void {
  const timeout = AbortSignal.timeout.bind(AbortSignal);
  const spy = vi.spyOn(AbortSignal, 'timeout').mockImplementation((ms) => {
    if (ms !== limitMs) return timeout(ms);
    spy.mockRestore();
    return timeout(100);
  });
  onTestFinished(() => spy.mockRestore());
}
