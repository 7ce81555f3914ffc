import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Row } from '../components/Row';
import { ScreenHeader } from '../components/ScreenHeader';
import { Segmented } from '../components/Segmented';
import { Text } from '../components/Text';
import { ToggleCard } from '../components/ToggleCard';
import { useColumnStyle } from '../components/useColumnStyle';
import { useSignOutCheck } from '../features/console/useSignOutCheck';
import { LockSwitch } from '../features/lock/LockSetting';
import { BrowserSetupCard } from '../features/settings/BrowserSetupCard';
import { DevicesCard } from '../features/settings/DevicesCard';
import { BrandHeader } from '../navigation/BrandHeader';
import { TabBar } from '../navigation/TabBar';
import { preferencesChanged } from '../session/preferencesSlice';
import { signOut } from '../session/sessionThunks';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';
import { useLayout } from '../theme';

const themes = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

/** The cards that wait for the backend come last, so that no other control moves when their answers arrive. */
export function SettingsScreen(): ReactNode {
  const dispatch = useDeviceDispatch();
  const [checking, maySignOut] = useSignOutCheck();
  const { regular } = useLayout();
  const { accountEmail, backendUrl } = useDeviceSelector((state) => state.session);
  const { analyticsEnabled, colorScheme } = useDeviceSelector((state) => state.preferences);

  return (
    <>
      {regular ? <ScreenHeader title="Settings" hideBack /> : <BrandHeader />}
      <ScrollView contentContainerStyle={[useColumnStyle(), styles.column]}>
        <Card>
          <Row spread>
            <View style={styles.account}>
              <Text selectable variant="heading">
                {accountEmail}
              </Text>
              <Text selectable variant="caption" color="muted">{`Through ${backendUrl}`}</Text>
            </View>
            <Button
              label="Sign out"
              look="plain"
              busy={checking}
              onPress={async () => (await maySignOut()) && dispatch(signOut())}
            />
          </Row>
        </Card>
        <LockSwitch />
        <Card title="Theme">
          <Segmented
            label="Theme"
            options={themes}
            value={colorScheme ?? 'system'}
            onChange={(theme) =>
              dispatch(preferencesChanged({ colorScheme: theme === 'system' ? null : theme }))
            }
          />
        </Card>
        <ToggleCard
          label="Opt out of analytics"
          note="Stops crash reports, the only analytics there are. A report never holds a token, a log line or console text."
          value={!analyticsEnabled}
          onChange={(optedOut) => dispatch(preferencesChanged({ analyticsEnabled: !optedOut }))}
        />
        <DevicesCard />
        <BrowserSetupCard />
        <Text variant="caption" color="muted" style={styles.version}>
          {`Heroku Management ${Constants.expoConfig?.version}. Not a product of Heroku or Salesforce.`}
        </Text>
      </ScrollView>
      {!regular && <TabBar activeTab="Settings" />}
    </>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 680 },
  account: { flexShrink: 1, gap: 2 },
  version: { textAlign: 'center' },
});
