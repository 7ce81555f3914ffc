import { BROWSER_CALLBACK_PATH } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { routeRead } from '../../account/api';
import { useRead } from '../../account/useRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { copyText } from '../../services/clipboard';
import { useDeviceSelector } from '../../session/store';
import { makeStyles, radius, space } from '../../theme';

const DASHBOARD_URL = 'https://dashboard.heroku.com/account/applications';

const healthRead = routeRead('health');

/** Says how to register the backend as an OAuth client. It shows only while the backend has none. */
export function BrowserSetupCard(): ReactNode {
  const styles = useStyles();
  const callbackUrl = useDeviceSelector((state) => state.session.backendUrl) + BROWSER_CALLBACK_PATH;
  const health = useRead(healthRead, undefined, { reuseMs: 0 }).value;
  const [showsSteps, setShowsSteps] = useState(false);
  if (!health || health.browserSignIn) return null;

  return (
    <Card title="Continue in browser is off">
      <Text variant="caption" color="muted">
        It signs you in on Heroku’s own page, with any second factor or SSO. Whoever runs this backend can
        turn it on.
      </Text>
      <Button label="How to turn it on" look="plain" onPress={() => setShowsSteps(true)} />
      {showsSteps && (
        <Sheet title="Turn on Continue in browser" onClose={() => setShowsSteps(false)}>
          <Text>1. Copy this callback address.</Text>
          <View style={styles.addressBox}>
            <Text selectable variant="mono" style={styles.address}>
              {callbackUrl}
            </Text>
            <IconButton icon="copy" label="Copy the callback address" onPress={() => copyText(callbackUrl)} />
          </View>
          <Text>
            2. In Heroku’s Dashboard, open Account settings and then Applications. Register an API client with
            any name, and paste the address as its OAuth callback URL.
          </Text>
          <Text selectable>
            3. Give the backend the client’s ID as HEROKU_OAUTH_ID, and its secret as HEROKU_OAUTH_SECRET. On
            Heroku these are config vars, under the app’s Settings. The backend must restart, which ends open
            consoles. On Heroku it also signs everyone out, unless REDIS_URL is set.
          </Text>
          <Button
            label="Open Heroku’s Dashboard"
            icon="external-link"
            onPress={() => Linking.openURL(DASHBOARD_URL)}
          />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  addressBox: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.field,
  },
  address: { flex: 1, minWidth: 0, paddingVertical: space.sm },
}));
