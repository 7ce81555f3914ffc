import rateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../errors.ts';
import type { Services } from '../services.ts';

const WINDOW_MS = 60_000;

export type RateLimit = (request: FastifyRequest, reply?: FastifyReply) => Promise<void>;
export type RateLimits = Record<'signIn' | 'calls', RateLimit>;

export async function createRateLimits(
  http: FastifyInstance,
  { store, tuning }: Services,
): Promise<RateLimits> {
  class SharedCounters implements FastifyRateLimitStore {
    incr(key: string, done: Parameters<FastifyRateLimitStore['incr']>[1]): void {
      store
        .increment(key, WINDOW_MS)
        .then(({ count, ttlMs }) => done(null, { current: count, ttl: ttlMs }), done);
    }
    child(): this {
      return this;
    }
  }
  await http.register(rateLimit, { global: false, store: SharedCounters, timeWindow: WINDOW_MS });

  function limit(name: string, max: number): RateLimit {
    const count = http.createRateLimit({
      max,
      keyGenerator: ({ ip }) => `rate:${name}:${rateLimit.normalizeIP(ip)}`,
    });
    return async (request, reply) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      reply?.header('retry-after', usage.ttlInSeconds);
      throw new ApiError(
        'rate_limited',
        `Too many calls from this address. Try again in ${usage.ttlInSeconds} s.`,
      );
    };
  }
  return {
    signIn: limit('sign-in', tuning.signInCallsPerMinute),
    calls: limit('calls', tuning.callsPerMinute),
  };
}
