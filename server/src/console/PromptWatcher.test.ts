// Real programs are driven in tests/console/prompts.test.ts. These are the cases that depend on where a packet ends.
import { expect, test } from 'vitest';
import { PromptWatcher } from './PromptWatcher.ts';

const [ON, OFF, QUERY] = ['\x1b[?2004h', '\x1b[?2004l', '\x1b[6n'];
const OLD_IRB = [`\x1b[1G▽${QUERY}`, { input: '\x1b[1;2R' }, '\x1b[1Girb(main):001:0> \x1b[K'];
const PRY = ['\x1b[0G', ON, '[1] pry(main)> '];
const RETURN = { input: 'job\r' };

const cases = [
  ['a coloured prompt', 'rails c', [ON, 'shop(\x1b[31mprod\x1b[0m)> \x1b[K\x1b[13G'], true],
  ['a prompt after a title', 'bash', [`${ON}\x1b]0;title\x07~ $ `], true],
  ['a prompt that a thread has printed after', 'irb', [ON, 'irb> ', 'a late log line\r\n'], true],
  ['a prompt with another counter and context', 'irb', [...OLD_IRB, RETURN, '\r\nirb(Shop):012:0> '], true],
  ['an unanswered cursor query of irb 1.4', 'irb', [...OLD_IRB, RETURN, `=> 2\r\n${QUERY}`], true],
  [
    'pry’s next line',
    'pry',
    [...PRY, RETURN, `\r\n${OFF}\r\x1b[1A[1] pry(main)> def\x1b[1B\x1b[0G${ON}[1] pry(main)*   `],
    true,
  ],
  [
    'pry’s redrawn line',
    'pry',
    [...PRY, RETURN, `\r\n${OFF}\r\x1b[1A[1] pry(main)> job\x1b[1B\x1b[0G`],
    false,
  ],
  ['no output', 'irb', [], false],
  ['a task’s first output', 'rake orders:backfill', ['Backfilling => '], false],
  ['a script of psql', 'psql -f fix.sql', ['Fixing => '], false],
  ['a task’s cursor query', 'bash', [ON, '$ ', RETURN, `${OFF}\r\n${QUERY}`], false],
  ['a Return that is not yet echoed', 'irb', [ON, 'irb> ', RETURN], false],
  [
    'a job that was typed ahead',
    'irb',
    [ON, 'irb> ', RETURN, `${OFF}\r\n${ON}irb> `, `job\r\n${OFF}=> `],
    false,
  ],
  ['a job that was typed during the boot', 'irb', [RETURN, ...OLD_IRB, 'job\x1b[1B\x1b[1GOrders => '], false],
  [
    'a blank last line of a job',
    'irb',
    [...OLD_IRB, RETURN, '\x1b[1Girb(main):002:0> \x1b[1B\x1b[1G'],
    false,
  ],
  [
    'a redrawn prompt and a cursor report',
    'irb',
    [...OLD_IRB, RETURN, '\rirb(main):002:0> ', { input: '\x1b[1;6R' }, 'job\r\n'],
    false,
  ],
  ['an editor on the whole screen', 'bash', [`\x1b[?1049h${ON}"notes.txt"`], false],
];

test.for(cases)('%s, whole or a character at a time', ([, command, traffic, atPrompt]) => {
  for (const cut of [(text) => [text], (text) => [...text]]) {
    const watcher = new PromptWatcher(command);
    for (const step of traffic) {
      if (typeof step === 'string') cut(step).forEach((text) => watcher.sawOutput(text));
      else watcher.sawInput(step.input);
    }
    expect(watcher.atPrompt).toBe(atPrompt);
  }
});
