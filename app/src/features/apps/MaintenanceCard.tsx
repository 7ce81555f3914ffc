import type { App } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { useConfirm, type Question } from '../../components/Confirm';
import { ToggleCard } from '../../components/ToggleCard';
import { useWrite } from '../requests/useWrite';
import { switchMaintenance } from './appThunks';
import { useInMaintenance } from './useApp';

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

export function MaintenanceCard({ appName, app }: { appName: string; app: App }): ReactNode {
  const confirm = useConfirm();
  const isOn = useInMaintenance(app);
  const [{ busy, blockedBy }, write] = useWrite(`maintenance:${app.id}`);

  async function change(turnOn: boolean): Promise<void> {
    if (await confirm(questionFor(app.name, turnOn))) await write(switchMaintenance(appName, app, turnOn));
  }

  const state = isOn ? 'On: visitors get the maintenance page' : 'Off';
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
