import { describe, expect, test } from 'vitest';
import { analyse, lineAt, START } from '../../testing/logs.ts';
import { describeAllClear, describeImpact, describeOnset, describeShare } from '../index.ts';

const at = (seconds) => START + seconds * 1000;
const request = (seconds, { path = '/', ms = 10, status = 200 } = {}) =>
  lineAt(seconds, 'router', `at=info method=GET path="${path}" dyno=web.1 service=${ms}ms status=${status}`);
const timeout = (seconds) =>
  lineAt(
    seconds,
    'router',
    'at=error code=H12 method=GET path="/report" dyno=web.2 service=30000ms status=503',
  );
const each = (from, to, make, step = 1) =>
  Array.from({ length: (to - from) / step }, (_, index) => make(from + index * step)).flat();
const gap = (seconds, counts) => ({ kind: 'gap', id: 0, receivedAt: at(seconds), ...counts });
const summaryAt = (seconds, entries, options) =>
  analyse(entries).summarise({ now: at(seconds), live: true, ...options });
const crash = (seconds, dyno = 'web.1') => [
  lineAt(seconds, `H ${dyno}`, 'Starting process with command `puma`'),
  lineAt(seconds, dyno, 'KeyError: key not found: "SECRET"'),
  lineAt(seconds, `H ${dyno}`, 'Process exited with status 1'),
  lineAt(seconds, `H ${dyno}`, 'State changed from starting to crashed'),
];

describe('findings', () => {
  test('one exception comes before the 600 H10s that follow from it, and is set against its release', () => {
    const summary = summaryAt(610, [
      lineAt(0, 'api', 'Release v4 created by user oncall@example.com'),
      lineAt(2, 'web.1', 'Release v999 created'),
      ...crash(8),
      ...each(10, 610, (second) => lineAt(second, 'router', 'at=error code=H10 dyno= service= status=503')),
    ]);
    expect(summary.findings.map(({ title, count }) => [title, count])).toEqual([
      ['KeyError: key not found: "SECRET"', 1],
      ['H10 App crashed', 600],
    ]);
    expect(describeOnset(summary.leading, summary.now)).toBe('8 s after v4');
    expect(describeImpact(summary)).toBe('100% of requests failing, H10');
  });

  test.each([
    ['begin with it', [timeout(600), timeout(601)]],
    ['begin a moment before it', [request(595), timeout(600), timeout(601)]],
    ['begin in one of its usual pauses', [request(570), timeout(600), timeout(660)]],
    ['begin in a pause before its burst', [request(480), timeout(520), ...each(640, 700, timeout)]],
    ['have a gap just before it', [request(5), gap(599), timeout(600), timeout(601)]],
  ])('do not say when a failure began if the lines %s', (_, entries) => {
    const { leading, now } = summaryAt(700, entries, { marks: [{ at: START, kind: 'release', name: 'v9' }] });
    expect(describeOnset(leading, now)).toMatch(/^since before \d\d:\d\d$/);
  });

  test('a five-day-old failure has its date, and is not counted as current', () => {
    const days = 5 * 86_400;
    const { findings, leading, errors, now } = summaryAt(days, [timeout(0), request(days)]);
    expect(describeOnset(findings[0], now)).toMatch(/^at Mar 1[34] \d\d:\d\d:00$/);
    expect([leading, errors]).toEqual([undefined, 0]);
  });

  test('failures of days ago are not counted with the same failure now', () => {
    const days = 5 * 86_400;
    expect(summaryAt(days, [...each(0, 50, timeout), timeout(days)])).toMatchObject({
      errors: 1,
      leading: { count: 1 },
    });
  });

  test('the history that follows a long break shows a failure begin', () => {
    const history = [...each(3000, 3100, request), ...each(3100, 3600, timeout)];
    const { leading, now } = summaryAt(3600, [request(0), gap(3600), ...history]);
    expect(describeOnset(leading, now)).toMatch(/^began at \d\d:\d\d:40$/);
  });

  test('the count of errors covers 30 minutes of a failure that has gone on for longer', () => {
    const { leading, errors } = summaryAt(3000, [timeout(0), timeout(1500), timeout(3000)]);
    expect([leading.count, errors]).toEqual([3, 2]);
  });

  test('a crash keeps its name after hundreds of failures that never repeat', () => {
    const unique = each(0, 300, (second) => request(second, { path: `/post-${second}`, status: 500 }));
    const { findings, errors } = summaryAt(600, [...unique, ...crash(310), request(600)]);
    expect(findings[0].title).toBe('KeyError: key not found: "SECRET"');
    expect([findings.length, errors]).toEqual([202, 301]);
  });

  test('tallies cover 30 minutes of a log that is far longer than the list, and no more', () => {
    const analysis = analyse([timeout(0)]);
    const addUntil = (from, to) => {
      for (let second = from; second < to; second++) analysis.add(each(0, 10, () => request(second)));
      return analysis.summarise({ now: at(to), live: true });
    };
    expect(addUntil(1, 1700)).toMatchObject({ errors: 1, traffic: { requests: 16_991, failed: 1 } });
    expect(addUntil(1700, 2000)).toMatchObject({ findings: [], traffic: { failed: 0 } });
  });
});

describe('the all-clear', () => {
  const incident = each(0, 60, (second) => [request(second), timeout(second)]);
  const marks = [{ at: at(60), kind: 'action', name: 'you restarted web.2' }];
  const allClearAt = (seconds, entries, options) => {
    const { allClear } = summaryAt(seconds, entries, { marks, ...options });
    return allClear && describeAllClear(allClear);
  };
  const calm = (from, to) => each(from, to, request);

  test('names the failure and the action', () => {
    expect(allClearAt(180, [...incident, ...calm(60, 180)])).toBe(
      'No H12 for 2 min since you restarted web.2',
    );
  });

  test('counts only from the end of a gap', () => {
    expect(allClearAt(180, [...incident, ...calm(60, 100), gap(140), ...calm(140, 180)])).toBe(
      'No H12 for 40 s',
    );
  });

  test.each([
    ['before a slow request could time out', 80, calm(60, 80)],
    ['over a gap', 180, [...calm(60, 100), gap(170), ...calm(170, 180)]],
    [
      'over lines that Heroku dropped',
      180,
      [
        ...calm(60, 170),
        lineAt(170, 'H logplex', 'L11 (Tail buffer overflow) -> 9 messages dropped'),
        ...calm(171, 180),
      ],
    ],
    [
      'over a gap that an add-on’s late line follows',
      180,
      [...calm(60, 100), gap(170), lineAt(110, 'heroku-postgres', 'sample#tables=4'), ...calm(170, 180)],
    ],
    ['while the stream is not live', 180, calm(60, 180), { live: false }],
    ['while no request is served', 180, []],
    ['while another failure has taken its place', 180, [...calm(60, 180), request(179, { status: 500 })]],
    [
      'after a gap that may or may not hide a dyno coming up',
      180,
      [...crash(60, 'worker.1'), gap(100), ...calm(100, 180)],
    ],
    ['while a dyno is down', 180, [...crash(60, 'worker.1'), ...calm(61, 180)]],
  ])('is not given %s', (_, seconds, after, options) => {
    expect(allClearAt(seconds, [...incident, ...after], options)).toBeUndefined();
  });

  test('is given once a dyno that crashed before a gap is seen at work', () => {
    const after = [
      ...crash(60, 'worker.1'),
      gap(100),
      ...calm(100, 180),
      lineAt(179, 'worker.1', 'Sent 3 receipts'),
    ];
    expect(allClearAt(180, [...incident, ...after])).toBe('No H12 for 80 s');
  });

  test('is not given while an older failure goes on failing many requests', () => {
    const failing = each(59, 180, (second) => [request(second), request(second, { status: 500 })]);
    expect(allClearAt(180, [...incident, ...failing])).toBeUndefined();
  });

  test.each([
    ['5xx', (second) => request(second, { status: 500 }), timeout],
    [
      'KeyError',
      (second) => lineAt(second, 'web.1', 'KeyError: no cart'),
      (second) => lineAt(second, 'worker.1', 'KeyError: no order'),
    ],
  ])('does not say "No %s" while another finding makes that false', (name, fail, other) => {
    const entries = [other(-10), ...each(0, 60, fail, 5), ...calm(60, 180)];
    expect(allClearAt(180, entries)).toContain(`No ${name}`);
    expect(allClearAt(180, [...entries, other(179)])).toBeUndefined();
  });

  test('is not given in a usual pause of a rare failure', () => {
    const rare = each(-300, 120, (second) => [timeout(second), ...calm(second, second + 60)], 60);
    expect(allClearAt(180, [...rare, ...calm(120, 180)])).toBeUndefined();
  });
});

describe('figures', () => {
  test('the worst three paths are those that fail, and then the slowest', () => {
    const { traffic } = summaryAt(50, [
      ...each(0, 36, (second) => request(second, { ms: second + 1 })),
      request(40, { path: '/search?q=kite', ms: 900 }),
      request(41, { path: '/orders/17', status: 500 }),
      request(42, { path: '/orders/18', status: 500 }),
      timeout(43),
    ]);
    expect(traffic.worstPaths.map(({ route }) => route)).toEqual([
      'GET /orders/:id',
      'GET /report',
      'GET /search',
    ]);
    expect(traffic).toMatchObject({ requests: 40, failed: 3, p95Ms: 36 });
    expect(traffic.buckets.reduce((sum, { requests }) => sum + requests, 0)).toBe(40);
  });

  test('a path has no total once a slow link has skipped requests that did not fail', () => {
    const worst = (...entries) => summaryAt(5, [timeout(0), ...entries]).traffic.worstPaths[0];
    expect(worst()).toMatchObject({ failed: 1, requests: 1 });
    expect(worst(gap(1, { dropped: 9, errors: 0, requests: 9 }))).toMatchObject({
      failed: 1,
      requests: undefined,
    });
  });

  test('memory comes from samples and from R14’s line, and is forgotten at a restart', () => {
    const sample = (dyno, mb) =>
      lineAt(0, `H ${dyno}`, `source=${dyno} sample#memory_total=${mb}MB sample#memory_quota=512.00MB`);
    const { memory } = summaryAt(5, [
      sample('web.1', 256),
      sample('web.2', 500),
      lineAt(1, 'H worker.1', 'Process running mem=768M(150.0%)'),
      lineAt(2, 'H web.2', 'State changed from up to starting'),
    ]);
    expect(memory).toMatchObject([
      { dyno: 'worker.1', usedMb: 768, quotaMb: 512 },
      { dyno: 'web.1', usedMb: 256, quotaMb: 512 },
    ]);
  });

  test('an app with no requests or samples has no such figures', () => {
    expect(summaryAt(1, [lineAt(0, 'worker.1', 'Sent 3 receipts')])).toMatchObject({
      traffic: undefined,
      memory: [],
    });
  });

  test('a rare failure is not rounded away', () => {
    expect([0, 1 / 5000, 1 / 8, 0.999].map(describeShare)).toEqual(['0%', '0.1%', '13%', '99%']);
  });
});
