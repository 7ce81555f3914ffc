import type { App } from '@heroku-management/contract';
import { entryFor } from '../../store/cache';
import { useAppSelector } from '../../store/hooks';
import type { CachedDetail } from './appsSlice';

export const useCachedDetail = (appName: string): CachedDetail | undefined =>
  useAppSelector((state) => entryFor(state.apps.details, appName));

/** What is known of an app, from its detail or else the list. App Detail loads it, and lies beneath each screen of an app. */
export const useApp = (appName: string): App | undefined =>
  useAppSelector(
    ({ apps }) => entryFor(apps.details, appName) ?? apps.list?.apps.find(({ name }) => name === appName),
  );

export const useInMaintenance = ({ id, maintenance }: App): boolean =>
  useAppSelector((state) => state.apps.pendingMaintenance[id] ?? maintenance);
