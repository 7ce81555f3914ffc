import type { Duplex } from 'node:stream';
import { ApiError } from '../../errors.ts';

/** What either transport gives once the dyno is up. */
export interface DynoTerminal {
  /** The terminal's raw bytes. It starts paused. */
  stream: Duplex;
  /** Settles after the last output has been read. Only SSH can tell the exit status. */
  closed: Promise<{ cleanly: boolean; exitStatus?: number }>;
}

export interface AttachOptions {
  apiUrl: string;
  connectMs: number;
  bootMs: number;
  /** Aborting it hangs up, also after the terminal is attached. */
  signal: AbortSignal;
}

export const unavailable = (message: string): ApiError => new ApiError('platform_unavailable', message);

export const hungUpEarly = (): ApiError =>
  unavailable('Heroku hung up before the dyno started. The app’s logs may say why.');

export const bootTimedOut = ({ bootMs }: AttachOptions): ApiError =>
  new ApiError('timeout', `The dyno did not start within ${Math.ceil(bootMs / 60_000)} minutes.`);

export function notConnected(host: string, port: number, certificateFault: unknown): ApiError {
  return unavailable(
    certificateFault
      ? `The certificate of ${host} could not be verified (${String(certificateFault)}), so the console was not attached.`
      : `The backend cannot reach ${host} on port ${port}. Its host must allow outgoing connections to that port.`,
  );
}
