import { pino, type DestinationStream, type Logger } from 'pino';
import { ApiError } from './errors.ts';

export type Log = Logger;

/** An error's message may quote a URL, a header or a user's text, so only its kind and place are logged. */
function describeError(error: unknown): object {
  if (error instanceof ApiError) return { kind: error.detail.kind };
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.split('\n').slice(error.message.split('\n').length);
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    at: frames?.map((at) => at.trim()),
  };
}

/** Log a failure as `log.warn({ error }, 'what failed')`. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino(
    { level, base: null, errorKey: 'error', serializers: { error: describeError, err: describeError } },
    destination,
  );
}
