import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

/** JSON lines that name what happened and never what a person wrote. */
export function createLog(level: LevelWithSilent, destination = standardError()): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}

function standardError(): DestinationStream {
  // When the log's own disk is full, lines are dropped and the server goes on.
  return pino
    .destination({ fd: 2, sync: false, maxLength: 8_000_000 })
    .on('error', () => undefined);
}

/** An allow-list, because drivers attach the offending row or request to their errors. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const field = (name: string): unknown => Reflect.get(error, name);
  return {
    type: error.constructor.name,
    message: error.message.replace(/".*"/s, '"…"').replace(/\d{6,}/g, '…'),
    code: field('code'),
    constraint: field('constraint'),
    stack: error.stack
      ?.slice(error.stack.indexOf(error.message) + error.message.length)
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
