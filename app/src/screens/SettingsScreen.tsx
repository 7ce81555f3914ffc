import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { ScreenHeader } from '../components/ScreenHeader';
import { Text } from '../components/Text';
import { ToggleCard } from '../components/ToggleCard';
import { useColumnStyle } from '../components/useColumnStyle';
import { useSignOutCheck } from '../features/console/useSignOutCheck';
import { signOut } from '../session/sessionThunks';
import { preferencesChanged } from '../session/preferencesSlice';
import { BrandHeader } from '../navigation/BrandHeader';
import { TabBar } from '../navigation/TabBar';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';
import { useLayout } from '../theme';

export function SettingsScreen(): ReactNode {
  const dispatch = useDeviceDispatch();
  const [checking, maySignOut] = useSignOutCheck();
  const { regular } = useLayout();
  const { accountEmail, backendUrl } = useDeviceSelector((state) => state.session);
  const analyticsEnabled = useDeviceSelector((state) => state.preferences.analyticsEnabled);

  return (
    <>
      {regular ? <ScreenHeader title="Settings" hideBack /> : <BrandHeader />}
      <ScrollView contentContainerStyle={useColumnStyle()}>
        <Card title="Account" icon="user">
          <Text selectable variant="label">
            {accountEmail}
          </Text>
          <Text selectable variant="caption" color="muted">{`Through ${backendUrl}`}</Text>
          <Button
            label="Sign out"
            icon="log-out"
            look="danger"
            busy={checking}
            onPress={async () => (await maySignOut()) && dispatch(signOut())}
          />
        </Card>
        <ToggleCard
          label="Opt out of analytics"
          note="Stops crash reports, the only analytics there are. A report never holds a token, a log line or console text."
          value={!analyticsEnabled}
          onChange={(optedOut) => dispatch(preferencesChanged({ analyticsEnabled: !optedOut }))}
        />
        <Text variant="caption" color="muted" style={{ textAlign: 'center' }}>
          {`Heroku Management ${Constants.expoConfig?.version}. Not a product of Heroku or Salesforce.`}
        </Text>
      </ScrollView>
      {!regular && <TabBar activeTab="Settings" />}
    </>
  );
}
