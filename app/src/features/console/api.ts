import type { ConsoleSession } from '@heroku-management/contract';
import { useMemo } from 'react';
import { appChanged, routeRead, updateReading } from '../../account/api';
import { useAccountSelector, type AccountThunk } from '../../account/store';
import { POLL_MS, useRead, type Read } from '../../account/useRead';
import { describeFailure, failureOf } from '../../services/api/failure';
import { toastFailure } from '../../services/toast';
import { discardingChanged } from './slices';

const appConsoles = routeRead('listAppConsoles');

/** The account's open console on the app and the ended ones that it has not dismissed, newest first. */
export function useAppConsoles(appId: string, { skip = false } = {}): Read<ConsoleSession[]> {
  const read = useRead(
    appConsoles,
    { app: appId },
    {
      skip,
      everyMs: POLL_MS,
      // The backend answers without calling Heroku, so this costs nothing of the rate limit.
      isUrgent: true,
      changingSince(consoles) {
        const endedAt = consoles.find(({ ending }) => ending?.final === false)?.endedAt;
        return endedAt ? Date.parse(endedAt) : undefined;
      },
    },
  );
  const discarded = useAccountSelector((state) => state.discardingConsoles[appId]);
  const value = useMemo(() => read.value?.filter(({ id }) => id !== discarded), [read.value, discarded]);
  return { ...read, value };
}

function noneIfNotFound(error: unknown): undefined {
  if (failureOf(error).kind !== 'not_found') throw error;
}

/**
 * Ends a console, and tells the user if its dyno may still be running. It rejects where the backend did not answer,
 * and gives nothing where the backend no longer holds the console.
 */
export const stopConsole =
  ({ id, appId }: ConsoleSession): AccountThunk<Promise<ConsoleSession | undefined>> =>
  async (dispatch, _getState, { client, isOpen }) => {
    try {
      const stopped = await client
        .stopConsole({ app: appId, params: { consoleId: id } })
        .catch(noneIfNotFound);
      if (stopped?.ending?.dynoState === 'may_be_running' && isOpen())
        toastFailure(`Heroku did not confirm the stop. The dyno on ${stopped.appName} may still be running.`);
      return stopped;
    } catch (error) {
      if (isOpen()) toastFailure(`The console may still be running. ${describeFailure(failureOf(error))}`);
      throw error;
    } finally {
      dispatch(appChanged({ appId, at: Date.now() }));
    }
  };

/** Makes the backend forget a console, after ending it if it is open. One that could not be stopped stays listed. */
export const discardConsole =
  (session: ConsoleSession): AccountThunk =>
  async (dispatch, _getState, { client }) => {
    const { id, appId } = session;
    dispatch(discardingChanged({ [appId]: id }));
    try {
      const stopped = session.ending ? undefined : await dispatch(stopConsole(session));
      if (stopped?.ending?.dynoState === 'may_be_running') return;
      await client.dismissConsole({ app: appId, params: { consoleId: id } }).catch(noneIfNotFound);
      dispatch(updateReading(appConsoles, { app: appId }, (all) => all.filter((each) => each.id !== id)));
    } catch (error) {
      // The console is listed again, which shows that it is still there.
      failureOf(error);
    } finally {
      dispatch(appChanged({ appId, at: Date.now() }));
      dispatch(discardingChanged({ [appId]: undefined }));
    }
  };
