import { LONGEST_CONSOLE_SECONDS } from '@heroku-management/contract';
import { useState } from 'react';
import { useAccountSelector, useClient, type AccountState } from '../../account/store';
import { useConfirm } from '../../components/Confirm';
import { failureOf } from '../../services/api/failure';
import type { PlatformApi } from '../../services/api/PlatformApi';
import { counted } from '../../services/words';
import { useOfflineLabel } from '../../session/store';

/** Someone who is handing their phone over cannot wait for a slow link. */
const LONGEST_WAIT_MS = 2000;

/** Gives undefined where the backend does not say in time. */
function findBusyApps(client: PlatformApi): Promise<string[] | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(undefined), LONGEST_WAIT_MS);
    client
      .listConsoles()
      .then(
        (consoles) => consoles.filter(({ busy }) => busy).map(({ appName }) => appName),
        // A session that has expired ends no console.
        (error: unknown) => (failureOf(error).kind === 'session_expired' ? [] : undefined),
      )
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

const selectMayHaveConsole = ({ recentCommands, pendingStarts }: AccountState): boolean =>
  Object.keys(pendingStarts).length > 0 ||
  recentCommands.some(
    ({ lastUsedAt }) => Date.now() - Date.parse(lastUsedAt) < LONGEST_CONSOLE_SECONDS * 1000,
  );

function warningAbout(busyApps: string[] | undefined, mayHaveConsole: boolean): string | undefined {
  if (busyApps?.length) return `A command is still running on ${busyApps.join(' and ')}.`;
  // A backend that is out of reach hears of the sign-out later, and ends the consoles then.
  if (!busyApps && mayHaveConsole) return 'The backend did not say whether a command is still running.';
  return undefined;
}

/** Asks the user first where signing out would stop a command or delete saved scripts. */
export function useSignOutCheck(): [checking: boolean, maySignOut: () => Promise<boolean>] {
  const client = useClient();
  const confirm = useConfirm();
  const isOnline = useOfflineLabel() === undefined;
  const mayHaveConsole = useAccountSelector(selectMayHaveConsole);
  const scriptCount = useAccountSelector((state) => state.savedScripts.length);
  const [checking, setChecking] = useState(false);

  async function maySignOut(): Promise<boolean> {
    setChecking(true);
    const warning = warningAbout(isOnline ? await findBusyApps(client) : undefined, mayHaveConsole);
    setChecking(false);
    const losses = [
      warning && 'ends your consoles and stops what they are running',
      scriptCount > 0 && `deletes the ${counted(scriptCount, 'script')} saved on this device`,
    ].filter(Boolean);
    if (losses.length === 0) return true;
    const message = `Signing out ${losses.join('. It also ')}.`;
    return confirm({ title: 'Sign out?', message, warning, confirmLabel: 'Sign out' });
  }

  return [checking, maySignOut];
}
