import { randomUUID } from 'node:crypto';
import {
  BOOT_FAILURE,
  crashesAtBoot,
  currentRelease,
  isoTime,
  type App,
  type Dyno,
} from '../platform/model.ts';
import { findSize } from '../platform/sizes.ts';

/** Heroku waits about this long before it starts a crashed dyno again. */
const CRASH_RETRY_MS = 20 * 60_000;
const BOOT_MS = 8000;

let stampedAt = 0;
let stampStart = '';
let microseconds = 0;

/** A line as Heroku frames it. `origin` is such as `app[web.1]`. */
export function logLine(origin: string, text: string, at = Date.now()): string {
  if (at !== stampedAt) {
    stampedAt = at;
    stampStart = new Date(at).toISOString().slice(0, -1);
    microseconds = 100 + (at % 400);
  }
  microseconds = Math.min(999, microseconds + 1);
  return `${stampStart}${microseconds}+00:00 ${origin}: ${text}`;
}

const between = (low: number, high: number): number => low + Math.floor(Math.random() * (high - low + 1));
const pick = <Item>(items: Item[]): Item | undefined => items[between(0, items.length - 1)];

interface Page {
  method: string;
  path: string;
  action: string;
  model: string;
  status?: [number, string];
}

const pages: Page[] = [
  { method: 'GET', path: '/', action: 'HomeController#index', model: 'Product' },
  { method: 'GET', path: '/products/:id', action: 'ProductsController#show', model: 'Product' },
  { method: 'GET', path: '/search?q=linen', action: 'SearchController#index', model: 'Product' },
  { method: 'GET', path: '/cart', action: 'CartsController#show', model: 'Cart' },
  { method: 'GET', path: '/orders/:id', action: 'OrdersController#show', model: 'Order' },
  {
    method: 'POST',
    path: '/cart/items',
    action: 'ItemsController#create',
    model: 'Cart',
    status: [302, 'Found'],
  },
];
const checkout: Page = {
  method: 'POST',
  path: '/orders',
  action: 'OrdersController#create',
  model: 'Order',
  status: [500, 'Internal Server Error'],
};
const slowReport: Page = {
  method: 'GET',
  path: '/reports/:id',
  action: 'ReportsController#show',
  model: 'Order',
};

function whyUnserved(app: App, web: Dyno[]): string | undefined {
  if (app.maintenance) return 'at=info code=H80 desc="Maintenance mode"';
  if (web.length === 0) return 'at=error code=H14 desc="No web dynos running"';
  if (web.every(({ state }) => state === 'crashed')) return 'at=error code=H10 desc="App crashed"';
  return undefined;
}

function request(app: App, at: number): string[] {
  const roll = app.hasFaultyPages ? Math.random() : 1;
  const page = roll < 0.03 ? checkout : roll < 0.05 ? slowReport : pick(pages)!;
  const [id, record, client] = [randomUUID(), between(100, 9999), `203.0.113.${between(1, 254)}`];
  const path = page.path.replace(':id', String(record));
  const router = (outcome: string, result: string): string =>
    logLine(
      'heroku[router]',
      `${outcome} method=${page.method} path="${path}" host=${app.name}.example.com request_id=${id} fwd="${client}" ${result} protocol=https`,
      at,
    );

  const web = app.dynos.filter(({ type }) => type === 'web');
  const unserved = whyUnserved(app, web);
  if (unserved) return [router(unserved, 'dyno= connect= service= status=503 bytes=')];
  // The router holds requests while dynos boot.
  const dyno = pick(web.filter(({ state }) => state === 'up'));
  if (!dyno) return [];

  const rails = (text: string): string => logLine(`app[${dyno.name}]`, `[${id}] ${text}`, at);
  const table = `"${page.model.toLowerCase()}s"`;
  const lines = [
    rails(`Started ${page.method} "${path}" for ${client}`),
    rails(`Processing by ${page.action} as HTML`),
  ];
  if (page === checkout)
    lines.push(rails('  Parameters: {"order"=>{"note"=>"Café 注文 🚚", "card"=>"[FILTERED]"}}'));
  if (Math.random() < 0.4) {
    const query = `SELECT ${table}.* FROM ${table} WHERE ${table}."id" = ${record} LIMIT 1`;
    lines.push(
      rails(
        `  \x1b[1m\x1b[36m${page.model} Load (${between(3, 48) / 10}ms)\x1b[0m  \x1b[1m\x1b[34m${query}\x1b[0m`,
      ),
    );
  }
  if (page === slowReport || (dyno.name === app.stuckDyno && Math.random() < 2 / 3)) {
    const result = `dyno=${dyno.name} connect=1ms service=30000ms status=503 bytes=0`;
    return [...lines, router('at=error code=H12 desc="Request timeout"', result)];
  }

  const [status, statusText] = page.status ?? [200, 'OK'];
  const ms = between(9, 60) + (Math.random() < 0.1 ? between(100, 700) : 0);
  lines.push(rails(`Completed ${status} ${statusText} in ${ms}ms (ActiveRecord: ${(ms / 4).toFixed(1)}ms)`));
  if (page === checkout) {
    lines.push(
      rails("NoMethodError (undefined method 'total' for nil):"),
      rails("app/models/order.rb:57:in 'Order#charge!'"),
      rails("app/controllers/orders_controller.rb:18:in 'OrdersController#create'"),
    );
  }
  const result = `dyno=${dyno.name} connect=0ms service=${ms + 2}ms status=${status} bytes=${between(400, 48_000)}`;
  return [...lines, router('at=info', result)];
}

function job(app: App, { name, size }: Dyno, at: number): string[] {
  const prefix = `pid=2 class=${pick(['ReceiptMailerJob', 'SyncInventoryJob'])} jid=${randomUUID().slice(-12)}`;
  const origin = `app[${name}]`;
  const quotaMb = findSize(app, size).memoryGb * 1024;
  if (app.workerMemoryMb > quotaMb && Math.random() < 0.8) {
    const usedMb = app.workerMemoryMb + between(0, 30);
    return [
      logLine(
        `heroku[${name}]`,
        `Process running mem=${usedMb}M(${((100 * usedMb) / quotaMb).toFixed(1)}%)`,
        at,
      ),
      logLine(`heroku[${name}]`, 'Error R14 (Memory quota exceeded)', at),
    ];
  }
  return [
    logLine(origin, `${prefix} INFO: start`, at),
    logLine(origin, `${prefix} elapsed=0.${between(101, 899)} INFO: done`, at),
  ];
}

function failedBoot({ name, command }: Dyno, stateBefore: string, at: number): string[] {
  const manager = (text: string): string => logLine(`heroku[${name}]`, text, at);
  return [
    manager(`State changed from ${stateBefore} to starting`),
    manager(`Starting process with command \`${command}\``),
    ...BOOT_FAILURE.map((text) => logLine(`app[${name}]`, text, at)),
    manager('Process exited with status 1'),
    manager('State changed from starting to crashed'),
  ];
}

function databaseSample(at: number): string[] {
  const samples = `sample#db_size=912340123bytes sample#tables=48 sample#active-connections=${between(12, 30)}`;
  return [logLine('app[heroku-postgres]', `source=DATABASE addon=postgresql-curved-48213 ${samples}`, at)];
}

/** The lines of one thing that a Rails app in this state might do next. There is always at least one. */
export function nextActivity(app: App, at = Date.now()): string[] {
  const roll = Math.random();
  const retried = app.dynos.find(
    ({ state, updatedAt }) => state === 'crashed' && at - Date.parse(updatedAt) > CRASH_RETRY_MS,
  );
  if (retried && crashesAtBoot(app)) {
    retried.updatedAt = isoTime(at);
    return failedBoot(retried, 'crashed', at);
  }
  const worker = roll < 0.12 && app.dynos.find(({ type, state }) => type === 'worker' && state === 'up');
  if (worker) return job(app, worker, at);
  const lines = roll < 0.99 ? request(app, at) : [];
  return lines.length > 0 ? lines : databaseSample(at);
}

function activityUntil(app: App, until: number, count: number, lineGapMs = 400): string[] {
  const lines: string[] = [];
  while (lines.length < count) lines.push(...nextActivity(app, until - (count - lines.length) * lineGapMs));
  return lines.slice(0, count);
}

/**
 * `count` lines of traffic, the last of them at about this moment. An app whose release crashes logs its exception
 * once, and then one H10 a second.
 */
export function pastActivity(app: App, count: number): string[] {
  const now = Date.now();
  const release = currentRelease(app);
  const crashed = app.dynos.filter(({ state }) => state === 'crashed');
  if (!release || crashed.length === 0 || !crashesAtBoot(app)) return activityUntil(app, now, count);

  const releasedAt = Date.parse(release.createdAt);
  const crashedAt = Math.min(now, releasedAt + BOOT_MS);
  const healthy = { ...app, dynos: app.dynos.map((dyno) => ({ ...dyno, state: 'up' })) };
  const announce = (text: string): string =>
    logLine('app[api]', `${text} by user ${release.userEmail}`, releasedAt);
  const lines = [
    ...activityUntil(healthy, releasedAt, count),
    announce(release.description),
    announce(`Release v${release.version} created`),
    ...crashed.flatMap((dyno) => failedBoot(dyno, 'up', crashedAt)),
    ...activityUntil(app, now, Math.min(count, Math.floor((now - crashedAt) / 1000)), 1000),
  ];
  return lines.slice(lines.length - count);
}
