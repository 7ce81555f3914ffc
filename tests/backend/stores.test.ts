import { randomUUID } from 'node:crypto';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import * as z from 'zod';
import { createLog } from '../../server/src/log.ts';
import { openRedisStore } from '../../server/src/store/redis.ts';
import { newSecret, SealedRecord } from '../../server/src/store/sealed.ts';
import { openSqliteStore } from '../../server/src/store/sqlite.ts';
import { startRedis } from '../support/redis.ts';
import { scratchFolder } from '../support/scratch.ts';

const log = createLog('silent');
const LONG = 60_000;
const redis = await startRedis();
const folder = scratchFolder();
afterAll(() => redis.close().then(folder.remove));

describe.each([
  ['SQLite', async () => openSqliteStore(folder.path, log)],
  ['Redis', () => openRedisStore(redis.url, log)],
])('the store on %s', (_name, open) => {
  let store, other;
  beforeAll(async () => {
    [store, other] = [await open(), await open()];
    return () => Promise.all([store.close(), other.close()]);
  });
  const race = (work) => Promise.all(Array.from({ length: 20 }, (_, n) => work(n % 2 ? store : other, n)));
  const expiry = (key) => expect.poll(() => store.get(key)).toBeUndefined();

  test.each(['', '007', 'naïve 🙂\n"'])('gives %j back as it was', async (value) => {
    const key = randomUUID();
    expect(await store.get(key)).toBeUndefined();
    await store.add(key, value, LONG);
    expect(await other.get(key)).toBe(value);
  });

  test('lets one of many add a key, one replace it and one take it', async () => {
    const key = randomUUID();
    const added = await race((at, n) => at.add(key, `${n}`, LONG));
    expect(added.filter(Boolean)).toHaveLength(1);
    const replaced = await race((at, n) => at.replace(key, `${added.indexOf(true)}`, `new ${n}`));
    expect(replaced.filter(Boolean)).toHaveLength(1);
    expect((await race((at) => at.take(key))).filter(Boolean)).toEqual([`new ${replaced.indexOf(true)}`]);
  });

  test('gives each of many counts its own number', async () => {
    const key = randomUUID();
    const counters = await race((at) => at.increment(key, LONG));
    expect(counters.map(({ count }) => count).sort((a, b) => a - b)).toEqual(counters.map((_, n) => n + 1));
    expect((await store.increment(key, 10 * LONG)).ttlMs).toBeLessThanOrEqual(LONG);
  });

  test('lets no counter live for longer than it is asked to, as after the clock is set back', async () => {
    const key = randomUUID();
    await store.increment(key, 60 * LONG);
    const counter = await store.increment(key, LONG);
    expect(counter.count).toBe(2);
    expect(counter.ttlMs).toBeLessThanOrEqual(LONG);
  });

  test('treats an expired key as absent in every way', async () => {
    const key = randomUUID();
    await store.add(key, 'old', 5);
    await expiry(key);
    expect(await store.renew(key, LONG)).toBeUndefined();
    expect(await store.replace(key, 'old', 'new')).toBe(false);
    expect(await store.take(key)).toBeUndefined();
    expect(await store.add(key, 'new', LONG)).toBe(true);
  });

  test('starts an expired counter again', async () => {
    const key = randomUUID();
    await store.increment(key, 5);
    await expiry(key);
    expect((await store.increment(key, LONG)).count).toBe(1);
  });

  test('renewing sets a new expiry, and replacing keeps it', async () => {
    const key = randomUUID();
    await store.add(key, 'a', LONG);
    expect(await store.renew(key, 200)).toBe('a');
    await store.replace(key, 'a', 'b');
    await expiry(key);
  });

  describe('a sealed record', () => {
    const kind = { name: 'note', schema: z.object({ text: z.string(), edits: z.int() }) };
    const note = { text: 'a planted secret', edits: 0 };

    test('opens under its own secret and kind only, and shows neither', async () => {
      const secret = newSecret();
      const record = new SealedRecord(store, kind, secret);
      await record.add(note, LONG);
      const stored = await store.get(record.id);
      expect(record.id + stored + Buffer.from(stored.slice(3), 'base64url')).not.toMatch(
        new RegExp(`${secret}|planted`),
      );
      expect(await new SealedRecord(other, kind, secret).get()).toEqual(note);

      for (const stranger of [
        new SealedRecord(store, kind, newSecret()),
        new SealedRecord(store, { ...kind, name: 'other' }, secret),
      ]) {
        await store.add(stranger.id, stored, LONG);
        expect(await stranger.get()).toBeUndefined();
      }
    });

    test('is created once by many upserts, and loses none of them', async () => {
      const secret = newSecret();
      const edit = (current = note) => ({ ...current, edits: current.edits + 1 });
      await race((at) => new SealedRecord(at, kind, secret).upsert(edit, LONG));
      expect((await new SealedRecord(store, kind, secret).get()).edits).toBe(20);
    });

    test('loses none of many updates, and stays deleted', async () => {
      const secret = newSecret();
      const record = new SealedRecord(store, kind, secret);
      const edit = (current) => ({ ...current, edits: current.edits + 1 });
      await record.add(note, LONG);
      await race((at) => new SealedRecord(at, kind, secret).update(edit));
      expect((await record.take()).edits).toBe(20);
      expect(await record.update(edit)).toBeUndefined();
      expect(await record.get()).toBeUndefined();
    });
  });
});

describe('SQLite', () => {
  function newFolder() {
    const scratch = scratchFolder();
    onTestFinished(scratch.remove);
    return { dataDir: scratch.path, file: path.join(scratch.path, 'store.sqlite') };
  }

  function openWithDatabase(dataDir, log) {
    const exec = vi.spyOn(DatabaseSync.prototype, 'exec');
    const store = openSqliteStore(dataDir, log);
    const [database] = exec.mock.contexts;
    exec.mockRestore();
    onTestFinished(store.close);
    return { store, database };
  }

  test('keeps its files from other users', () => {
    for (const name of ['store.sqlite', '.'])
      expect(statSync(path.join(folder.path, name)).mode & 0o077).toBe(0);
  });

  test('refuses a file of a newer version', () => {
    const { dataDir, file } = newFolder();
    const database = new DatabaseSync(file);
    database.exec('PRAGMA user_version = 2');
    database.close();
    expect(() => openSqliteStore(dataDir, log)).toThrow(/DATA_DIR.*newer version/);
  });

  test('names the setting when the file is damaged', () => {
    const { dataDir, file } = newFolder();
    writeFileSync(file, 'not a database '.repeat(100));
    expect(() => openSqliteStore(dataDir, log)).toThrow(/DATA_DIR.*is corrupt.*delete that file/);
  });

  /** Gives a closed store of many pages, and the way to overwrite those in its middle. */
  async function filledStore() {
    const { dataDir, file } = newFolder();
    const store = openSqliteStore(dataDir, log);
    for (let n = 0; n < 100; n++) await store.add(`key ${n}`, 'x'.repeat(1000), LONG);
    await store.close();
    return { dataDir, damage: () => writeFileSync(file, readFileSync(file).fill(0xab, 3 * 4096, 20 * 4096)) };
  }

  function logInMemory() {
    const messages = [];
    return { messages, log: createLog('info', { write: (line) => messages.push(JSON.parse(line).msg) }) };
  }

  test('does not start on corrupt pages, and says what to do', async () => {
    const { dataDir, damage } = await filledStore();
    damage();
    expect(() => openSqliteStore(dataDir, log)).toThrow(/DATA_DIR.*is corrupt.*delete that file/);
  });

  test('names pages that become corrupt while it runs, to the caller and once in the log', async () => {
    const { dataDir, damage } = await filledStore();
    const { log, messages } = logInMemory();
    const { store, database } = openWithDatabase(dataDir, log);
    damage();
    database.exec('PRAGMA shrink_memory');
    for (const key of ['key 20', 'key 21']) await expect(store.get(key)).rejects.toThrow(/is corrupt/);
    expect(messages).toEqual([expect.stringMatching(/is corrupt.*delete that file/)]);
  });

  test('names a full disk, and goes on when there is room again', async () => {
    const { log, messages } = logInMemory();
    const { store, database } = openWithDatabase(newFolder().dataDir, log);
    // SQLite reports this limit with the code that it uses for a full disk.
    database.exec('PRAGMA max_page_count = 4');
    const addLarge = () => store.add('key', 'x'.repeat(100_000), LONG);
    await expect(addLarge()).rejects.toThrow(/disk.*is full/);
    expect(messages).toEqual([expect.stringMatching(/disk that holds DATA_DIR is full. Free some space/)]);
    database.exec('PRAGMA max_page_count = 1000');
    expect(await addLarge()).toBe(true);
  });
});

describe('Redis', () => {
  async function openPair() {
    const pair = [await openRedisStore(redis.url, log), await openRedisStore(redis.url, log)];
    onTestFinished(() => Promise.all(pair.map((store) => store.close())));
    return pair;
  }

  test('a broadcast reaches the others, and waits for them', async () => {
    const [sender, receiver] = await openPair();
    const events = [];
    sender.onBroadcast(async () => void events.push('heard by the sender'));
    receiver.onBroadcast(async (message) => {
      await receiver.get('some work');
      events.push(message);
    });
    await sender.broadcast('hello', LONG);
    expect(events).toEqual(['hello']);
  });

  test('a broadcast stops waiting for an instance that hangs', async () => {
    const [sender, receiver] = await openPair();
    receiver.onBroadcast(() => new Promise(() => {}));
    await expect(sender.broadcast('hello', 50)).resolves.toBeUndefined();
  });

  test('names the setting, and not its password, when the server is away', async () => {
    const away = await startRedis();
    await away.close();
    const error = await openRedisStore(away.url.replace('//', '//:planted@'), log).catch((fault) => fault);
    expect(error.message).toBe('REDIS_URL: cannot connect: ECONNREFUSED.');
  });
});
