import { fail, HerokuError, invalidParams, notFound } from '../http/errors.ts';
import type { Cancel, Schedule, Timings } from '../timings.ts';
import {
  addDyno,
  addRelease,
  BOOT_FAILURE,
  crashesAtBoot,
  currentRelease,
  dynoName,
  isOneOff,
  isoTime,
  makeCurrent,
  releaseOutput,
  removeDyno,
} from './model.ts';
import type { App, Dyno, ProcessType, Release, ReleaseSpec } from './model.ts';
import { checkPlanLimits, findSize } from './sizes.ts';

/** Writes one line, such as `heroku[web.1]` and `Restarting`, to an app's log. */
export type WriteLog = (app: App, origin: string, text: string) => void;

export interface ScaleUpdate {
  type?: string;
  /** The CLI sends a string, which may be relative: `"+1"`. */
  quantity?: number | string;
  size?: string;
  dyno_size?: { name?: string };
}

function updated(app: App, row: ProcessType, update: ScaleUpdate): ProcessType {
  const { quantity: wanted = row.quantity, dyno_size, size = row.size } = update;
  const quantity = Number(wanted) + (typeof wanted === 'string' && /^[+-]/.test(wanted) ? row.quantity : 0);
  if (!Number.isInteger(quantity) || quantity < 0)
    throw invalidParams('Quantity must be a whole number, 0 or more.');
  return { ...row, quantity, size: findSize(app, dyno_size?.name ?? size).name, updatedAt: isoTime() };
}

/** Heroku's dyno manager: moves dynos and releases through their states, and logs each step. */
export class Runtime {
  readonly #booting = new WeakMap<Dyno, Cancel>();
  readonly #timings: Timings;
  readonly #transitions: Schedule;
  readonly #log: WriteLog;

  constructor(timings: Timings, transitions: Schedule, log: WriteLog) {
    this.#timings = timings;
    this.#transitions = transitions;
    this.#log = log;
  }

  setState(app: App, dyno: Dyno, state: string): void {
    if (dyno.state === state) return;
    this.#log(app, `heroku[${dyno.name}]`, `State changed from ${dyno.state} to ${state}`);
    Object.assign(dyno, { state, updatedAt: isoTime() });
  }

  restart(app: App, dynos = app.dynos): void {
    for (const dyno of dynos.filter((each) => !isOneOff(each))) {
      this.#log(app, `heroku[${dyno.name}]`, 'Restarting');
      this.#leave(app, dyno, 'starting');
      if (app.stuckDyno === dyno.name) app.stuckDyno = null;
      const { id, version } = currentRelease(app) ?? dyno.release;
      Object.assign(dyno, { release: { id, version }, createdAt: isoTime(), updatedAt: isoTime() });
      this.#boot(app, dyno);
    }
  }

  /** Applies all of the updates or none, and returns the rows that they named. */
  scale(app: App, updates: ScaleUpdate[], email: string): ProcessType[] {
    const changed = updates.map((update) => {
      const row = app.formation.find(({ type, id }) => type === update.type || id === update.type);
      if (!row) throw new HerokuError(404, 'not_found', `Couldn't find that process type (${update.type}).`);
      return updated(app, row, update);
    });
    const formation = app.formation.map((row) => changed.findLast(({ id }) => id === row.id) ?? row);
    checkPlanLimits(app, formation);

    app.formation = formation;
    const summary = formation.map(({ type, quantity, size }) => `${type}@${quantity}:${size}`).join(' ');
    this.#log(app, 'app[api]', `Scaled to ${summary} by user ${email}`);
    for (const row of changed) this.#reconcile(app, row);
    return changed;
  }

  rollBack(app: App, releaseId: unknown, userEmail: string): Release {
    const target = app.releases.find(({ id }) => id === releaseId) ?? fail(notFound('release'));
    if (!target.eligibleForRollback) throw invalidParams(`Cannot roll back to v${target.version}.`);
    const { version, crashes, build, config } = target;
    return this.release(app, { description: `Rollback to v${version}`, userEmail, crashes, build, config });
  }

  /** Sets config vars, and removes those that are null. Where nothing changes, there is no release. */
  configure(app: App, sets: Record<string, string | null>, userEmail: string): void {
    const changed = Object.keys(sets).filter((name) => sets[name] !== (app.config[name] ?? null));
    const verb = changed.every((name) => sets[name] === null) ? 'Remove' : 'Set';
    if (changed.length > 0)
      this.release(app, { description: `${verb} ${changed.join(', ')} config vars`, userEmail, sets });
  }

  /** Makes a release, runs the release phase if there is one, and restarts the dynos on it. */
  release(app: App, fields: ReleaseSpec): Release {
    const release = addRelease(app, { ...fields, status: 'pending' });
    const announce = (text: string): void =>
      this.#log(app, 'app[api]', `${text} by user ${release.userEmail}`);
    const deploy = (): void => {
      makeCurrent(app, release);
      release.eligibleForRollback = true;
      app.updatedAt = isoTime();
      announce(`Release v${release.version} created`);
      this.restart(app);
    };

    announce(release.description);
    if (!app.releasePhase) {
      deploy();
      return release;
    }

    const { command = 'bin/release', size = 'Standard-1X' } =
      app.formation.find(({ type }) => type === 'release') ?? {};
    const name = dynoName(app, 'release', 1000 + release.version);
    const dyno = addDyno(app, { name, type: 'release', command, size, state: 'up' });
    release.output = '';
    announce(`Running release v${release.version} commands`);
    this.#transitions.after(this.#timings.releasePhaseMs, () => {
      const failed = app.releasePhase === 'fails';
      this.#log(app, `heroku[${name}]`, `Process exited with status ${failed ? 1 : 0}`);
      release.output = releaseOutput(!failed);
      this.setState(app, dyno, 'complete');
      removeDyno(app, dyno);
      if (!failed) return deploy();
      release.status = 'failed';
      announce(`Release v${release.version} command failed`);
    });
    return release;
  }

  #reconcile(app: App, { type, command, size, quantity }: ProcessType): void {
    if (type === 'release') return;
    const running = app.dynos.filter((dyno) => dyno.type === type);
    for (const dyno of running.splice(quantity)) {
      this.#leave(app, dyno, 'down');
      removeDyno(app, dyno);
    }
    const resized = running.filter((dyno) => dyno.size !== size);
    for (const dyno of resized) dyno.size = size;
    this.restart(app, resized);
    for (let number = running.length + 1; number <= quantity; number += 1) {
      this.#boot(app, addDyno(app, { name: dynoName(app, type, number), type, command, size }));
    }
  }

  #leave(app: App, dyno: Dyno, nextState: string): void {
    const wasUp = dyno.state === 'up';
    this.#booting.get(dyno)?.();
    this.setState(app, dyno, nextState);
    if (!wasUp) return;
    this.#log(app, `heroku[${dyno.name}]`, 'Stopping all processes with SIGTERM');
    this.#log(app, `heroku[${dyno.name}]`, 'Process exited with status 143');
  }

  #boot(app: App, dyno: Dyno): void {
    const print = (text: string): void => this.#log(app, `app[${dyno.name}]`, text);
    this.#log(app, `heroku[${dyno.name}]`, `Starting process with command \`${dyno.command}\``);

    const finish = (): void => {
      if (dyno.type === 'web' && crashesAtBoot(app)) {
        BOOT_FAILURE.forEach(print);
        this.#log(app, `heroku[${dyno.name}]`, 'Process exited with status 1');
        return this.setState(app, dyno, 'crashed');
      }
      if (dyno.type === 'web') print('[2] * Listening on http://0.0.0.0:41234');
      this.setState(app, dyno, 'up');
    };
    this.#booting.set(dyno, this.#transitions.after(this.#timings.dynoBootMs, finish));
  }
}
