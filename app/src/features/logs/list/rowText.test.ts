import { parseLine } from '@heroku-management/loglines';
import { displayedText, matchesSearch, parseSearch } from '../filter/search';
import { createFormatter } from './rowText';
import { pageWindow } from './usePages';

const from = (origin, text) => parseLine(`2026-03-14T03:07:01+00:00 ${origin}: ${text}`, 0, 0);
const format = (line, query = '', narrow = true, today = line.at) =>
  createFormatter({ terms: parseSearch(query).wanted, narrow, today })(line);
const textOf = (spans) => spans.map(({ text }) => text).join('');
const hitsOf = (spans) => spans.flatMap(({ text, ink }) => (ink === 'hit' ? text : []));

test.each([
  ['ORDER load', true],
  ['  web.1  (1.4ms) ', true],
  ['“order load”', true],
  ['"load order"', false],
  ['"order lo', true],
  ['"id"=$1', true],
  ['order -select', false],
  ['order -', true],
  ['-"no such phrase"', true],
  ['i̇x', false],
  ['istanbul', true],
  ['.*', false],
  ['[36m', false],
  ['app[web.1]', true],
  ['App[web', true],
  ['"app[web.1]: istanbul"', true],
  ['heroku[web.1]', false],
  ['app[web.2]', false],
  ['order -app[web.1]', false],
  ['app', false],
])('searching for %s gives %s', (query, expected) => {
  const line = from('app[web.1]', 'İstanbul - \x1b[36mOrder\x1b[0m Load (1.4ms) SELECT "id"=$1');
  expect(matchesSearch(line, parseSearch(query))).toBe(expected);
});

test('the CLI’s name for a source marks the process as the hit', () => {
  expect(hitsOf(format(from('heroku[router]', 'at=info'), 'heroku[router]'))).toEqual(['router']);
});

test('an app’s colours land on their own words', () => {
  const line = from('app[web.1]', '\x1b[2K1 \x1b[1;31mred\x1b[0m\x1b(B 22 \x1b[38;5;34m3 green\x1b[m\r50%');
  expect(format(line).slice(1)).toEqual([
    { text: 'web.1 ', ink: 'app' },
    { text: '1 ', ink: 'plain' },
    { text: 'red', ink: 'red' },
    { text: ' 22 ', ink: 'plain' },
    { text: '3 green', ink: 'green' },
    { text: ' 50%', ink: 'plain' },
  ]);
});

test('a line from another day shows its date', () => {
  const line = from('app[web.1]', 'hello');
  expect(textOf(format(line))).toMatch(/^\d\d:\d\d:01 web.1 hello$/);
  expect(textOf(format(line, '', true, line.at + 5 * 86_400_000))).toMatch(
    /^Mar 1[34] \d\d:\d\d:01 web.1 hello$/,
  );
});

test('a hit is marked across a change of colour', () => {
  expect(hitsOf(format(from('app[web.1]', 'İ \x1b[36mOrder\x1b[0m Load'), '"der lo"'))).toEqual(['der Lo']);
});

test('a narrow row leaves out the router’s routine fields, but for one with a hit', () => {
  const line = from(
    'heroku[router]',
    'at=info method=GET path="/" host=a.example.com fwd="203.0.113.7" status=200',
  );
  expect(textOf(format(line))).toMatch(/ router method=GET path="\/" status=200\u00a0…$/);
  expect(textOf(format(line, '113.7'))).toContain('path="/" fwd="203.0.113.7" status');
  expect(textOf(format(line, '', false))).toBe(displayedText(line));
});

test('a narrow row leaves out the fields that a failed request leaves empty', () => {
  const line = from(
    'heroku[router]',
    'at=error code=H10 desc="App crashed" path="/a b=" dyno= service= status=503',
  );
  expect(textOf(format(line))).toMatch(/ path="\/a b=" status=503\u00a0…$/);
});

test('a long line is cut short around its hit', () => {
  const line = from('app[web.1]', `${'🚚'.repeat(2000)}needle${'x'.repeat(2000)}`);
  const spans = format(line, 'needle');
  expect(hitsOf(spans)).toEqual(['needle']);
  expect(textOf(spans).length).toBeLessThan(400);
  expect(textOf(spans).isWellFormed()).toBe(true);
});

test('any line is drawn as its own text, with no control character', () => {
  const parts = [
    '\x1b',
    '\x1b[',
    '\x1b]',
    '31',
    ';',
    'm',
    '38;5;',
    '\x07',
    '\r',
    '\x9b',
    '"',
    '\\',
    '{',
    '}',
    ' ',
    'a=',
    'ab',
    'İ',
    '🚚',
    '[',
    ']',
    'Error',
    ':',
    '\u2028',
  ];
  let seed = 7;
  const next = (below) => (seed = (seed * 48271) % 2147483647) % below;
  for (let run = 0; run < 3000; run++) {
    const text = Array.from({ length: next(30) }, () => parts[next(parts.length)]).join('');
    const line =
      run % 4
        ? from(['app[web.1]', 'heroku[router]', 'heroku[web.1]'][run % 3], text)
        : parseLine(text, 0, 0);
    const spans = format(line, 'ab m', false);
    expect(textOf(spans)).toBe(displayedText(line));
    expect(line.text).not.toMatch(/\p{Cc}/u);
    expect(hitsOf(spans).join('')).toMatch(/^(ab|m)*$/);
    expect(() => format(line, text)).not.toThrow();
  }
});

test('pages far from the screen are replaced by their measured height', () => {
  const heights = Array(20).fill(100);
  expect(pageWindow(heights, 550, 100)).toMatchObject({ first: 4, last: 8, before: 400, after: 1200 });
  expect(pageWindow(heights, 1900, 100)).toMatchObject({ last: 21, after: 0 });
});
