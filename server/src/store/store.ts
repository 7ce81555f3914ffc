import { ApiError } from '../errors.ts';

export interface Counter {
  count: number;
  /** The time until the counter expires. */
  ttlMs: number;
}

/** All that the backend remembers. Every key expires, and every method is atomic, also between instances. */
export interface Store {
  get(key: string): Promise<string | undefined>;
  /** Reads a key and makes it expire `ttlMs` from now. */
  renew(key: string, ttlMs: number): Promise<string | undefined>;
  /** Reads a key and deletes it, so that only one caller gets its value. */
  take(key: string): Promise<string | undefined>;
  /** Writes a key unless it exists, and says whether it did. */
  add(key: string, value: string, ttlMs: number): Promise<boolean>;
  /** Writes a key only while it holds `expected`, and says whether it did. The key keeps its expiry. */
  replace(key: string, expected: string, value: string): Promise<boolean>;
  /** Counts from 1. The counter lives for `ttlMs` from its first count, or from now if the clock was set back. */
  increment(key: string, ttlMs: number): Promise<Counter>;
  /** Tells the other instances, and settles once each has dealt with it or `waitMs` is over. */
  broadcast(message: string, waitMs: number): Promise<void>;
  /** A message that is sent while this instance is cut off from the store is lost. */
  onBroadcast(listener: (message: string) => Promise<void>): void;
  close(): Promise<void>;
}

export const storeUnavailable = (): ApiError =>
  new ApiError('store_unavailable', 'The backend cannot reach its session store. Try again shortly.');
