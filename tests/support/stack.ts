import tls from 'node:tls';
import { startSandbox, type Sandbox, type SandboxOptions } from '../../sandbox/src/index.ts';
import {
  runBackendHere,
  spawnBackend,
  type BackendOptions,
  type BackendProcess,
  type TestBackend,
} from './backends.ts';
import type { Client } from './client.ts';
import { scratchFolder } from './scratch.ts';

export interface StackOptions extends BackendOptions {
  sandbox?: SandboxOptions;
}

export interface Stack {
  sandbox: Sandbox;
  backend: TestBackend;
  /** The backend's address. */
  url: string;
  dataDir: string;
  /** A new session, by API key, of the account with two-factor unless told. */
  signIn(account?: { apiKey: string }): Promise<Client>;
  /** A further backend on the same sandbox and store, with these options laid over the stack's. */
  addBackend(options?: BackendOptions): Promise<TestBackend>;
  /** The same, as a process of its own, which can be signalled or killed. */
  spawnBackend(options?: BackendOptions): Promise<BackendProcess>;
  /** Ends the backend gracefully and starts it again, at the same address and on the same store. */
  restartBackend(options?: BackendOptions): Promise<void>;
  close(): Promise<void>;
}

/** The settings that point a backend at a sandbox. */
export function sandboxSettings(
  sandbox: Pick<Sandbox, 'apiUrl' | 'idUrl' | 'caFile'>,
  dataDir: string,
): Record<string, string> {
  return {
    HEROKU_API_URL: sandbox.apiUrl,
    HEROKU_ID_URL: sandbox.idUrl,
    NODE_EXTRA_CA_CERTS: sandbox.caFile,
    DATA_DIR: dataDir,
  };
}

/** Starts a sandbox and the real backend in front of it, both in this process and on free loopback ports. */
export async function startStack({ sandbox: sandboxOptions, ...base }: StackOptions = {}): Promise<Stack> {
  const sandbox = await startSandbox(sandboxOptions);
  tls.setDefaultCACertificates([sandbox.ca]);
  const folder = scratchFolder();
  const backends: TestBackend[] = [];

  async function launch<B extends TestBackend>(
    start: (options: BackendOptions) => Promise<B>,
    options: BackendOptions = {},
  ): Promise<B> {
    const backend = await start({
      ...base,
      ...options,
      tuning: { ...base.tuning, ...options.tuning },
      env: { ...sandboxSettings(sandbox, folder.path), ...base.env, ...options.env },
    });
    backends.push(backend);
    return backend;
  }

  async function close(): Promise<void> {
    sandbox.faults.clear();
    await Promise.all(backends.map((backend) => backend.close()));
    await sandbox.close();
    folder.remove();
  }

  const backend = await launch(runBackendHere).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const stack: Stack = {
    sandbox,
    backend,
    url: backend.url,
    dataDir: folder.path,
    signIn: ({ apiKey } = sandbox.accounts.twoFactor) => stack.backend.client.signIn({ apiKey }),
    addBackend: (options) => launch(runBackendHere, options),
    spawnBackend: (options) => launch(spawnBackend, options),
    async restartBackend(options = {}) {
      await stack.backend.close();
      stack.backend = await stack.addBackend({
        ...options,
        env: { PORT: new URL(stack.url).port, ...options.env },
      });
    },
    close,
  };
  return stack;
}
