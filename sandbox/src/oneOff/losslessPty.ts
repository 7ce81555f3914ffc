import { readSync, writeSync } from 'node:fs';
import type { IPty } from '@lydell/node-pty';
import type { Program } from './oneOffDyno.ts';

/** What node-pty has on Unix and leaves out of its types. */
type UnixPty = IPty & { fd: number; on: (event: 'end' | 'close', listener: () => void) => void };

const WRITE_RETRY_MS = 2;
/** Well inside the 200 ms for which node-pty goes on reading after an exit. */
const EXIT_CHECK_MS = 20;

/** The result of a system call, or undefined where it fails, as on a full, empty or closed pty. */
function attempt<Result>(call: () => Result): Result | undefined {
  try {
    return call();
  } catch {
    return undefined;
  }
}

/**
 * Input and output with no byte lost. On its own, node-pty blocks the whole process on a long write,
 * and throws away what a program wrote just before it exited if the reader is behind.
 */
export function connectPty(
  spawned: IPty,
  onOutput: (output: Buffer | string) => void,
): Omit<Program, 'signal'> {
  const pty = spawned as UnixPty;
  let unwritten = Buffer.alloc(0);
  let writeRetry: NodeJS.Timeout | undefined;
  let exitCheck: NodeJS.Timeout | undefined;
  let closed = false;

  function flush(): void {
    clearTimeout(writeRetry);
    if (closed) return;
    unwritten = unwritten.subarray(attempt(() => writeSync(pty.fd, unwritten)));
    if (unwritten.length > 0) writeRetry = setTimeout(flush, WRITE_RETRY_MS);
  }

  function resume(): void {
    clearInterval(exitCheck);
    exitCheck = undefined;
    pty.resume();
  }

  function readTheRest(): void {
    for (;;) {
      const chunk = Buffer.alloc(4096);
      const length = attempt(() => readSync(pty.fd, chunk));
      if (!length) return;
      onOutput(chunk.subarray(0, length));
    }
  }

  const isAlive = (): boolean => attempt(() => process.kill(pty.pid, 0)) ?? false;

  pty.onData(onOutput);
  // Node takes a hang-up after a short read for the end, though the pty may hold more.
  pty.on('end', () => {
    readTheRest();
    closed = true;
  });
  pty.on('close', () => (closed = true));

  return {
    write(input) {
      unwritten = Buffer.concat([unwritten, input]);
      flush();
    },
    pause() {
      if (exitCheck || !isAlive()) return;
      pty.pause();
      exitCheck = setInterval(() => isAlive() || resume(), EXIT_CHECK_MS);
    },
    resume,
  };
}
