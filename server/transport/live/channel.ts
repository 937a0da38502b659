import pg from 'pg';
import type { Logger } from 'pino';

import { second } from '../../basics/time';

const channelName = 'renovasi';
/** PostgreSQL takes under 8,000 bytes in one NOTIFY. */
const pieceLength = 7_900;
/** A process hears its own heartbeat too, so a longer silence means a connection that died unnoticed. */
const longestSilence = 15 * second;
const retryAfter = second;

interface ChannelOptions {
  url: string;
  log: Logger;
  onText(text: string): void;
  /** What was sent while this process was not listening is gone. */
  onListeningAgain(): void;
}

export interface Channel {
  /** Reaches every process that is listening, this one too, whole and in order or not at all. */
  send(text: string): void;
  /** Sends what is left first. */
  close(): Promise<void>;
}

/** LISTEN and NOTIFY, on two connections of their own. Resolves once this process is listening. */
export async function openChannel(options: ChannelOptions): Promise<Channel> {
  const config = {
    connectionString: options.url,
    application_name: 'renovasi-live',
    connectionTimeoutMillis: 5 * second,
    query_timeout: 5 * second,
  };
  const report = (err: unknown): void =>
    options.log.warn({ err }, 'The link to other processes failed');

  const stopListening = await keepListening(() => new pg.Client(config), options, report);
  const publisher = new pg.Pool({ ...config, max: 1 }).on('error', report);
  publisher.on('connect', (client) => client.on('error', () => undefined));
  let lastSend: Promise<unknown> | undefined;

  return {
    send(text) {
      // One statement is one transaction, whose notifications arrive together.
      lastSend = publisher
        .query('select pg_notify($1, piece) from unnest($2::text[]) as piece', [
          channelName,
          split(text),
        ])
        .catch(report);
    },
    async close() {
      stopListening();
      await lastSend;
      await publisher.end();
    },
  };
}

async function keepListening(
  createClient: () => pg.Client,
  { onText, onListeningAgain }: ChannelOptions,
  report: (error: unknown) => void,
): Promise<() => void> {
  let drop: () => void;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function listen(): Promise<void> {
    const client = createClient().on('error', (error) => isStopped || report(error));
    drop = () => void client.connection.stream.destroy();
    const watchdog = setTimeout(drop, longestSilence);
    const join = joinPieces(onText);

    client.on('notification', ({ payload = '' }) => {
      watchdog.refresh();
      join(payload);
    });
    client.once('end', () => {
      clearTimeout(watchdog);
      if (!isStopped) retry = setTimeout(() => listen().then(onListeningAgain, report), retryAfter);
    });
    await client.connect();
    await client.query(`LISTEN ${channelName}`);
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retry);
    drop();
  }

  await listen().catch((error: unknown) => {
    stop();
    throw error;
  });
  return stop;
}

/** Each piece says how many follow. That also keeps two alike, which PostgreSQL would merge, apart. */
function split(text: string): string[] {
  const ascii = Buffer.from(text).toString('base64');
  const count = Math.ceil(ascii.length / pieceLength);
  return Array.from({ length: count }, (_, index) => {
    const start = index * pieceLength;
    return `${count - 1 - index}:${ascii.slice(start, start + pieceLength)}`;
  });
}

function joinPieces(onText: (text: string) => void): (piece: string) => void {
  let ascii = '';
  return (piece) => {
    const [following, part] = piece.split(':');
    ascii += part;
    if (following !== '0') return;
    const text = Buffer.from(ascii, 'base64').toString();
    ascii = '';
    onText(text);
  };
}
