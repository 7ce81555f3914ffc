import type { App } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useChange } from '../changes/useChange';
import type { Question } from '../../components/Confirm';
import { ToggleCard } from '../../components/ToggleCard';

const questionFor = (name: string, turnOn: boolean): Question =>
  turnOn
    ? {
        title: `Put ${name} into maintenance?`,
        message: 'Visitors get the maintenance page in place of the site. The dynos keep running.',
        confirmLabel: 'Turn on maintenance',
      }
    : {
        title: `Take ${name} out of maintenance?`,
        message: 'Visitors reach the site again at once.',
        confirmLabel: 'Turn off maintenance',
        look: 'primary',
      };

export function MaintenanceCard({ app }: { app: App }): ReactNode {
  const {
    state: { busy, blockedBy },
    unsettled,
    make,
  } = useChange('maintenance');
  const isOn = busy && unsettled?.intent.kind === 'maintenance' ? unsettled.intent.on : app.maintenance;

  const change = (on: boolean): Promise<unknown> =>
    make(
      { kind: 'maintenance', on },
      async (client, id) => void (await client.setMaintenance({ app: id, body: { maintenance: on } })),
      questionFor(app.name, on),
    );

  const state =
    unsettled?.outcome === 'unknown' ? 'Unknown' : isOn ? 'On: visitors get the maintenance page' : 'Off';
  return (
    <ToggleCard
      label="Maintenance mode"
      note={blockedBy ? `${state} · ${blockedBy}` : state}
      value={isOn}
      disabled={busy || blockedBy !== undefined}
      onChange={change}
    />
  );
}
