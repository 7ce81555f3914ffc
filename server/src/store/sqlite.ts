import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync, type SQLInputValue } from 'node:sqlite';
import { ConfigError } from '../config.ts';
import { ApiError } from '../errors.ts';
import type { Log } from '../log.ts';
import { storeUnavailable, type Store } from './store.ts';

const FORMAT_VERSION = 1;
const SWEEP_INTERVAL_MS = 60_000;

/** SQLite's primary result codes, which are the low byte of its extended ones. */
const [IOERR, CORRUPT, FULL, NOTADB] = [10, 11, 13, 26];

/** Names a fault that will not pass by itself, with what to do about it. */
function lastingFault(error: unknown): string | undefined {
  const { code, errcode = 0 } = error as { code?: string; errcode?: number };
  const result = errcode & 0xff;
  if (result === CORRUPT || result === NOTADB) {
    return 'The file store.sqlite in DATA_DIR is corrupt. Stop the backend, delete that file and its -wal and -shm files, and start it again. Everyone must then sign in again.';
  }
  if (result === FULL || code === 'ENOSPC') {
    return 'The disk that holds DATA_DIR is full. Free some space there. No session is lost.';
  }
  if (result === IOERR)
    return 'The disk that holds DATA_DIR is full or failing. Free some space, or check the disk.';
  return undefined;
}

function openDatabase(dataDir: string): DatabaseSync {
  const file = path.join(dataDir, 'store.sqlite');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // SQLite gives its side files the mode of this one.
  closeSync(openSync(file, 'a', 0o600));

  const database = new DatabaseSync(file, { timeout: 500 });
  function refuse(error: Error): never {
    database.close();
    throw error;
  }
  const version = Number(database.prepare('PRAGMA user_version').get()!.user_version);
  if (version > FORMAT_VERSION) refuse(new Error('it was written by a newer version of this program'));
  // Damaged pages would otherwise show only when a call needs them.
  if (database.prepare('PRAGMA integrity_check(1)').get()!.integrity_check !== 'ok') {
    refuse(Object.assign(new Error(), { errcode: CORRUPT }));
  }
  database.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = NORMAL;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY, value ANY NOT NULL, expires INTEGER NOT NULL) STRICT;
    PRAGMA user_version = ${FORMAT_VERSION};
  `);
  return database;
}

export function openSqliteStore(dataDir: string, log: Log): Store {
  let database: DatabaseSync;
  try {
    database = openDatabase(dataDir);
  } catch (error) {
    const reason = lastingFault(error) ?? `${(error as Error).message}.`;
    throw new ConfigError(`DATA_DIR: cannot use ${dataDir}: ${reason}`);
  }

  /** Every call meets a lasting fault, so each message is logged only once between two sweeps. */
  const logged = new Set<string>();
  function fail(error: unknown): never {
    const fault = lastingFault(error);
    const message = fault ?? 'the SQLite store failed';
    if (!logged.has(message)) log.error({ error }, message);
    logged.add(message);
    if (!fault) throw storeUnavailable();
    throw new ApiError('store_unavailable', `Whoever runs the backend must mend its store. ${fault}`);
  }

  type Row = { value: string; expires: number } | undefined;
  function prepare(sql: string): (parameters: Record<string, SQLInputValue>) => Promise<Row> {
    const statement = database.prepare(sql);
    return async (parameters) => {
      try {
        // `all` runs to the end, so that a commit that fails is seen.
        return statement.all({ ...parameters, now: Date.now() })[0] as Row;
      } catch (error) {
        return fail(error);
      }
    };
  }

  const live = 'key = :key AND expires > :now';
  const get = prepare(`SELECT value FROM entries WHERE ${live}`);
  const renew = prepare(`UPDATE entries SET expires = :now + :ttlMs WHERE ${live} RETURNING value`);
  const take = prepare(`DELETE FROM entries WHERE ${live} RETURNING value`);
  const replace = prepare(
    `UPDATE entries SET value = :value WHERE ${live} AND value = :expected RETURNING 1`,
  );
  const add = prepare(`
    INSERT INTO entries VALUES (:key, :value, :now + :ttlMs)
    ON CONFLICT DO UPDATE SET value = :value, expires = excluded.expires WHERE expires <= :now RETURNING 1`);
  const increment = prepare(`
    INSERT INTO entries VALUES (:key, 1, :now + :ttlMs)
    ON CONFLICT DO UPDATE SET
      value = iif(expires > :now, value + 1, 1),
      expires = iif(expires > :now, min(expires, excluded.expires), excluded.expires)
    RETURNING value, expires`);
  const sweep = prepare('DELETE FROM entries WHERE expires <= :now');
  const sweeper = setInterval(() => {
    logged.clear();
    sweep({}).catch(() => {});
  }, SWEEP_INTERVAL_MS).unref();

  return {
    get: async (key) => (await get({ key }))?.value.toString(),
    renew: async (key, ttlMs) => (await renew({ key, ttlMs }))?.value.toString(),
    take: async (key) => (await take({ key }))?.value.toString(),
    add: async (key, value, ttlMs) => Boolean(await add({ key, value, ttlMs })),
    replace: async (key, expected, value) => Boolean(await replace({ key, expected, value })),
    async increment(key, ttlMs) {
      const row = (await increment({ key, ttlMs }))!;
      return { count: Number(row.value), ttlMs: row.expires - Date.now() };
    },
    // A file serves one instance, so there is no one to tell.
    broadcast: async () => {},
    onBroadcast: () => {},
    async close() {
      clearInterval(sweeper);
      database.close();
    },
  };
}
