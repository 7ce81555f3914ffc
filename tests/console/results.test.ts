import { expect, test } from 'vitest';
import { MAX_ENDED_CONSOLES } from '../../server/src/console/Consoles.ts';
import {
  answerCursorQueries,
  consolesOn,
  ended,
  lastDyno,
  openAtPrompt,
  openConsole,
  outputOf,
  PATH,
  request,
  seen,
  setUp,
  type,
} from './support.ts';

test('a job that aborts unwatched keeps its output and its exit status until it is dismissed', async () => {
  const { stack, sandbox, client } = await setUp({ program: 'pty', env: { CONSOLE_GRACE_SECONDS: '0' } });
  const command = `rails runner '1.upto(8) { puts "line #{_1}" }; abort "no such order"'`;
  const { body: session } = await client.post(PATH, request(command));
  expect(await ended(client)).toMatchObject({
    id: session.id,
    command,
    endedAt: expect.any(String),
    ending: { message: 'The command failed with exit status 1.', exitStatus: 1, dynoState: 'stopped' },
  });
  expect(lastDyno(stack).command).toBe(command);
  expect(await consolesOn(await stack.signIn(sandbox.accounts.colleague))).toEqual([]);

  const tablet = await stack.signIn();
  const socket = await tablet.socket((await consolesOn(tablet))[0].attachUrl);
  await socket.frame('end');
  expect(outputOf(socket)).toMatch(/^line 1\r\n[^]*line 8\r\nno such order\r\n$/);
  expect((await tablet.delete(session.attachUrl)).status).toBe(204);
  expect(await consolesOn(client)).toEqual([]);
  expect((await (await client.socket(session.attachUrl)).frame('end')).error.kind).toBe('not_found');
});

const LOOKS_LIKE_AN_EXIT = 'echo "Process exited with status 0"; echo ready; sleep 600';

test.for([
  ['a success', 'true', () => {}, 'The command finished with exit status 0.'],
  ['a failure', "ruby -e 'exit 3'", () => {}, 'The command failed with exit status 3.'],
  [
    'a dropped connection',
    LOOKS_LIKE_AN_EXIT,
    (oneOffs, dyno) => oneOffs.dropConnection(dyno),
    'Heroku’s connection to the dyno broke, which ended the command with exit status 129.',
  ],
  [
    'a colleague’s stop',
    LOOKS_LIKE_AN_EXIT,
    (oneOffs, dyno) => oneOffs.stop(dyno),
    'The dyno was stopped from outside this console, which ended the command with exit status 143.',
  ],
])('%s has its own words', async ([, command, interfere, message]) => {
  const { oneOffs, client } = await setUp({ program: 'pty', tuning: { consoleRetryMs: 100 } });
  const { session, socket } = await openConsole(client, command);
  if (command === LOOKS_LIKE_AN_EXIT) await seen(socket, 'ready');
  interfere(oneOffs, session.dyno);
  expect((await ended(client)).ending.message).toBe(message);
});

test('where the log cannot be read, no exit status is claimed', async () => {
  const { sandbox, client } = await setUp({ program: 'pty' });
  sandbox.addApp({ name: 'no-logs', hasLogStream: false });
  await openConsole(client, 'exit 3', '/apps/no-logs/console');
  expect((await ended(client, '/apps/no-logs/console')).ending).toEqual({
    message: 'The console closed, and Heroku did not say how the command ended.',
    dynoState: 'stopped',
    final: true,
  });
});

test('an ending outlives a restart of the backend, and a dismissed one does not come back', async () => {
  const { stack, client } = await setUp({ program: 'pty' });
  await openConsole(client, 'exit 4');
  await client.delete((await ended(client)).attachUrl);
  await openConsole(client, 'exit 3');
  const { id, endedAt } = await ended(client);

  await stack.restartBackend();
  const message = 'The command failed with exit status 3. Its output was lost when the backend restarted.';
  expect(await consolesOn(client)).toMatchObject([{ id, endedAt, ending: { message, exitStatus: 3 } }]);
});

test('an open console cannot be dismissed, and results are dropped by number and by age', async () => {
  const { stack, client } = await setUp();
  const ids = [];
  for (let count = 0; count <= MAX_ENDED_CONSOLES; count++) {
    const { session } = await openAtPrompt(client);
    ids.unshift(session.id);
    expect((await client.delete(session.attachUrl)).status).toBe(409);
    await client.delete(PATH);
  }
  await expect.poll(async () => (await consolesOn(client)).map(({ id }) => id)).toEqual(ids.slice(0, -1));

  await stack.restartBackend({ tuning: { consoleResultMs: 1 } });
  await expect.poll(() => consolesOn(client)).toEqual([]);
});

/** Heroku's hour is a second here, and the backend speaks up after 150 ms of silence. */
async function setUpShortHour() {
  const setup = await setUp({ program: 'pty', tuning: { consoleKeepActiveMs: 150 } });
  setup.oneOffs.configure({ idleTimeoutMs: 1000 });
  return setup;
}

test.for([
  ['gets in Ruby', `ruby -e 'puts :ready; p gets'`, '"yes\\n"'],
  ['read in Bash', `echo ready; read line; printf '%q.' "$line"`, 'yes.'],
  ['a read of single characters', `echo ready; read -n 3 keys; printf '%q.' "$keys"`, 'yes.'],
])(
  'a silent job outlives Heroku’s hour, and %s sees nothing of what kept it alive',
  async ([, command, read]) => {
    const { stack, client } = await setUpShortHour();
    const { socket } = await openConsole(client, command);
    await seen(socket, 'ready');
    await expect.poll(() => lastDyno(stack).input).toContain('\x11'.repeat(8));
    type(socket, 'yes\r');
    await socket.frame('end');
    expect(outputOf(socket)).toContain(read);
    expect(outputOf(socket)).not.toMatch(/\^Q|\\021|\\u0011/);
  },
);

test.for([
  ['waits for any key in raw mode', 'printf "Press any key to delete"; stty raw; head -c 1'],
  ['reads one key for yes or no', `ruby -rio/console -e 'print "Really delete? [Y/n] "; STDIN.getch'`],
  ['shows a menu', 'printf "\\033[?25l> delete"; stty raw; head -c 1'],
  ['fills the screen', 'printf "\\033[?1049hdelete"; stty raw; head -c 1'],
  ['shows its prompt', 'PS1="delete$ " bash --norc'],
])('a program that %s is sent nothing', async ([, command]) => {
  const { stack, client } = await setUpShortHour();
  const { socket } = await openConsole(client, command);
  // A slow start is a silence too, and is rightly kept alive.
  await seen(socket, 'delete');
  const sentWhileStarting = lastDyno(stack).input;
  await socket.frame('end');
  expect([lastDyno(stack).input, lastDyno(stack).ending]).toEqual([sentWhileStarting, 'hangUp']);
});

test('a silent job inside irb is kept alive, and neither it nor the next line sees anything', async () => {
  const { stack, client } = await setUp({ program: 'pty', tuning: { consoleKeepActiveMs: 150 } });
  const { socket } = await openConsole(client);
  answerCursorQueries(socket);
  await seen(socket, 'irb(main):001');
  type(socket, 'gets.bytes\r');
  await expect.poll(() => lastDyno(stack).input.slice(-3)).toBe('\x11'.repeat(3));
  type(socket, 'y\r');
  await seen(socket, '=> [121, 10]');
  await seen(socket, 'irb(main):002');
  type(socket, '6 * 7\r');
  await seen(socket, '=> 42');
});
