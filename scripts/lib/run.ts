import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { root } from './bootstrap.js';

interface RunOptions {
  folder?: string;
  env?: NodeJS.ProcessEnv;
  /** Keeps the tool's output to itself, unless it fails. */
  quiet?: boolean;
  /** Takes the place of ending this process on a failure. */
  onExit?: (code: number) => void;
}

/** Runs a command of an installed package (or one at an absolute path), and ends this process if it fails. */
export async function runTool(
  tool: string,
  toolArguments: string[],
  options: RunOptions = {},
): Promise<void> {
  const child = spawn(path.resolve(root, 'node_modules/.bin', tool), toolArguments, {
    cwd: path.join(root, options.folder ?? ''),
    env: { ...process.env, ...options.env },
    stdio: options.quiet ? ['ignore', 'pipe', 'pipe'] : 'inherit',
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk: Buffer) => output.push(chunk));
  const stop = (): boolean => child.kill();
  process.once('SIGTERM', stop).once('exit', stop);
  const [code] = (await once(child, 'close')) as [number | null];
  process.off('SIGTERM', stop).off('exit', stop);
  if (code !== 0) process.stderr.write(Buffer.concat(output));
  if (options.onExit) options.onExit(code ?? 0);
  else if (code !== 0) process.exit(code ?? 1);
}
