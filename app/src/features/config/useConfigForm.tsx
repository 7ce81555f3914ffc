import type { ConfigVar } from '@heroku-management/contract';
import { useState } from 'react';
import { routeRead } from '../../account/api';
import { useRead, type Read } from '../../account/useRead';
import { QuestionList } from '../../components/Confirm';
import { counted } from '../../services/words';
import { useDetail } from '../apps/api';
import { useOpenApp } from '../apps/OpenApp';
import { wasMade } from '../changes/changesSlice';
import { earliestEffect, findRelease } from '../changes/intents';
import { useChange, useChanges, type ChangeControl } from '../changes/useChange';
import { slipIn, verbFor, type Edits } from './configEdits';

/** Only the names are cached. Values stay in the components that show them. */
const configVars = routeRead('listConfigVars');

export interface ConfigForm {
  read: Read<ConfigVar[]>;
  /** Any release may have changed any value, so what was revealed under an earlier one is out of date. */
  newestVersion: number;
  edits: Edits;
  /** An undefined value takes the edit back. */
  edit(name: string, value: string | null | undefined): void;
  applyState: ChangeControl['state'];
  refusal: string | undefined;
  apply(): Promise<void>;
}

export function useConfigForm(): ConfigForm {
  const app = useOpenApp();
  const read = useRead(configVars, { app: app.id }, { everyMs: 60_000 });
  const detail = useDetail(app.id);
  const releases = detail.value?.recentReleases ?? [];
  const newestVersion = releases[0]?.version ?? 0;
  const knowsReleases = detail.isCurrent && !detail.value?.releasesError;
  const [firstVersion, setFirstVersion] = useState<number>();
  if (knowsReleases && firstVersion === undefined) setFirstVersion(newestVersion);
  const changes = useChanges(app.id);
  const [edits, setEdits] = useState<Edits>(new Map());
  const names = [...edits.keys()];
  // This is someone else's change to one of the edited vars, which Apply would overwrite.
  const rival = findRelease(
    { kind: 'config', names, newestVersion: firstVersion ?? newestVersion },
    releases.filter(({ version }) => !changes.some((own) => own.version === version)),
  );
  const { state, refusal, ask, make } = useChange('config', rival?.version);

  // Edits stay until their write is known to be made, which for a lost answer is learnt later.
  const [sent, setSent] = useState<{ id: string; edits: Edits }>();
  if (changes.some((change) => change.id === sent?.id && wasMade(change))) {
    setEdits(new Map([...edits].filter(([name, value]) => sent!.edits.get(name) !== value)));
    setSent(undefined);
  }

  function edit(name: string, value: string | null | undefined): void {
    const next = new Map(edits);
    if (value === undefined) next.delete(name);
    else next.set(name, value);
    setEdits(next);
  }

  async function apply(): Promise<void> {
    const updates = [...edits].map(([name, value]) => ({ name, value }));
    const listed = (name: string): ConfigVar | undefined => read.value?.find((each) => each.name === name);
    const warnings = updates.flatMap(({ name, value }) => [
      listed(name)?.addon && `An add-on sets ${name}.`,
      value === '' && `${name} is empty.`,
      slipIn(value ?? '')?.message.replace('The value', name),
    ]);
    if (rival)
      warnings.push(
        `While this screen was open, ${rival.userEmail} made v${rival.version}: ${rival.description}.`,
      );
    const agreed = await ask({
      title: `Change ${counted(updates.length, 'config var')} of ${app.name}?`,
      message: 'This makes one release, and the app restarts.',
      details: (
        <QuestionList items={updates.map(({ name, value }) => `${verbFor(value, !!listed(name))} ${name}`)} />
      ),
      warning: warnings.filter(Boolean).join(' ') || undefined,
      confirmLabel: 'Apply and restart',
    });
    if (!agreed) return;
    const notBefore = knowsReleases ? undefined : earliestEffect();
    const change = await make({ kind: 'config', names, newestVersion, notBefore }, (client, id) =>
      client.updateConfigVars({ app: id, body: { updates } }),
    );
    if (change) setSent({ id: change.id, edits });
  }

  return { read, newestVersion, edits, edit, applyState: state, refusal, apply };
}
