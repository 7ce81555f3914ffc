import type { AppDetail, Release } from '@heroku-management/contract';
import { nanoid } from '@reduxjs/toolkit';
import { appChanged, updateReading } from '../../account/api';
import type { AccountThunk } from '../../account/store';
import { describeFailure, failureOf, type Failure } from '../../services/api/failure';
import type { PlatformApi } from '../../services/api/PlatformApi';
import { untilInForeground } from '../../services/foreground';
import { confirmByTouch } from '../../services/haptics';
import { toastFailure, toastSuccess } from '../../services/toast';
import { capitalised } from '../../services/words';
import { appDetail, appList } from '../apps/api';
import { changeSent, changeUpdated, type Change } from './changesSlice';
import { describeIntent, findRelease, isShownBy, withIntent, type Intent } from './intents';

/** A write that got no answer may still be on its way, so only a read that begins this much later can rule it out. */
const LATE_ARRIVAL_MS = 15_000;

/** Sends the write. Where that makes a release, it gives the release. */
export type Send = (client: PlatformApi, app: string) => Promise<Release | null | void>;

function describeChange({ appName, intent }: Change, release: Release | undefined): string {
  const { toDo, did } = describeIntent(intent);
  if (release?.status === 'pending') return `${appName}: v${release.version} is pending, to ${toDo}`;
  return `${appName}: ${capitalised(did)}${release ? `, as v${release.version}` : ''}`;
}

/** Sends a write once, records it, and says how it went. An unknown outcome is left to `settleChange`. */
export const sendChange =
  (
    app: { id: string; name: string },
    intent: Intent,
    send: Send,
  ): AccountThunk<Promise<Change & { refusal?: string | undefined }>> =>
  async (dispatch, _, { client, isOpen }) => {
    const sent: Change = {
      id: nanoid(),
      appId: app.id,
      appName: app.name,
      intent,
      sentAt: Date.now(),
      outcome: 'sending',
    };
    dispatch(changeSent(sent));

    let failure: Failure | undefined;
    const release = await send(client, app.id).catch((error: unknown) => void (failure = failureOf(error)));
    const outcome = failure ? (failure.outcome ?? 'not_done') : 'done';
    // Heroku does not say which release a change of config vars made, so the next read looks for it.
    const isReleasing = release?.status === 'pending' || (intent.kind === 'config' && outcome === 'done');
    const ended: Change = {
      ...sent,
      endedAt: Date.now(),
      outcome: isReleasing ? 'releasing' : outcome,
      version: release?.version,
      failureKind: failure?.kind,
    };
    if (outcome === 'done') dispatch(showAtOnce(ended));
    dispatch(appChanged({ appId: app.id, at: Date.now() }));
    dispatch(changeUpdated(ended));

    const refusal = failure && outcome === 'not_done' ? describeFailure(failure) : undefined;
    // A toast that came and went in a pocket would have told no one.
    void untilInForeground().then(() => {
      if (!isOpen() || outcome === 'unknown') return;
      if (refusal !== undefined)
        return toastFailure(`${app.name}: Could not ${describeIntent(intent).toDo}. ${refusal}`);
      confirmByTouch();
      toastSuccess(describeChange(ended, release ?? undefined));
    });
    return { ...ended, refusal };
  };

/** Puts what Heroku has just confirmed into the cache, so that a failed read afterwards cannot hide it. */
const showAtOnce =
  ({ appId, intent }: Change): AccountThunk<void> =>
  (dispatch) => {
    dispatch(updateReading(appDetail, { app: appId }, (detail) => withIntent(detail, intent)));
    dispatch(
      updateReading(appList, undefined, (apps) =>
        apps.map((app) => (app.id === appId ? withIntent(app, intent) : app)),
      ),
    );
  };

/** The change would show only in the releases, which Heroku does not let this credential read. */
export const isUnknowable = ({ intent }: Change, detail: AppDetail | undefined): boolean =>
  'newestVersion' in intent && detail?.releasesError?.kind === 'forbidden';

/** Decides an unknown or pending change from a read that began after it, and says what came of it. */
export const settleChange =
  (change: Change, detail: AppDetail, readAt: number): AccountThunk<void> =>
  (dispatch) => {
    const { id, intent, outcome, endedAt = 0 } = change;
    if (detail.releasesError && 'newestVersion' in intent) {
      // Only the releases can settle this change. One that is known to be made need not be followed for ever.
      if (outcome === 'releasing' && isUnknowable(change, detail))
        dispatch(changeUpdated({ id, outcome: 'done' }));
      return;
    }
    const release = change.version
      ? detail.recentReleases.find(({ version }) => version === change.version)
      : findRelease(intent, detail.recentReleases);
    const settle = (next: Change['outcome']): void =>
      void dispatch(changeUpdated({ id, outcome: next, version: release?.version ?? change.version }));

    if (release?.status === 'failed') {
      settle('release_failed');
      const running = detail.currentRelease ? ` v${detail.currentRelease.version} is running.` : '';
      toastFailure(`v${release.version} of ${detail.name} failed.${running}`);
    } else if (outcome === 'releasing') {
      if (release?.status === 'pending') return settle('releasing');
      settle('done');
      if (release?.current && change.version)
        toastSuccess(`v${release.version} of ${detail.name} is released`);
    } else if (isShownBy(intent, detail)) {
      settle(release?.status === 'pending' ? 'releasing' : 'done');
      toastSuccess(describeChange(change, release));
    } else if (Math.abs(readAt - endedAt) >= LATE_ARRIVAL_MS) {
      settle('not_done');
      toastFailure(`${detail.name} shows no sign of your request to ${describeIntent(intent).toDo}.`);
    }
  };
