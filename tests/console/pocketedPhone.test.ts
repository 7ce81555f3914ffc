import { test } from 'vitest';
import { startStack } from '../support/stack.ts';
import { openConsole, outputOf, PATH, seen, type } from './support.ts';
import type { Client } from '../support/client.ts';

const jobs = {
  silent: 'sleep 3',
  noisy: '60.times { 500.times { puts "x" * 70 }; sleep 0.05 }',
  'prompt-like': '60.times { print "#"; sleep 0.05 }',
};

const irbs = [
  ['the current irb', 'irb'],
  ['irb 1.4', process.env.OLD_IRB],
] as const;

/** Answers cursor queries as a terminal would, since irb waits for that. */
async function openIrb(client: Client) {
  const opened = await openConsole(client);
  const { socket } = opened;
  let answered = 0;
  const answer = (): void => {
    for (const asked = outputOf(socket).split('\x1b[6n').length - 1; answered < asked; answered++)
      type(socket, '\x1b[1;1R');
  };
  socket.ws.on('message', answer);
  answer();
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
      // A job's end is read from Heroku's log, which needs no socket.
      type(socket, `puts 6 * 7; ${job}; exit! 99\r`);
      await seen(socket, '42\r\n');
      socket.ws.terminate();

      await expect.poll(async () => (await client.get(PATH)).status, { timeout: 20_000 }).toBe(404);
      expect(stack.sandbox.logs.history('storefront').at(-2)).toContain('Process exited with status 99');
    },
  );
}

test.concurrent(
  'the current irb is stopped once its unwatched job has returned to the prompt',
  async ({ expect, onTestFinished }) => {
    const stack = await startStack({ env: { CONSOLE_GRACE_SECONDS: '1' } });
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
