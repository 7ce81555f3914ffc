import { once } from 'node:events';
import { createServer, request as forward, type IncomingMessage, type RequestOptions } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { Client } from './client.ts';

export const HEROKU_HOST = 'manage-0123456789ab.herokuapp.com';

interface Visit {
  /** The name that the caller asked for. */
  host?: string;
  protocol?: 'http' | 'https';
  callerAddress?: string;
}

/**
 * Gives a client whose requests reach a backend on loopback as Heroku's router passes them on: the Host header is
 * kept, the caller's address is appended to X-Forwarded-For, and X-Forwarded-Proto is replaced.
 */
export async function throughHerokuRouter(backendUrl: string, visit: Visit = {}): Promise<Client> {
  const { host = HEROKU_HOST, protocol = 'https', callerAddress = '192.0.2.1' } = visit;
  const dyno = { host: '127.0.0.1', port: Number(new URL(backendUrl).port) };
  const routed = ({ method, url, headers }: IncomingMessage): RequestOptions => ({
    method,
    path: url,
    headers: {
      ...headers,
      host,
      'x-forwarded-for': [headers['x-forwarded-for'] ?? [], callerAddress].flat().join(', '),
      'x-forwarded-proto': protocol,
    },
  });

  const router = createServer((request, response) => {
    const toDyno = forward({ ...dyno, ...routed(request), agent: false }, (answer) =>
      answer.pipe(response.writeHead(answer.statusCode!, answer.headers)),
    );
    pipeline(request, toDyno, () => {});
  });
  router.on('upgrade', (request, caller) => {
    const { path, headers } = routed(request);
    const toDyno = connect(dyno);
    const lines = Object.entries(headers!).map(([name, value]) => `${name}: ${value}\r\n`);
    toDyno.write(`GET ${path} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(caller, toDyno, caller, () => {});
  });
  await once(router.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => router.close().closeAllConnections());
  return new Client(`http://127.0.0.1:${(router.address() as AddressInfo).port}`);
}
