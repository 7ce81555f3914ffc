import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { barOn, callerOf, forbidden } from '../auth/gate.ts';
import { fail, HerokuError, notFound } from '../http/errors.ts';
import { addDyno, addRelease, crashesAtBoot, dynoName, isoTime } from './model.ts';
import type { App, AppTraits, ProcessType, ReleaseSpec } from './model.ts';

const HOUR = 3_600_000;
const commands: Record<string, string> = {
  web: 'bundle exec puma -C config/puma.rb',
  worker: 'bundle exec sidekiq -C config/sidekiq.yml',
  clock: 'bundle exec clockwork config/clock.rb',
  release: 'bin/rails db:migrate',
};

export interface AppSpec extends Partial<AppTraits> {
  name: string;
  /** One Standard-1X web dyno unless told. */
  formation?: (Pick<ProcessType, 'type' | 'quantity'> & Partial<ProcessType>)[];
  /** How many deploys, or each release from the oldest. Three deploys unless told. */
  releases?: number | ReleaseSpec[];
  hoursSinceRelease?: number;
}

function createApp(
  { formation = [{ type: 'web', quantity: 1 }], releases = 3, hoursSinceRelease = 2, ...traits }: AppSpec,
  defaultAccess: App['access'],
): App {
  const id = randomUUID();
  const isFir = traits.generation === 'fir';
  const history = typeof releases === 'number' ? Array.from({ length: releases }, () => ({})) : releases;
  const releaseTime = (index: number): string =>
    isoTime(Date.now() - (hoursSinceRelease + (history.length - 1 - index) * 19.3) * HOUR);
  const updatedAt = releaseTime(history.length - 1);

  const app: App = {
    id,
    region: 'us',
    generation: 'cedar',
    stack: isFir ? 'cnb' : 'heroku-24',
    team: null,
    space: null,
    webUrl: `https://${traits.name}-${id.slice(-12)}.herokuapp.com/`,
    maintenance: false,
    stage: null,
    access: { ...defaultAccess },
    config: {
      DATABASE_URL: `postgres://app:${randomUUID()}@db.example.com:5432/${traits.name}`,
      LANG: 'en_US.UTF-8',
      RAILS_ENV: 'production',
      REDIS_URL: `rediss://:${randomUUID()}@cache.example.com:6380`,
      SECRET_KEY_BASE: randomUUID().replaceAll('-', ''),
    },
    hasFaultyPages: true,
    stuckDyno: null,
    workerMemoryMb: 300,
    releasePhase: null,
    consoleTransport: 'rendezvous',
    hasLogStream: true,
    ...traits,
    createdAt: releaseTime(-1),
    updatedAt,
    formation: formation.map((row) => ({
      id: randomUUID(),
      command: commands[row.type] ?? `bin/${row.type}`,
      size: isFir ? 'dyno-2c-1gb' : traits.space ? 'Private-M' : 'Standard-1X',
      updatedAt,
      ...row,
    })),
    dynos: [],
    releases: [],
  };
  history.forEach((fields, index) => addRelease(app, { createdAt: releaseTime(index), ...fields }));

  // Heroku cycles every dyno once a day.
  const bootedAt = isoTime(Date.now() - Math.min(hoursSinceRelease, 17) * HOUR);
  for (const { type, command, size, quantity } of app.formation) {
    const state = type === 'web' && crashesAtBoot(app) ? 'crashed' : 'up';
    for (let number = 1; number <= quantity; number += 1) {
      const name = dynoName(app, type, number);
      addDyno(app, { name, type, command, size, state, createdAt: bootedAt, updatedAt: bootedAt });
    }
  }
  return app;
}

export class Apps {
  readonly #byIdOrName = new Map<string, App>();
  readonly #all: App[] = [];
  readonly #defaultAccess: App['access'];

  constructor(defaultAccess: App['access']) {
    this.#defaultAccess = defaultAccess;
  }

  add(spec: AppSpec): App {
    if (this.find(spec.name)) throw new Error(`The sandbox already has an app ${spec.name}`);
    const app = createApp(spec, this.#defaultAccess);
    this.#byIdOrName.set(app.id, app).set(app.name, app);
    this.#all.push(app);
    return app;
  }

  remove(idOrName: string): void {
    const app = this.get(idOrName);
    this.#byIdOrName.delete(app.id);
    this.#byIdOrName.delete(app.name);
    this.#all.splice(this.#all.indexOf(app), 1);
  }

  rename(idOrName: string, name: string): void {
    const app = this.get(idOrName);
    this.#byIdOrName.delete(app.name);
    this.#byIdOrName.set(name, Object.assign(app, { name }));
  }

  find(idOrName: string): App | undefined {
    return this.#byIdOrName.get(idOrName);
  }

  get(idOrName: string): App {
    return this.find(idOrName) ?? fail(new Error(`The sandbox has no app ${idOrName}`));
  }

  visibleTo(request: FastifyRequest): App[] {
    const { email } = callerOf(request);
    return this.#all.filter(({ access, team }) => access[email] && barOn(request, team) !== 'missing');
  }

  /** The app in a request's path, if the caller may do that to it. Read access allows a GET, except of config vars. */
  of(request: FastifyRequest): App {
    const app = this.find((request.params as { app: string }).app) ?? fail(notFound('app'));
    const bar = barOn(request, app.team);
    if (bar) throw bar === 'missing' ? notFound('app') : forbidden();
    const access = app.access[callerOf(request).email];
    const onlyViews = request.method === 'GET' && !request.url.endsWith('/config-vars');
    if (access && (access !== 'read' || onlyViews)) return app;
    const message = access
      ? `You need the deploy or operate permission on ${app.name} to do that.`
      : `You do not have access to the app ${app.name}.`;
    throw new HerokuError(403, 'forbidden', message);
  }
}
