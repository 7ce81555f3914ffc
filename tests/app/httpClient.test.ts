import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { failureOf } from '../../app/src/services/api/failure.ts';
import { createHttpBackends } from '../../app/src/services/api/httpBackends.ts';

/** The real client, signed in to a server that answers as the test says. */
async function clientOf(answer = () => {}) {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const backendUrl = `http://127.0.0.1:${server.address().port}`;
  const backends = createHttpBackends(randomUUID);
  return { api: backends.connect({ backendUrl, token: 'the-token' }), backends, server };
}

async function logSocket() {
  const { api, server } = await clientOf();
  const heard = { frames: [], ends: [] };
  const connected = once(new WebSocketServer({ server }), 'connection');
  api.openLogs(
    'shop',
    { after: 'a&b' },
    {
      onFrame: (frame) => heard.frames.push(frame),
      onEnd: (failure) => heard.ends.push(failure?.kind),
    },
  );
  const [peer, request] = await connected;
  onTestFinished(() => peer.terminate());
  return { peer, request, ...heard };
}

test.each([
  [200, '<html>A login page</html>', 'not_this_backend'],
  [200, '[{"name":1}]', 'not_this_backend'],
  [401, 'Unauthorized', 'not_this_backend'],
  [502, '<html>Bad Gateway</html>', 'unreachable'],
  [403, '{"error":{"kind":"forbidden","message":"No"}}', 'forbidden'],
])('an answer of %i with %s is %s', async (status, body, kind) => {
  const { api } = await clientOf((_, response) => response.writeHead(status).end(body));
  expect(await api.listApps().catch(failureOf)).toMatchObject({ kind });
});

test('a write whose connection breaks is sent once, and its error holds no token', async () => {
  const keys = [];
  const { api } = await clientOf((request) => {
    keys.push(request.headers['idempotency-key']);
    request.socket.destroy();
  });
  const error = await api.restart({ app: 'shop' }).catch((thrown) => thrown);
  await api.restart({ app: 'shop' }).catch(failureOf);

  expect(error.failure).toMatchObject({ kind: 'unreachable', outcome: 'unknown' });
  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('the-token');
  expect(new Set(keys).size).toBe(2);
  expect(keys).toHaveLength(2);
});

test('listeners hear whose call it was, and how many calls Heroku has left', async () => {
  const { api, backends } = await clientOf((_, response) =>
    response
      .writeHead(401, { 'heroku-calls-left': '12' })
      .end('{"error":{"kind":"session_expired","message":""}}'),
  );
  const outcomes = [];
  backends.onOutcome((outcome) => outcomes.push(outcome));
  await api.listApps().catch(failureOf);
  expect(outcomes).toMatchObject([
    { connection: { token: 'the-token' }, failure: { kind: 'session_expired' }, callsLeft: 12 },
  ]);
});

test('a socket keeps the token out of its address, and passes over frames of other types', async () => {
  const { peer, request, frames, ends } = await logSocket();
  expect(request.url).toBe('/apps/shop/logs?after=a%26b');
  expect(request.headers['sec-websocket-protocol']).toBe('bearer, the-token');

  for (const type of ['ping', 'next_year', 'gap', 'end']) peer.send(JSON.stringify({ type }));
  await expect.poll(() => ends).toEqual([undefined]);
  expect(frames).toEqual([{ type: 'ping' }, { type: 'gap' }]);
});

test.each(['{"type":"lines","lines":[1]}', '{"type":"lin'])(
  'the damaged frame %s ends the socket',
  async (frame) => {
    const { peer, ends } = await logSocket();
    peer.send(frame);
    await expect.poll(() => ends).toEqual(['not_this_backend']);
  },
);

test('a silent link is dead within ten seconds', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const { peer, frames, ends } = await logSocket();
  peer.send('{"type":"gap"}');
  while (frames.length === 0) await new Promise((resolve) => setTimeout(resolve, 5));

  vi.advanceTimersByTime(8000);
  expect(ends).toEqual([]);
  vi.advanceTimersByTime(2000);
  expect(ends).toEqual(['unreachable']);
});
