import { LogAnalysis, parseLine } from '@heroku-management/loglines';
import { collapseRepeats } from '../list/repeats';
import { applyFilter, NO_FILTER, processChoices } from './filter';
import { applyFocus } from './focus';
import { parseSearch } from './search';

const STAMP = '2026-03-14T03:07:01+00:00';
const REQUEST = '00000000-0000-4000-8000-000000000003';
const H10 = 'heroku[router]: at=error code=H10 dyno= service= status=503';
const exception = ['app[web.1]: TypeError: no', 'app[web.1]:     at run (/app/index.js:3:9)'];

function read(texts) {
  const lines = texts.map((text, id) => parseLine(`${STAMP} ${text}`, id, 0));
  const analysis = new LogAnalysis();
  analysis.add(lines);
  return { lines, findings: analysis.summarise({ now: Date.parse(STAMP), live: true }).findings };
}
const idsOf = (rows) =>
  rows.map((row) => (row.kind === 'line' ? row.id : row.count ? `× ${row.count}` : 'gap'));

test('the process filter offers whole types, with web first and a few one-off dynos last', () => {
  const names = ['run.4', 'web.10', 'router', 'run.3', 'worker.1', 'run.2', 'web.2', 'run.1', 'webhooks.1'];
  const { lines } = read(names.map((name) => `app[${name}]: hello`));
  expect(
    processChoices(lines, 'clock.1')
      .map(({ label }) => label)
      .join(', '),
  ).toBe('Any, All web, web.2, web.10, webhooks.1, worker.1, router, All run, run.1, run.2, run.3, clock.1');
  const shownFor = (process) => idsOf(applyFilter(lines, { ...NO_FILTER, process }, parseSearch('')).entries);
  expect([shownFor('web'), shownFor('web.2'), shownFor('web.1')]).toEqual([[1, 6], [6], []]);
});

test('a request has the backtrace lines that carry no id', () => {
  const { lines } = read([
    `app[web.1]: [${REQUEST}] NoMethodError (undefined method 'total' for nil):`,
    'app[web.2]: Rendered layouts/_header.html.erb (0.2ms)',
    "app[web.1]:   app/models/order.rb:57:in 'charge!'",
    'app[web.1]: Completed 200 OK in 3ms',
    `heroku[router]: at=info request_id=${REQUEST} dyno=web.1 status=500`,
  ]);
  expect(idsOf(applyFocus(lines, { kind: 'request', requestId: REQUEST, line: lines[4] }).entries)).toEqual([
    0, 2, 4,
  ]);
});

test('a finding shows as many failures as it counts, and its newest few once the buffer has dropped them', () => {
  const { lines, findings } = read([...Array(5).fill(exception).flat(), 'app[web.2]: hello']);
  const focus = { kind: 'finding', finding: findings[0] };
  expect(applyFocus(lines, focus)).toMatchObject({ amount: '× 5', marked: { id: 8 } });
  const { amount, entries } = applyFocus(lines.slice(-1), focus);
  expect([amount, idsOf(entries)]).toEqual(['3 of 5', [4, 5, 6, 7, 8, 9, 'gap']]);
});

test('repeats of one failure collapse, and the line that differs stays', () => {
  const { lines } = read([
    ...Array(80).fill(H10),
    ...Array(3).fill(exception).flat(),
    ...Array(2).fill(H10),
    ...Array(3).fill('app[worker.1]: hello'),
  ]);
  expect(idsOf(collapseRepeats(lines))).toEqual([0, '× 80', 80, 81, '× 3', 86, 87, 88, 89, 90]);
});
