import type { ConsoleSession } from '@heroku-management/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { failureOf } from '../../services/api/failure';
import { useClient } from '../../account/store';
import { useInForeground } from '../../services/foreground';
import { formatAge } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { findOpenConsole } from './openConsoles';

/** The backend answers this without calling Heroku. */
const RECHECK_MS = 15_000;

/** Shows this account's open console on the app, and nothing where there is none. */
export function OpenConsoleNotice({ appName, onOpen }: { appName: string; onOpen(): void }): ReactNode {
  const api = useClient();
  const [found, setFound] = useState<ConsoleSession>();
  const online = useOfflineLabel() === undefined;
  const focused = useIsFocused();
  const active = useInForeground() && focused && online;

  useEffect(() => {
    if (!active) return;
    let timer: ReturnType<typeof setTimeout>;
    let stopped = false;
    async function check(): Promise<void> {
      const open = await findOpenConsole(api, appName).catch((error: unknown) => void failureOf(error));
      if (stopped) return;
      setFound(open);
      if (open) timer = setTimeout(check, RECHECK_MS);
    }
    void check();
    return () => {
      stopped = true;
      clearTimeout(timer);
      setFound(undefined);
    };
  }, [api, appName, active]);

  if (!found) return null;
  return (
    <Banner
      tone="neutral"
      icon="terminal"
      title={found.busy ? 'A console is running a command' : 'A console is open'}
      message={`${found.command}, started ${formatAge(found.startedAt)}`}
      action={{ label: 'Resume', onPress: onOpen }}
    />
  );
}
