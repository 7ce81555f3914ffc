import type { ConsoleSession } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useAccountSelector } from '../../account/store';
import type { Read } from '../../account/useRead';
import { Banner } from '../../components/Banner';
import { formatAge, formatMoment, useNow } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { useOpenApp } from '../apps/OpenApp';
import { useAppConsoles } from './api';
import { endedBadly } from './consoleState';
import { withoutValues } from './start/recentCommands';

const LONGEST_COMMAND_SHOWN = 40;

/** Leads from App Detail to the account's open or ended console, and draws nothing where there is none. */
export function OpenConsoleNotice(): ReactNode {
  const app = useOpenApp();
  const read = useAppConsoles(app.id);
  const pending = useAccountSelector((state) => state.pendingStarts[app.id]);
  const open = (): void => app.open('Console');

  if (pending && !pending.isSending) {
    return (
      <Banner
        tone="caution"
        icon="terminal"
        title="A command may have started"
        message={`The start at ${formatMoment(pending.sentAt)} got no answer.`}
        action={{ label: 'Check', onPress: open }}
      />
    );
  }
  const newest = read.value?.[0];
  return newest && <ConsoleBanner session={newest} read={read} onOpen={open} />;
}

interface ConsoleBannerProps {
  session: ConsoleSession;
  /** The read that listed the session. */
  read: Read;
  onOpen(): void;
}

export function ConsoleBanner({ session, read, onOpen }: ConsoleBannerProps): ReactNode {
  const now = useNow();
  const asOf = useOfflineLabel() || read.failure ? read.readAt : undefined;
  const { startedAt, endedAt, ending, busy } = session;
  const command = shortCommand(session);
  if (ending && endedAt) {
    const dynoWarning = ending.dynoState === 'may_be_running' ? ' Its dyno may still be running.' : '';
    return (
      <Banner
        tone={endedBadly(session) ? 'caution' : 'neutral'}
        icon="terminal"
        title={`A console ended ${formatAge(endedAt, now)}`}
        message={`${ending.message}${dynoWarning}\n${command}`.trim()}
        action={{ label: 'View', onPress: onOpen }}
      />
    );
  }
  const activity = busy ? 'running a command' : 'open';
  return (
    <Banner
      tone="neutral"
      icon="terminal"
      title={asOf ? `A console was ${activity} at ${formatMoment(asOf)}` : `A console is ${activity}`}
      message={`${command}, started ${formatAge(startedAt, now)}`}
      action={{ label: 'Resume', onPress: onOpen }}
    />
  );
}

function shortCommand({ command }: ConsoleSession): string {
  const characters = [...withoutValues(command).replace(/\s+/g, ' ')];
  const isLong = characters.length > LONGEST_COMMAND_SHOWN;
  return characters.slice(0, LONGEST_COMMAND_SHOWN).join('') + (isLong ? '…' : '');
}
