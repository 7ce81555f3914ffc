import type { App, AppDetail } from '@heroku-management/contract';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import type { Read } from '../../account/useRead';
import type { Question } from '../../components/Confirm';
import { ListCell, RowButton, RowContent } from '../../components/ListCell';
import { Toggle } from '../../components/Toggle';
import { formatAge, useNow } from '../../services/time';
import { useOfflineLabel } from '../../session/store';
import { useOpenApp } from '../apps/OpenApp';
import { useChange } from '../changes/useChange';

interface AppLinksProps {
  app: App;
  read: Read<AppDetail>;
  onHandOver: () => void;
}

/** The rest of an app, one row for each part. */
export function AppLinks({ app, read: { value: detail, isCurrent }, onHandOver }: AppLinksProps): ReactNode {
  const { open, viewOnlyLabel } = useOpenApp();
  const now = useNow();
  const [site, address] = /^https?:\/\/(.+?)\/?$/.exec(app.webUrl ?? '') ?? [];
  const newest = detail?.recentReleases[0];
  const unreleased = newest && ['pending', 'failed'].includes(newest.status) ? newest : undefined;
  const releaseFacts = [
    detail?.releasesError && 'Could not be read',
    unreleased && `v${unreleased.version} ${unreleased.status}`,
    [
      detail?.currentRelease && `v${detail.currentRelease.version}`,
      app.releasedAt ? `released ${formatAge(app.releasedAt, now)}` : 'never released',
    ]
      .filter(Boolean)
      .join(' '),
  ];

  return (
    <View>
      <ListCell isFirst>
        <RowButton
          title="Releases"
          note={releaseFacts.filter(Boolean).join(' · ')}
          noteColor={unreleased && (unreleased.status === 'failed' ? 'danger' : 'caution')}
          onPress={() => open('Releases')}
        />
      </ListCell>
      <ListCell>
        <RowButton
          title="Config vars"
          blockedBy={useOfflineLabel() ?? viewOnlyLabel}
          onPress={() => open('Config')}
        />
      </ListCell>
      <ListCell>
        <MaintenanceRow app={app} isCurrent={isCurrent} />
      </ListCell>
      {site && (
        <ListCell>
          <RowButton
            role="link"
            title="Open the site"
            note={address}
            icon="external-link"
            onPress={() => Linking.openURL(site)}
          />
        </ListCell>
      )}
      <ListCell isLast>
        <RowButton title="Hand over" icon="share" onPress={onHandOver} />
      </ListCell>
    </View>
  );
}

const maintenanceQuestion = (name: string, turnOn: boolean): Question =>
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

function MaintenanceRow({ app, isCurrent }: { app: App; isCurrent: boolean }): ReactNode {
  const { state, unsettled, ask, make } = useChange('maintenance');
  const isOn = state.busy && unsettled?.intent.kind === 'maintenance' ? unsettled.intent.on : app.maintenance;

  async function change(on: boolean): Promise<void> {
    if (!(await ask(maintenanceQuestion(app.name, on)))) return;
    await make({ kind: 'maintenance', on }, async (client, id) => {
      await client.setMaintenance({ app: id, body: { maintenance: on } });
    });
  }

  const [whenOn, whenOff] =
    isCurrent || state.busy ? ['On: visitors get the maintenance page', 'Off'] : ['Was on', 'Was off'];
  const words = unsettled?.outcome === 'unknown' ? 'Unknown' : isOn ? whenOn : whenOff;
  return (
    <RowContent title="Maintenance mode" note={[words, state.blockedBy].filter(Boolean).join(' · ')}>
      <Toggle
        label="Maintenance mode"
        value={isOn}
        disabled={state.busy || state.blockedBy !== undefined}
        onChange={change}
      />
    </RowContent>
  );
}
