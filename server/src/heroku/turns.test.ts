import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Turns } from './turns.ts';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('free turns run at once, the rest in order, and no timer is left behind', () => {
  const turns = new Turns(2);
  const done = [];
  const ask = (name) => turns.run(() => done.push(name));
  [...'abcde'].forEach(ask);
  expect(done.join('')).toBe('ab');

  vi.advanceTimersByTime(1);
  ask('f');
  expect(done.join('')).toBe('abcd');

  vi.advanceTimersByTime(2);
  expect(done.join('')).toBe('abcdef');
  expect(vi.getTimerCount()).toBe(0);
  ask('g');
  expect(done.at(-1)).toBe('g');
});
