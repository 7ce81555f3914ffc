import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Linking, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { canChangeBackend } from '../services/backendAddress';
import { secureStoreObstacle } from '../services/secureStore';
import { continueInBrowser } from '../session/browserThunks';
import { AddressForm } from '../session/forms/AddressForm';
import { CredentialForms } from '../session/forms/CredentialForms';
import { SignInCard } from '../session/forms/SignInCard';
import { rereadSavedSession } from '../session/restoreSession';
import { noticeChanged, type SignInMethod } from '../session/sessionSlice';
import { useDeviceDispatch, useDeviceSelector, useStepState, type DeviceState } from '../session/store';
import { makeStyles, space, TOUCH_TARGET, useLayout, usePalette } from '../theme';

const TITLE = 'Heroku Management';

/** The method that worked last, or else the best that the backend has. It is undefined while the backend is asked. */
function selectLikeliestMethod({ session }: DeviceState): SignInMethod | undefined {
  const { method, browserSignIn, notice } = session;
  if (method && method !== 'browser') return method;
  if (browserSignIn === undefined && !notice?.cause) return undefined;
  return browserSignIn ? 'browser' : 'password';
}

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const backendUrl = useDeviceSelector((state) => state.session.backendUrl);
  const likeliestMethod = useDeviceSelector(selectLikeliestMethod);
  const { disabled } = useStepState();
  const [chosenMethod, setChosenMethod] = useState<SignInMethod>();
  const method = chosenMethod ?? likeliestMethod;
  const [changingAddress, setChangingAddress] = useState(false);
  const asksAddress = changingAddress || !backendUrl;

  if (secureStoreObstacle) {
    const why = <Banner tone="danger" title="This address is not secure" message={secureStoreObstacle} />;
    return <SignInCard title={TITLE} subtitle="Sign-in is not possible here" lead={why} />;
  }

  const addressLink = canChangeBackend && !asksAddress && (
    <Button
      label={backendUrl.replace('https://', '')}
      aria-label={`Change backend, now ${backendUrl}`}
      icon="server"
      look="link"
      disabled={disabled}
      onPress={() => setChangingAddress(true)}
    />
  );

  return (
    <SignInCard
      title={TITLE}
      subtitle={asksAddress ? 'Connect to your backend' : 'Sign in with your Heroku account'}
      lead={!asksAddress && <ButtonsAboveForms method={method} onMethodChange={setChosenMethod} />}
      footer={addressLink}
    >
      {asksAddress && <AddressForm onDone={() => setChangingAddress(false)} />}
      {/* The forms stay mounted, so that mending the address loses nothing that was typed. */}
      <View style={asksAddress ? styles.hidden : styles.forms}>
        <CredentialForms method={method} onMethodChange={setChosenMethod} />
      </View>
    </SignInCard>
  );
}

/** Offers the next step that the notice names, and the browser where the backend has it. */
function ButtonsAboveForms({
  method,
  onMethodChange,
}: {
  method: SignInMethod | undefined;
  onMethodChange: (method: SignInMethod) => void;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const dispatch = useDeviceDispatch();
  const { notice, browserSignIn } = useDeviceSelector((state) => state.session);
  const browserState = useStepState('browser', 'ticket');
  const { short } = useLayout();
  const resetUrl = notice?.resetUrl;
  const isPasswordRefused = notice?.cause === 'browser_required' && method === 'password';

  function switchToKey(): void {
    dispatch(noticeChanged(undefined));
    onMethodChange('key');
  }

  return (
    <>
      {!method && (
        <ActivityIndicator aria-label="Reaching the backend" color={palette.muted} style={styles.waiting} />
      )}
      {notice?.cause === 'store_locked' && (
        <Button label="Try again" look="plain" onPress={() => dispatch(rereadSavedSession())} />
      )}
      {resetUrl !== undefined && (
        <Button
          label="Reset password"
          icon="external-link"
          look="plain"
          onPress={() => Linking.openURL(resetUrl)}
        />
      )}
      {isPasswordRefused && !browserSignIn && (
        <Button label="Use an API key" icon="key" onPress={switchToKey} />
      )}
      {browserSignIn && (
        <Button
          label="Continue in browser"
          icon="external-link"
          look={method === 'browser' || isPasswordRefused ? 'primary' : 'plain'}
          {...browserState}
          onPress={() => dispatch(continueInBrowser())}
        />
      )}
      {browserSignIn && !short && (
        <View aria-hidden style={styles.divider}>
          <View style={styles.rule} />
          <Text variant="caption" color="muted">
            or use
          </Text>
          <View style={styles.rule} />
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  forms: { gap: space.md },
  hidden: { display: 'none' },
  waiting: { height: TOUCH_TARGET },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginVertical: -space.xs },
  rule: { flex: 1, height: 1, backgroundColor: palette.divider },
}));
