import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { useDeviceDispatch, useDeviceSelector } from './store';
import { BrowserButton } from './BrowserButton';
import { retryLockedStore } from './restoreSession';
import { noticeChanged } from './sessionSlice';

/** What comes before the forms: the way on from the notice, and the browser where the backend has it. */
export function SignInOffer({ onUseKey }: { onUseKey: () => void }): ReactNode {
  const dispatch = useDeviceDispatch();
  const cause = useDeviceSelector((state) => state.session.notice?.cause);
  const hasBrowser = useDeviceSelector((state) => state.session.browserSignIn);

  function switchToKey(): void {
    dispatch(noticeChanged(undefined));
    onUseKey();
  }

  return (
    <>
      {cause === 'store_locked' && (
        <Button label="Try again" look="plain" onPress={() => dispatch(retryLockedStore())} />
      )}
      {cause === 'browser_required' && !hasBrowser && (
        <Button label="Use an API key" icon="key" onPress={switchToKey} />
      )}
      {hasBrowser && <BrowserButton />}
    </>
  );
}
