import { plainText } from '@heroku-management/loglines';
import { withEarlierFrom } from './buffer';
import { LogStream, unopenedLog } from './LogStream';

const UNREACHABLE = { kind: 'unreachable', message: '' };
const READY = { type: 'ready', history: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const wait = (ms) => jest.advanceTimersByTime(ms);
const stamped = (text) => `${new Date().toISOString()} ${text}`;
const numbers = (from, count) => Array.from({ length: count }, (_, index) => `${from + index}`);

function openStream() {
  const sockets = [];
  const openLogs = (_, query, listener) => {
    const socket = { query, ...listener, isOpen: true, close: () => (socket.isOpen = false) };
    return sockets[sockets.push(socket) - 1];
  };
  const stream = new LogStream({ openLogs }, 'id', () => {});
  const release = stream.hold();
  stream.setConditions('online');
  const push = (frame) => sockets.at(-1).onFrame(frame);
  push(READY);
  push({ type: 'ping', asOf: 1 });
  wait(1);
  return {
    ...{ stream, sockets, release, push },
    write: (lines, asOf) => push({ type: 'lines', lines, cursor: `after ${lines.at(-1)}`, asOf }),
    drop: (failure) => sockets.at(-1).onEnd(failure),
    shown: () => stream.state.buffer.entries.map(plainText),
  };
}

test('the log is kept until its last holder lets go', () => {
  const { stream, sockets, release, write, shown } = openStream();
  const releaseOther = stream.hold();
  write([stamped('app[web.1]: KeyError (key not found)')]);
  release();
  expect([sockets[0].isOpen, shown().length, stream.summarise().errors]).toEqual([true, 1, 1]);
  releaseOther();
  expect([sockets[0].isOpen, stream.state, stream.summarise().errors]).toEqual([false, unopenedLog, 0]);
  expect(jest.getTimerCount()).toBe(0);
});

describe('the buffer', () => {
  test('keeps the newest 5,000 lines, and the tallies outlive them', () => {
    const { stream, write, shown } = openStream();
    write([stamped('app[web.1]: KeyError (key not found)')]);
    write(numbers(0, 6000));
    expect(shown()).toEqual(numbers(1000, 5000));
    expect(stream.state.buffer).toMatchObject({ received: 6001, hasDroppedOldest: true });
    expect(stream.summarise().errors).toBe(1);
  });

  test('keeps fewer lines of the longest kind, but more than Heroku’s history', () => {
    const { write, shown } = openStream();
    write(Array(1700).fill('x'.repeat(10_000)));
    expect(shown()).toHaveLength(1600);
  });

  test('joins gaps in a row, and has a count only if each of them does', () => {
    const { push, shown } = openStream();
    push({ type: 'gap', dropped: 5, errors: 0, requests: 2 });
    push({ type: 'gap', dropped: 7, errors: 1, requests: 0 });
    expect(shown()).toEqual(['--- 12 lines skipped, with 1 error ---']);
    push({ type: 'gap' });
    expect(shown()).toEqual(['--- Lines may be missing here ---']);
  });
});

describe('the earlier history', () => {
  test('goes before the first line once it is whole, in a paused view too', () => {
    const { stream, push, write, shown } = openStream();
    write(['3']);
    const held = stream.state.buffer;
    push({ type: 'earlier', lines: ['1'], done: false });
    write(['4']);
    expect([shown(), stream.state.awaitsEarlier]).toEqual([['3', '4'], true]);

    push({ type: 'earlier', lines: ['2'], done: true });
    expect([shown(), stream.state.awaitsEarlier]).toEqual([numbers(1, 4), false]);
    const completed = withEarlierFrom(held, stream.state.buffer);
    expect([completed.entries.map(plainText), completed.received]).toEqual([numbers(1, 3), 1]);
    expect(withEarlierFrom(completed, stream.state.buffer)).toBe(completed);
  });

  test('is asked for again after a break, counting the lines that were skipped', () => {
    const { sockets, push, write, drop, shown } = openStream();
    const first = stamped('app[web.1]: first');
    write([first]);
    push({ type: 'gap', dropped: 9, errors: 0, requests: 0, cursor: 'after the gap' });
    push({ type: 'earlier', lines: ['1'], done: false });
    drop(UNREACHABLE);
    wait(250);
    expect(sockets[1].query).toEqual({ after: 'after the gap', earlier: 10, before: first.split(' ')[0] });
    push(READY);
    push({ type: 'earlier', lines: ['1', '2'], done: true });
    expect(shown().slice(0, 3)).toEqual(['1', '2', first]);
  });

  test.each([
    ['a gap of unknown size', { type: 'gap' }],
    ['more lines than the buffer holds', { type: 'lines', lines: numbers(0, 5001), cursor: 'c' }],
  ])('is no longer awaited after %s', (_, frame) => {
    const { stream, push } = openStream();
    push(frame);
    expect(stream.state.awaitsEarlier).toBe(false);
  });
});

describe('reconnecting', () => {
  test('goes on from the start of a log that had no line yet', () => {
    const { sockets, drop } = openStream();
    drop(UNREACHABLE);
    wait(250);
    expect(sockets.map(({ query }) => query.after)).toEqual([undefined, 'start']);
  });

  test('waits longer each time, ends, and starts again when the backend is back', () => {
    const { stream, sockets, drop } = openStream();
    stream.setConditions('backendDown');
    const waits = [];
    for (drop(UNREACHABLE); stream.state.status === 'reconnecting'; drop(UNREACHABLE)) {
      const droppedAt = Date.now();
      jest.advanceTimersToNextTimer();
      waits.push(Date.now() - droppedAt);
    }
    expect(waits).toEqual([250, 500, 1000, 1000, 2000, 4000, 8000]);
    expect(stream.state).toMatchObject({ status: 'ended', failure: UNREACHABLE });
    stream.setConditions('online');
    expect([stream.state.status, sockets.length]).toEqual(['connecting', 9]);
  });

  test.each([
    ['never runs out while each socket holds for a while', 5000, 'reconnecting'],
    ['runs out if each socket drops as soon as it opens', 10, 'ended'],
  ])('%s', (_, heldMs, status) => {
    const { stream, push, drop } = openStream();
    drop(UNREACHABLE);
    for (let tries = 0; tries < 7; tries++) {
      jest.advanceTimersToNextTimer();
      push(READY);
      wait(heldMs);
      drop(UNREACHABLE);
    }
    expect(stream.state.status).toBe(status);
  });

  test.each(['forbidden', 'rate_limited', 'session_expired'])('is not tried after %s', (kind) => {
    const { stream, sockets, drop } = openStream();
    drop({ kind, message: '' });
    wait(60_000);
    expect([stream.state.status, sockets.length]).toEqual(['ended', 1]);
  });

  test.each(['suspended', 'offline'])('stops while %s, and goes on from the cursor', (conditions) => {
    const { stream, sockets, write, drop } = openStream();
    write(['one']);
    drop(UNREACHABLE);
    stream.setConditions(conditions);
    wait(3_600_000);
    expect(sockets).toHaveLength(1);
    stream.setConditions('online');
    expect(sockets[1].query.after).toBe('after one');
  });
});

describe('the stream is not live', () => {
  test('while lines arrive three seconds late', () => {
    const { stream, write } = openStream();
    const statuses = [1000, 1100, 1200, 1300, 1400, 1500, 6500].map((asOf) => {
      wait(1000);
      write(['a line'], asOf);
      return stream.state.status;
    });
    expect(statuses).toEqual(['live', 'live', 'live', 'live', 'behind', 'behind', 'live']);
  });

  test('after three seconds without a frame', () => {
    const { stream, push } = openStream();
    wait(1500);
    push({ type: 'ping', asOf: 1502 });
    wait(2999);
    expect(stream.state.status).toBe('live');
    wait(1);
    expect(stream.state.status).toBe('behind');
  });

  test('while the backend has lost Heroku, although its pings arrive', () => {
    const { stream, push } = openStream();
    push({ type: 'link', up: false });
    push({ type: 'ping', asOf: 2 });
    expect(stream.state.status).toBe('reconnecting');
    push({ type: 'link', up: true });
    expect(stream.state.status).toBe('live');
  });

  test('when the news that Heroku is back comes late', () => {
    const { stream, push } = openStream();
    push({ type: 'link', up: false });
    wait(5000);
    push({ type: 'link', up: true });
    expect(stream.state.status).toBe('behind');
  });

  test('and takes a new socket, once it is fifteen seconds behind', () => {
    const { sockets, write } = openStream();
    wait(16_000);
    write(['old'], 500);
    wait(250);
    expect([sockets[0].isOpen, sockets[1].query.after]).toEqual([false, 'after old']);
  });
});

describe('the all-clear', () => {
  const router = (fields) => stamped(`heroku[router]: ${fields} method=GET path="/" dyno=web.1 service=9ms`);

  function recovered() {
    const opened = openStream();
    opened.write([router('at=error code=H12 status=503')]);
    for (let second = 0; second < 200; second++) {
      wait(1000);
      opened.write([router('at=info status=200')], 1000 * (second + 1));
    }
    expect(opened.stream.summarise().allClear).toBeDefined();
    return opened;
  }

  test.each([300_000, -300_000])('goes by the backend’s clock, when that is %i ms ahead', (aheadMs) => {
    const { stream, push, write } = openStream();
    const now = Date.now() + aheadMs;
    const ago = (seconds, fields) =>
      router(fields).replace(/\S+/, new Date(now - seconds * 1000).toISOString());
    const served = (seconds) => Array(5).fill(ago(seconds, 'at=info status=200'));
    push({ ...READY, now });
    write([ago(60, 'at=error code=H12 status=503'), ...served(50)], 1);
    expect(stream.summarise().allClear.quietMs).toBeLessThan(62_000);
    write([ago(5, 'at=error code=H12 status=503'), ...served(3), ...served(2), ...served(1)], 2);
    expect(stream.summarise().allClear).toBeUndefined();
  });

  test.each([
    ['a gap', ({ push }) => push({ type: 'gap' })],
    ['skipped errors', ({ push }) => push({ type: 'gap', dropped: 3, errors: 1, requests: 0 })],
    ['falling behind', () => wait(3000)],
    ['a dropped link', ({ drop }) => drop(UNREACHABLE)],
    [
      'a break whose lines have yet to arrive',
      ({ stream, push, write }) => {
        stream.reconnect();
        push(READY);
        write(['one of many'], 0);
      },
    ],
  ])('is withdrawn after %s', (_, spoil) => {
    const opened = recovered();
    spoil(opened);
    expect(opened.stream.summarise().allClear).toBeUndefined();
  });
});
