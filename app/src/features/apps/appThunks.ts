import type { App } from '@heroku-management/contract';
import type { PlatformApi } from '../../services/api/PlatformApi';
import type { AppThunk } from '../../store/hooks';
import type { Write } from '../requests/useWrite';
import {
  appChanged,
  appListLoaded,
  detailLoaded,
  dynoChangeExpected,
  dynosLoaded,
  maintenanceRequested,
  maintenanceSettled,
  writeFinished,
} from './appsSlice';

const DYNO_CHANGE_WAIT_MS = 45_000;

/** Reads again if a write finished meanwhile, since the older answer would undo it on screen. */
export const readLatest =
  <Answer>(read: (api: PlatformApi) => Promise<Answer>): AppThunk<Promise<Answer>> =>
  async (dispatch, getState, api) => {
    const { writeCount } = getState().apps;
    const answer = await read(api);
    return getState().apps.writeCount === writeCount ? answer : dispatch(readLatest(read));
  };

/** The other half of `readLatest`. A write that failed counts too, because it may have happened. */
export const countedWrite =
  <Answer>(write: (api: PlatformApi) => Promise<Answer>): AppThunk<Promise<Answer>> =>
  (dispatch, _, api) =>
    write(api).finally(() => dispatch(writeFinished()));

export const loadAppList = (): AppThunk => async (dispatch) => {
  const apps = await dispatch(readLatest((api) => api.listApps()));
  dispatch(appListLoaded({ apps, cachedAt: Date.now() }));
};

export const loadDetail =
  (appName: string): AppThunk =>
  async (dispatch) => {
    const detail = await dispatch(readLatest((api) => api.getApp(appName)));
    dispatch(detailLoaded({ appName, detail: { ...detail, cachedAt: Date.now() } }));
  };

export const loadDynos =
  (appName: string): AppThunk =>
  async (dispatch) => {
    const dynos = await dispatch(readLatest((api) => api.listDynos(appName)));
    dispatch(dynosLoaded({ appName, dynos, now: Date.now() }));
  };

export const expectDynoChange =
  (appName: string): AppThunk<void> =>
  (dispatch) => {
    dispatch(dynoChangeExpected({ appName, until: Date.now() + DYNO_CHANGE_WAIT_MS }));
  };

// Writes name the app by id, so that they reach the app on screen even if its name has passed to another.

export const restartApp = (appName: string, { id, name }: App): Write => ({
  reread: loadDetail(appName),
  async send(dispatch) {
    await dispatch(countedWrite((api) => api.restart(id)));
    dispatch(expectDynoChange(appName));
    return `Restarting ${name}`;
  },
});

export const switchMaintenance = (appName: string, { id, name }: App, maintenance: boolean): Write => ({
  reread: loadDetail(appName),
  async send(dispatch) {
    dispatch(maintenanceRequested({ id, maintenance }));
    try {
      const app = await dispatch(countedWrite((api) => api.setMaintenance(id, maintenance)));
      dispatch(appChanged({ appName, app }));
      return `Maintenance mode is ${app.maintenance ? 'on' : 'off'} for ${name}`;
    } finally {
      dispatch(maintenanceSettled(id));
    }
  },
});
