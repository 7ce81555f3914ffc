import { createServer } from 'node:net';
import { TLSSocket } from 'node:tls';
import { certificate } from './certificate.ts';
import { listen, type Listener } from './listener.ts';
import type { DynoClient } from './oneOffDyno.ts';

/** `silent` is a firewall that drops packets: the connection gets no answer at all. */
export type RendezvousFault = 'reset' | 'silent' | 'untrustedCertificate';

const MAX_SECRET_BYTES = 1024;

/** Listens for TLS clients, and hands each over, paused, with the secret that its first line holds. */
export async function startRendezvous(
  currentFault: () => RendezvousFault | null,
  onClient: (secret: string, client: DynoClient) => void,
): Promise<Listener> {
  const server = createServer({ noDelay: true, pauseOnConnect: true }, async (connection) => {
    connection.on('error', () => connection.destroy());
    const fault = currentFault();
    if (fault === 'reset') return connection.resetAndDestroy();
    if (fault === 'silent') return connection.resume();

    const { context } = await certificate(fault === 'untrustedCertificate' ? 'stranger' : 'sandbox');
    const client = new TLSSocket(connection, { isServer: true, secureContext: context });
    let received = Buffer.alloc(0);
    const readSecret = (chunk: Buffer): void => {
      received = Buffer.concat([received, chunk]);
      const lineEnd = received.indexOf('\n');
      if (lineEnd < 0) return void (received.length > MAX_SECRET_BYTES && client.destroy());
      client.off('data', readSecret).pause();
      client.unshift(received.subarray(lineEnd + 1));
      client.on('end', () => client.destroy());
      onClient(received.toString('utf8', 0, lineEnd).replace(/\r$/, ''), {
        stream: client,
        greeting: 'rendezvous\r\n',
        onHangUp: (listener) => client.once('close', listener),
        finish: () => client.end().resume(),
        drop: () => client.destroy(),
      });
    };
    return client.on('data', readSecret).on('error', () => client.destroy());
  });

  return listen(server);
}
