import type { Release } from '@heroku-management/contract';
import { defineRead, updateReading } from '../../account/api';
import type { AccountThunk } from '../../account/store';

/** Newest first, with no holes. Each read renews the first page, and keeps the older pages where they join it. */
export const releaseHistory = defineRead<{ app: string }, Release[]>(
  'releaseHistory',
  async (client, input, cached) => {
    const page = await client.listReleases(input);
    const known = cached() ?? [];
    const join = known.findIndex(({ id }) => id === page.at(-1)?.id);
    const pageHasCurrent = page.some(({ current }) => current);
    const older = join < 0 ? [] : known.slice(join + 1);
    return [
      ...page,
      ...older.map((release) =>
        release.current && pageHasCurrent ? { ...release, current: false } : release,
      ),
    ];
  },
);

/** Adds the page beneath `before`. It gives false when Heroku has no older release. */
export const loadOlderReleases =
  (app: string, before: number): AccountThunk<Promise<boolean>> =>
  async (dispatch, _, { client }) => {
    const page = await client.listReleases({ app, query: { before } });
    dispatch(
      updateReading(releaseHistory, { app }, (releases) =>
        releases.at(-1)?.version === before ? [...releases, ...page] : releases,
      ),
    );
    return page.length > 0;
  };

/** When the newest release that is still pending was made. */
export function pendingSince(releases: Release[]): number | undefined {
  const pending = releases.find(({ status }) => status === 'pending');
  return pending && Date.parse(pending.createdAt);
}
