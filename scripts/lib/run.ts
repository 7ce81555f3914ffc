import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { root } from './bootstrap.js';

interface RunOptions {
  folder?: string;
  env?: NodeJS.ProcessEnv;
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
    stdio: 'inherit',
  });
  const stop = (): boolean => child.kill();
  process.once('SIGTERM', stop).once('exit', stop);
  const [code] = (await once(child, 'exit')) as [number | null];
  process.off('SIGTERM', stop).off('exit', stop);
  if (options.onExit) options.onExit(code ?? 0);
  else if (code !== 0) process.exit(code ?? 1);
}
