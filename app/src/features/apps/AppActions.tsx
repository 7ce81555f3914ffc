import type { App } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { useConfirm } from '../../components/Confirm';
import { useOfflineLabel } from '../connectivity/useOfflineLabel';
import { useWrite } from '../requests/useWrite';
import { restartApp } from './appThunks';

interface AppActionsProps {
  appName: string;
  app: App;
  onOpen: (screen: 'Logs' | 'Console' | 'Scale' | 'Releases') => void;
}

export function AppActions({ appName, app, onOpen }: AppActionsProps): ReactNode {
  const confirm = useConfirm();
  const offlineLabel = useOfflineLabel();
  const [restartState, write] = useWrite(`restart:${app.id}`);

  async function restart(): Promise<void> {
    const confirmed = await confirm({
      title: `Restart ${app.name}?`,
      message:
        'Every dyno stops and starts again. Requests may wait or fail until the web dynos are back up.',
      confirmLabel: 'Confirm restart',
    });
    if (confirmed) await write(restartApp(appName, app));
  }

  return (
    <>
      <EvenRow>
        <Button label="Logs" icon="align-left" blockedBy={offlineLabel} onPress={() => onOpen('Logs')} />
        <Button label="Console" icon="terminal" blockedBy={offlineLabel} onPress={() => onOpen('Console')} />
      </EvenRow>
      <EvenRow>
        <Button
          label="Scale"
          icon="sliders"
          look="neutral"
          blockedBy={offlineLabel}
          onPress={() => onOpen('Scale')}
        />
        <Button label="Releases" icon="git-commit" look="neutral" onPress={() => onOpen('Releases')} />
      </EvenRow>
      <Button label="Restart" icon="rotate-cw" look="caution" {...restartState} onPress={restart} />
    </>
  );
}
