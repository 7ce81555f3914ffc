import {
  routes,
  type AppDetail,
  type FormationEntry,
  type FormationUpdate,
} from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { ApiError } from '../errors.ts';
import { getApp, listApps, listDynos, restartDynos, setMaintenance } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import { ifRefused } from '../heroku/errors.ts';
import { getFormation, listSizes, updateFormation } from '../heroku/formation.ts';
import { listReleases, readRecentReleases, rollBack } from '../heroku/releases.ts';

const byName = new Intl.Collator('en', { numeric: true }).compare;

function sortByName<T extends { name: string }>(rows: T[]): T[] {
  return rows.sort((a, b) => byName(a.name, b.name));
}

async function getDetail(heroku: HerokuClient, app: string): Promise<AppDetail> {
  const [fields, formation, dynos, releases] = await Promise.all([
    getApp(heroku, app),
    getFormation(heroku, app),
    listDynos(heroku, app),
    // A key with a narrow scope may read an app and not its releases.
    readRecentReleases(heroku, app).catch(
      ifRefused([403], { currentRelease: null, recentReleases: [], releasesRefused: true }),
    ),
  ]);
  return { ...fields, formation, dynos: sortByName(dynos), ...releases };
}

async function scale(
  heroku: HerokuClient,
  app: string,
  updates: FormationUpdate[],
): Promise<FormationEntry[]> {
  if (new Set(updates.map(({ type }) => type)).size < updates.length) {
    throw new ApiError('invalid', 'updates: Name each process type once');
  }
  await updateFormation(heroku, app, updates);
  // The read's own failure, such as a rate limit, would tell the user that the change was refused.
  return getFormation(heroku, app).catch(() => {
    throw new ApiError(
      'platform_unavailable',
      'Heroku made the change, but the new numbers could not be read.',
      { outcome: 'done' },
    );
  });
}

export function registerApps({ route }: Backend): void {
  route(routes.listApps, async ({ heroku }) => sortByName(await listApps(heroku)));
  route(routes.getApp, ({ heroku, app }) => getDetail(heroku, app));
  route(routes.getFormation, ({ heroku, app }) => getFormation(heroku, app));
  route(routes.updateFormation, ({ heroku, app, body }) => scale(heroku, app, body.updates));
  route(routes.listSizes, ({ heroku, app }) => listSizes(heroku, app));
  route(routes.listDynos, async ({ heroku, app }) => sortByName(await listDynos(heroku, app)));
  route(routes.restart, ({ heroku, app }) => restartDynos(heroku, app));
  route(routes.setMaintenance, ({ heroku, app, body }) => setMaintenance(heroku, app, body.maintenance));
  route(routes.listReleases, ({ heroku, app, query }) => listReleases(heroku, app, query.before));
  route(routes.rollback, ({ heroku, app, body }) => rollBack(heroku, app, body.releaseId));
}
