import type { Dyno } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { ageOf } from '../../account/ReadStatus';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { formatAge } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { describeTarget, lastDynoChange, restartedBy, type RestartTarget } from '../changes/intents';
import { useChange, type ChangeControl } from '../changes/useChange';
import { useDetail } from './api';
import { isOneOff } from './health';
import { useOpenApp } from './OpenApp';

/** `restart` settles once its question has been answered, so that a caller need not wait for Heroku. */
export function useRestart(dynos: Dyno[]): Pick<ChangeControl, 'state'> & {
  restart(target?: RestartTarget): Promise<unknown>;
} {
  const { name } = useOpenApp();
  const { state, ask, make } = useChange('restart');

  async function restart(target: RestartTarget = {}): Promise<void> {
    const { dyno, type } = target;
    const restarted = restartedBy(dynos, target);
    const othersServe = dynos.some(
      (each) => each.type === 'web' && each.state === 'up' && !restarted.includes(each),
    );
    const stopsWeb =
      !othersServe && (restarted.length === 0 || restarted.some((each) => each.type === 'web'));
    const agreed = await ask({
      title: dyno || type ? `Restart ${describeTarget(target)} of ${name}?` : `Restart ${name}?`,
      message: [
        dyno
          ? 'The dyno stops and starts again.'
          : `Every ${type ? `${type} ` : ''}dyno stops and starts again.`,
        stopsWeb
          ? 'Requests may wait or fail until the web dynos are back up.'
          : 'Its work in hand is interrupted.',
      ].join(' '),
      confirmLabel: 'Confirm restart',
    });
    if (!agreed) return;
    const names = restarted.map((each) => each.name);
    void make({ kind: 'restart', ...target, names, dynosChangedAt: lastDynoChange(dynos) }, (client, app) => {
      if (dyno) return client.restartDyno({ app, params: { dyno } });
      return type ? client.restartType({ app, params: { type } }) : client.restart({ app });
    });
  }

  return { state, restart };
}

/** What can be done with one dyno of the open app. `name` may come from the logs, and be of a dyno that has gone. */
export function DynoSheet({ name, onClose }: { name: string; onClose: () => void }): ReactNode {
  const app = useOpenApp();
  const offlineLabel = useOfflineLabel();
  const read = useDetail(app.id);
  const dynos = read.value?.dynos ?? [];
  const dyno = dynos.find((each) => each.name === name);
  const restarting = useRestart(dynos);
  const stopping = useChange('stop');
  // A question is withdrawn when its asker unmounts, so the sheet only hides until there is an answer.
  const [isAsking, setAsking] = useState(false);
  if (isAsking) return null;

  function askInPlace(asking: Promise<unknown>): void {
    setAsking(true);
    void asking.then(onClose);
  }

  async function stop({ id, command }: Dyno): Promise<void> {
    const agreed = await stopping.ask({
      title: `Stop ${name} of ${app.name}?`,
      message: `This ends its command: ${command}`,
      warning: 'It may be a colleague’s console or job.',
      confirmLabel: 'Confirm stop',
    });
    // Heroku gives a name to a new dyno again, so the id is sent.
    if (agreed)
      void stopping.make({ kind: 'stop', dyno: name }, (client, appId) =>
        client.stopDyno({ app: appId, params: { dyno: id } }),
      );
  }

  const restartButton = (label: string, target: RestartTarget): ReactNode => (
    <Button
      label={label}
      look="plain"
      {...restarting.state}
      onPress={() => askInPlace(restarting.restart(target))}
    />
  );
  const absence = read.isCurrent ? 'This dyno is no longer running.' : 'Its state is not known yet.';

  return (
    <Sheet title={name} onClose={onClose}>
      <Text color="muted">
        {dyno ? [dyno.state, ageOf(read) ?? `changed ${formatAge(dyno.updatedAt)}`].join(' · ') : absence}
      </Text>
      {dyno && (
        <Text variant="mono" numberOfLines={4}>
          {dyno.command}
        </Text>
      )}
      <Button
        label={`Logs of ${name}`}
        icon="align-left"
        blockedBy={offlineLabel}
        onPress={() => {
          onClose();
          app.open('Logs', { dyno: name });
        }}
      />
      {dyno &&
        (isOneOff(dyno) ? (
          <Button
            label={`Stop ${name}`}
            look="plain"
            {...stopping.state}
            onPress={() => askInPlace(stop(dyno))}
          />
        ) : (
          <EvenRow narrowest={150}>
            {restartButton(`Restart ${name}`, { dyno: name })}
            {restartButton(`Restart all ${dyno.type}`, { type: dyno.type })}
          </EvenRow>
        ))}
    </Sheet>
  );
}
