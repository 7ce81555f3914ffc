import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { Backlog, BACKLOG_LIMIT } from './Backlog.ts';

test('it gives exactly the kept output from any offset, however that was cut up', async () => {
  const lengths = fc.array(fc.oneof(fc.nat(3), fc.nat(300_000)), { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.property(lengths, fc.nat(1000), (writes, share) => {
      const backlog = new Backlog();
      const texts = writes.map((length, index) => `${index},`.repeat(length).slice(0, length));
      texts.forEach((text) => backlog.append(text));
      const all = texts.join('');
      const offset = Math.floor((all.length * share) / 1000);
      return (
        backlog.end === all.length &&
        backlog.read(offset) === all.slice(Math.max(offset, all.length - BACKLOG_LIMIT)) &&
        backlog.read(offset, 20_000) === backlog.read(offset).slice(0, 20_000)
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('keystroke-sized writes keep their order, and an offset past the end gives nothing', () => {
  const backlog = new Backlog();
  const all = 'abcdefg'.repeat(5000);
  for (const character of all) backlog.append(character);
  expect([backlog.read(0), backlog.read(all.length + 1)]).toEqual([all, '']);
});
