// The app's own LogStream and client, against the real backend, over a link that breaks.
import { setTimeout as sleep } from 'node:timers/promises';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LogStream } from '../../app/src/features/logs/stream/LogStream.ts';
import { createHttpBackends } from '../../app/src/services/api/httpBackends.ts';
import { plainText } from '../../loglines/src/index.ts';
import { startProxy } from '../support/proxy.ts';
import { startStack } from '../support/stack.ts';

const APP = 'storefront';
const SEED = Number(process.env.SEED ?? 20260314);

let stack;
let link;
let client;
beforeAll(async () => {
  stack = await startStack({
    sandbox: { logs: { historyLines: 0, announceSessions: false } },
    tuning: { logs: { batchMs: 1, openingMs: 20, patienceMs: 60_000 } },
  });
  stack.sandbox.rateLimits.set(stack.sandbox.accounts.twoFactor.email, Infinity);
  link = await startProxy(stack.url);
  const { token } = await stack.signIn();
  client = createHttpBackends(() => crypto.randomUUID()).connect({ backendUrl: link.url, token });
});
afterAll(() => Promise.all([link.close(), stack.close()]));

let serial = 0;
/** Seven lines in a row share each stamp, so a stamp alone does not say where the history ends. */
const newLines = (count) =>
  Array.from({ length: count }, () => {
    const stamp = new Date(Date.UTC(2026, 2, 14) + Math.floor(++serial / 7)).toISOString();
    return `${stamp} app[web.1]: #${serial} ${crypto.randomUUID()}`;
  });

const run = fc.record({
  pastLines: fc.constantFrom(1, 130, 1300),
  kilobits: fc.constantFrom(2000, Infinity),
  cuts: fc.array(fc.record({ afterMs: fc.nat(60), lines: fc.nat(30) }), { minLength: 1, maxLength: 3 }),
});

test('cut while the history is on its way, the app still gets every line once', async () => {
  const { logs } = stack.sandbox;
  let cutsInHistory = 0;
  const property = fc.asyncProperty(run, async ({ pastLines, kilobits, cuts }) => {
    logs.clearHistory(APP);
    logs.emit(APP, newLines(pastLines));
    link.limit(kilobits);
    const stream = new LogStream(client, APP, () => {});
    const until = (isSo) => expect.poll(() => isSo(stream.state), { interval: 2 }).toBe(true);
    const release = stream.hold();
    try {
      stream.setConditions('online');
      await until(({ status }) => status === 'live');
      for (const { afterMs, lines } of cuts) {
        logs.emit(APP, newLines(lines));
        await sleep(afterMs);
        link.cut();
        await until(({ status }) => status === 'reconnecting');
        if (stream.state.awaitsEarlier && stream.state.buffer.received > 0) cutsInHistory++;
        logs.emit(APP, newLines(lines));
        stream.reconnect();
        await until(({ status }) => status === 'live');
      }
      const all = logs.history(APP);
      await until(({ awaitsEarlier, buffer }) => !awaitsEarlier && buffer.entries.length >= all.length);
      expect(stream.state.buffer.entries.map(plainText)).toEqual(all);
    } finally {
      release();
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: Number(process.env.RUNS ?? 20), endOnFailure: true });
  expect(cutsInHistory).toBeGreaterThan(0);
}, 120_000);
