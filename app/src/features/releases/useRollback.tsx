import type { ConfigVarChange, Release } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useClient } from '../../account/store';
import { useAnswer } from '../../account/useAnswer';
import { Banner } from '../../components/Banner';
import { QuestionList } from '../../components/Confirm';
import { Text } from '../../components/Text';
import { describeFailure } from '../../services/api/failure';
import { useOpenApp } from '../apps/OpenApp';
import { wasMade } from '../changes/changesSlice';
import { useChange, type ChangeControl } from '../changes/useChange';
import { useKnownSubjects } from './api';
import { releasesAfter, rolledBackVersions } from './history';

/** `releases` are the app's newest, newest first. `rollBackTo` says whether the rollback was made. */
export function useRollback(
  releases: Release[],
): Pick<ChangeControl, 'state' | 'unsettled'> & { rollBackTo(target: Release): Promise<boolean> } {
  const app = useOpenApp();
  const client = useClient();
  const newestVersion = releases[0]?.version ?? 0;
  // A colleague's release would make the question's list of undone releases untrue.
  const { state, unsettled, ask, make } = useChange('rollback', newestVersion);

  async function rollBackTo({ id: releaseId, version, description }: Release): Promise<boolean> {
    const wasLeft = rolledBackVersions(releases).has(version);
    const preview = client.previewRollback({ app: app.id, params: { version } });
    const agreed = await ask({
      title: `Roll ${app.name} back to v${version}?`,
      message: `This makes a new release from v${version} (${description}) and restarts the dynos. Database migrations are not undone.`,
      details: <RollbackDetails preview={preview} undone={releasesAfter(version, releases)} />,
      detailsLoaded: preview,
      warning: wasLeft ? `Someone has already rolled back from v${version}.` : undefined,
      confirmLabel: `Roll back to v${version}`,
    });
    const change =
      agreed &&
      (await make({ kind: 'rollback', version, newestVersion }, (_, id) =>
        client.rollback({ app: id, body: { releaseId } }),
      ));
    return Boolean(change && wasMade(change));
  }

  return { state, unsettled, rollBackTo };
}

function RollbackDetails({
  preview,
  undone,
}: {
  preview: Promise<ConfigVarChange[]>;
  undone: Release[];
}): ReactNode {
  const subjects = useKnownSubjects(undone);
  const { value: changes, failure } = useAnswer(() => preview);
  const ofAddons = changes?.filter(({ addon }) => addon).map(({ name, addon }) => `${name} (${addon})`) ?? [];
  const unknown = failure
    ? `Config vars go back too, but the app could not read which. ${describeFailure(failure)}`
    : 'Config vars go back too. Reading which of them change.';

  return (
    <>
      <QuestionList
        title="It undoes"
        items={undone.map(
          (release, index) => `v${release.version} ${subjects[index] ?? release.description}`,
        )}
      />
      {changes?.length ? (
        <QuestionList title="Config vars" items={changes.map(({ name, change }) => `${name} is ${change}`)} />
      ) : (
        <Text color={failure ? 'caution' : 'muted'}>{changes ? 'No config var changes.' : unknown}</Text>
      )}
      {changes?.some(({ addon }) => addon === null) && (
        <Text color="caution">The app could not read whether an add-on sets any of these.</Text>
      )}
      {ofAddons.length > 0 && (
        <Banner
          tone="caution"
          message={`An add-on sets ${ofAddons.join(', ')}. The app may lose its connection to that add-on.`}
        />
      )}
    </>
  );
}
