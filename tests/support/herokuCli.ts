import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { findOnPath } from '../../scripts/lib/bootstrap.js';

export interface CliTarget {
  apiUrl: string;
  caFile: string;
  apiKey: string;
  /** The only key that the CLI's `ssh` may offer. */
  sshKeyFile?: string;
}

/** The CLI's whole environment. Given a host that it does not like, it only warns and calls the real Heroku. */
export function cliEnvironment({ apiUrl, caFile, apiKey }: CliTarget, home: string): NodeJS.ProcessEnv {
  if (!/^http:\/\/127\.0\.0\.1:\d+$/.test(apiUrl)) {
    throw new Error(`The Heroku CLI may only be run against http://127.0.0.1:<port>, not ${apiUrl}`);
  }
  return {
    PATH: home + path.delimiter + process.env.PATH,
    HOME: home,
    HEROKU_HOST: apiUrl,
    HEROKU_LOGIN_HOST: apiUrl,
    // Otherwise the token also goes to Heroku's billing host.
    HEROKU_PARTICLEBOARD_URL: apiUrl,
    HEROKU_API_KEY: apiKey,
    // Turns the system keychain off.
    HEROKU_NETRC_WRITE: 'true',
    DISABLE_TELEMETRY: 'true',
    HEROKU_SKIP_NEW_VERSION_CHECK: 'true',
    HEROKU_DISABLE_AUTOUPDATE: 'true',
    HEROKU_NOTIFICATIONS: '0',
    NODE_EXTRA_CA_CERTS: caFile,
  };
}

/** OpenSSH finds its settings and keys through the password file, not HOME, so a wrapper keeps it off the real ones. */
function wrapSsh(home: string, keyFile = '/dev/null'): void {
  const options = `-F /dev/null -o IdentitiesOnly=yes -o IdentityAgent=none -o BatchMode=yes -i '${keyFile}'`;
  writeFileSync(path.join(home, 'ssh'), `#!/bin/sh\nexec '${findOnPath('ssh')}' ${options} "$@"\n`, {
    mode: 0o755,
  });
}

/** Starts the official CLI against a sandbox. `env` adds settings, and cannot replace the safe ones. */
export function spawnHerokuCli(
  target: CliTarget,
  cliArguments: string[],
  env: NodeJS.ProcessEnv = {},
): ChildProcessWithoutNullStreams {
  const cli = process.env.HEROKU_CLI;
  if (!cli) throw new Error('HEROKU_CLI is not set. Run this through npm test or npm run bench.');
  // Nearly every command writes to the global git config, so each run gets a home of its own.
  const home = mkdtempSync(path.join(tmpdir(), 'heroku-cli-'));
  const removeHome = (): void => rmSync(home, { recursive: true, force: true, maxRetries: 3 });
  try {
    wrapSsh(home, target.sshKeyFile);
    const options = { cwd: home, env: { ...env, ...cliEnvironment(target, home) } };
    return spawn(process.execPath, [cli, ...cliArguments], options).once('close', removeHome);
  } catch (error) {
    removeHome();
    throw error;
  }
}

/** Runs a command to its end. */
export async function runHerokuCli(
  target: CliTarget,
  cliArguments: string[],
): Promise<{ status: number | null; stdout: string; stderr: string }> {
  const child = spawnHerokuCli(target, cliArguments);
  child.stdin.end();
  const [stdout, stderr] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { status: child.exitCode, stdout, stderr };
}
