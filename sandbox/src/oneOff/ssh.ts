import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:https';
import type { Socket } from 'node:net';
import ssh2, { type AuthContext, type ParsedKey } from 'ssh2';
import { certificate } from './certificate.ts';
import { listen, type Listener } from './listener.ts';
import type { DynoClient } from './oneOffDyno.ts';

/** What a secret address leads to. */
export interface SshTarget {
  /** The keys that may enter now. */
  keys: () => ParsedKey[];
  attach: (client: DynoClient) => void;
}

export interface SshSettings {
  /** `barredAddress` is a space whose trusted IP ranges leave the caller out. */
  sshFault: 'barredAddress' | 'notReady' | 'untrustedCertificate' | null;
  sshSendsExitStatus: boolean;
}

const REFUSALS = { barredAddress: '403 Forbidden', notReady: '503 Service Unavailable' };

function isAuthorized(context: AuthContext, keys: ParsedKey[]): boolean {
  if (context.method !== 'publickey') return false;
  const key = keys.find((each) => each.getPublicSSH().equals(context.key.data));
  // A client first asks whether a key would do, and only then signs with it.
  return (
    !!key && (!context.signature || key.verify(context.blob!, context.signature, context.hashAlgo) === true)
  );
}

function serveSsh(socket: Socket, target: SshTarget, sendsExitStatus: boolean): void {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const hostKeys = [privateKey.export({ type: 'sec1', format: 'pem' })];
  const server = new ssh2.Server({ hostKeys }, (connection) => {
    connection.on('error', () => socket.destroy());
    connection.on('authentication', (context) =>
      isAuthorized(context, target.keys()) ? context.accept() : context.reject(['publickey']),
    );
    connection.on('session', (acceptSession) =>
      acceptSession()
        .on('pty', (accept) => accept?.())
        .on('shell', (accept) => {
          const channel = accept();
          target.attach({
            stream: channel,
            onHangUp: (listener) => socket.once('close', listener),
            finish(status) {
              // The status must follow all of the output, and come before the channel's end.
              channel.write('', () => {
                if (sendsExitStatus && status !== undefined) channel.exit(status);
                channel.end();
              });
            },
            drop: () => socket.destroy(),
          });
        }),
    );
  });
  server.injectSocket(socket);
}

/** Listens for HTTPS requests that upgrade to a plain connection, and speaks SSH on each. */
export async function startSshHost(
  currentSettings: () => SshSettings,
  findTarget: (secret: string) => SshTarget | undefined,
): Promise<Listener> {
  const [trusted, untrusted] = await Promise.all([certificate('sandbox'), certificate('stranger')]);
  const server = createServer({ noDelay: true }, (_request, response) => response.writeHead(426).end());

  server.prependListener('connection', () => {
    const { pem: cert, key } = currentSettings().sshFault === 'untrustedCertificate' ? untrusted : trusted;
    server.setSecureContext({ cert, key });
  });
  server.on('upgrade', (request, socket: Socket) => {
    socket.on('error', () => socket.destroy()).on('end', () => socket.destroy());
    const { sshFault, sshSendsExitStatus } = currentSettings();
    const target = findTarget(request.url!.slice(1));
    const refusal = REFUSALS[sshFault as keyof typeof REFUSALS];
    if (refusal || !target || request.headers.upgrade !== 'tcp')
      return void socket.end(`HTTP/1.1 ${refusal ?? '404 Not Found'}\r\nContent-Length: 0\r\n\r\n`);
    socket.write('HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: tcp\r\n\r\n');
    serveSsh(socket, target, sshSendsExitStatus);
  });

  return listen(server);
}
