import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startProxy } from '../support/proxy.ts';
import { startStack } from '../support/stack.ts';
import { GAP, lastCursor, shown, SKIPPED } from './reader.ts';

const APP = 'storefront';
const SEED = Number(process.env.SEED ?? 20260314);
const ERROR = '2026-03-14T03:07:01+00:00 heroku[router]: at=error code=H12 desc="Request timeout" status=503';

// There are few texts and fewer stamps, so that identical lines, repeating runs and stamps out of order are the rule.
const line = fc
  .tuple(fc.constantFrom('01', '02', '00'), fc.constantFrom('retrying', '', ' 注文 🚚 ', 'data: x'))
  .map(([second, text]) => `2026-03-14T03:07:${second}+00:00 app[web.1]: ${text}`);
const lines = fc
  .array(fc.tuple(fc.array(line, { minLength: 1, maxLength: 3 }), fc.integer({ min: 1, max: 9 })), {
    maxLength: 4,
  })
  .map((runs) => runs.flatMap(([run, times]) => Array(times).fill(run).flat()));
const cut = fc.record({ afterBytes: fc.nat(2500), clean: fc.boolean() });
const step = fc.record({
  lines,
  cut,
  /** Cuts the connection that takes over, part-way through its history. */
  nextCut: fc.option(cut),
  /** The phone leaves, and so many lines are written before it is back. */
  away: fc.option(fc.constantFrom(0, 7, 1200, 1501)),
  /** A burst is too much for a slow link, and that link breaks after so many frames of it. */
  burstFrames: fc.option(fc.nat(12), { freq: 2 }),
  asksForEarlier: fc.boolean(),
});
const run = fc.record({
  cedarFormat: fc.constantFrom('sse', 'plain'),
  linesPerEvent: fc.integer({ min: 1, max: 3 }),
  pastLines: fc.constantFrom(1, 130, 1500),
  opensOnWholeHistory: fc.boolean(),
  isSlow: fc.boolean(),
  steps: fc.array(step, { minLength: 1, maxLength: 4 }),
});

let stack;
let link;
let client;
beforeAll(async () => {
  const pacing = { batchMs: 1, linkQueueMs: 4, patienceMs: 1, openingMs: 20 };
  stack = await startStack({
    sandbox: { logs: { historyLines: 0, announceSessions: false } },
    tuning: { logs: { ...pacing, retryMs: 0, steadyMs: 0, settleMs: 10_000 } },
  });
  stack.sandbox.rateLimits.set(stack.sandbox.accounts.twoFactor.email, Infinity);
  link = await startProxy(stack.url);
  client = (await stack.signIn()).at(link.url);
});
afterAll(() => Promise.all([link.close(), stack.close()]));

let serial = 0;
const unique = (count, padding = '') => Array.from({ length: count }, () => `unique ${serial++}${padding}`);

/** Plays one run, and gives its frames. */
async function play({ pastLines, opensOnWholeHistory, isSlow, steps, ...settings }) {
  const { logs } = stack.sandbox;
  logs.configure(settings);
  logs.clearHistory(APP);
  link.limit(isSlow ? 24_000 : Infinity);
  const frames = [];
  const past = unique(pastLines);
  logs.emit(APP, past);
  let unshownPast = opensOnWholeHistory ? [] : past.slice(0, -100);
  const expected = past.slice(unshownPast.length);
  let socket;

  async function connect(query) {
    const onFrame = (frame) => frames.push(frame);
    const url = `/apps/${APP}/logs?${new URLSearchParams(query)}`;
    const done = frames.filter(({ done }) => done).length + Number('earlier' in query);
    socket = await client.socket(url, { onFrame, perMessageDeflate: !isSlow });
    await socket.until(() => frames.filter(({ done }) => done).length === done);
    await caughtUp();
  }
  function write(written) {
    logs.emit(APP, written);
    expected.push(...written);
  }
  const caughtUp = () => socket.until(() => shown(frames).length >= expected.length);

  try {
    await connect(opensOnWholeHistory ? { earlier: 0 } : {});
    for (const { lines, cut, nextCut, away, burstFrames, asksForEarlier } of steps) {
      if (nextCut) logs.cutNext(APP, { ...nextCut, afterBytes: nextCut.afterBytes + 1 });
      logs.cut(APP, cut);
      write(lines);
      await caughtUp();

      if (isSlow && burstFrames !== null) {
        const breakAt = frames.length + burstFrames;
        write(unique(300, ' x'.repeat(400)).map((text, index) => (index % 40 === 39 ? ERROR : text)));
        await socket.until(() => frames.length >= breakAt || shown(frames).length >= expected.length);
        link.cut();
        await socket.closed;
        await connect({ after: lastCursor(frames) });
      }
      if (away === null) continue;

      await socket.close();
      const missed = unique(away);
      logs.emit(APP, missed);
      expected.push(...(away > 1500 ? [GAP, ...missed.slice(-1500)] : missed));
      const query = { after: lastCursor(frames) };
      if (asksForEarlier && unshownPast.length > 0) {
        query.earlier = shown(frames).length;
        const stillHeld = new Set(logs.history(APP));
        expected.unshift(...unshownPast.filter((text) => stillHeld.has(text)));
        unshownPast = [];
      }
      await connect(query);
    }
    write(unique(1));
    await caughtUp();
  } finally {
    await socket.close();
  }

  const actual = shown(frames);
  const maySkip = (text) => text !== ERROR && text !== GAP;
  expect(actual).toEqual(
    expected.map((text, at) => (actual[at] === SKIPPED && maySkip(text) ? SKIPPED : text)),
  );
  return frames;
}

test('cut at any byte and on any link, each line is shown or counted once, with a gap only where history ran out', async () => {
  const counts = { skipped: 0, earlier: 0 };
  const property = fc.asyncProperty(run, async (plan) => {
    for (const { type, dropped = 0, lines } of await play(plan)) {
      counts.skipped += dropped;
      if (type === 'earlier') counts.earlier += lines.length;
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.RUNS ?? 60), endOnFailure: true });
  expect(Math.min(counts.skipped, counts.earlier), 'the runs met both').toBeGreaterThan(0);
}, 120_000);
