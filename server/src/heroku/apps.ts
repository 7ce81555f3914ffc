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

/** Restarts one dyno, one process type, or else every dyno. */
export function restartDynos(
  heroku: HerokuClient,
  app: string,
  { dyno, type }: { dyno?: string; type?: string } = {},
): Promise<void> {
  const target = dyno ? herokuPath`/dynos/${dyno}` : type ? herokuPath`/formations/${type}` : '/dynos';
  return heroku.perform({ method: 'DELETE', path: herokuPath`/apps/${app}` + target });
}
