import { NEEDS_SSH_KEY, type DetachedRunRequest } from '@heroku-management/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAccountDispatch, useAccountSelector } from '../../../account/store';
import { useIsActive } from '../../../account/useRead';
import { useConfirm } from '../../../components/Confirm';
import { describeFailure, RATE_LIMIT_REST_MS } from '../../../services/api/failure';
import { useObserved } from '../../../services/Observable';
import { isWithin, useIsWithin } from '../../../services/time';
import { toastFailure, toastSuccess } from '../../../services/toast';
import { useOfflineLabel } from '../../../session/store';
import { useOpenApp } from '../../apps/OpenApp';
import type { ConsoleController } from '../ConsoleController';
import { checkStart, finishStart, sendStart, type StartResult } from './api';
import { costAccepted, sshKeyAllowed } from './slices';

const RECHECK_MS = 2000;

/** A cancelled start that is found later than this may be in the middle of its job, so the user decides again. */
const CANCEL_HOLDS_MS = 30_000;

export interface Starter {
  startConsole(request: DetachedRunRequest): Promise<void>;
  runDetached(request: DetachedRunRequest): Promise<void>;
  isBusy: boolean;
  blockedBy: string | undefined;
  /** The answer to a start was lost, and the app is finding out what happened. */
  isChecking: boolean;
  result: StartResult | undefined;
}

/** Asks what must be asked before a dyno starts, and allows no second start until the outcome of the first is known. */
export function useStart(controller: ConsoleController): Starter {
  const app = useOpenApp();
  const navigation = useNavigation();
  const dispatch = useAccountDispatch();
  const confirm = useConfirm();
  const consents = useAccountSelector((state) => state.consoleConsents);
  const pending = useAccountSelector((state) => state.pendingStarts[app.id]);
  const isDiscarding = useAccountSelector((state) => state.discardingConsoles[app.id] !== undefined);
  const isMeasured = useObserved(controller.terminal).size !== undefined;
  const [last, setLast] = useState<StartResult & { at: number }>();

  const unanswered = pending?.isSending ? undefined : pending;
  const wasRateLimited = last?.outcome === 'not_started' && last.failure?.kind === 'rate_limited';
  const isResting = useIsWithin(RATE_LIMIT_REST_MS, wasRateLimited ? last.at : undefined);
  const blockedBy =
    useOfflineLabel() ??
    app.viewOnlyLabel ??
    (unanswered && 'Checking the last start') ??
    (isResting ? 'Rate limited' : undefined);

  function show(result: StartResult | undefined): void {
    setLast(result && { ...result, at: Date.now() });
    if (result?.outcome === 'detached') {
      toastSuccess(`Started ${result.dyno} on ${app.name}`);
      if (navigation.isFocused()) app.open('Logs', { dyno: result.dyno });
    } else if (result?.outcome === 'not_started' && result.failure && !navigation.isFocused()) {
      toastFailure(`The command did not start on ${app.name}. ${describeFailure(result.failure)}`);
    }
  }

  const settled = useEffectEvent((result: StartResult) => {
    if (result.outcome === 'attached') controller.open(result.session);
    else controller.close();
    if (pending?.isCancelled && isWithin(CANCEL_HOLDS_MS, pending.sentAt)) void controller.end();
    show(result);
    dispatch(finishStart(app.id));
  });
  const isActive = useIsActive();
  useEffect(() => {
    if (!unanswered || !isActive) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWanted = true;
    const check = async (): Promise<void> => {
      const result = await dispatch(checkStart(app.id, unanswered));
      if (!isWanted) return;
      if (result) settled(result);
      else timer = setTimeout(check, RECHECK_MS);
    };
    void check();
    return () => {
      isWanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, app.id, unanswered, isActive]);

  async function acceptsCost(): Promise<boolean> {
    const accepted = await confirm({
      title: 'A console may cost money',
      message: `It runs on a one-off dyno of ${app.name}, with the app’s live data. Heroku charges for the dyno until it ends.`,
      confirmLabel: 'Start',
      look: 'primary',
      needsBackend: true,
    });
    if (accepted) dispatch(costAccepted());
    return accepted;
  }

  async function allowsSshKey(): Promise<boolean> {
    const allowed = await confirm({
      title: 'Add a temporary SSH key?',
      message: `Heroku may connect the consoles of ${app.name} over SSH. If it does, the backend adds a key to your Heroku account, and removes it as soon as the console connects or ends. Heroku may email you about the key.`,
      confirmLabel: 'Allow',
      look: 'primary',
      needsBackend: true,
    });
    if (allowed) dispatch(sshKeyAllowed(app.id));
    return allowed;
  }

  async function startAttached(request: DetachedRunRequest): Promise<StartResult | undefined> {
    const send = (allowSshKey: boolean): Promise<StartResult | undefined> =>
      controller.start({ ...request, ...controller.terminal.state.size!, allowSshKey });
    const consent = consents.sshKeyByApp[app.id];
    if (consent !== 'needed') {
      const result = await send(consent === 'given');
      if (result?.outcome !== 'not_started' || result.failure?.needs !== NEEDS_SSH_KEY) return result;
    }
    return (await allowsSshKey()) ? send(true) : undefined;
  }

  const isBusy = !blockedBy && (pending !== undefined || isDiscarding || !isMeasured);

  async function start(send: () => Promise<StartResult | undefined>): Promise<void> {
    if (blockedBy || isBusy || !(consents.cost || (await acceptsCost()))) return;
    // The second half of a double tap can come before the buttons are drawn as busy.
    if (dispatch((_, getState) => app.id in getState().pendingStarts)) return;
    Keyboard.dismiss();
    setLast(undefined);
    show(await send());
  }

  return {
    startConsole: (request) => start(() => startAttached(request)),
    runDetached: (request) => start(() => dispatch(sendStart(app.id, request))),
    isBusy,
    blockedBy,
    isChecking: unanswered !== undefined,
    result: last,
  };
}
