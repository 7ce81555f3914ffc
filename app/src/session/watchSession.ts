import type { Backends } from '../services/api/PlatformApi';
import { onForegroundChange } from '../services/foreground';
import { onLinkOpened } from '../services/links';
import type { DeviceStore } from './store';
import { finishInBrowser } from './browserThunks';
import { sendLateSignOuts } from './endedSessions';
import { rereadSavedSession } from './restoreSession';
import { currentSession, interruptSession } from './sessionThunks';

const LATE_SIGN_OUT_RETRY_MS = 15_000;

/** Reacts to links, expiry, and the return of the app or the network. Returns a function that stops watching. */
export function watchSession({ dispatch, getState, subscribe }: DeviceStore, backends: Backends): () => void {
  let before = getState();
  /** A link that came while the session was still being restored. */
  let earlyLink = '';

  function followState(): void {
    const { connectivity, session } = getState();
    const isBackOnline = connectivity.reach === 'online' && before.connectivity.reach !== 'online';
    const left = session.status === before.session.status ? undefined : before.session.status;
    before = getState();
    if (isBackOnline || left === 'restoring' || left === 'signedOut') void dispatch(sendLateSignOuts());
    if (left === 'restoring') void dispatch(finishInBrowser(earlyLink));
  }

  const retries = setInterval(() => {
    if (getState().session.notice?.cause === 'backend_not_told') void dispatch(sendLateSignOuts());
  }, LATE_SIGN_OUT_RETRY_MS);

  const stops = [
    () => clearInterval(retries),
    subscribe(followState),
    onLinkOpened((path) => {
      if (getState().session.status === 'restoring') earlyLink = path;
      else void dispatch(finishInBrowser(path));
    }),
    onForegroundChange((inForeground) => {
      if (!inForeground) return;
      void dispatch(rereadSavedSession());
      void dispatch(sendLateSignOuts());
    }),
    backends.onOutcome(({ connection, failure }) => {
      // A late answer for an earlier session must not end this one.
      if (failure?.kind === 'session_expired' && connection.token === currentSession()?.token)
        void dispatch(interruptSession('sessionExpired'));
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
