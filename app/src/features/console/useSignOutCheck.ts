import { LONGEST_CONSOLE_SECONDS } from '@heroku-management/contract';
import { useState } from 'react';
import { useConfirm } from '../../components/Confirm';
import { failureOf } from '../../services/api/failure';
import { useClient, useAccountSelector } from '../../account/store';
import type { PlatformApi } from '../../services/api/PlatformApi';
import { useOfflineLabel } from '../../session/store';
import type { RecentCommand } from './start/recentCommandsSlice';

/** Undefined where the backend does not say. */
async function findBusyApps(api: PlatformApi): Promise<string[] | undefined> {
  try {
    return (await api.listConsoles()).filter(({ busy }) => busy).map(({ appName }) => appName);
  } catch (error) {
    // A session that has expired ends no console.
    return failureOf(error).kind === 'session_expired' ? [] : undefined;
  }
}

function warningAbout(busyApps: string[] | undefined, recent: RecentCommand[]): string | undefined {
  if (busyApps)
    return busyApps.length > 0 ? `A command is still running on ${busyApps.join(' and ')}.` : undefined;
  // A backend that is out of reach hears of the sign-out later, and ends the consoles then.
  const mayHaveConsole = recent.some(
    ({ lastUsedAt }) => Date.now() - Date.parse(lastUsedAt) < LONGEST_CONSOLE_SECONDS * 1000,
  );
  return mayHaveConsole ? 'The backend did not say whether a command is still running.' : undefined;
}

/** Signing out ends this session's consoles. The check asks the user first where that would stop a command. */
export function useSignOutCheck(): [checking: boolean, maySignOut: () => Promise<boolean>] {
  const api = useClient();
  const confirm = useConfirm();
  const online = useOfflineLabel() === undefined;
  const recent = useAccountSelector((state) => state.recentCommands);
  const [checking, setChecking] = useState(false);

  async function maySignOut(): Promise<boolean> {
    setChecking(true);
    const warning = warningAbout(online ? await findBusyApps(api) : undefined, recent);
    setChecking(false);
    const message = 'Signing out ends your consoles, and stops what they are running.';
    return (
      warning === undefined || confirm({ title: 'Sign out?', message, warning, confirmLabel: 'Sign out' })
    );
  }

  return [checking, maySignOut];
}
