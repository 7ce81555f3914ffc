import type { Release } from '@heroku-management/contract';
import { shallowEqual } from 'react-redux';
import { defineRead, routeRead, updateReading } from '../../account/api';
import { useAccountSelector, type AccountThunk } from '../../account/store';
import { useIsSparingCalls, useRead } from '../../account/useRead';
import type { Input } from '../../services/api/PlatformApi';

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

const commit = routeRead('getCommit');

/** Other releases reuse a deploy's code, and its subject would not describe them. */
const commitOf = (release: Release | undefined): Input<'getCommit'> => ({
  app: release?.appId ?? '',
  params: { artifact: (release?.description.startsWith('Deploy') && release.artifact) || '' },
});

/** A subject costs one call and never changes, so it is read once, and only for a release that is in view. */
export function useCommitSubject(release: Release | undefined, isInView = true): string | undefined {
  const input = commitOf(release);
  const skip = useIsSparingCalls() || !isInView || !input.params.artifact;
  return useRead(commit, input, { skip, reuseMs: Infinity }).value?.subject ?? undefined;
}

/** The subjects that have been read already, in the order of the releases. */
export const useKnownSubjects = (releases: Release[]): (string | null | undefined)[] =>
  useAccountSelector(
    (state) =>
      releases.map((release) => commit.select(commitOf(release))(state as never).data?.value.subject),
    shallowEqual,
  );
