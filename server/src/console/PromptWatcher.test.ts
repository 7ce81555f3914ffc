import { expect, test } from 'vitest';
import { PromptWatcher } from './PromptWatcher.ts';

function after(...traffic: (string | { input: string })[]) {
  const watcher = new PromptWatcher();
  for (const step of traffic) {
    if (typeof step === 'string') watcher.sawOutput(step);
    else watcher.sawInput(step.input);
  }
  return watcher;
}

test.each([
  ['irb(main):001> '],
  ['=> 2\r\n\x1b[?25l\x1b[1G\x1b[0mshop(\x1b[31mprod\x1b[0m)> \x1b[K\x1b[?25h\x1b[13G'],
  ['\x1b]0;title\x07~ $ '],
  ['db=', '# \x1b[', '0m'],
  [`${'x'.repeat(5000)}> `],
])('%j is a prompt', (...output) => {
  expect(after(...output)).toMatchObject({ atPrompt: true, busy: false });
});

test.each([
  [],
  ['Loading…'],
  ['#<User id: 1>\r\n'],
  ['irb(main):002* '],
  ['Delete all? [y/N] '],
  ['=> 2\r\n\x1b[6n'],
])('%j is busy', (...output) => {
  expect(after(...output)).toMatchObject({ atPrompt: false, busy: true });
});

test('a Return makes it busy, though the program echoes nothing but escapes', () => {
  expect(after('irb> ', { input: 'fix!\r' }, '\x1b[?2004l')).toMatchObject({ atPrompt: false, busy: true });
});

test('a half-typed line is no running command, yet is not safe to stop', () => {
  expect(after('irb> ', { input: 'x = 4' }, 'x = 4')).toMatchObject({ atPrompt: false, busy: false });
});

test('a prompt that is redrawn after Return does not hide the job', () => {
  expect(after('irb> ', { input: 'fix!\r' }, 'irb> ', { input: '\x1b[1;6R' }, 'fix!\r\n').busy).toBe(true);
});
