import type { Dyno } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { useOfflineLabel } from '../../session/store';
import { lastDynoChange } from '../changes/intents';
import { useChange } from '../changes/useChange';
import { useOpenApp } from './OpenApp';

export function AppActions({ dynos }: { dynos: Dyno[] }): ReactNode {
  const { name, open: onOpen } = useOpenApp();
  const offlineLabel = useOfflineLabel();
  const { state: restartState, make } = useChange('restart');

  const restart = (): Promise<unknown> =>
    make(
      { kind: 'restart', dynosChangedAt: lastDynoChange(dynos) },
      (client, app) => client.restart({ app }),
      {
        title: `Restart ${name}?`,
        message:
          'Every dyno stops and starts again. Requests may wait or fail until the web dynos are back up.',
        confirmLabel: 'Confirm restart',
      },
    );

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
