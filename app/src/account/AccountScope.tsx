import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Backends } from '../services/api/PlatformApi';
import type { SavedSession } from '../services/savedSession';
import { currentSession } from '../session/sessionThunks';
import { callsLeftReported } from './api';
import { openAccountStore } from './persist';
import type { AccountStore } from './store';

interface AccountScopeProps {
  backends: Backends;
  session: SavedSession;
  owner: string;
  children: ReactNode;
}

/** Holds the one client and the one store of a session. When the session ends this unmounts, and both go with it. */
export function AccountScope({ backends, session, owner, children }: AccountScopeProps): ReactNode {
  const [store, setStore] = useState<AccountStore>();

  useEffect(() => {
    let isMounted = true;
    const services = {
      client: backends.connect(session),
      isOpen: () => isMounted && currentSession() === session,
    };
    void openAccountStore(owner, services).then((opened) => isMounted && setStore(opened));
    return () => void (isMounted = false);
  }, [backends, session, owner]);

  useEffect(
    () =>
      backends.onOutcome(({ connection, callsLeft: count }) => {
        if (connection !== session || count === undefined) return;
        store?.dispatch(callsLeftReported({ count, at: Date.now() }));
      }),
    [backends, session, store],
  );

  return store && <Provider store={store}>{children}</Provider>;
}
