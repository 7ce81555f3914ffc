import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  describeGap,
  fieldsOf,
  indentedJson,
  marksGap,
  parseLine,
  plainText,
  requestIdOf,
} from '../index.ts';

const samples = readFileSync(new URL('../../testing/herokuLogLines.txt', import.meta.url), 'utf8')
  .split('\n')
  .filter(Boolean);
const parse = (raw) => parseLine(raw, 0, 0);
const from = (origin, text) => parse(`2026-03-14T03:07:01.137911+00:00 ${origin}: ${text}`);

test('classes every sample line', () => {
  // Model-labelled, in the file's order: a source, then each line's level and code.
  const labels = [
    'router: info, error, error H12, error H10, error H14, warning H27, warning H80',
    'app: info, info, info, info, error, error, error, info, trace, trace, error, info, info',
    'platform: info, info, info, info, info',
    'app: info',
    'platform: info, error R10, error, warning, error R14, error R15, warning, error R12, info, info',
    'platform: info, info, info, error R16, info, info, info, info, info, info, info, info',
    'platform: info, info, info, info, warning L10, warning L11',
  ].flatMap((group) => {
    const [source, levels] = group.split(': ');
    return levels.split(', ').map((level) => `${source} ${level}`);
  });
  const lines = samples.map(parse);
  expect(lines.map(({ source, level, code }) => [source, level, code].join(' ').trim())).toEqual(labels);
  expect(lines.filter(marksGap).map(describeGap)).toEqual([
    'A log drain lost 14 lines (L10)',
    'Heroku dropped 640 lines (L11)',
  ]);
});

test.each([
  ['app[api.1]', 'a process of the user’s own', 'app info'],
  ['app[heroku-router]', 'at=error code=H12 status=503', 'router error'],
  ['heroku-runtime[web-1234abcde-123ab]', 'Process exited with status 1', 'platform error'],
  ['app[log-shuttle]', 'Error L12: 222 messages dropped since then.', 'platform warning'],
  ['heroku[router]', 'at=info path="/error" fwd="x at=error status=500" status=200', 'router info'],
])('%s: %s is %s', (origin, text, expected) => {
  const { source, level } = from(origin, text);
  expect(`${source} ${level}`).toBe(expected);
});

test('keeps a line of unknown shape whole', () => {
  expect(parse(' no stamp here')).toMatchObject({ text: ' no stamp here', at: undefined, source: 'app' });
});

test('removes every escape and control character', () => {
  const { text } = from(
    'app[web.1]',
    '\x1b[2K\x1b]0;title\x07\x1b[1;31mred\x1b[0m\x1b(B \x1b[38;5;34mgreen\x1b[m\r50%\x07\u202e\r\x1b[3',
  );
  expect(text).toMatch(/^red green 50% ?$/);
});

test('lays out fields and JSON without changing a value', () => {
  const fields = Object.fromEntries(fieldsOf(parse(samples[3]).text));
  expect(fields).toMatchObject({ desc: 'App crashed', dyno: '', status: '503' });
  expect(fieldsOf('WHERE a=1 is only a sentence')).toEqual([]);
  expect(indentedJson('{"id":12345678901234567890,"2":["a,b"],"1":{}}')).toBe(
    '{\n  "id": 12345678901234567890,\n  "2": [\n    "a,b"\n  ],\n  "1": {}\n}',
  );
  expect(indentedJson('{"order"=>1}')).toBeUndefined();
});

test('finds a request’s id in the router’s line, a Rails tag and JSON', () => {
  const id = '00000000-0000-4000-8000-000000000003';
  const lines = [parse(samples[1]), parse(samples[7]), from('app[web.1]', `{"requestId":"${id}"}`)];
  expect(lines.map(requestIdOf)).toEqual([id, id, id]);
  expect(plainText(lines[0])).toBe(samples[1]);
});
