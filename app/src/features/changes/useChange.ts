import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useAccountDispatch, useAccountSelector } from '../../account/store';
import { useConfirm, type Question } from '../../components/Confirm';
import { RATE_LIMIT_REST_MS } from '../../services/api/failure';
import { useIsWithin } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { useOpenApp } from '../apps/OpenApp';
import { isUnsettled, type Change } from './changesSlice';
import { describeIntent, type Intent } from './intents';
import { sendChange, type Send } from './outcomes';

/** A permission can be granted at any time, so Heroku's no is believed only for a while. */
const FORBIDDEN_REST_MS = 60_000;

export interface ChangeControl {
  /** These two are in the shape of a Button's props. */
  state: { busy: boolean; blockedBy: string | undefined };
  /** The last write of this kind, until its outcome is known and its release has ended. */
  unsettled: Change | undefined;
  /** Why the caller's last write was not made, for a form to show for longer than a toast does. */
  refusal: string | undefined;
  /** Asks the user, and mentions an earlier write of this kind that has not settled. */
  ask(question: Question): Promise<boolean>;
  /** Sends the write. It gives nothing when another of its kind is being sent. */
  make(intent: Intent, send: Send): Promise<Change | undefined>;
}

/** What this device has sent to an app, oldest first. */
export const useChanges = (appId: string): Change[] =>
  useAccountSelector((state) => state.changes.filter((change) => change.appId === appId), shallowEqual);

/** The one way to write to the open app. An open question is withdrawn when `premise` changes. */
export function useChange(kind: Intent['kind'], premise?: string | number): ChangeControl {
  const app = useOpenApp();
  const dispatch = useAccountDispatch();
  const confirm = useConfirm(premise);
  const [refusal, setRefusal] = useState<string>();
  const isOurs = ({ appId, intent }: Change): boolean => appId === app.id && intent.kind === kind;
  const last = useAccountSelector((state) => state.changes.findLast(isOurs));
  const unsettled = last && isUnsettled(last) ? last : undefined;

  const failedAt = (failureKind: string): number | undefined =>
    last?.failureKind === failureKind ? last.endedAt : undefined;
  const isRateLimited = useIsWithin(RATE_LIMIT_REST_MS, failedAt('rate_limited'));
  const isForbidden = useIsWithin(FORBIDDEN_REST_MS, failedAt('forbidden'));
  const blockedBy =
    useOfflineLabel() ??
    app.viewOnlyLabel ??
    (isForbidden ? 'No permission' : isRateLimited ? 'Rate limited' : undefined);

  function ask(question: Question): Promise<boolean> {
    const earlier =
      unsettled &&
      `Your request to ${describeIntent(unsettled.intent).toDo} ${unsettled.outcome === 'unknown' ? 'may have gone through' : 'is still under way'}.`;
    const warning = [earlier, question.warning].filter(Boolean).join(' ') || undefined;
    return confirm({ ...question, warning, needsBackend: true });
  }

  async function make(intent: Intent, send: Send): Promise<Change | undefined> {
    // The store is asked, since a second tap can come before the screen is drawn again.
    const isSending = dispatch((_, getState) => getState().changes.findLast(isOurs)?.outcome === 'sending');
    if (isSending) return undefined;
    setRefusal(undefined);
    const change = await dispatch(sendChange(app, intent, send));
    setRefusal(change.refusal);
    return change;
  }

  return { state: { busy: last?.outcome === 'sending', blockedBy }, unsettled, refusal, ask, make };
}
