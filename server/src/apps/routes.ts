import {
  routes,
  type AppCheck,
  type AppDetail,
  type ErrorDetail,
  type FormationEntry,
  type FormationUpdate,
} from '@heroku-management/contract';
import type { Backend } from '../backend.ts';
import { ApiError } from '../errors.ts';
import { getApp, listApps, listDynos, restartDynos, setMaintenance } from '../heroku/apps.ts';
import type { HerokuClient } from '../heroku/client.ts';
import { getConfigValue, listConfigVars, previewRollback, updateConfigVars } from '../heroku/configVars.ts';
import { stopDyno } from '../heroku/console/oneOffDynos.ts';
import { getFormation, updateFormation } from '../heroku/formation.ts';
import {
  getCommitSubject,
  getReleaseOutput,
  listReleases,
  readRecentReleases,
  rollBack,
} from '../heroku/releases.ts';
import { listSizes } from '../heroku/sizes.ts';
import { listStages, mayOnlyView } from '../heroku/teams.ts';

const byName = new Intl.Collator('en', { numeric: true }).compare;

function sortByName<T extends { name: string }>(rows: T[]): T[] {
  return rows.sort((a, b) => byName(a.name, b.name));
}

function requireEachOnce(names: string[], noun: string): void {
  if (new Set(names).size < names.length) throw new ApiError('invalid', `updates: Name each ${noun} once`);
}

/** The failure of one part of an answer. An ended session, or a fault in the backend, fails the whole call. */
function partialFailure(error: unknown): ErrorDetail {
  if (error instanceof ApiError && error.detail.kind !== 'session_expired') return error.detail;
  throw error;
}

async function getDetail(heroku: HerokuClient, app: string): Promise<AppDetail> {
  const [fields, formation, dynos, releases] = await Promise.all([
    getApp(heroku, app),
    getFormation(heroku, app),
    listDynos(heroku, app),
    // The dynos are worth showing without the releases, which a key with a narrow scope may be refused.
    readRecentReleases(heroku, app).catch((error: unknown) => ({
      currentRelease: null,
      recentReleases: [],
      releasesError: partialFailure(error),
    })),
  ]);
  return { ...fields, formation, dynos: sortByName(dynos), ...releases };
}

/** A hundred apps may be checked at once, so an app whose web dynos run costs one call. */
async function checkApp(heroku: HerokuClient, appId: string): Promise<AppCheck> {
  try {
    const dynos = await listDynos(heroku, appId);
    const formation = dynos.some(({ type }) => type === 'web') ? [] : await getFormation(heroku, appId);
    const releases = dynos.some(({ state }) => state === 'crashed')
      ? await readRecentReleases(heroku, appId).catch(() => undefined)
      : undefined;
    return {
      appId,
      dynos: dynos.map(({ type, state, updatedAt }) => ({ type, state, updatedAt })),
      webScaledAt: formation.find(({ type }) => type === 'web')?.updatedAt,
      currentRelease: releases?.currentRelease ?? undefined,
    };
  } catch (error) {
    return { appId, error: partialFailure(error) };
  }
}

async function scale(
  heroku: HerokuClient,
  app: string,
  updates: FormationUpdate[],
): Promise<FormationEntry[]> {
  requireEachOnce(
    updates.map(({ type }) => type),
    'process type',
  );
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

export function registerApps({ route, config }: Backend): void {
  route(routes.listApps, async ({ heroku }) => sortByName(await listApps(heroku)));
  route(routes.checkApps, ({ heroku, query }) =>
    Promise.all(query.apps.split(',').map((app) => checkApp(heroku, app))),
  );
  route(routes.listStages, ({ heroku }) => listStages(heroku));
  route(routes.getApp, ({ heroku, app }) => getDetail(heroku, app));
  route(routes.getPermissions, async ({ heroku, app, session }) => ({
    viewOnly: await mayOnlyView(heroku, app, session.account.email),
  }));
  route(routes.setMaintenance, ({ heroku, app, body }) => setMaintenance(heroku, app, body.maintenance));

  route(routes.getFormation, ({ heroku, app }) => getFormation(heroku, app));
  route(routes.updateFormation, ({ heroku, app, body }) => scale(heroku, app, body.updates));
  route(routes.listSizes, ({ heroku, app }) => listSizes(heroku, app));

  route(routes.listDynos, async ({ heroku, app }) => sortByName(await listDynos(heroku, app)));
  route(routes.restart, ({ heroku, app }) => restartDynos(heroku, app));
  route(routes.restartDyno, ({ heroku, app, params }) => restartDynos(heroku, app, params));
  route(routes.restartType, ({ heroku, app, params }) => restartDynos(heroku, app, params));
  route(routes.stopDyno, async ({ heroku, app, params }) => {
    if (!(await stopDyno(heroku, app, params.dyno)))
      throw new ApiError(
        'not_found',
        'Heroku does not know that dyno. It has ended, or has only just started.',
      );
  });

  route(routes.listReleases, ({ heroku, app, query }) => listReleases(heroku, app, query.before));
  route(routes.getCommit, async ({ heroku, app, params }) => ({
    subject: await getCommitSubject(heroku, app, params.artifact),
  }));
  route(routes.getReleaseOutput, ({ heroku, app, params }) =>
    getReleaseOutput(heroku, config.herokuApiUrl, app, params.version),
  );
  route(routes.previewRollback, async ({ heroku, app, params }) =>
    sortByName(await previewRollback(heroku, app, params.version)),
  );
  route(routes.rollback, ({ heroku, app, body }) => rollBack(heroku, app, body.releaseId));

  route(routes.listConfigVars, async ({ heroku, app }) => sortByName(await listConfigVars(heroku, app)));
  route(routes.getConfigValue, async ({ heroku, app, query }) => ({
    value: await getConfigValue(heroku, app, query.name),
  }));
  route(routes.updateConfigVars, ({ heroku, app, body: { updates } }) => {
    requireEachOnce(
      updates.map(({ name }) => name),
      'config var',
    );
    return updateConfigVars(heroku, app, updates);
  });
}
