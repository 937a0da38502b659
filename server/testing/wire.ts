/** Clients that misbehave in ways that `fetch` and Socket.IO's own client cannot. */
import { once } from 'node:events';
import { connect, type Socket } from 'node:net';

export interface Wire {
  raw: Socket;
  /** Resolves to all that the server has sent, once this is part of it. */
  hears(text: string): Promise<string>;
  /** Resolves to all that the server sent, once the connection has ended. */
  closed: Promise<string>;
}

export interface WireRequest {
  /** Such as `PATCH /settings`. */
  line: string;
  token?: string;
  /** Sent as `X-Forwarded-For`. */
  from?: string;
  headers?: Record<string, string | number>;
}

/** Sends a request's head to a server on loopback. */
export function openWire(url: string, { line, token, from, headers }: WireRequest): Wire {
  const raw = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => undefined);
  const fields = Object.entries({
    host: 'localhost',
    ...(token && { authorization: `Bearer ${token}` }),
    ...(from && { 'x-forwarded-for': from }),
    ...headers,
  });
  raw.write(`${line} HTTP/1.1\r\n${fields.map((it) => `${it.join(': ')}\r\n`).join('')}\r\n`);

  let heard = '';
  raw.on('data', (bytes) => (heard += bytes.toString('latin1')));
  const closed = new Promise<string>((resolve) => raw.once('close', () => resolve(heard)));

  async function hears(text: string): Promise<string> {
    while (!heard.includes(text)) {
      if (raw.destroyed) throw new Error(`Closed before "${text}", after: ${heard}`);
      await Promise.race([once(raw, 'data'), closed]);
    }
    return heard;
  }
  return { raw, hears, closed };
}

export interface HalfSent extends Wire {
  finish(): void;
}

/** Sends a request without the last byte of its body. */
export function sendHalf(url: string, request: WireRequest, type: string, body: Buffer): HalfSent {
  const headers = { 'content-type': type, 'content-length': body.length, ...request.headers };
  const wire = openWire(url, { ...request, headers });
  wire.raw.write(body.subarray(0, -1));
  return { ...wire, finish: () => void wire.raw.write(body.subarray(-1)) };
}

export const formType = 'multipart/form-data; boundary=part';

export function formWith(file: Buffer): Buffer {
  const head = '--part\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
  return Buffer.concat([Buffer.from(head), file, Buffer.from('\r\n--part--')]);
}

export function askForWebSocket(url: string, from?: string, query = ''): Wire {
  return openWire(url, {
    line: `GET /socket.io/?EIO=4&transport=websocket${query}`,
    from,
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': 13,
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    },
  });
}

/** An open WebSocket, signed in if there is a token. */
export async function openWebSocket(
  url: string,
  { token, from }: Pick<WireRequest, 'token' | 'from'> = {},
): Promise<Wire> {
  const wire = askForWebSocket(url, from);
  await wire.hears('0{"sid"');
  if (token === undefined) return wire;
  wire.raw.write(frames(`40${JSON.stringify({ token })}`));
  await wire.hears('40{"sid"');
  return wire;
}

const opcodes = { text: 1, binary: 2, ping: 9 };

/** A client's WebSocket frame of up to 65,535 bytes, repeated. Its mask is all zeros. */
export function frames(text: string, times = 1, kind: keyof typeof opcodes = 'text'): Buffer {
  const { length } = text;
  const size = length < 126 ? [0x80 | length] : [0x80 | 126, length >> 8, length & 0xff];
  const head = Buffer.from([0x80 | opcodes[kind], ...size, 0, 0, 0, 0]);
  const frame = Buffer.concat([head, Buffer.from(text, 'latin1')]);
  return Buffer.alloc(frame.length * times, frame);
}
