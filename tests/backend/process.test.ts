import { expect, test } from 'vitest';
import { ECHO, failedWith, testStack } from './fixtures.ts';

test('a second SIGTERM does not cut short a running write', async () => {
  const { sandbox, signIn, spawnBackend } = await testStack();
  const backend = await spawnBackend();
  const client = (await signIn()).at(backend.url);
  sandbox.faults.add({ kind: 'hold' });
  const restart = client.post('/apps/storefront/restart');
  await expect.poll(() => sandbox.faults.held()).toBe(1);

  backend.child.kill('SIGTERM');
  await expect
    .poll(() => client.get('/health'))
    .toMatchObject(failedWith('platform_unavailable', /restarting/));
  backend.child.kill('SIGTERM');
  sandbox.faults.release();
  expect((await restart).status).toBe(204);
  expect(await backend.exited).toBe(0);
});

test('the backend outlives whatever reads its log', async () => {
  const { signIn, spawnBackend } = await testStack();
  const backend = await spawnBackend();
  const client = (await signIn()).at(backend.url);
  backend.child.stderr.destroy();
  for (let call = 0; call < 3; call++)
    expect((await client.post('/apps/storefront/restart')).status).toBe(204);
  await backend.close();
  expect(await backend.exited).toBe(0);
});

test('shutdown runs each hook once, outlasts one that fails or hangs, and then ends the sockets', async () => {
  let runs = 0;
  const hooks = ({ onShutdown }) => {
    onShutdown(() => Promise.reject(new Error('a hook that fails')));
    onShutdown(() => new Promise(() => {}));
    onShutdown(() => void runs++);
  };
  const { backend, signIn } = await testStack({ extraFeatures: [hooks], tuning: { hooksMs: 50 } });
  const socket = await (await signIn()).socket(ECHO);
  await socket.frame('ready');
  await Promise.all([backend.close(), backend.close()]);
  expect(runs).toBe(1);
  expect(await socket.frame('end')).toEqual({ type: 'end' });
  await expect(backend.client.get('/health')).rejects.toThrow();
});

test('a bad setting or a taken port gets one line that names it', async () => {
  const { url, spawnBackend } = await testStack();
  await Promise.all([
    expect(spawnBackend({ env: { PORT: 'eighty' } })).rejects.toThrow(
      /exited with 1: PORT must be a whole number[^\n]*\n$/,
    ),
    expect(spawnBackend({ env: { PORT: new URL(url).port } })).rejects.toThrow(
      /exited with 1: Cannot listen.*PORT.*another program[^\n]*\n$/,
    ),
  ]);
});
