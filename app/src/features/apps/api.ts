import type { AppDetail } from '@heroku-management/contract';
import { defineRead, routeRead } from '../../account/api';
import { POLL_MS, useRead, type Read, type ReadOptions } from '../../account/useRead';
import { isStarting } from './health';

export const appList = routeRead('listApps');
export const appDetail = routeRead('getApp');
export const appStages = routeRead('listStages');
export const appPermissions = routeRead('getPermissions');
export const appNamed = defineRead('appNamed', (client, name: string) => client.getApp({ app: name }));

/** When the newest boot or release that is still under way began. */
function changingSince({ dynos, recentReleases }: AppDetail): number | undefined {
  const starts = [
    ...dynos.filter(isStarting).map(({ updatedAt }) => updatedAt),
    ...recentReleases.filter(({ status }) => status === 'pending').map(({ createdAt }) => createdAt),
  ];
  return starts.length > 0 ? Math.max(...starts.map((start) => Date.parse(start) || 0)) : undefined;
}

/** Keeps an app's facts, formation, dynos and newest releases current while the caller is in view. */
export const useDetail = (app: string, options?: ReadOptions<AppDetail>): Read<AppDetail> =>
  useRead(appDetail, { app }, { everyMs: POLL_MS, changingSince, ...options });

/** The app has been deleted, or is no longer this account's. */
export const isGone = ({ failure }: Read): boolean => failure?.kind === 'not_found';

/** Pipelines seldom change, so the stages are read at most every ten minutes. */
export const useStages = (): Read<Record<string, string>> =>
  useRead(appStages, undefined, { reuseMs: 600_000 });
