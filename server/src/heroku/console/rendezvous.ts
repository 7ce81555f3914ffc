import { isIP } from 'node:net';
import { connect } from 'node:tls';
import type { ApiError } from '../../errors.ts';
import { checkHerokuUrl } from '../urls.ts';
import {
  bootTimedOut,
  hungUpEarly,
  notConnected,
  unavailable,
  type AttachOptions,
  type DynoTerminal,
} from './terminal.ts';

const DEFAULT_PORT = 5000;
const MAX_GREETING_BYTES = 4096;

/** A NAT gateway forgets a connection after a few silent minutes, and the dyno's job would die with it. */
const KEEP_ALIVE_MS = 60_000;

/** Attaches over Heroku's rendezvous protocol, which is a secret and then raw bytes over TLS. */
export async function attachByRendezvous(attachUrl: string, options: AttachOptions): Promise<DynoTerminal> {
  const url = checkHerokuUrl(attachUrl, 'rendezvous:', options.apiUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || DEFAULT_PORT;
  options.signal.throwIfAborted();

  // Verification is explicit, so that NODE_TLS_REJECT_UNAUTHORIZED cannot hand a production shell to a stranger.
  const socket = connect({ host, port, servername: isIP(host) ? undefined : host, rejectUnauthorized: true });
  const { promise, resolve, reject } = Promise.withResolvers<DynoTerminal>();
  const giveUp = (): void => void socket.destroy();
  let failure = (): ApiError => notConnected(host, port, socket.authorizationError);
  let deadline = setTimeout(giveUp, options.connectMs);
  let greetingBytes = 0;
  const closed: DynoTerminal['closed'] = new Promise((report) =>
    socket.once('close', () => report({ cleanly: socket.readableEnded })),
  );

  function sendSecret(): void {
    socket
      .setNoDelay(true)
      .setKeepAlive(true, KEEP_ALIVE_MS)
      .write(`${url.pathname.slice(1)}${url.search}\r\n`);
    failure = hungUpEarly;
    clearTimeout(deadline);
    deadline = setTimeout(() => reject(bootTimedOut(options)), options.bootMs);
  }

  function skipGreeting(chunk: Buffer): void {
    const lineEnd = chunk.indexOf('\n');
    if (lineEnd < 0) {
      greetingBytes += chunk.length;
      if (greetingBytes > MAX_GREETING_BYTES)
        reject(unavailable('Heroku gave an answer that cannot be read.'));
      return;
    }
    // The command's first output can share a packet with the greeting.
    socket.off('data', skipGreeting).pause();
    socket.unshift(chunk.subarray(lineEnd + 1));
    resolve({ stream: socket, closed });
  }

  socket.once('secureConnect', sendSecret).on('data', skipGreeting);
  socket.on('error', () => {}).once('close', () => reject(failure()));
  options.signal.addEventListener('abort', giveUp);
  try {
    return await promise;
  } catch (error) {
    giveUp();
    throw error;
  } finally {
    clearTimeout(deadline);
  }
}
