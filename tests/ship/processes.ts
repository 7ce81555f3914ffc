import { execFile, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';

export const run = promisify(execFile);

/** A user's environment: without what `npm test` and Vitest add, which would steer a nested npm or Expo. */
export const userEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(?!config_(registry|cache)$)|VITEST|NODE_ENV$|INIT_CWD$)/.test(name),
  ),
);

interface Started {
  child: ChildProcess;
  /** What the pattern's first group matched. */
  found: string;
  output(): string;
  /** Settles once nothing holds the program's output open, its children included. */
  closed: Promise<unknown[]>;
}

/** Starts a program, and waits until it has printed `ready`. */
export async function startUntil(
  ready: RegExp,
  [program, ...words]: string[],
  options: SpawnOptions,
): Promise<Started> {
  const child = spawn(program!, words, { ...options, detached: true });
  const closed = once(child, 'close');
  let isOver = false;
  void closed.then(() => (isOver = true));
  onTestFinished(() => void (isOver || process.kill(-child.pid!, 'SIGKILL')));

  let output = '';
  const found = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.setEncoding('utf8').on('data', (text) => {
        const match = ready.exec((output += text));
        if (match) resolve(match[1]!);
      });
    }
    void closed.then(() => reject(new Error(`${program} ended early: ${output}`)));
  });
  return { child, found, output: () => output, closed };
}
