import { App } from '@heroku-management/contract';
import { makeApp, makeRelease, refuse, sizes, type AppRecord, type Handlers } from './inMemoryData';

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
    restart: (_, { app }) => {
      const now = new Date().toISOString();
      app.dynos.forEach((dyno) => Object.assign(dyno, { state: 'starting', createdAt: now, updatedAt: now }));
    },
    setMaintenance: ({ body }, { app }) => App.parse(Object.assign(app, body)),
    listReleases: ({ query }, { app }) =>
      app.releases.filter(({ version }) => version < (query?.before ?? Infinity)),
    rollback: ({ body }, { app: { id, releases } }) => {
      const target =
        releases.find((release) => release.id === body.releaseId) ??
        refuse('not_found', "Couldn't find that release.");
      const made = makeRelease(id, releases[0]!.version + 1, `Rollback to v${target.version}`, true);
      releases.forEach((release) => (release.current = false));
      releases.unshift(made);
      return made;
    },
  };
}
