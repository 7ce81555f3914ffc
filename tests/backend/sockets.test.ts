import { expect, test } from 'vitest';
import { Client } from '../support/client.ts';
import { ECHO, failedWith, testProxy, testStack } from './fixtures.ts';

const MIB = 1024 * 1024;

async function ending(socket) {
  await socket.closed;
  expect(socket.frames.at(-1).type).toBe('end');
  return socket.frames.at(-1).error?.kind;
}

test.each([false, true])(
  'a token opens a socket, which hears its first frame (as a browser: %s)',
  async (asBrowser) => {
    const client = await (await testStack()).signIn();
    const socket = await client.socket(ECHO, { asBrowser });
    socket.send({ type: 'echo', text: 'at once' });
    expect((await socket.frame('echo')).text).toBe('at once');
    expect(socket.ws.protocol).toBe(asBrowser ? 'bearer' : '');
  },
);

test('a socket is not compressed unless its route asks for that', async () => {
  const socket = await (await (await testStack()).signIn()).socket(ECHO, { perMessageDeflate: true });
  await socket.frame('ready');
  expect(socket.ws.extensions).toBe('');
});

test('a missing or wrong token, or one in the URL, gets an end frame and then a close', async () => {
  const { url, backend, signIn } = await testStack();
  const { token } = await signIn();
  for (const socket of [
    await backend.client.socket(`${ECHO}?token=${token}&access_token=${token}`),
    await new Client(url, 'x'.repeat(43)).socket(ECHO),
    await new Client(url, 'x').socket(ECHO, { asBrowser: true }),
  ]) {
    expect(await ending(socket)).toBe('session_expired');
    expect(socket.frames).toHaveLength(1);
  }
});

test('a bad app, query or frame ends the socket as invalid', async () => {
  const client = await (await testStack()).signIn();
  expect(await ending(await client.socket('/apps/a%2Fb/echo'))).toBe('invalid');
  expect(await ending(await client.socket(`${ECHO}?n=x`))).toBe('invalid');
  for (const frame of ['{', '{"type":"unknown"}', Buffer.from([0xff])]) {
    const socket = await client.socket(ECHO);
    socket.ws.send(frame);
    expect(await ending(socket)).toBe('invalid');
  }
  expect(await client.get(ECHO)).toMatchObject(failedWith('invalid', /WebSocket/));
});

test('a frame may be 1 MiB, and no more', async () => {
  const client = await (await testStack()).signIn();
  const [socket, other] = [await client.socket(ECHO), await client.socket(ECHO)];
  socket.send({ type: 'echo', text: 'x'.repeat(MIB - 100) });
  await socket.frame('echo');
  socket.send({ type: 'echo', text: 'x'.repeat(MIB) });
  expect(await ending(socket)).toBe('too_large');
  other.ws.send('x'.repeat(5 * MIB));
  expect(await other.closed).toBe(1009);
});

test('an idle socket gets ping frames, and outlives the dead-link time by answering', async () => {
  const client = await (await testStack({ tuning: { pingIntervalMs: 50, deadLinkMs: 1500 } })).signIn();
  const socket = await client.socket(ECHO);
  const silent = await client.socket(ECHO, { autoPong: false });
  expect(await silent.closed).toBe(1006);
  expect(socket.ofType('ping').length).toBeGreaterThan(0);
  socket.send({ type: 'echo' });
  await socket.frame('echo');
});

test('a session has a limit on sockets, and a dead link gives its place back', async () => {
  const { url, signIn } = await testStack({
    tuning: { socketsPerSession: 1, pingIntervalMs: 50, deadLinkMs: 1500 },
  });
  const client = await signIn();
  const proxy = await testProxy(url);
  await (await client.at(proxy.url).socket(ECHO)).frame('ready');
  expect(await ending(await client.socket(ECHO))).toBe('rate_limited');
  await (await (await signIn()).socket(ECHO)).frame('ready');

  proxy.blackhole();
  const firstFrame = async () => {
    const socket = await client.socket(ECHO);
    return (await socket.until(() => socket.frames[0])).type;
  };
  await expect.poll(firstFrame, { interval: 200 }).toBe('ready');
});

test('signing out ends that session’s sockets and no others', async () => {
  const { signIn } = await testStack();
  const [leaving, staying] = [await signIn(), await signIn()];
  const [ended, kept] = [await leaving.socket(ECHO), await staying.socket(ECHO)];
  await ended.frame('ready');
  await leaving.delete('/session');
  expect(await ending(ended)).toBe('session_expired');
  kept.send({ type: 'echo' });
  await kept.frame('echo');
});

test('an open socket can call Heroku after a request’s deadline, and learns there that its session is over', async () => {
  const { sandbox, signIn } = await testStack({ tuning: { herokuDeadlineMs: 1500, pingIntervalMs: 1600 } });
  const client = await signIn();
  const socket = await client.socket(ECHO);
  await socket.frame('ping');
  socket.send({ type: 'askHeroku' });
  await socket.frame('answered');

  sandbox.authorizations.revoke(sandbox.accounts.twoFactor.email);
  socket.send({ type: 'askHeroku' });
  expect(await ending(socket)).toBe('session_expired');
});
