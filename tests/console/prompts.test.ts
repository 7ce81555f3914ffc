// Real programs on a real pty. Each step is a line to type, text to wait for, and whether a command then runs.
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { stripVTControlCharacters } from 'node:util';
import { afterAll, beforeAll, test } from 'vitest';
import { findOnPath } from '../../scripts/lib/bootstrap.js';
import { startStack } from '../support/stack.ts';
import { answerCursorQueries, openConsole, outputOf, type } from './support.ts';

const RUNS = true;
const WAITS = false;

/** Just enough of a Postgres server for psql. It never finishes a query that holds `pg_sleep`. */
const postgres = createServer((socket) => {
  const ready = 'Z\0\0\0\x05I';
  socket.on('error', () => {});
  socket.once('data', () => {
    socket.write(`R\0\0\0\x08\0\0\0\0${ready}`);
    socket.on('data', (query) => query.includes('pg_sleep') || socket.write(`C\0\0\0\x09DONE\0${ready}`));
  });
}).listen(0, '127.0.0.1');
await once(postgres, 'listening');
const database = `host=127.0.0.1 port=${(postgres.address() as AddressInfo).port} dbname=shop sslmode=disable gssencmode=disable`;

// Each job prints upper case, so that the echo of its own code is not taken for its output.
const rubySteps = (prompt: RegExp) => [
  ['', prompt, WAITS],
  ['def total\r', /\* +$/, WAITS],
  ['end\r', /=> :total[^]*> $/, WAITS],
  ['"open\r', /["*] $/, WAITS],
  ['"\r', /=> "open[^]*> $/, WAITS],
  [`half_typed = "${'x'.repeat(100)}end"`, /end"/, WAITS],
  ['\x03', /> $/, WAITS],
  ...[`"Backfilling orders => ".upcase`, '35.chr', 'Object.new.inspect', '"\\r[===> ] 50%".upcase'].flatMap(
    (printed, index) => [
      [`print ${printed}; sleep\r`, [/ORDERS => $/, /#$/, /#<Object:\w+>$/, /] 50%$/][index], RUNS],
      ['\x03', /\n[^]*> $/, WAITS],
    ],
  ),
  ['print "Sure? [y/N] ".upcase; gets\r', /\[Y\/N] $/, RUNS],
];

const railsPrompt = (name: string) =>
  `echo 'IRB.conf[:PROMPT][:RAILS] = { PROMPT_I: "${name}> ", PROMPT_S: "${name}%l ", PROMPT_C: "${name}* ", PROMPT_N: "${name}* ", RETURN: "=> %s\\n" }; IRB.conf[:PROMPT_MODE] = :RAILS' > .irbrc;`;

const bashSteps = [
  ['', /[$#] $/, WAITS],
  ['echo "open\r', /> $/, WAITS],
  ['"; PS1="~/app \\$ "\r', /app [$#] $/, WAITS],
  ['printf "\\x23 "; sleep 600\r', /\r# $/, RUNS],
  ['\x03', /app [$#] $/, WAITS],
  ['half typed', /typed$/, WAITS],
];

const pythonSteps = [
  ['', />>> $/, WAITS],
  ['def total():\r', /\.\.\. +$/, WAITS],
  ['  pass', /pass$/, WAITS],
  ['\r', /\.\.\. +$/, WAITS],
  ['\r', />>> $/, WAITS],
  ['import time; print(">>> step ->".upper(), end=" ", flush=True); time.sleep(600)\r', /STEP -> $/, RUNS],
  ['\x03', /\n>>> $/, WAITS],
];

const nodeSteps = [
  ['', /> $/, WAITS],
  ['function total() {\r', /(\||\.\.\.) $/, WAITS],
  ['}\r', /undefined[^]*> $/, WAITS],
  ['process.stdout.write("step => ".toUpperCase()); await new Promise(() => {})\r', /STEP => $/, RUNS],
  ['\x03', /\n[^]*> $/, WAITS],
];

const psqlSteps = [
  ['', /shop=> $/, WAITS],
  ["select 'open\r", /shop'> $/, WAITS],
  ["';\r", /DONE[^]*shop=> $/, WAITS],
  ['select pg_sleep(600);\r', /;\r\n\r?$/, RUNS],
];

const oldIrb = process.env.OLD_IRB;
const pry = process.env.PRY ?? findOnPath('pry');
const python = ['/usr/bin/python3'].find((file) => findOnPath('python3') && file);
const psql = findOnPath('psql');

const programs = [
  ['irb', 'irb', rubySteps(/001> $/)],
  ['irb with no line editor', 'irb --noreadline --nocolorize', rubySteps(/001> $/)],
  ['irb 1.4', oldIrb, rubySteps(/001:0> $/)],
  ['Rails’s prompt', `${railsPrompt('shop(prod)')} rails console`, rubySteps(/prod\)> $/)],
  ['Rails’s prompt on irb 1.4', oldIrb && `${railsPrompt('shop(prod):%03n')} ${oldIrb}`, rubySteps(/001> $/)],
  ['pry', pry, rubySteps(/pry\(main\)> $/)],
  ['bash', 'bash --norc', bashSteps],
  ['python', python, pythonSteps],
  [
    'python inside bash',
    python && 'bash --norc',
    [bashSteps[0], [`${python}\r`, />>> $/, WAITS], ...pythonSteps.slice(1)],
  ],
  ['node', process.execPath, nodeSteps],
  ['psql', psql && `${psql} '${database}'`, psqlSteps],
  [
    'a task before a console',
    `ruby -e 'print "Backfilling => "; sleep' && rails console`,
    [['', /=> $/, RUNS]],
  ],
  [
    'a paste into sh',
    'sh',
    [
      ['', /[$#] $/, WAITS],
      ['cd /tmp\rsleep 600\r', /600[^]*[$#] $/, RUNS],
    ],
  ],
  ['a task with a progress bar', `rails runner 'print "Migrating [=====> "; sleep'`, [['', /> $/, RUNS]]],
  [
    'a task that asks through a line editor',
    `rails runner 'require "reline"; Reline.readline("Drop the rest? ")'`,
    [['', /rest\? $/, RUNS]],
  ],
] as const;

let stack;
beforeAll(async () => void (stack = await startStack()));
afterAll(async () => {
  await stack.close();
  postgres.close();
});

test.concurrent.for(programs)(
  '%s: a prompt is told from a running job',
  async ([name, command, steps], { expect, skip }) => {
    skip(!command, `${name} is not installed`);
    const path = `/apps/${stack.sandbox.addApp({ name: `app-${crypto.randomUUID()}` }).name}/console`;
    const client = await stack.signIn();
    const { socket } = await openConsole(client, command, path);
    // The bottom row, where the screen has to scroll.
    answerCursorQueries(socket, 24);

    for (const [typed, shown, busy] of steps) {
      const from = typed ? outputOf(socket).length : 0;
      if (typed) type(socket, typed);
      const printed = () => stripVTControlCharacters(outputOf(socket).slice(from));
      // irb 1.4 wipes its completion menu with blanks.
      await expect.poll(() => printed().replace(/ {2,}$/, ' '), { timeout: 20_000 }).toMatch(shown);
      const isBusy = async () => (await client.get(path)).body.busy;
      if (busy) expect(await isBusy(), JSON.stringify(typed)).toBe(true);
      else await expect.poll(isBusy, { message: JSON.stringify(typed) }).toBe(false);
    }
    await client.delete(path);
  },
);
