import { createHash, randomUUID } from 'node:crypto';

export interface ProcessType {
  id: string;
  type: string;
  command: string;
  quantity: number;
  size: string;
  updatedAt: string;
}

export interface Dyno {
  id: string;
  name: string;
  type: string;
  command: string;
  size: string;
  state: string;
  release: { id: string; version: number };
  attachUrl: string | null;
  createdAt: string;
  updatedAt: string;
}

/** Built code: a slug on Cedar, and an image on Fir. */
export interface Build {
  id: string;
  commit: string;
  description: string;
}

export type Config = Record<string, string>;

export interface Release {
  id: string;
  version: number;
  description: string;
  userEmail: string;
  status: 'pending' | 'succeeded' | 'failed' | 'expired';
  current: boolean;
  eligibleForRollback: boolean;
  /** Its code needs `MISSING_CONFIG_VAR`, and web dynos crash as they boot without it. */
  crashes: boolean;
  build: Build | null;
  config: Config;
  /** What its release command has printed, if it has one. */
  output: string | null;
  createdAt: string;
}

/** A release is a deploy unless it has a description. Its config vars are the app's, with `sets` applied. */
export type ReleaseSpec = Partial<Release> & { subject?: string; sets?: Record<string, string | null> };

/** What a test may set on an app, when adding it or later. */
export interface AppTraits {
  name: string;
  region: string;
  generation: 'cedar' | 'fir';
  stack: string;
  team: string | null;
  space: { name: string; shield: boolean } | null;
  webUrl: string | null;
  maintenance: boolean;
  stage: 'review' | 'development' | 'staging' | 'production' | null;
  /** By email. The first is the owner. A team's admin may write, although the app lists them with `view` alone. */
  access: Record<string, 'write' | 'read' | 'admin'>;
  config: Config;
  /** A few requests in every hundred end in an exception or a timeout. */
  hasFaultyPages: boolean;
  /** Most requests to this dyno time out, until it restarts. */
  stuckDyno: string | null;
  /** A worker logs R14 while its size has less memory than this. */
  workerMemoryMb: number;
  /** How the release command ends, where there is one. */
  releasePhase: 'succeeds' | 'fails' | null;
  consoleTransport: 'rendezvous' | 'ssh';
  hasLogStream: boolean;
}

export interface App extends AppTraits {
  id: string;
  createdAt: string;
  updatedAt: string;
  formation: ProcessType[];
  /** One-off and release dynos too. */
  dynos: Dyno[];
  /** Oldest first. */
  releases: Release[];
}

export const isoTime = (ms = Date.now()): string => new Date(ms).toISOString().replace(/\.\d+Z$/, 'Z');

/** The same UUID for the same name, for things that Heroku gives an id and the sandbox keeps no record of. */
export const idFor = (name: string): string =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const currentRelease = (app: App): Release | undefined =>
  app.releases.findLast(({ current }) => current);

export const isOneOff = ({ type }: Dyno): boolean => type === 'run' || type === 'release';

export function dynoName(app: App, type: string, number: number): string {
  if (app.generation === 'cedar') return `${type}.${number}`;
  const hash = idFor(`${app.id} ${type} ${number}`).replaceAll('-', '');
  return `${type}-${hash.slice(0, 9)}-${hash.slice(9, 14)}`;
}

/** Adds a dyno, in the state `starting`, to the app's list. */
export function addDyno(
  app: App,
  fields: Pick<Dyno, 'name' | 'type' | 'command' | 'size'> & Partial<Dyno>,
): Dyno {
  const { id = idFor(app.id), version = 0 } = currentRelease(app) ?? {};
  const now = isoTime();
  const dyno: Dyno = {
    id: randomUUID(),
    state: 'starting',
    release: { id, version },
    attachUrl: null,
    createdAt: now,
    updatedAt: now,
    ...fields,
  };
  app.dynos.push(dyno);
  return dyno;
}

export function removeDyno(app: App, dyno: Dyno): void {
  app.dynos = app.dynos.filter((each) => each !== dyno);
}

export function makeCurrent(app: App, release: Release): void {
  const previous = currentRelease(app);
  if (previous) previous.current = false;
  Object.assign(release, { status: 'succeeded', current: true });
}

const SUBJECTS = [
  'Cache the product list for a minute',
  'Retry a receipt that the mailer refused',
  'Update Rails to 8.1.2',
  'Index orders by customer',
  'Show the tax before the last step',
];

/** Appends a release. One that has succeeded becomes the current one. */
export function addRelease(app: App, { subject, sets, ...fields }: ReleaseSpec = {}): Release {
  const id = randomUUID();
  const previous = currentRelease(app);
  const version = (app.releases.at(-1)?.version ?? 0) + 1;
  const commit = createHash('sha1').update(id).digest('hex');
  const description = `* ${subject ?? SUBJECTS[version % SUBJECTS.length]}\n* Merge branch 'main'`;
  const isDeploy = fields.description?.startsWith('Deploy') ?? true;
  // Heroku changes the config vars at once, and leaves them changed if the release then fails.
  const config = Object.entries({ ...(fields.config ?? app.config), ...sets });
  if (sets || fields.config)
    app.config = Object.fromEntries(config.filter(([, value]) => value !== null)) as Config;

  const release: Release = {
    id,
    version,
    description: `Deploy ${commit.slice(0, 8)}`,
    userEmail: Object.keys(app.access)[0] ?? 'deploy@example.com',
    status: 'succeeded',
    current: false,
    eligibleForRollback: (fields.status ?? 'succeeded') === 'succeeded',
    crashes: !isDeploy && previous?.crashes === true,
    build: isDeploy ? { id: idFor(id), commit, description } : (previous?.build ?? null),
    output: fields.status === 'failed' ? releaseOutput(false) : null,
    createdAt: isoTime(),
    ...fields,
    config: app.config,
  };
  if (release.status === 'succeeded') makeCurrent(app, release);
  app.releases.push(release);
  return release;
}

export const releaseOutput = (succeeded: boolean): string =>
  [
    '== 20270104093000 AddCurrencyToOrders: migrating ==',
    '-- add_column(:orders, :currency, :string, {null: false})',
    ...(succeeded
      ? ['== 20270104093000 AddCurrencyToOrders: migrated (0.0412s) ==']
      : [
          '\x1b[31mbin/rails aborted!\x1b[0m',
          'PG::NotNullViolation: ERROR:  column "currency" of relation "orders" contains null values',
          "/app/db/migrate/20270104093000_add_currency_to_orders.rb:3:in 'change'",
        ]),
    '',
  ].join('\n');

const MISSING_CONFIG_VAR = 'WEBHOOK_SIGNING_SECRET';

export function crashesAtBoot(app: App): boolean {
  const release = currentRelease(app);
  return release !== undefined && release.crashes && !(MISSING_CONFIG_VAR in release.config);
}

/** What a web dyno prints when its release crashes at boot. */
export const BOOT_FAILURE = [
  `! Unable to load application: KeyError: key not found: "${MISSING_CONFIG_VAR}"`,
  "/app/config/initializers/webhooks.rb:3:in 'fetch'",
];
