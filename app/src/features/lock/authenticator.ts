import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** Says why this device cannot lock the app, or gives undefined if it can. */
export async function findLockObstacle(): Promise<string | undefined> {
  const hasScreenLock = (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  return hasScreenLock ? undefined : 'Set a passcode on this device to use the lock.';
}

/** Asks for a face or fingerprint. The system falls back to the device's passcode. */
export const verifyUser = (_credentialId?: string): Promise<boolean> =>
  authenticateAsync({ promptMessage: 'Unlock Heroku Management' }).then(
    ({ success }) => success,
    () => false,
  );

/** Gives what `verifyUser` will need, or undefined if the user did not pass. */
export const enrolUser = async (): Promise<{ credentialId?: string } | undefined> =>
  (await verifyUser()) ? {} : undefined;
