import { randomUUID } from 'node:crypto';
import { EventEmitter, on } from 'node:events';
import type { Redis } from 'ioredis';
import * as z from 'zod';
import { ConfigError } from '../config.ts';
import { parseJson } from '../json.ts';
import type { Log } from '../log.ts';
import { storeUnavailable, type Store } from './store.ts';

/** The layout's version is part of every key. */
const PREFIX = 'heroku-management:1:';
const CHANNEL = `${PREFIX}broadcasts`;
const COMMAND_TIMEOUT_MS = 2_000;

const REPLACE = `
  if redis.call('GET', KEYS[1]) ~= ARGV[1] then return 0 end
  redis.call('SET', KEYS[1], ARGV[2], 'KEEPTTL')
  return 1`;

/** A counter never lives longer than its window, even after the clock is set back. */
const INCREMENT = `
  local count = redis.call('INCR', KEYS[1])
  if count == 1 or redis.call('PTTL', KEYS[1]) > tonumber(ARGV[1]) then
    redis.call('PEXPIRE', KEYS[1], ARGV[1])
  end
  return {count, redis.call('PTTL', KEYS[1])}`;

/** An envelope with no message says that an instance has dealt with the broadcast of that id. */
const Envelope = z.object({ id: z.uuid(), message: z.string().optional() });

function describeFailure({ message }: Error): string {
  return /\b(OOM|MISCONF)\b/.test(message)
    ? 'Redis refuses writes, because its memory or its disk is full. Free some, or raise its maxmemory.'
    : 'a Redis command failed';
}

async function connect(url: string, log: Log, verifiesCertificate: boolean): Promise<Redis> {
  // The library is loaded only here, since most backends use SQLite and need not pay for it at each start.
  const { Redis } = await import('ioredis');
  const redis = new Redis(url, {
    lazyConnect: true,
    ...(url.startsWith('rediss:') && { tls: { rejectUnauthorized: verifiesCertificate } }),
    keyPrefix: PREFIX,
    // While the server is away, a command fails at once, and none is kept or sent again later.
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    maxRetriesPerRequest: 0,
    commandTimeout: COMMAND_TIMEOUT_MS,
    socketTimeout: 2 * COMMAND_TIMEOUT_MS,
    keepAlive: 15_000,
    retryStrategy: (attempt) => Math.min(attempt * 50, 1_000),
    // After a failover, the old primary still answers, but refuses writes.
    reconnectOnError: (error) => error.message.startsWith('READONLY'),
  });

  let fault: NodeJS.ErrnoException | undefined;
  redis.on('ready', () => (fault = undefined));
  redis.on('error', (error) => {
    if (!fault) log.warn({ error }, 'the connection to Redis failed');
    fault = error;
  });
  await redis.connect().catch(() => {
    redis.disconnect();
    const reason = fault?.code ?? fault?.message ?? 'no answer';
    const advice = reason.includes('SELF_SIGNED')
      ? ' Its certificate is self-signed. To accept it without a check, set REDIS_VERIFY_CERTIFICATE=off.'
      : '';
    throw new ConfigError(`REDIS_URL: cannot connect: ${reason}.${advice}`);
  });
  return redis;
}

export async function openRedisStore(url: string, log: Log, verifiesCertificate = true): Promise<Store> {
  const redis = await connect(url, log, verifiesCertificate);
  const subscriber = await connect(url, log, verifiesCertificate);
  await subscriber.subscribe(CHANNEL);

  async function run<T>(command: Promise<T>): Promise<NonNullable<T> | undefined> {
    try {
      return (await command) ?? undefined;
    } catch (error) {
      if (redis.status === 'ready') log.error({ error }, describeFailure(error as Error));
      throw storeUnavailable();
    }
  }

  const publish = (envelope: z.infer<typeof Envelope>): Promise<number | undefined> =>
    run(redis.publish(CHANNEL, JSON.stringify(envelope)));
  const receipts = new EventEmitter();
  const listeners: ((message: string) => Promise<void>)[] = [];

  subscriber.on('message', async (_channel: string, text: string) => {
    const envelope = Envelope.safeParse(parseJson(text)).data;
    if (!envelope) return;
    const { id, message } = envelope;
    if (message === undefined) return void receipts.emit(id);
    const isOwn = receipts.listenerCount(id) > 0;
    if (!isOwn) await Promise.allSettled(listeners.map((listener) => listener(message)));
    await publish({ id }).catch(() => {});
  });

  return {
    get: (key) => run(redis.get(key)),
    renew: (key, ttlMs) => run(redis.getex(key, 'PX', ttlMs)),
    take: (key) => run(redis.getdel(key)),
    add: async (key, value, ttlMs) => (await run(redis.set(key, value, 'PX', ttlMs, 'NX'))) === 'OK',
    replace: async (key, expected, value) => (await run(redis.eval(REPLACE, 1, key, expected, value))) === 1,
    async increment(key, ttlMs) {
      const [count, left] = (await run(redis.eval(INCREMENT, 1, key, ttlMs))) as [number, number];
      return { count, ttlMs: left };
    },
    async broadcast(message, waitMs) {
      const id = randomUUID();
      const arrivals = on(receipts, id, { signal: AbortSignal.timeout(waitMs) });
      try {
        let unheard = (await publish({ id, message }))!;
        while (unheard-- > 0) await arrivals.next().catch(() => {});
      } finally {
        await arrivals.return!();
      }
    },
    onBroadcast: (listener) => void listeners.push(listener),
    async close() {
      redis.disconnect();
      subscriber.disconnect();
    },
  };
}
