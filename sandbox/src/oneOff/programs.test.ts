import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { startPtyProgram } from './programs.ts';

function start(command) {
  const { promise: exited, resolve: onExit } = Promise.withResolvers();
  const run = { output: '', exited };
  const program = startPtyProgram(
    { command, env: {}, needsLauncher: false, irb: 'irb', scratchRoot: tmpdir() },
    { onOutput: (output) => (run.output += output), onExit },
  );
  onTestFinished(() => program.signal('SIGKILL'));
  return Object.assign(run, program);
}

test('a program that exits while paused loses no output', async () => {
  const run = start("head -c 9000 /dev/zero | tr '\\0' x; exit 3");
  run.pause();
  await Promise.race([run.exited, new Promise((resolve) => setTimeout(resolve, 500))]);
  run.resume();
  expect(await run.exited).toBe(3);
  expect(run.output).toHaveLength(9000);
});

test('input far larger than the pty holds arrives whole and in order', async () => {
  const run = start('stty raw -echo; printf ready; cat');
  await expect.poll(() => run.output).toBe('ready');
  const paste = Array.from({ length: 80_000 }, (_, index) => index).join();
  run.write(Buffer.from(paste));
  run.write(Buffer.from('.'));
  await expect.poll(() => run.output.endsWith('.')).toBe(true);
  expect(run.output).toBe(`ready${paste}.`);
});
