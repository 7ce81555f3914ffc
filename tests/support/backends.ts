import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { readConfig, startBackend, type StartOptions } from '../../server/src/index.ts';
import { Client } from './client.ts';

export interface BackendOptions extends Pick<StartOptions, 'tuning' | 'extraFeatures'> {
  /** Settings, by the names that a host would use. */
  env?: Record<string, string>;
  webRoot?: string;
}

export interface TestBackend {
  url: string;
  /** Not signed in. */
  client: Client;
  /** All that the backend has logged. */
  output(): string;
  /** A graceful exit. */
  close(): Promise<void>;
}

export interface BackendProcess extends TestBackend {
  child: ChildProcess;
  /** Gives the exit code, or null after a kill. */
  exited: Promise<number | null>;
  kill(): Promise<void>;
  usage(options?: { collect: boolean }): Promise<Usage>;
}

export type Usage = Record<'rssMb' | 'peakRssMb' | 'heapMb' | 'cpuMs' | 'openFiles' | 'timers', number>;

/** Tests make more calls from one address than any user. */
const UNLIMITED_CALLS = { signInCallsPerMinute: 1e9, callsPerMinute: 1e9 };

function settings({ env }: BackendOptions): Record<string, string> {
  const missing = ['HEROKU_API_URL', 'HEROKU_ID_URL', 'DATA_DIR'].filter((name) => !env?.[name]);
  if (missing.length > 0) throw new Error(`A test's backend must not use the default ${missing.join(', ')}`);
  return { PORT: '0', ...env };
}

export async function runBackendHere(options: BackendOptions): Promise<TestBackend> {
  let output = '';
  const { url, close } = await startBackend(
    { ...readConfig(settings(options)), webRoot: options.webRoot },
    {
      tuning: { ...UNLIMITED_CALLS, ...options.tuning },
      extraFeatures: options.extraFeatures,
      logTo: { write: (line) => void (output += line) },
    },
  );
  return { url, client: new Client(url), output: () => output, close };
}

export async function spawnBackend(options: Omit<BackendOptions, 'extraFeatures'>): Promise<BackendProcess> {
  const startOptions = { tuning: { ...UNLIMITED_CALLS, ...options.tuning }, webRoot: options.webRoot };
  const child = fork(path.join(import.meta.dirname, 'backendMain.ts'), [JSON.stringify(startOptions)], {
    env: { NODE_COMPILE_CACHE: process.env.NODE_COMPILE_CACHE, ...settings(options) },
    execArgv: ['--expose-gc'],
    silent: true,
  });
  const exited = new Promise<number | null>((resolve) => child.on('exit', resolve));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr!.on('data', (chunk) => (output += chunk));
    child.stdout!.on('data', (chunk) => {
      output += chunk;
      const address = /(http:\S+:\d+)\)?\n/.exec(output)?.[1];
      if (address) resolve(address);
    });
    child.on('close', (code) => reject(new Error(`The backend exited with ${code}: ${output}`)));
  });

  async function signal(name: NodeJS.Signals): Promise<void> {
    child.kill(name);
    await exited;
  }
  return {
    url,
    client: new Client(url),
    output: () => output,
    child,
    exited,
    close: () => signal('SIGTERM'),
    kill: () => signal('SIGKILL'),
    async usage(request = { collect: false }) {
      child.send(request);
      return (await once(child, 'message'))[0];
    },
  };
}
