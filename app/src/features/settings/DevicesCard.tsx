import { useState, type ReactNode } from 'react';
import { routeRead } from '../../account/api';
import { NothingLoaded, ReadProblem } from '../../account/ReadStatus';
import { useAccountDispatch, type AccountThunk } from '../../account/store';
import { POLL_MS, useRead } from '../../account/useRead';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Confirm';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { describeFailure, failureOf, mayHaveHappened } from '../../services/api/failure';
import { formatAge, useNow } from '../../services/time';
import { toastFailure, toastSuccess } from '../../services/toast';
import { useOfflineLabel } from '../../session/store';

/** A script that signs in on each run can leave hundreds of sessions, which would bury the button. */
const MAX_ROWS = 10;

const devicesRead = routeRead('listDevices');

const signOutOthers =
  (): AccountThunk =>
  async (_dispatch, _getState, { client, isOpen }) => {
    const failure = await client.signOutOtherDevices().then(() => undefined, failureOf);
    if (!isOpen()) return;
    if (!failure) return toastSuccess('The other devices are signed out');
    const outcome = mayHaveHappened(failure) ? 'may still be' : 'are still';
    toastFailure(`The other devices ${outcome} signed in. ${describeFailure(failure)}`);
  };

export function DevicesCard(): ReactNode {
  const dispatch = useAccountDispatch();
  const confirm = useConfirm();
  const offlineLabel = useOfflineLabel();
  const now = useNow();
  // The backend answers from its own store, so this read costs none of Heroku's rate limit.
  const read = useRead(devicesRead, undefined, { everyMs: POLL_MS, isUrgent: true });
  const unlisted = read.value?.slice(MAX_ROWS) ?? [];
  const [isSigningOut, setSigningOut] = useState(false);

  async function askAndSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Sign out all other devices?',
      message: 'They lose access at once. Their consoles end, which stops whatever those are running.',
      confirmLabel: 'Sign them out',
      needsBackend: true,
    });
    if (!isConfirmed) return;
    setSigningOut(true);
    await dispatch(signOutOthers());
    setSigningOut(false);
    read.refresh();
  }

  return (
    <Card title="Signed-in devices">
      {!read.value && <NothingLoaded read={read} subject="your devices" />}
      {read.value?.slice(0, MAX_ROWS).map(({ name, lastUsedAt, current }, index) => (
        <Row key={index} spread accessible>
          <Text variant="label">{name}</Text>
          <Text color="muted">{current ? 'This device' : `Last used ${formatAge(lastUsedAt, now)}`}</Text>
        </Row>
      ))}
      {unlisted[0] && (
        <Text color="muted">{`${unlisted.length} more, last used ${formatAge(unlisted[0].lastUsedAt, now)} or earlier`}</Text>
      )}
      {/* The button is always there, because a device of release 0.1 is not listed until it is next used. */}
      <Button
        label="Sign out other devices"
        look="plain"
        busy={isSigningOut}
        blockedBy={offlineLabel}
        onPress={askAndSignOut}
      />
      <ReadProblem read={read} />
    </Card>
  );
}
