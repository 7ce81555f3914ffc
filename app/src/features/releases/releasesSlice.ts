import { Release } from '@heroku-management/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { entryFor, keepNewest } from '../../store/cache';

const MAX_CACHED_APPS = 20;

const ReleaseHistory = z.object({
  /** Newest first, with no holes. */
  releases: z.array(Release),
  /** Heroku has none older. */
  complete: z.boolean(),
  cachedAt: z.number(),
});
export type ReleaseHistory = z.infer<typeof ReleaseHistory>;

/** By the name in the screen's path. */
export const CachedReleases = z.record(z.string(), ReleaseHistory);
type CachedReleases = z.infer<typeof CachedReleases>;

type Page = { appName: string; page: Release[] };

const endsHistory = (page: Release[]): boolean => (page.at(-1)?.version ?? 1) === 1;

/** Older releases stay beneath a fresh first page only where they join it. */
function keptBeneath(page: Release[], known: Release[]): Release[] {
  const oldest = page.at(-1);
  const join = known.findIndex(({ id }) => id === oldest?.id);
  if (join < 0) return [];
  const pageHasCurrent = page.some(({ current }) => current);
  return known
    .slice(join + 1)
    .map((release) => ({ ...release, current: release.current && !pageHasCurrent }));
}

export const releasesSlice = createSlice({
  name: 'releases',
  initialState: {} as CachedReleases,
  reducers: {
    releasesRestored: (_, { payload }: PayloadAction<CachedReleases>) => payload,
    newestReleasesLoaded(
      state,
      { payload: { appName, page, cachedAt } }: PayloadAction<Page & { cachedAt: number }>,
    ) {
      const releases = [...page, ...keptBeneath(page, entryFor(state, appName)?.releases ?? [])];
      state[appName] = { releases, complete: endsHistory(releases), cachedAt };
      keepNewest(state, MAX_CACHED_APPS);
    },
    olderReleasesLoaded(
      state,
      { payload: { appName, page, before } }: PayloadAction<Page & { before: number }>,
    ) {
      const history = entryFor(state, appName);
      if (history?.releases.at(-1)?.version !== before) return;
      history.releases.push(...page);
      history.complete = endsHistory(page);
    },
    releaseMade(
      state,
      { payload: { appName, release } }: PayloadAction<{ appName: string; release: Release }>,
    ) {
      const history = entryFor(state, appName);
      if (!history) return;
      const others = history.releases.filter(({ id }) => id !== release.id);
      history.releases = [
        release,
        ...others.map((other) => ({ ...other, current: other.current && !release.current })),
      ];
    },
  },
});

export const { releasesRestored, newestReleasesLoaded, olderReleasesLoaded, releaseMade } =
  releasesSlice.actions;
