import { request } from 'node:https';
import type { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { TLSSocket } from 'node:tls';
import ssh2 from 'ssh2';
import * as z from 'zod';
import { ApiError } from '../../errors.ts';
import { herokuPath, type HerokuClient } from '../client.ts';
import { HerokuRefusal } from '../errors.ts';
import { checkHerokuUrl } from '../urls.ts';
import type { OneOffDyno } from './oneOffDynos.ts';
import { addKey, keyComment } from './sshKeys.ts';
import {
  bootTimedOut,
  hungUpEarly,
  notConnected,
  type AttachOptions,
  type DynoTerminal,
} from './terminal.ts';

/** Heroku's CLI sends SSH keep-alives this often. */
const KEEP_ALIVE_MS = 20_000;

/** Hanging up kills the job, so Heroku may leave keep-alives unanswered for five minutes. */
const MISSED_KEEP_ALIVES = 15;

/** A new key may take a moment to reach the dyno. These are the waits before each try, as multiples of `retryMs`. */
const KEY_BACKOFF = [0, 2, 4, 8, 16];

/** Calls about a new dyno can answer 404 at first. Heroku's CLI allows this many. */
const EARLY_NOT_FOUND = 20;

const USERNAME = 'heroku-management';

export interface SshOptions extends AttachOptions {
  consoleId: string;
  cols: number;
  rows: number;
  retryMs: number;
}

/** The private half never leaves this process's memory. Heroku's CLI also makes RSA keys. */
async function createKey(heroku: HerokuClient, { consoleId, signal }: SshOptions): Promise<string> {
  const pair = await new Promise<ssh2.utils.KeyPairReturn>((resolve, reject) =>
    ssh2.utils.generateKeyPair('rsa', { bits: 2048, comment: keyComment(consoleId) }, (error, made) =>
      error ? reject(error) : resolve(made),
    ),
  );
  signal.throwIfAborted();
  await addKey(heroku, pair.public).catch((error: unknown) => {
    if (!(error instanceof HerokuRefusal)) throw error;
    throw new ApiError(
      'refused',
      `Heroku refused the temporary SSH key that this console needs. ${error.message}`,
    );
  });
  return pair.private;
}

/** Asks about the dyno ever less often, since the account's other tools share its rate limit. */
async function connectWhenStarting(
  heroku: HerokuClient,
  path: string,
  url: URL,
  options: SshOptions,
): Promise<Duplex> {
  let notFoundLeft = EARLY_NOT_FOUND;
  for (let round = 1; ; round++) {
    const dyno = await heroku.get(path, z.object({ state: z.string() })).catch((error: unknown) => {
      // A call that got no answer is simply made again.
      if (!(error instanceof HerokuRefusal)) return undefined;
      if (error.status !== 404) throw error;
      if (notFoundLeft-- === 0) throw hungUpEarly();
      return undefined;
    });
    if (dyno) notFoundLeft = 0;
    if (dyno?.state === 'crashed' || dyno?.state === 'complete') throw hungUpEarly();
    const socket = (dyno?.state === 'starting' || dyno?.state === 'up') && (await upgrade(url, options));
    if (socket) return socket;
    await sleep(Math.min(round, 10) * options.retryMs, undefined, options);
  }
}

/** Asks the host to turn an HTTPS request into a plain connection. Returns undefined if the host is not ready. */
function upgrade(url: URL, { connectMs, signal }: SshOptions): Promise<Duplex | undefined> {
  return new Promise((resolve, reject) => {
    const headers = { connection: 'Upgrade', upgrade: 'tcp' };
    // Verification is explicit, so that NODE_TLS_REJECT_UNAUTHORIZED cannot hand a production shell to a stranger.
    const call = request(url, { headers, signal, agent: false, rejectUnauthorized: true });
    const deadline = setTimeout(() => call.destroy(), connectMs);
    call.on('socket', (socket) => socket.once('secureConnect', () => clearTimeout(deadline)));
    call.on('error', () => {
      clearTimeout(deadline);
      const socket = call.socket as TLSSocket | null;
      const port = Number(url.port) || 443;
      reject(
        socket?.authorized ? hungUpEarly() : notConnected(url.hostname, port, socket?.authorizationError),
      );
    });
    call.on('response', (answer) => {
      answer.destroy();
      if (answer.statusCode !== 403) return resolve(undefined);
      reject(
        new ApiError(
          'refused',
          'This app’s space does not let the backend’s IP address in. Ask a team admin to add it to the space’s trusted IP ranges.',
        ),
      );
    });
    call.on('upgrade', (_answer, socket, head) => {
      socket.setNoDelay(true).unshift(head);
      resolve(socket);
    });
    call.end();
  });
}

/** Heroku publishes no host key, so it is the TLS certificate beneath that proves who the host is. */
function openShell(
  socket: Duplex,
  key: string,
  { cols, rows, retryMs, signal }: SshOptions,
): Promise<DynoTerminal> {
  const { promise, resolve, reject } = Promise.withResolvers<DynoTerminal>();
  const client = new ssh2.Client();
  const waits = [...KEY_BACKOFF];
  let broke = false;

  function offerKey(_methods: unknown, _partial: unknown, next: ssh2.NextAuthHandler): void {
    const wait = waits.shift();
    if (wait === undefined) reject(new ApiError('refused', 'The dyno did not accept the temporary SSH key.'));
    else
      setTimeout(
        () => socket.destroyed || next({ type: 'publickey', username: USERNAME, key }),
        wait * retryMs,
      );
  }

  function adopt(error: Error | undefined, channel: ssh2.ClientChannel): void {
    if (error) return reject(hungUpEarly());
    let exitStatus: number | undefined;
    channel.once('exit', (code: number | null) => (exitStatus = code ?? undefined));
    const closed: DynoTerminal['closed'] = new Promise((report) =>
      channel.once('close', () => report({ cleanly: exitStatus !== undefined || !broke, exitStatus })),
    );
    resolve({ stream: channel, closed });
  }

  client.on('error', () => socket.destroy()).on('close', () => reject(hungUpEarly()));
  client.on('ready', () => client.shell({ term: 'xterm-256color', cols, rows }, adopt));
  socket.once('close', () => (broke = true)).once('end', () => (broke = true));
  client.connect({
    sock: socket,
    username: USERNAME,
    authHandler: offerKey,
    readyTimeout: 0,
    keepaliveInterval: KEEP_ALIVE_MS,
    keepaliveCountMax: MISSED_KEEP_ALIVES,
  });
  if (signal.aborted) socket.destroy();
  signal.addEventListener('abort', () => socket.destroy());
  return promise;
}

/** Attaches as Heroku's CLI does in a Shield space. The caller removes the key that this adds to the account. */
export async function attachBySsh(
  heroku: HerokuClient,
  app: string,
  dyno: OneOffDyno,
  given: SshOptions,
): Promise<DynoTerminal> {
  const url = checkHerokuUrl(dyno.attachUrl.replace(/^http:/i, 'https:'), 'https:', given.apiUrl);
  const tooSlow = new AbortController();
  const deadline = setTimeout(() => tooSlow.abort(), given.bootMs);
  const options = { ...given, signal: AbortSignal.any([given.signal, tooSlow.signal]) };
  try {
    const key = await createKey(heroku, options);
    const socket = await connectWhenStarting(
      heroku,
      herokuPath`/apps/${app}/dynos/${dyno.name}`,
      url,
      options,
    );
    return await openShell(socket, key, options);
  } catch (error) {
    throw tooSlow.signal.aborted ? bootTimedOut(options) : error;
  } finally {
    clearTimeout(deadline);
  }
}
