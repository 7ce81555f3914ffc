import type { Apps, AppSpec } from './apps.ts';
import { addRelease, type App, type AppTraits, type Release, type ReleaseSpec } from './model.ts';
import { findDyno } from './routes.ts';
import type { Runtime, ScaleUpdate } from './runtime.ts';

/** `app` is a name or an id throughout. */
export interface AppControls {
  /** The live record, with its formation, dynos and releases. */
  app: (app: string) => App;
  addApp: (spec: AppSpec) => App;
  /** Adds `service-0001` and so on, and returns their names. */
  addApps: (count: number, spec?: Partial<AppSpec>) => string[];
  updateApp: (app: string, changes: Partial<Omit<AppTraits, 'name'>>) => void;
  renameApp: (app: string, name: string) => void;
  removeApp: (app: string) => void;
  crashDyno: (app: string, dyno: string) => void;
  /** Scales as a colleague would. */
  scale: (app: string, update: ScaleUpdate) => void;
  /** Lengthens the history, with no restart and no log lines. */
  addReleases: (app: string, count: number, fields?: ReleaseSpec) => void;
  /** A release as a colleague would make it: logged, with its release phase and restart. */
  deploy: (app: string, fields?: ReleaseSpec) => Release;
}

export function appControls(apps: Apps, runtime: Runtime): AppControls {
  let added = 0;
  return {
    app: (app) => apps.get(app),
    addApp: (spec) => apps.add(spec),
    addApps: (count, { name = 'service', ...spec } = {}) =>
      Array.from({ length: count }, () => {
        added += 1;
        return apps.add({ ...spec, name: `${name}-${String(added).padStart(4, '0')}` }).name;
      }),
    updateApp: (app, changes) => void Object.assign(apps.get(app), changes),
    renameApp: (app, name) => apps.rename(app, name),
    removeApp: (app) => apps.remove(app),
    crashDyno: (app, dyno) => runtime.setState(apps.get(app), findDyno(apps.get(app), dyno), 'crashed'),
    scale: (app, update) => void runtime.scale(apps.get(app), [update], 'colleague@example.com'),
    addReleases(app, count, fields) {
      for (let index = 0; index < count; index += 1) addRelease(apps.get(app), fields);
    },
    deploy: (app, fields = {}) => runtime.release(apps.get(app), fields),
  };
}
