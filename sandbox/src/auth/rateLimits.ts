import { HerokuError } from '../http/errors.ts';

const POOL_SIZE = 4500;
const REFILL_PER_MINUTE = 75;

/** Heroku's pool of calls, one for each account. */
export class RateLimits {
  readonly #pools = new Map<string, { calls: number; at: number; refillPerMinute: number }>();

  /** A pool set to 0 with no refill stays empty. `Infinity` lifts the limit. */
  set(email: string, calls: number, refillPerMinute = 0): void {
    this.#pools.set(email, { calls, at: Date.now(), refillPerMinute });
  }

  remaining(email: string): number {
    return Math.min(POOL_SIZE, Math.floor(this.#refilled(email).calls));
  }

  spend(email: string): void {
    const pool = this.#refilled(email);
    if (pool.calls < 1) {
      throw new HerokuError(
        429,
        'rate_limit',
        'Your account reached the API rate limit\nPlease wait a few minutes before making new requests',
        { headers: { 'RateLimit-Remaining': '0' } },
      );
    }
    pool.calls -= 1;
  }

  #refilled(email: string): { calls: number } {
    if (!this.#pools.has(email)) this.set(email, POOL_SIZE, REFILL_PER_MINUTE);
    const pool = this.#pools.get(email)!;
    const now = Date.now();
    if (pool.calls < POOL_SIZE) {
      pool.calls = Math.min(POOL_SIZE, pool.calls + ((now - pool.at) / 60_000) * pool.refillPerMinute);
    }
    pool.at = now;
    return pool;
  }
}
