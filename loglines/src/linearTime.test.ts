import * as fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { analyse, failureCases, lineAt, START } from '../testing/logs.ts';
import { describeGap, fieldsOf, indentedJson, parseLine, requestIdOf } from './index.ts';

/** A linear pattern takes a millisecond or two on this many characters, and a quadratic one takes seconds. */
const LENGTH = 60_000;
const MOST_CPU_MS = 250;

function cpuMs(work) {
  const before = process.threadCpuUsage();
  work();
  const { user, system } = process.threadCpuUsage(before);
  return (user + system) / 1000;
}

function readInEveryWay(lines) {
  analyse(lines).summarise({ now: START, live: true });
  for (const line of lines)
    [fieldsOf(line.text), indentedJson(line.text), requestIdOf(line), describeGap(line)].pop();
}

/** Every pattern that runs while the cases are read, so that a new one is tested without being listed. */
const patterns = new Map();
beforeAll(() => {
  const { exec } = RegExp.prototype;
  RegExp.prototype.exec = function (text) {
    patterns.set(String(this), this);
    return exec.call(this, text);
  };
  try {
    for (const { rows } of failureCases) readInEveryWay(rows.map(({ from, text }) => lineAt(0, from, text)));
    readInEveryWay([
      lineAt(0, 'web.1', '\x1b[31m{"level":"error","cut'),
      lineAt(0, 'H web.1', 'sample#memory_total=1MB'),
    ]);
  } finally {
    RegExp.prototype.exec = exec;
  }
});

const CHARACTERS = [...'aA1 .:/-_"\'`\\[](){}=#\r\t\x1b', '::', ': ', 'a.', 'Aa', '1:', '\x1b['];

/** Text that starts to match, repeats a few of the pattern's own parts, and then fails. */
function slowTexts(parts) {
  const some = (minLength, maxLength) =>
    fc
      .array(fc.oneof(fc.constantFrom(...CHARACTERS), fc.constantFrom(...parts)), { minLength, maxLength })
      .map((chosen) => chosen.join(''));
  return fc
    .tuple(some(0, 2), some(1, 3), fc.constantFrom('', '!', 'x'))
    .map(([start, repeated, end]) => ({ start, repeated, end }));
}
const expand = ({ start, repeated, end }, length) => start + repeated.repeat(length / repeated.length) + end;

test('each pattern takes time in proportion to its text', async () => {
  expect(patterns.size).toBeGreaterThan(60);
  for (const [name, pattern] of patterns) {
    const literals = pattern.source
      .replace(/\\[a-z]|\{[\d,]+\}|\(\?[:=!]/gi, '|')
      .match(/[\w :='"/#-]+/g) ?? ['a'];
    const examples = CHARACTERS.flatMap((repeated) => ['', '!'].map((end) => [{ start: '', repeated, end }]));
    await fc.assert(
      fc.property(slowTexts(literals), (shape) => {
        const text = expand(shape, LENGTH);
        expect(
          cpuMs(() => text.replace(pattern, '')),
          name,
        ).toBeLessThan(MOST_CPU_MS);
      }),
      { seed: 1, numRuns: examples.length + 3 * literals.length, examples, endOnFailure: true },
    );
  }
});

test('any line is read in proportion to its length, and keeps no control character', async () => {
  const words = failureCases.flatMap(({ rows }) => rows.flatMap(({ text }) => text.match(/\S+ ?/g)));
  await fc.assert(
    fc.property(
      slowTexts(words),
      fc.constantFrom('web.1', 'H web.1', 'router', 'postgres.1'),
      (shape, from) => {
        const text = expand(shape, LENGTH);
        const read = () => [
          lineAt(0, 'web.1', 'TypeError: no'),
          lineAt(0, from, text),
          parseLine(text, 0, START),
        ];
        expect(cpuMs(() => readInEveryWay(read()))).toBeLessThan(MOST_CPU_MS);
        for (const line of read()) expect(line.text.replaceAll('\t', '')).not.toMatch(/\p{Cc}/u);
      },
    ),
    {
      seed: 1,
      numRuns: 200,
      examples: [[{ start: 'done', repeated: '\r', end: '' }, 'web.1']],
      endOnFailure: true,
    },
  );
});
