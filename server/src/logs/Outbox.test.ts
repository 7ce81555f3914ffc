// These tests run the outbox over a simulated link, on a simulated clock.
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { RecentLineHashes } from './cursor.ts';
import { Outbox } from './Outbox.ts';
import { defaultLogTiming } from './timing.ts';

const TICK_MS = 20;
const stamped = (text) => `2026-03-14T03:07:01.123456+00:00 ${text}`;
const request = (fields) =>
  stamped(
    `heroku[router]: ${fields} method=GET path="/products" host=example.com dyno=web.1 ${'x'.repeat(60)}`,
  );
const OK = request('at=info status=200');
const H10 = request('at=error code=H10 desc="App crashed" status=503');
const CRASH = [
  'app[web.2]: KeyError (key not found: "SIGNING_SECRET"):',
  "app/models/order.rb:57:in 'Order#charge!'",
  "app/controllers/orders_controller.rb:18:in 'OrdersController#create'",
].map((text, index) => stamped(index === 0 ? text : `app[web.2]: ${text}`));
const RESTART = stamped('heroku[web.3]: State changed from up to starting');

const closers = [];
beforeEach(() => vi.useFakeTimers());
afterEach(() => {
  closers.splice(0).forEach((close) => close());
  vi.useRealTimers();
});

function connect({ kilobits, roundTripMs }) {
  const link = { kilobits, roundTripMs, busyUntil: 0, lastArrival: 0 };
  const phone = {
    lines: [],
    earlier: [],
    frames: 0,
    dropped: 0,
    errors: 0,
    requests: 0,
    mostBehindMs: 0,
    asOf: 0,
  };
  const [startedAt, hashes, written] = [performance.now(), new RecentLineHashes(), []];

  function carry(bytes, arrive) {
    const now = performance.now();
    link.busyUntil = Math.max(now, link.busyUntil) + (8 * (bytes + 52)) / link.kilobits;
    link.lastArrival = Math.max(link.lastArrival, Math.ceil(link.busyUntil + link.roundTripMs / 2));
    setTimeout(arrive, link.lastArrival - now);
  }
  function receive({ type, lines = [], asOf, dropped = 0, errors = 0, requests = 0 }) {
    phone.mostBehindMs = Math.max(phone.mostBehindMs, performance.now() - startedAt - phone.asOf);
    phone.asOf = asOf ?? phone.asOf;
    phone[type === 'earlier' ? 'earlier' : 'lines'].push(...lines, ...Array(dropped).fill(null));
    phone.frames++;
    phone.dropped += dropped;
    phone.errors += errors;
    phone.requests += requests;
  }
  const socket = {
    send() {},
    sendJson: (json) => carry(json.length, () => receive(JSON.parse(json))),
    ping: (onPong) => carry(6, () => setTimeout(onPong, link.roundTripMs / 2)),
    signal: new AbortController().signal,
    onClose: (close) => closers.push(close),
  };
  const outbox = new Outbox(socket, defaultLogTiming, true);

  function write(lines) {
    for (const line of lines) written.push(line);
    hashes.add(lines);
    return outbox.addLines(lines, hashes.all);
  }
  /** Writes `line` at a steady rate, and `rare` once a second among those. */
  function flow(seconds, linesPerSecond, line = OK, rare = []) {
    for (let ms = 0; ms < seconds * 1000; ms += TICK_MS) {
      write([...(ms % 1000 === 500 ? rare : []), ...Array((linesPerSecond * TICK_MS) / 1000).fill(line)]);
      vi.advanceTimersByTime(TICK_MS);
    }
  }
  /** Checks that each line arrives in its place or is counted, and gives those that were only counted. */
  function skippedLines() {
    vi.advanceTimersByTime(10_000);
    expect(phone.lines.length).toBe(written.length);
    expect(phone.lines.every((line, index) => line === null || line === written[index])).toBe(true);
    return written.filter((_, index) => phone.lines[index] === null);
  }
  return { link, phone, outbox, write, flow, skippedLines };
}

describe.each([400, 1600])('2,000 lines a second on %i kbit/s', (kilobits) => {
  test('stay within three seconds, with every error, backtrace and platform event', () => {
    const { phone, flow, skippedLines } = connect({ kilobits, roundTripMs: 150 });
    flow(25, 2000, OK, [...CRASH, H10, RESTART]);
    expect(new Set(skippedLines())).toEqual(new Set([OK]));
    expect(phone.mostBehindMs).toBeLessThan(3000);
    expect(phone).toMatchObject({ errors: 0, requests: phone.dropped });
    // Most of the link still carries lines.
    expect(phone.lines.length - phone.dropped).toBeGreaterThan((0.7 * 25 * kilobits * 125) / OK.length);
  });

  test('that are all one error still let a rare one through, whole', () => {
    const { phone, flow, skippedLines } = connect({ kilobits, roundTripMs: 150 });
    flow(3, 2000, H10);
    for (let times = 0; times < 3; times++) {
      flow(1, 2000, H10, CRASH);
      flow(3, 2000, H10);
    }
    expect(new Set(skippedLines())).toEqual(new Set([H10]));
    expect(phone.mostBehindMs).toBeLessThan(3000);
    expect(phone.errors).toBe(phone.dropped);
  });
});

describe('a link that is fast enough loses nothing', () => {
  test.each([
    { kilobits: 5_000, roundTripMs: 600, linesPerSecond: 2000 },
    { kilobits: 10_000, roundTripMs: 1000, linesPerSecond: 2000 },
    { kilobits: 50_000, roundTripMs: 600, linesPerSecond: 10_000 },
    { kilobits: 400, roundTripMs: 300, linesPerSecond: 200 },
  ])('at %j', ({ linesPerSecond, ...link }) => {
    const { flow, skippedLines } = connect(link);
    flow(15, linesPerSecond);
    expect(skippedLines().length).toBe(0);
  });

  test('in a burst after a quiet spell, with a long round trip', () => {
    const { write, flow, skippedLines } = connect({ kilobits: 20_000, roundTripMs: 600 });
    flow(3, 50);
    write(Array(5000).fill(OK));
    expect(skippedLines().length).toBe(0);
  });

  test('when its round trip grows', () => {
    const { link, flow, skippedLines } = connect({ kilobits: 20_000, roundTripMs: 20 });
    flow(3, 2000);
    link.roundTripMs = 700;
    flow(15, 2000);
    expect(skippedLines().length).toBe(0);
  });

  test('when it stalls for five seconds', () => {
    const { link, flow, skippedLines } = connect({ kilobits: 10_000, roundTripMs: 60 });
    flow(2, 200);
    link.busyUntil = performance.now() + 5000;
    flow(10, 200);
    expect(skippedLines().length).toBe(0);
  });
});

test('a link that turns slow is caught up with', () => {
  const { link, phone, flow } = connect({ kilobits: 50_000, roundTripMs: 150 });
  flow(3, 2000);
  link.kilobits = 400;
  flow(10, 2000);
  phone.mostBehindMs = 0;
  flow(5, 2000);
  expect(phone.mostBehindMs).toBeLessThan(3000);
});

test('a burst that a slow link cannot clear ends with its own last lines', () => {
  const { phone, write, skippedLines } = connect({ kilobits: 400, roundTripMs: 150 });
  write(Array(5000).fill(OK));
  expect(skippedLines().length).toBeGreaterThan(4000);
  expect(phone.lines.slice(-50)).toEqual(Array(50).fill(OK));
});

test('earlier history is never skipped, and does not hold new lines back', () => {
  const { phone, outbox, flow, skippedLines } = connect({ kilobits: 400, roundTripMs: 150 });
  outbox.addEarlier(Array(1400).fill(OK));
  flow(10, 50);
  expect([skippedLines().length, phone.earlier.length]).toEqual([0, 1400]);
  expect(phone.mostBehindMs).toBeLessThan(2000);
});

test('Heroku’s stream waits while a link takes nothing, and the pings say how far behind the phone is', async () => {
  const { link, phone, write } = connect({ kilobits: 400, roundTripMs: 150 });
  link.busyUntil = performance.now() + 5000;
  const room = write(Array(30_000).fill(OK));
  expect(room).toBeInstanceOf(Promise);
  vi.advanceTimersByTime(6000);
  expect(phone.asOf).toBe(0);
  vi.advanceTimersByTime(3000);
  await room;
});

test('200 busy logs share 800 frames a second, and lose nothing', () => {
  const all = Array.from({ length: 200 }, () => connect({ kilobits: 10_000, roundTripMs: 20 }));
  const frames = () => all.reduce((sum, { phone }) => sum + phone.frames, 0);
  const inEachSecond = [1, 2, 3].map(() => {
    const before = frames();
    for (let ms = 0; ms < 1000; ms += TICK_MS) {
      for (const { write } of all) write([OK]);
      vi.advanceTimersByTime(TICK_MS);
    }
    return frames() - before;
  });
  expect(inEachSecond.at(-1)).toBeLessThanOrEqual(800);
  expect(all[0].skippedLines()).toEqual([]);
});

test('Heroku’s stream waits sooner when many logs share the memory', () => {
  const open = () => connect({ kilobits: 400, roundTripMs: 150 });
  const megabyte = Array(5000).fill(OK);
  expect(open().write(megabyte)).toBeUndefined();
  expect(Array.from({ length: 200 }, open)[0].write(megabyte)).toBeInstanceOf(Promise);
});
