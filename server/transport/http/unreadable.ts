import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { invalidInput, Refusal } from '../../basics/refusal';

/** Answers what Node could not read as a request, such as an overlong address, in the contract's terms. */
export function refuseUnreadable({ code }: { code?: string }, socket: Socket): void {
  // Anything but a parser's complaint is a stalled or broken connection, with nobody to tell.
  if (!socket.writable || !code?.startsWith('HPE_')) return void socket.destroy();

  const { status, body } =
    code === 'HPE_HEADER_OVERFLOW'
      ? new Refusal('TOO_LARGE')
      : invalidInput({ path: '', issue: 'INVALID' });
  const json = JSON.stringify(body);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(json)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${json}`, () => socket.destroy());
}
