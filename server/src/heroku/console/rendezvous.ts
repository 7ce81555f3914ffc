import { isIP } from 'node:net';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import { ApiError } from '../../errors.ts';
import { checkHerokuUrl } from '../urls.ts';

const DEFAULT_PORT = 5000;
const MAX_GREETING_BYTES = 4096;

/** A NAT gateway forgets a connection after a few silent minutes, and the dyno's job would die with it. */
const KEEP_ALIVE_MS = 60_000;

export interface RendezvousOptions {
  apiUrl: string;
  connectMs: number;
  bootMs: number;
  signal: AbortSignal;
}

const unavailable = (message: string): ApiError => new ApiError('platform_unavailable', message);

function whyNotConnected(socket: TLSSocket, host: string, port: number): ApiError {
  return unavailable(
    socket.authorizationError
      ? `The certificate of ${host} could not be verified (${String(socket.authorizationError)}), so the console was not attached.`
      : `The backend cannot reach ${host} on port ${port}. Its host must allow outgoing connections to that port.`,
  );
}

/** Resolves, once the dyno is up, with its terminal as a paused stream of raw bytes. */
export async function attachToDyno(attachUrl: string, options: RendezvousOptions): Promise<Duplex> {
  if (/^https?:/i.test(attachUrl)) {
    throw new ApiError(
      'refused',
      'This app’s consoles need SSH, which this release does not speak. Use the Heroku CLI for it.',
    );
  }
  const url = checkHerokuUrl(attachUrl, 'rendezvous:', options.apiUrl);
  const host = url.hostname.replace(/^\[|\]$/g, '');
  const port = Number(url.port) || DEFAULT_PORT;
  options.signal.throwIfAborted();

  // Said outright, so that NODE_TLS_REJECT_UNAUTHORIZED cannot hand a production shell to a stranger.
  const socket = connect({ host, port, servername: isIP(host) ? undefined : host, rejectUnauthorized: true });
  const { promise, resolve, reject } = Promise.withResolvers<Duplex>();
  const giveUp = (): void => void socket.destroy();
  let failure = (): ApiError => whyNotConnected(socket, host, port);
  let deadline = setTimeout(giveUp, options.connectMs);
  let greetingBytes = 0;

  function sendSecret(): void {
    socket
      .setNoDelay(true)
      .setKeepAlive(true, KEEP_ALIVE_MS)
      .write(`${url.pathname.slice(1)}${url.search}\r\n`);
    failure = () => unavailable('Heroku hung up before the dyno started. The app’s logs may say why.');
    clearTimeout(deadline);
    deadline = setTimeout(() => {
      const seconds = Math.round(options.bootMs / 1000);
      reject(new ApiError('timeout', `The dyno did not start within ${seconds} seconds.`));
    }, options.bootMs);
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
    resolve(socket);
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
