import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStack } from '../support/stack.ts';
import { GAP, lastCursor, shown } from './reader.ts';

const APP = 'storefront';
const SEED = Number(process.env.SEED ?? 20260314);

// Few texts and fewer stamps, so that identical lines, repeating runs and stamps out of order are the rule.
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
  /** Of the connection that takes over, part-way through its history. */
  nextCut: fc.option(cut),
  /** The phone leaves, and so many lines are written before it is back. */
  away: fc.option(fc.constantFrom(0, 7, 1200, 1501)),
});

let stack;
let client;
beforeAll(async () => {
  stack = await startStack({
    sandbox: { logs: { historyLines: 0, announceSessions: false } },
    tuning: { logs: { batchMs: 1, retryMs: 0, steadyMs: 0, settleMs: 10_000 } },
  });
  stack.sandbox.rateLimits.set(stack.sandbox.accounts.twoFactor.email, Infinity);
  client = await stack.signIn();
});
afterAll(() => stack.close());

test('cut at any byte, the stream shows each line once, and a gap only where history ran out', async () => {
  const { logs } = stack.sandbox;
  let serial = 0;
  const unique = (count) => Array.from({ length: count }, () => `unique ${serial++}`);

  const property = fc.asyncProperty(
    fc.record({
      cedarFormat: fc.constantFrom('sse', 'plain'),
      linesPerEvent: fc.integer({ min: 1, max: 3 }),
    }),
    fc.array(step, { minLength: 1, maxLength: 5 }),
    async (settings, steps) => {
      logs.configure(settings);
      logs.clearHistory(APP);
      const frames = [];
      const expected = [];
      const open = (query) =>
        client.socket(`/apps/${APP}/logs${query}`, { onFrame: (frame) => frames.push(frame) });
      const write = (written) => {
        logs.emit(APP, written);
        expected.push(...written);
      };
      const caughtUp = () => socket.until(() => shown(frames).length >= expected.length);

      write(unique(1));
      let socket = await open('');
      try {
        await caughtUp();
        for (const { lines, cut, nextCut, away } of steps) {
          if (nextCut) logs.cutNext(APP, { ...nextCut, afterBytes: nextCut.afterBytes + 1 });
          logs.cut(APP, cut);
          write(lines);
          await caughtUp();
          if (away === null) continue;
          await socket.close();
          const missed = unique(away);
          logs.emit(APP, missed);
          expected.push(...(away > 1500 ? [GAP, ...missed.slice(-1500)] : missed));
          socket = await open(`?after=${lastCursor(frames)}`);
          await caughtUp();
        }
        write(unique(1));
        await caughtUp();
        expect(shown(frames)).toEqual(expected);
      } finally {
        await socket.close();
      }
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.RUNS ?? 80), endOnFailure: true });
}, 120_000);
