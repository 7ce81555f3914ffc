import { test } from 'vitest';
import { startStack } from '../support/stack.ts';
import {
  answerCursorQueries,
  consolesOn,
  openConsole,
  outputOf,
  PATH,
  seen,
  setUp,
  type,
} from './support.ts';
import type { Client } from '../support/client.ts';

const jobs = {
  silent: 'sleep 3',
  noisy: '60.times { 500.times { puts "x" * 70 }; sleep 0.05 }',
  'prompt-like': 'print "Backfilling orders => "; sleep 3',
};

const irbs = [
  ['the current irb', 'irb'],
  ['irb 1.4', process.env.OLD_IRB],
] as const;

async function openIrb(client: Client) {
  const opened = await openConsole(client);
  const { socket } = opened;
  answerCursorQueries(socket);
  await seen(socket, 'irb(main):001');
  return opened;
}

for (const [name, irb] of irbs) {
  test.concurrent.for(Object.entries(jobs))(
    `a %s job three times as long as the grace period finishes unwatched on ${name}`,
    async ([, job], { expect, skip, onTestFinished }) => {
      skip(!irb, 'OLD_IRB does not name an irb 1.4');
      const stack = await startStack({ sandbox: { oneOffs: { irb } }, env: { CONSOLE_GRACE_SECONDS: '1' } });
      onTestFinished(() => stack.close());
      const client = await stack.signIn();
      const { socket } = await openIrb(client);
      type(socket, `puts 6 * 7; ${job}; exit! 99\r`);
      await seen(socket, '42\r\n');
      socket.ws.terminate();

      await expect.poll(async () => (await client.get(PATH)).status, { timeout: 20_000 }).toBe(404);
      await expect.poll(async () => (await consolesOn(client))[0].ending.exitStatus).toBe(99);
    },
  );
}

test.concurrent.for(irbs)(
  '%s is stopped once its unwatched job has returned to the prompt, and its result waits',
  async ([, irb], { expect, skip, onTestFinished }) => {
    skip(!irb, 'OLD_IRB does not name an irb 1.4');
    const stack = await startStack({ sandbox: { oneOffs: { irb } }, env: { CONSOLE_GRACE_SECONDS: '1' } });
    onTestFinished(() => stack.close());
    const client = await stack.signIn();
    const { session, socket } = await openIrb(client);
    type(socket, 'puts 6 * 7; sleep 0.5; :finished.upcase\r');
    await seen(socket, '42\r\n');
    socket.ws.terminate();

    await expect.poll(async () => (await client.get(PATH)).status, { timeout: 20_000 }).toBe(404);
    const late = await client.socket(session.attachUrl);
    expect((await late.frame('end')).error.message).toContain('no one attached');
    expect(outputOf(late)).toContain('FINISHED');
  },
);

test('irb 1.4 runs the rest of a paste with no terminal attached, and is idle only after it', async ({
  skip,
  expect,
}) => {
  skip(!process.env.OLD_IRB, 'OLD_IRB does not name an irb 1.4');
  const { client } = await setUp({ program: 'pty', env: { CONSOLE_GRACE_SECONDS: '1' } });
  const { session, socket } = await openConsole(client, process.env.OLD_IRB);
  answerCursorQueries(socket);
  await seen(socket, 'irb(main):001');
  type(socket, 'sleep 0.5\rsleep 1.5\rputs 6 * 7000\r');
  await socket.close();
  await expect.poll(async () => (await client.get(PATH)).status, { timeout: 20_000 }).toBe(404);
  await seen(await client.socket(session.attachUrl), '42000');
});
