import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { setImmediate as nextTurn } from 'node:timers/promises';
import tls from 'node:tls';
import { Agent } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { certificate } from '../../sandbox/src/oneOff/certificate.ts';
import { pacedConnector } from '../../server/src/heroku/pacedConnector.ts';

const pieces = Array.from({ length: 60 }, (_, n) => `${n} ${'x'.repeat(n % 20 === 0 ? 200_000 : n)}\n`);

async function trickle(_request, response) {
  for (const piece of pieces) await nextTurn(response.write(piece));
  response.end();
}

async function serve(protocol, certificateName) {
  const { context } = await certificate(certificateName);
  tls.setDefaultCACertificates([(await certificate('sandbox')).pem]);
  const server =
    protocol === 'https'
      ? https.createServer({ SNICallback: (_name, use) => use(null, context) }, trickle)
      : http.createServer(trickle);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const agent = new Agent({ connect: pacedConnector(10_000) });
  onTestFinished(() => agent.destroy().then(() => void server.close()));
  const origin = `${protocol}://localhost:${server.address().port}`;
  return async () => (await agent.request({ origin, path: '/', method: 'GET' })).body.text();
}

// The sandbox's log streams are plain HTTP, and Heroku's are not.
test.each(['http', 'https'])(
  'many %s streams that take turns all arrive whole, also on reused connections',
  async (protocol) => {
    const read = await serve(protocol, 'sandbox');
    for (let round = 0; round < 2; round++) {
      const bodies = await Promise.all(Array.from({ length: 30 }, read));
      expect(bodies.filter((body) => body === pieces.join(''))).toHaveLength(30);
    }
  },
);

test('a certificate that is not trusted is refused', async () => {
  await expect((await serve('https', 'stranger'))()).rejects.toThrow(/self-signed/);
});
