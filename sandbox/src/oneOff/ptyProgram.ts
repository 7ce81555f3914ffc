import { existsSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { spawn } from '@lydell/node-pty';
import { connectPty } from './losslessPty.ts';
import type { Program, ProgramEvents } from './program.ts';

const SYSTEM_PATH = '/usr/bin:/bin';

export interface PtyRequest {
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

function writeScript(file: string, body: string): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `#!/bin/sh\n${body}\n`, { mode: 0o755 });
}

/** Lays out a pretend Rails app in `home`, and returns the PATH that its dyno starts with. */
function installApp(home: string, { irb, needsLauncher }: PtyRequest): string {
  const onPath = (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.resolve(folder, irb));
  const irbFile = onPath.find(existsSync);
  writeScript(path.join(home, 'bin/rails'), rails);
  writeScript(path.join(home, 'bin/bundle'), '[ "$1" = exec ] && shift && exec "$@"');
  // Linking the folder keeps irb beside the ruby that it belongs to.
  if (irbFile) symlinkSync(path.dirname(irbFile), path.join(home, '.ruby'));

  const appPath = `${home}/bin:${home}/.ruby:${SYSTEM_PATH}`;
  if (!needsLauncher) return appPath;
  writeScript(path.join(home, '.cnb/launcher'), `PATH="$HOME/bin:$HOME/.ruby:${SYSTEM_PATH}" exec "$@"`);
  return `${home}/.cnb:${SYSTEM_PATH}`;
}

/** Runs the command on a real pty, in a scratch folder, with none of the sandbox's own environment. */
export function startPtyProgram(request: PtyRequest, { onOutput, onExit }: ProgramEvents): Program {
  const home = mkdtempSync(path.join(request.scratchRoot, 'dyno-'));
  const { env, command } = request;
  const pty = spawn('/bin/bash', ['--norc', '-c', command], {
    name: env.TERM ?? 'dumb',
    cols: Number(env.COLUMNS) || 80,
    rows: Number(env.LINES) || 24,
    cwd: home,
    env: { HOME: home, TMPDIR: home, PATH: installApp(home, request), LANG: 'C.UTF-8', ...env },
    encoding: null,
  });

  let exited = false;
  pty.onExit(({ exitCode, signal }) => {
    exited = true;
    rmSync(home, { recursive: true, force: true, maxRetries: 3 });
    onExit(signal ? 128 + signal : exitCode);
  });

  return {
    ...connectPty(pty, onOutput),
    signal(signal) {
      if (exited) return;
      try {
        process.kill(-pty.pid, signal);
      } catch {
        // The child has not made its process group yet, or has just ended.
        pty.kill(signal);
      }
    },
  };
}
