import { buildConnector } from 'undici';
import { Turns } from './turns.ts';

/** A hundred streams can each be read 50 times a second before any has to wait. */
const READS_PER_MILLISECOND = 5;

/**
 * Opens connections that take turns at being read. Until a connection's turn its bytes stay in the kernel,
 * where they cost nothing, and then come as one chunk.
 */
export function pacedConnector(timeoutMs: number): buildConnector.connector {
  const turns = new Turns(READS_PER_MILLISECOND);
  // With no room in its buffer, a socket stops after each chunk and asks for the next with `_read`.
  const connect = buildConnector({
    timeout: timeoutMs,
    allowH2: false,
    highWaterMark: 1,
  } as buildConnector.BuildOptions);

  return (options, done) =>
    connect(options, (...outcome) => {
      const socket = outcome[1];
      if (socket) {
        const read = socket._read.bind(socket);
        socket._read = (size) => turns.run(() => socket.destroyed || read(size));
      }
      done(...outcome);
    });
}
