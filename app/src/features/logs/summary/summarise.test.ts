import { withGap, withLines } from '../lines/buffer';
import { emptyBuffer } from '../lines/entry';
import { summarise } from './summarise';
import { describeCode, describeShare } from './wording';

const START = Date.parse('2026-03-14T03:00:00Z');
const at = (seconds, rest) => `${new Date(START + seconds * 1000).toISOString()} ${rest}`;
const served = (seconds, ms) => at(seconds, `heroku[router]: at=info dyno=web.1 service=${ms}ms status=200`);
const timedOut = (seconds) =>
  at(seconds, 'heroku[router]: at=error code=H12 dyno=web.2 service=30000ms status=503');
const bufferOf = (lines) => withLines(emptyBuffer, lines, 0);

test('counts codes, says when each began, and measures the requests', () => {
  const buffer = bufferOf([
    at(0, 'heroku[worker.1]: Restarting'),
    at(5, 'heroku[worker.1]: Error R14 (Memory quota exceeded)'),
    at(30, 'app[api]: Release v214 created by user oncall@example.com'),
    at(31, 'heroku[web.1]: Restarting'),
    at(40, 'app[web.1]: Release v999 created'),
    at(41, 'app[web.1]: TypeError: no'),
    ...Array.from({ length: 38 }, (_, index) => served(50 + index, index + 1)),
    timedOut(125),
    timedOut(120),
  ]);
  const summary = summarise(buffer.entries);
  expect(summary.codes.map((code) => [describeCode(code), code.count])).toEqual([
    ['H12 on web.2, 90 s after v214', 2],
    ['R14 on worker.1, 5 s after a restart', 1],
  ]);
  expect(summary).toMatchObject({ requests: 40, failed: 2, p95Ms: 38, otherErrors: 1, hasGap: false });
  expect(summary.span).toEqual({ from: START, to: START + 125_000 });
  expect(summary.marks).toEqual([{ at: START }, { at: START + 30_000, release: 'v214' }]);
  expect(summary.buckets.reduce((sum, { requests }) => sum + requests, 0)).toBe(40);
  expect(summarise(withGap(buffer, undefined).entries).hasGap).toBe(true);
});

test('relates a code to a recent release whose line is older than the buffer', () => {
  const { entries } = bufferOf([served(500, 1), timedOut(600)]);
  const describe = (releasedAt) =>
    describeCode(summarise(entries, { at: releasedAt, release: 'v9' }).codes[0]);
  expect(describe(START)).toBe('H12 on web.2, 10 min after v9');
  expect(describe(START - 86_400_000)).toMatch(/^H12 on web.2, from \d\d:\d\d:00$/);
});

test.each([
  ['begin with it', bufferOf([timedOut(600), timedOut(601)])],
  ['begin a moment before it', bufferOf([served(595, 1), timedOut(600)])],
  ['begin in one of its usual pauses', bufferOf([served(570, 1), timedOut(600), timedOut(660)])],
  ['have a gap just before it', withLines(withGap(bufferOf([served(5, 1)]), 9), [timedOut(600)], 0)],
])('does not clear a release of a code when the lines %s', (_, { entries }) => {
  const [code] = summarise(entries, { at: START, release: 'v9' }).codes;
  expect(describeCode(code)).toBe('H12 on web.2, already there 10 min after v9');
});

test('an empty buffer has no figures, and a rare failure is not rounded away', () => {
  expect(summarise([])).toMatchObject({ span: undefined, p95Ms: undefined, buckets: [] });
  expect([describeShare(0, 0), describeShare(1, 5000), describeShare(1, 8)]).toEqual(['–', '0.1%', '12.5%']);
});
