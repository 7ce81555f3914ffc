import { App, AppDetail, type Dyno, type FormationEntry } from '@heroku-management/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { entryFor, keepNewest } from '../../store/cache';
import { fingerprintOf } from './dynoHealth';

const MAX_CACHED_DETAILS = 100;

export const AppList = z.object({ apps: z.array(App), cachedAt: z.number() });
export type AppList = z.infer<typeof AppList>;

const CachedDetail = AppDetail.extend({ cachedAt: z.number() });
export type CachedDetail = z.infer<typeof CachedDetail>;

/** By the name in the screen's path. */
export const CachedDetails = z.record(z.string(), CachedDetail);

interface AppsState {
  list: AppList | null;
  details: Record<string, CachedDetail>;
  search: string;
  /** Maintenance as the user has just set it, by app id, until Heroku answers. */
  pendingMaintenance: Record<string, boolean>;
  /** Heroku acts a moment after it answers: the dynos as they were, and how long to look for a change. */
  awaitedChange: { appName: string; fingerprint: string; until: number } | null;
  /** Grows with each write, so that a read can tell that it was overtaken. */
  writeCount: number;
}

const initialState: AppsState = {
  list: null,
  details: {},
  search: '',
  pendingMaintenance: {},
  awaitedChange: null,
  writeCount: 0,
};

type OfApp<Fields> = PayloadAction<{ appName: string } & Fields>;

function updateListEntry({ list }: AppsState, app: App): void {
  const entry = list?.apps.find(({ id }) => id === app.id);
  if (entry) Object.assign(entry, App.parse(app));
}

function noteDynos(state: AppsState, appName: string, dynos: Dyno[], now: number): void {
  const awaited = state.awaitedChange;
  if (awaited?.appName === appName && (fingerprintOf(dynos) !== awaited.fingerprint || now > awaited.until)) {
    state.awaitedChange = null;
  }
}

export const appsSlice = createSlice({
  name: 'apps',
  initialState,
  reducers: {
    appListRestored(state, { payload }: PayloadAction<AppList | null>) {
      state.list = payload;
    },
    detailsRestored(state, { payload }: PayloadAction<Record<string, CachedDetail>>) {
      state.details = payload;
    },
    searchChanged(state, { payload }: PayloadAction<string>) {
      state.search = payload;
    },
    appListLoaded(state, { payload }: PayloadAction<AppList>) {
      state.list = payload;
      const byId = new Map(payload.apps.map((app) => [app.id, app]));
      for (const detail of Object.values(state.details)) Object.assign(detail, byId.get(detail.id));
    },
    detailLoaded(state, { payload: { appName, detail } }: OfApp<{ detail: CachedDetail }>) {
      state.details[appName] = detail;
      keepNewest(state.details, MAX_CACHED_DETAILS);
      updateListEntry(state, detail);
      noteDynos(state, appName, detail.dynos, detail.cachedAt);
    },
    dynosLoaded(state, { payload: { appName, dynos, now } }: OfApp<{ dynos: Dyno[]; now: number }>) {
      const detail = entryFor(state.details, appName);
      if (detail) detail.dynos = dynos;
      noteDynos(state, appName, dynos, now);
    },
    formationLoaded(state, { payload: { appName, formation } }: OfApp<{ formation: FormationEntry[] }>) {
      const detail = entryFor(state.details, appName);
      if (detail) detail.formation = formation;
    },
    dynoChangeExpected(state, { payload: { appName, until } }: OfApp<{ until: number }>) {
      state.awaitedChange = {
        appName,
        until,
        fingerprint: fingerprintOf(entryFor(state.details, appName)?.dynos ?? []),
      };
    },
    maintenanceRequested(state, { payload: app }: PayloadAction<Pick<App, 'id' | 'maintenance'>>) {
      state.pendingMaintenance[app.id] = app.maintenance;
    },
    maintenanceSettled(state, { payload: appId }: PayloadAction<string>) {
      delete state.pendingMaintenance[appId];
    },
    appChanged(state, { payload: { appName, app } }: OfApp<{ app: App }>) {
      Object.assign(entryFor(state.details, appName) ?? {}, app);
      updateListEntry(state, app);
    },
    writeFinished(state) {
      state.writeCount++;
    },
  },
});

export const {
  appListRestored,
  detailsRestored,
  searchChanged,
  appListLoaded,
  detailLoaded,
  dynosLoaded,
  formationLoaded,
  dynoChangeExpected,
  maintenanceRequested,
  maintenanceSettled,
  appChanged,
  writeFinished,
} = appsSlice.actions;
