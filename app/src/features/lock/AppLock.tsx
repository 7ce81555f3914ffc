import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ArmedButton } from '../../components/ArmedButton';
import { Button } from '../../components/Button';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { interruptSession } from '../../session/sessionThunks';
import { useDeviceDispatch, useDeviceSelector } from '../../session/store';
import { makeStyles, space } from '../../theme';
import { hideInAppSwitcher } from './appSwitcher';
import { unlock } from './lockThunks';

/** Covers its children while the app is locked. They stay mounted, so a console or a log stream goes on. */
export function AppLock({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const isActive = useDeviceSelector(({ lock, session }) => lock.isOn && session.status === 'signedIn');
  const { phase, timesLocked } = useDeviceSelector((state) => state.lock);
  const isLocked = isActive && phase === 'locked';
  useEffect(() => (isActive ? hideInAppSwitcher() : undefined), [isActive]);

  return (
    <>
      <View
        // Were this view flattened away while open, locking would move the console's WebView to a new parent.
        collapsable={false}
        aria-hidden={isLocked}
        {...(Platform.OS === 'web' && { inert: isLocked })}
        style={[styles.screens, isActive && phase !== 'open' && styles.hidden]}
      >
        {children}
      </View>
      {isLocked && (
        <Cover>
          <LockScreen key={timesLocked} />
        </Cover>
      )}
    </>
  );
}

function Cover({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();

  // A field beneath the cover may hold the focus or take it later, and typing must not reach it.
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', Keyboard.dismiss);
    return () => subscription.remove();
  }, []);

  const cover = (
    <SafeAreaView style={styles.cover}>
      <ScrollView contentContainerStyle={styles.column}>{children}</ScrollView>
    </SafeAreaView>
  );
  // A modal also takes Android's Back key and the focus. iOS would not present one while a share sheet is open.
  if (Platform.OS === 'ios') return cover;
  return (
    <Modal
      aria-label="App lock"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => {}}
    >
      {cover}
    </Modal>
  );
}

function LockScreen(): ReactNode {
  const dispatch = useDeviceDispatch();
  const [hasFailed, setFailed] = useState(false);
  const [isGivingUp, setGivingUp] = useState(false);
  // A failure here is not reported, since a browser may refuse a prompt that no tap asked for.
  useEffect(() => void dispatch(unlock()), [dispatch]);

  if (isGivingUp) {
    return (
      <>
        <Heading
          title="Sign out and sign in again?"
          message="Signing out ends this device’s consoles, and stops what they are running. Signing in then resets the lock."
        />
        <Button label="Cancel" look="plain" onPress={() => setGivingUp(false)} />
        <ArmedButton
          label="Sign out"
          look="danger"
          onPress={() => dispatch(interruptSession('lockNotPassed'))}
        />
      </>
    );
  }
  return (
    <>
      <Heading
        title="Heroku Management is locked"
        message={
          hasFailed
            ? 'This device did not confirm that it is you. Try again, or sign in again.'
            : 'Use your face, your fingerprint or this device’s passcode to go on.'
        }
      />
      <Button label="Unlock" icon="unlock" onPress={async () => setFailed(!(await dispatch(unlock())))} />
      <Button label="Sign in again" look="link" onPress={() => setGivingUp(true)} />
    </>
  );
}

function Heading({ title, message }: { title: string; message: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Mark size={56} />
      <Text role="heading" aria-level={1} variant="title" style={styles.centred}>
        {title}
      </Text>
      <Text aria-live="polite" color="muted" style={styles.centred}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  screens: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  heading: { alignItems: 'center', gap: space.md, paddingBottom: space.md },
  centred: { textAlign: 'center' },
}));
