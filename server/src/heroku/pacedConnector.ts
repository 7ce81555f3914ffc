import { buildConnector } from 'undici';
import { Turns } from './turns.ts';

/**
 * A read and its frame cost far more than their lines do, so this sets the most CPU that streams can take. It still
 * lets 150 streams each send a frame every 50 ms.
 */
const READS_PER_MILLISECOND = 3;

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
