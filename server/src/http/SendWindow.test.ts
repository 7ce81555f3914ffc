import { afterEach, expect, test, vi } from 'vitest';
import { SendWindow } from './SendWindow.ts';

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test.each([
  ['an idle process blames the link', 1, true],
  ['a busy process blames itself', 300, false],
])('when pongs come a second late, %s', (_, turnMs, isLinkFull) => {
  vi.useFakeTimers();
  vi.stubGlobal('setImmediate', (callback) => setTimeout(callback, turnMs));
  let pongMs = 20;
  const socket = { ping: (onPong) => setTimeout(onPong, pongMs) };
  const window = new SendWindow(socket, { queueMs: 500, smallestBytes: 32_000, onRoom() {} });
  pongMs = 1000;
  for (let frames = 0; frames < 3; frames++) {
    window.add(10_000);
    // The ping that measures the empty link again is answered quickly.
    pongMs = 20;
    vi.advanceTimersByTime(2000);
    pongMs = 1000;
  }
  expect(window.isLinkFull).toBe(isLinkFull);
});
