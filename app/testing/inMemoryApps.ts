import { App, type Dyno, type Release } from '@heroku-management/contract';
import { makeApp, makeRelease, refuse, sizes, type AppRecord, type Handlers } from './inMemoryData';

function restart(dynos: Dyno[]): void {
  const now = new Date().toISOString();
  dynos.forEach((dyno) => Object.assign(dyno, { state: 'starting', createdAt: now, updatedAt: now }));
}

export function addRelease({ id, releases }: AppRecord, description: string): Release {
  const made = makeRelease(id, releases[0]!.version + 1, description, true);
  releases.forEach((release) => (release.current = false));
  releases.unshift(made);
  return made;
}

/** The apps of the in-memory backend. */
export class InMemoryApps {
  records: AppRecord[] = [makeApp('shop', 1), makeApp('blog', 2)];
  /** A starting dyno is up once it has been read, unless a test turns this off. */
  bootsAtOnce = true;

  find(app: string): AppRecord {
    return (
      this.records.find(({ id, name }) => id === app || name === app) ??
      refuse('not_found', "Couldn't find that app.")
    );
  }

  readonly handlers: Handlers = {
    listApps: () => this.records.map((app) => App.parse(app)),
    checkApps: ({ query }) =>
      query!.apps.split(',').map((appId) => ({ appId, dynos: this.find(appId).dynos })),
    listStages: () =>
      Object.fromEntries(this.records.flatMap(({ id, stage }) => (stage ? [[id, stage]] : []))),
    getPermissions: (_, { app }) => ({ viewOnly: app.viewOnly === true }),
    getApp: (_, { app }) => {
      const { releases, ...detail } = app;
      if (this.bootsAtOnce) {
        app.dynos = app.dynos.map((dyno) => (dyno.state === 'starting' ? { ...dyno, state: 'up' } : dyno));
      }
      return {
        ...detail,
        currentRelease: releases.find(({ current }) => current) ?? null,
        recentReleases: releases.slice(0, 15),
      };
    },
    updateFormation: ({ body }, { app }) =>
      app.formation.map((entry) =>
        Object.assign(
          entry,
          body.updates.find(({ type }) => type === entry.type),
        ),
      ),
    listSizes: () => sizes,
    restart: (_, { app }) => restart(app.dynos),
    restartType: ({ params }, { app }) => restart(app.dynos.filter(({ type }) => type === params.type)),
    restartDyno: ({ params }, { app }) => restart(app.dynos.filter(({ name }) => name === params.dyno)),
    stopDyno: ({ params }, { app }) => void (app.dynos = app.dynos.filter(({ id }) => id !== params.dyno)),
    setMaintenance: ({ body }, { app }) => App.parse(Object.assign(app, body)),
    listReleases: ({ query }, { app }) =>
      app.releases.filter(({ version }) => version < (query?.before ?? Infinity)),
    getCommit: () => ({ subject: null }),
    previewRollback: () => [],
    rollback: ({ body }, { app }) => {
      const target =
        app.releases.find((release) => release.id === body.releaseId) ??
        refuse('not_found', "Couldn't find that release.");
      return addRelease(app, `Rollback to v${target.version}`);
    },
    listConfigVars: (_, { app }) => Object.keys(app.config).map((name) => ({ name })),
    getConfigValue: ({ query }, { app }) => ({
      value: app.config[query!.name] ?? refuse('not_found', 'The app no longer has that config var.'),
    }),
    updateConfigVars: ({ body: { updates } }, { app }) => {
      for (const { name, value } of updates) {
        if (value === null) delete app.config[name];
        else app.config[name] = value;
      }
      addRelease(app, `Set ${updates.map(({ name }) => name).join(', ')} config vars`);
    },
  };
}
