import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { followLog } from './followLog.ts';
import { defaultLogTiming } from './timing.ts';

const timing = { ...defaultLogTiming, batchMs: 1, renewMs: 50, settleMs: 20, overlapMs: 400 };

/** Follows a log with no history, over connections that each get only what the test writes, and heartbeats. */
function followFir(onRenewal) {
  const connections = [];
  const shown = [];
  const leaving = new AbortController();
  async function open(_lines, signal) {
    const batches = new PassThrough({ objectMode: true });
    const heartbeats = setInterval(() => batches.write([]), 5);
    signal.addEventListener('abort', () => {
      clearInterval(heartbeats);
      batches.destroy();
    });
    if (connections.push(batches) === 2) setImmediate(onRenewal, ...connections);
    return { history: false, read: (listener) => batches.forEach(listener) };
  }
  const send = (frame) => shown.push(...(frame.type === 'gap' ? ['<gap>'] : (frame.lines ?? [])));
  const socket = {
    send,
    sendJson: (json) => send(JSON.parse(json)),
    ping: queueMicrotask,
    signal: leaving.signal,
    onClose: (listener) => leaving.signal.addEventListener('abort', listener),
  };
  void followLog(open, socket, timing, {});
  onTestFinished(() => leaving.abort());
  return { connections, shown };
}

test('a quiet log is still renewed after a line that only the old connection got', async () => {
  const { connections, shown } = followFir((old) => old.write(['Log session created']));
  await expect.poll(() => connections.length).toBeGreaterThan(2);
  expect(shown).toEqual(['Log session created']);
});

test('a new connection that misses the old one’s lines is joined with a gap', async () => {
  const { connections, shown } = followFir((old) => {
    const lines = setInterval(() => old.write(['busy']), 5);
    old.once('close', () => clearInterval(lines));
  });
  await expect.poll(() => connections.length).toBeGreaterThan(2);
  expect(shown.filter((line) => line !== 'busy')).toEqual(['<gap>']);
});
