import type { LogFrame, LogsQuery } from '@heroku-management/contract';
import { failureOf } from '../src/services/api/failure';
import type { SocketListener } from '../src/services/api/PlatformApi';
import { InMemorySocket } from './inMemorySocket';

const LOG_INTERVAL_MS = 100;
const PING_INTERVAL_MS = 1000;

/** The log streams of the in-memory backend. */
export class InMemoryLogs {
  /** Set this to false to push a test's own lines through `sockets`. */
  emitsLines = true;
  /** The history before the first line. Set this to undefined to push a test's own `earlier` frames. */
  earlier: string[] | undefined = [];
  readonly sockets: InMemorySocket<LogFrame>[] = [];
  readonly queries: LogsQuery[] = [];

  /** `allowed` rejects where the session or the app is unknown. */
  open(
    allowed: Promise<unknown>,
    query: LogsQuery,
    listener: SocketListener<LogFrame>,
  ): InMemorySocket<LogFrame> {
    const socket = new InMemorySocket(listener);
    this.sockets.push(socket);
    this.queries.push(query);
    allowed.then(
      () => {
        socket.push({ type: 'ready', history: true });
        if (query.earlier !== undefined && this.earlier) {
          socket.push({ type: 'earlier', lines: this.earlier, done: true });
        }
        if (!socket.open) return;
        const timers = [sendPings(socket), ...(this.emitsLines ? [emitTimedLines(socket, query.after)] : [])];
        socket.onClose = () => timers.forEach((timer) => clearInterval(timer));
      },
      (error: unknown) => socket.end(failureOf(error)),
    );
    return socket;
  }
}

function sendPings(socket: InMemorySocket<LogFrame>): ReturnType<typeof setInterval> {
  const readyAt = performance.now();
  const ping = (): void => socket.push({ type: 'ping', asOf: performance.now() - readyAt + 1 });
  ping();
  return setInterval(ping, PING_INTERVAL_MS);
}

function emitTimedLines(
  socket: InMemorySocket<LogFrame>,
  after: string | undefined,
): ReturnType<typeof setInterval> {
  let serial = Number(after) || 0;
  return setInterval(() => {
    const lines = [`${new Date().toISOString()} app[web.1]: Request ${++serial}`];
    socket.push({ type: 'lines', lines, cursor: String(serial) });
  }, LOG_INTERVAL_MS);
}
