import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { scratchFolder } from './scratch.ts';

export interface TestRedis {
  url: string;
  /** Holds its data files. */
  folder: string;
  /** Ends the server, which keeps its data for `start`. */
  stop(): Promise<void>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** Redis takes port 0 to mean no TCP at all, so a free one is found for it. */
async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the Redis or Valkey server that REDIS_SERVER names, on loopback. */
export async function startRedis(): Promise<TestRedis> {
  const program = process.env.REDIS_SERVER;
  if (!program) throw new Error('Set REDIS_SERVER to a Redis or Valkey server, or run: npm test -- node');
  const folder = scratchFolder();
  const port = await freePort();
  const flags = [
    '--bind',
    '127.0.0.1',
    '--port',
    `${port}`,
    '--dir',
    folder.path,
    '--save',
    '',
    '--appendonly',
    'yes',
  ];
  let server: ChildProcess;

  function start(): Promise<void> {
    server = spawn(program!, flags);
    let output = '';
    return new Promise((resolve, reject) => {
      server.stdout!.on('data', (chunk) => (output += chunk).includes('Ready to accept') && resolve());
      server.on('error', reject).on('close', () => reject(new Error(`Redis did not start: ${output}`)));
    });
  }
  async function stop(): Promise<void> {
    if (server.kill()) await once(server, 'exit');
  }

  await start();
  return {
    url: `redis://127.0.0.1:${port}`,
    folder: folder.path,
    start,
    stop,
    close: () => stop().then(folder.remove),
  };
}
