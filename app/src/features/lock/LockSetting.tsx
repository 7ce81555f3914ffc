import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EvenRow } from '../../components/EvenRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ToggleCard } from '../../components/ToggleCard';
import { useInForeground } from '../../services/foreground';
import { preferencesChanged } from '../../session/preferencesSlice';
import { useDeviceDispatch, useDeviceSelector } from '../../session/store';
import { findLockObstacle } from './authenticator';
import { switchLock } from './lockThunks';

const WHAT_IT_DOES =
  'The lock asks for your face, fingerprint or passcode at launch, and after five minutes in the background.';

/** Gives undefined until the device has answered. It asks again after a visit to the system's settings. */
function useLockSupport(): { obstacle: string | undefined } | undefined {
  const inForeground = useInForeground();
  const [support, setSupport] = useState<{ obstacle: string | undefined }>();
  useEffect(() => {
    if (inForeground) void findLockObstacle().then((obstacle) => setSupport({ obstacle }));
  }, [inForeground]);
  return support;
}

export function LockSwitch(): ReactNode {
  const dispatch = useDeviceDispatch();
  const isOn = useDeviceSelector((state) => state.lock.isOn);
  const obstacle = useLockSupport()?.obstacle;
  return (
    <ToggleCard
      label="App lock"
      note={obstacle ?? WHAT_IT_DOES}
      value={isOn}
      disabled={obstacle !== undefined}
      onChange={(turnOn) => dispatch(switchLock(turnOn))}
    />
  );
}

/** Offers the lock once, on a device that can have one. */
export function LockOffer(): ReactNode {
  const isDue = useDeviceSelector(({ lock, preferences }) => !lock.isOn && !preferences.wasLockOffered);
  return isDue && <OfferSheet />;
}

function OfferSheet(): ReactNode {
  const dispatch = useDeviceDispatch();
  const support = useLockSupport();
  if (!support || support.obstacle) return null;

  const decline = (): void => void dispatch(preferencesChanged({ wasLockOffered: true }));

  return (
    <Sheet title="Lock this app?" onClose={decline}>
      <Text>{`Whoever opens this app can run commands on your Heroku apps. ${WHAT_IT_DOES}`}</Text>
      <Text color="muted">You can change this in Settings.</Text>
      <EvenRow>
        <Button label="Not now" look="plain" onPress={decline} />
        <Button label="Turn on" icon="lock" onPress={() => dispatch(switchLock(true))} />
      </EvenRow>
    </Sheet>
  );
}
