import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { space } from '../theme';
import { useDeviceSelector } from './store';

/** Heroku may hide a team's apps from a browser sign-in without any sign, so the hint shows for every such session. */
export function MissingAppsHint(): ReactNode {
  const isBrowserSession = useDeviceSelector((state) => state.session.method === 'browser');
  if (!isBrowserSession) return null;
  return (
    <Text variant="caption" color="muted" style={styles.hint}>
      Is an app missing? Its team may bar OAuth clients such as this one. Sign in with an API key to see it.
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: { maxWidth: 360, alignSelf: 'center', padding: space.sm, textAlign: 'center' },
});
