import { hash, randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { failureOf } from '../../app/src/services/api/failure.ts';
import { createHttpBackends } from '../../app/src/services/api/httpBackends.ts';
import { account } from '../../app/testing/inMemoryData.ts';
import { InMemoryBackend } from '../../app/testing/inMemoryBackend.ts';
import { turnOnOAuth } from '../support/oauth.ts';
import { startStack } from '../support/stack.ts';

async function real() {
  const stack = await startStack({ sandbox: { timings: { dynoBootMs: Infinity } } });
  const { url, sandbox, close } = stack;
  onTestFinished(close);
  sandbox.logs.setRate(sandbox.apps.main, 20);
  const { currentCode, wrongCode, ...credentials } = sandbox.accounts.twoFactor;
  const backends = createHttpBackends(randomUUID);
  return {
    backends,
    api: backends.connect({ backendUrl: url }),
    backendUrl: url,
    app: sandbox.apps.main,
    ...credentials,
    code: currentCode(),
    wrongCode: wrongCode(),
    setUpOAuth: () => turnOnOAuth(stack),
    async logIn(loginUrl) {
      const answer = await fetch(sandbox.oauth.approve(loginUrl, credentials.email), { redirect: 'manual' });
      return answer.headers.get('location');
    },
  };
}

async function inMemory() {
  const backends = new InMemoryBackend();
  return {
    backends,
    api: backends.connect({ backendUrl: 'https://backend.example.com' }),
    backendUrl: 'https://backend.example.com',
    app: 'shop',
    ...account,
    wrongCode: '000000',
    setUpOAuth: () => (backends.signIns.browserSignIn = true),
    logIn: () => backends.signIns.returnUrl,
  };
}

function recorder() {
  const heard = { frames: [], ends: [] };
  return {
    ...heard,
    onFrame: (frame) => heard.frames.push(frame),
    onEnd: (failure) => heard.ends.push(failure?.kind),
  };
}

// The app's component tests trust the in-memory version, so both must pass the same suite.
describe.each([
  ['the real client', real],
  ['the in-memory version', inMemory],
])('%s', (_, start) => {
  async function signedIn() {
    const world = await start();
    const { token } = await world.api.signIn({ body: { apiKey: world.apiKey } });
    return { ...world, api: world.backends.connect({ backendUrl: world.backendUrl, token }) };
  }

  test('signs in by password and code, counting wrong codes', async () => {
    const { api, email, password, code, wrongCode } = await start();
    expect(await api.signIn({ body: { email, password: 'wrong' } }).catch(failureOf)).toMatchObject({
      kind: 'wrong_credentials',
    });

    const { challenge } = await api.signIn({ body: { email, password } });
    expect(await api.submitCode({ body: { challenge, code: wrongCode } }).catch(failureOf)).toMatchObject({
      kind: 'wrong_code',
      triesLeft: 4,
    });
    expect(await api.submitCode({ body: { challenge, code } })).toMatchObject({
      accountEmail: email,
      tokenKind: 'oauth',
    });
  });

  test('takes no code after five wrong ones', async () => {
    const { api, email, password, code, wrongCode } = await start();
    const { challenge } = await api.signIn({ body: { email, password } });
    for (let tries = 0; tries < 5; tries++)
      await api.submitCode({ body: { challenge, code: wrongCode } }).catch(failureOf);
    expect(await api.submitCode({ body: { challenge, code } }).catch(failureOf)).toMatchObject({
      kind: 'too_many_attempts',
    });
  });

  test('signs in through the browser with the right verifier, and signs out by the token’s hash', async () => {
    const { api, backends, backendUrl, setUpOAuth, logIn } = await start();
    await setUpOAuth();
    expect(await api.health()).toMatchObject({ browserSignIn: true });
    const verifier = randomUUID();
    const returnTo = 'heroku-management://sign-in';
    const { url } = await api.startBrowserSignIn({
      body: { verifierHash: hash('sha256', verifier), returnTo },
    });
    const ticket = (await logIn(url)).replace(`${returnTo}?ticket=`, '');
    expect(
      await api.finishBrowserSignIn({ body: { ticket, verifier: randomUUID() } }).catch(failureOf),
    ).toMatchObject({
      kind: 'too_many_attempts',
    });

    const { token } = await api.finishBrowserSignIn({ body: { ticket, verifier } });
    const client = backends.connect({ backendUrl, token });
    expect(await client.listApps()).not.toEqual([]);
    await api.signOutLate({ body: { tokenHash: hash('sha256', token) } });
    expect(await client.listApps().catch(failureOf)).toMatchObject({ kind: 'session_expired' });
  });

  test('reports an ended session to its listeners', async () => {
    const { api, backends } = await signedIn();
    await api.signOut();
    const outcomes = [];
    backends.onOutcome(({ failure }) => outcomes.push(failure?.kind));
    await expect(api.listApps()).rejects.toMatchObject({ failure: { kind: 'session_expired' } });
    expect(outcomes).toEqual(['session_expired']);
  });

  test('finds an app by name or id, and no other', async () => {
    const { api, app } = await signedIn();
    const { id } = (await api.listApps()).find(({ name }) => name === app);
    expect(await api.getApp({ app })).toMatchObject({
      id,
      maintenance: false,
      currentRelease: { version: 10 },
    });
    expect(await api.getApp({ app: id })).toMatchObject({ name: app });
    expect(await api.getApp({ app: 'no-such-app' }).catch(failureOf)).toMatchObject({ kind: 'not_found' });
  });

  test('scales, restarts and switches maintenance', async () => {
    const { api, app } = await signedIn();
    await api.restart({ app });
    expect((await api.getApp({ app })).dynos).toContainEqual(
      expect.objectContaining({ name: 'web.1', state: 'starting' }),
    );

    expect(await api.listSizes({ app })).toContainEqual({
      name: 'Standard-2X',
      memoryGb: 1,
      dollarsAMonth: 50,
    });
    await api.updateFormation({ app, body: { updates: [{ type: 'web', quantity: 3 }] } });
    expect((await api.getApp({ app })).formation).toContainEqual(
      expect.objectContaining({ type: 'web', quantity: 3, size: 'Standard-1X' }),
    );

    expect(await api.setMaintenance({ app, body: { maintenance: true } })).toMatchObject({
      name: app,
      maintenance: true,
    });
  });

  test('rolls back by making a release', async () => {
    const { api, app } = await signedIn();
    const [ninth] = await api.listReleases({ app, query: { before: 10 } });
    expect(await api.rollback({ app, body: { releaseId: ninth.id } })).toMatchObject({
      version: 11,
      description: 'Rollback to v9',
    });
    expect((await api.listReleases({ app })).filter(({ current }) => current)).toMatchObject([
      { version: 11 },
    ]);
  });

  test('streams logs after a ready frame, and ends a stream that it cannot open', async () => {
    const { api, app } = await signedIn();
    const [heard, refused] = [recorder(), recorder()];
    const socket = api.openLogs(app, {}, heard);
    api.openLogs('no-such-app', {}, refused);

    await expect
      .poll(() => heard.frames.flatMap(({ type }) => (type === 'ping' ? [] : type)).slice(0, 3))
      .toEqual(['ready', 'lines', 'lines']);
    await expect.poll(() => refused.ends).toEqual(['not_found']);
    socket.close();
    expect(heard.ends).toEqual([]);
  });

  test('runs one console at a time, which adds 1 and 1', async () => {
    const { api, app } = await signedIn();
    const request = { command: 'irb --nomultiline --nocolorize', cols: 80, rows: 24 };
    const session = await api.startConsole({ app, body: request });
    expect(await api.startConsole({ app, body: request }).catch(failureOf)).toMatchObject({
      kind: 'conflict',
    });
    expect(await api.getConsole({ app })).toMatchObject({ id: session.id });

    const heard = recorder();
    const output = () => heard.frames.map(({ data }) => data ?? '').join('');
    const socket = api.attachConsole(session.attachUrl, 0, heard);
    await expect.poll(output).toContain('> ');
    socket.send({ type: 'input', data: '1+1\r' });
    await expect.poll(output).toContain('=> 2');

    await api.endConsole({ app });
    await expect.poll(() => heard.ends).toEqual([undefined]);
    expect(await api.getConsole({ app }).catch(failureOf)).toMatchObject({ kind: 'not_found' });
  });
});
