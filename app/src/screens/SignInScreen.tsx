import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { AddressForm } from '../session/AddressForm';
import { CredentialForms, type Method } from '../session/CredentialForms';
import { SignInCard } from '../session/SignInCard';
import { SignInOffer } from '../session/SignInOffer';
import { checkBackend } from '../session/signInThunks';
import { useStepState } from '../session/useStepState';
import { canChangeBackend } from '../services/backendAddress';
import { useInForeground } from '../services/foreground';
import { secureStoreObstacle } from '../services/secureStore';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';
import { space } from '../theme';

const TITLE = 'Heroku Management';

export function SignInScreen(): ReactNode {
  const dispatch = useDeviceDispatch();
  const { backendUrl, tokenKind } = useDeviceSelector((state) => state.session);
  const reach = useDeviceSelector((state) => state.connectivity.reach);
  const inForeground = useInForeground();
  const { disabled } = useStepState();
  const [method, setMethod] = useState<Method>(tokenKind === 'apiKey' ? 'key' : 'password');
  const [changingAddress, setChangingAddress] = useState(false);
  const asksAddress = changingAddress || !backendUrl;

  useEffect(() => {
    if (backendUrl && inForeground) void dispatch(checkBackend());
  }, [dispatch, backendUrl, inForeground, reach]);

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
      style={styles.addressLink}
    />
  );

  return (
    <SignInCard
      title={TITLE}
      subtitle={asksAddress ? 'Connect to your backend' : 'Sign in with your Heroku account'}
      lead={!asksAddress && <SignInOffer onUseKey={() => setMethod('key')} />}
      footer={addressLink}
    >
      {asksAddress && <AddressForm onDone={() => setChangingAddress(false)} />}
      {/* Hidden, not removed, so that mending the address loses nothing that was typed. */}
      <View style={asksAddress ? styles.hidden : styles.forms}>
        <CredentialForms method={method} onMethodChange={setMethod} />
      </View>
    </SignInCard>
  );
}

const styles = StyleSheet.create({
  forms: { gap: space.md },
  hidden: { display: 'none' },
  addressLink: { flexShrink: 1 },
});
