import { useState } from 'react';
import { useConfirm } from '../../components/Confirm';
import { failureOf } from '../../services/api/ApiError';
import { usePlatformApi } from '../../services/api/context';
import type { PlatformApi } from '../../services/api/PlatformApi';
import { useOfflineLabel } from '../connectivity/useOfflineLabel';

async function warningBeforeSignOut(api: PlatformApi): Promise<string | undefined> {
  try {
    const apps = (await api.listConsoles()).filter(({ busy }) => busy).map(({ appName }) => appName);
    return apps.length > 0 ? `A command is still running on ${apps.join(' and ')}.` : undefined;
  } catch (error) {
    // A backend that is out of reach, or has dropped the session, will not hear the sign-out either.
    if (['unreachable', 'session_expired', 'superseded'].includes(failureOf(error).kind)) return undefined;
    return 'The backend did not say whether a command is still running.';
  }
}

/** Signing out ends this session's consoles. The check asks the user first where that would stop a command. */
export function useSignOutCheck(): [checking: boolean, maySignOut: () => Promise<boolean>] {
  const api = usePlatformApi();
  const confirm = useConfirm();
  const online = useOfflineLabel() === undefined;
  const [checking, setChecking] = useState(false);

  async function maySignOut(): Promise<boolean> {
    setChecking(true);
    const warning = online ? await warningBeforeSignOut(api) : undefined;
    setChecking(false);
    const message = 'Signing out ends your consoles, and stops what they are running.';
    return (
      warning === undefined || confirm({ title: 'Sign out?', message, warning, confirmLabel: 'Sign out' })
    );
  }

  return [checking, maySignOut];
}
