import { spawn as spawnProcess } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { constants } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { spawn } from '@lydell/node-pty';
import { connectPty } from './losslessPty.ts';
import type { Program, ProgramEvents } from './oneOffDyno.ts';

const SYSTEM_PATH = '/usr/bin:/bin';

export interface ProgramRequest {
  command: string;
  env: Record<string, string>;
  /** As on a `cnb` stack, the app's programs are only found through `launcher`. */
  needsLauncher: boolean;
  /** A path, or a name to look for on the sandbox's own PATH. */
  irb: string;
  scratchRoot: string;
}

const rails = `case "$1" in
  c|console) echo 'Loading production environment (Rails 8.0.2)'; exec irb ;;
  r|runner) exec ruby -e "$2" ;;
  *) echo "Unrecognized command \\"$1\\"" >&2; exit 1 ;;
esac`;

/** The buildpack launcher runs a single argument as a Bash script, and several as a program and its arguments. */
const launcher = `export PATH="$HOME/bin:$HOME/.ruby:${SYSTEM_PATH}"
[ $# = 1 ] && exec /bin/bash --norc -c "$1"
exec "$@"`;

function writeScript(file: string, body: string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `#!/bin/sh\n${body}\n`, { mode: 0o755 });
}

/** Lays out a pretend Rails app in `home`, and returns the PATH that its dyno starts with. */
function installApp(home: string, { irb, needsLauncher }: ProgramRequest): string {
  const onPath = (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.resolve(folder, irb));
  const irbFile = onPath.find(existsSync);
  writeScript(path.join(home, 'bin/rails'), rails);
  writeScript(path.join(home, 'bin/bundle'), '[ "$1" = exec ] && shift && exec "$@"');
  // Linking the folder keeps irb beside the ruby that it belongs to.
  if (irbFile) symlinkSync(path.dirname(irbFile), path.join(home, '.ruby'));

  const appPath = `${home}/bin:${home}/.ruby:${SYSTEM_PATH}`;
  if (!needsLauncher) return appPath;
  writeScript(path.join(home, '.cnb/launcher'), launcher);
  return `${home}/.cnb:${SYSTEM_PATH}`;
}

/** A scratch folder and an environment that holds nothing of the sandbox's own. */
function prepare(request: ProgramRequest): { cwd: string; env: Record<string, string> } {
  const home = mkdtempSync(path.join(request.scratchRoot, 'dyno-'));
  const env = { HOME: home, TMPDIR: home, PATH: installApp(home, request), LANG: 'C.UTF-8', ...request.env };
  return { cwd: home, env };
}

/** Signals a program's process group until it exits, and then removes its folder. */
function supervise(
  child: { pid?: number; kill: (signal: NodeJS.Signals) => void },
  home: string,
  onExit: ProgramEvents['onExit'],
): Pick<Program, 'signal'> & { exited: (status: number) => void } {
  let hasExited = false;
  return {
    exited(status) {
      hasExited = true;
      rmSync(home, { recursive: true, force: true, maxRetries: 3 });
      onExit(status);
    },
    signal(signal) {
      if (hasExited) return;
      try {
        process.kill(-child.pid!, signal);
      } catch {
        // The child has not made its process group yet, or has just ended.
        child.kill(signal);
      }
    },
  };
}

/** Runs an attached dyno's command, on a real pty. */
export function startPtyProgram(request: ProgramRequest, { onOutput, onExit }: ProgramEvents): Program {
  const { cwd, env } = prepare(request);
  const pty = spawn('/bin/bash', ['--norc', '-c', request.command], {
    name: env.TERM ?? 'dumb',
    cols: Number(env.COLUMNS) || 80,
    rows: Number(env.LINES) || 24,
    cwd,
    env,
    encoding: null,
  });
  const { signal, exited } = supervise(pty, cwd, onExit);
  pty.onExit(({ exitCode, signal: number }) => exited(number ? 128 + number : exitCode));
  return { ...connectPty(pty, onOutput), signal };
}

/** Runs a detached dyno's command, which has no terminal and no input. Its output comes a line at a time. */
export function startDetachedProgram(request: ProgramRequest, { onOutput, onExit }: ProgramEvents): Program {
  const { cwd, env } = prepare(request);
  const child = spawnProcess('/bin/bash', ['--norc', '-c', request.command], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const { signal, exited } = supervise(child, cwd, onExit);
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', onOutput);
  child.on('close', (code, name) => exited(name ? 128 + constants.signals[name] : code!));
  return { signal, write() {}, pause() {}, resume() {} };
}
