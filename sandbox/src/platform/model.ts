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

export interface Release {
  id: string;
  version: number;
  description: string;
  userEmail: string;
  status: 'pending' | 'succeeded' | 'failed' | 'expired';
  current: boolean;
  eligibleForRollback: boolean;
  /** Whether web dynos that run this release crash as they boot. */
  crashes: boolean;
  createdAt: string;
}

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
  /** By email. The first is the owner. */
  access: Record<string, 'write' | 'read'>;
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

/** Appends a release. One that has succeeded becomes the current one. */
export function addRelease(app: App, fields: Partial<Release> = {}): Release {
  const id = randomUUID();
  const release: Release = {
    id,
    version: (app.releases.at(-1)?.version ?? 0) + 1,
    description: `Deploy ${id.slice(0, 8)}`,
    userEmail: Object.keys(app.access)[0] ?? 'deploy@example.com',
    status: 'succeeded',
    current: false,
    eligibleForRollback: (fields.status ?? 'succeeded') === 'succeeded',
    crashes: false,
    createdAt: isoTime(),
    ...fields,
  };
  if (release.status === 'succeeded') makeCurrent(app, release);
  app.releases.push(release);
  return release;
}

/** What a web dyno prints when its release crashes at boot. */
export const BOOT_FAILURE = [
  '! Unable to load application: KeyError: key not found: "WEBHOOK_SIGNING_SECRET"',
  "/app/config/initializers/webhooks.rb:3:in 'fetch'",
];
