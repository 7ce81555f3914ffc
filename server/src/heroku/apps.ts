import type { App, Dyno } from '@heroku-management/contract';
import { herokuPath, type HerokuClient } from './client.ts';
import { WireApp, WireAppRuntime, WireDyno, type AppRuntime } from './shapes.ts';

export function listApps(heroku: HerokuClient): Promise<App[]> {
  return heroku.list('/apps', WireApp);
}

export function getApp(heroku: HerokuClient, app: string): Promise<App> {
  return heroku.get(herokuPath`/apps/${app}`, WireApp);
}

export function getAppRuntime(heroku: HerokuClient, app: string): Promise<AppRuntime> {
  return heroku.get(herokuPath`/apps/${app}`, WireAppRuntime);
}

export function setMaintenance(heroku: HerokuClient, app: string, maintenance: boolean): Promise<App> {
  return heroku.request({ method: 'PATCH', path: herokuPath`/apps/${app}`, body: { maintenance } }, WireApp);
}

export function listDynos(heroku: HerokuClient, app: string): Promise<Dyno[]> {
  return heroku.list(herokuPath`/apps/${app}/dynos`, WireDyno);
}

export function restartDynos(heroku: HerokuClient, app: string): Promise<void> {
  return heroku.perform({ method: 'DELETE', path: herokuPath`/apps/${app}/dynos` });
}
