import {
  LONGEST_CONSOLE_SECONDS,
  type ConsoleRequest,
  type ConsoleSession,
  type DetachedRunRequest,
} from '@heroku-management/contract';
import { randomUUID } from 'expo-crypto';
import { appChanged } from '../../../account/api';
import type { AccountThunk } from '../../../account/store';
import { failureOf, mayHaveHappened, type Failure } from '../../../services/api/failure';
import type { PlatformApi } from '../../../services/api/PlatformApi';
import { isWithin } from '../../../services/time';
import { currentSession } from '../../../session/sessionThunks';
import { commandUsed } from './recentCommands';
import { startPending, startSettled, type PendingStart } from './slices';

export type StartResult =
  | { outcome: 'attached'; session: ConsoleSession }
  | { outcome: 'detached'; dyno: string }
  | { outcome: 'not_started'; failure?: Failure }
  /** Not even the backend can tell whether the command runs. */
  | { outcome: 'unknown' };

/** Gives nothing while the backend itself still waits for Heroku. */
async function askWhatHappened(
  client: PlatformApi,
  app: string,
  { id, sentAt, detached }: PendingStart,
): Promise<StartResult | undefined> {
  const { outcome, dyno } = await client.settleStart({ app, params: { consoleId: id } });
  if (outcome === 'pending') return undefined;
  if (detached && dyno) return { outcome: 'detached', dyno };
  const session = !detached && (await client.listAppConsoles({ app })).find((each) => each.id === id);
  if (session) return { outcome: 'attached', session };

  // The backend remembers a start for a day, and only under the session that sent it.
  const isRemembered =
    isWithin(LONGEST_CONSOLE_SECONDS * 1000, sentAt) &&
    Date.parse(currentSession()?.createdAt ?? '') <= sentAt;
  return { outcome: outcome === 'not_started' && isRemembered ? 'not_started' : 'unknown' };
}

/** Asks once what became of a start whose answer was lost. It gives nothing while that cannot be learned. */
export const checkStart =
  (appId: string, start: PendingStart): AccountThunk<Promise<StartResult | undefined>> =>
  (_dispatch, _getState, { client }) =>
    askWhatHappened(client, appId, start).catch((error: unknown) => void failureOf(error));

export const finishStart =
  (appId: string): AccountThunk<void> =>
  (dispatch) => {
    dispatch(appChanged({ appId, at: Date.now() }));
    dispatch(startSettled(appId));
  };

/** Sends a start once. A request with a terminal's size is attached. With no result, the start stays pending. */
export const sendStart =
  (
    appId: string,
    request: ConsoleRequest | DetachedRunRequest,
  ): AccountThunk<Promise<StartResult | undefined>> =>
  async (dispatch, _getState, { client }) => {
    const body = { ...request, id: randomUUID() };
    const start = { id: body.id, sentAt: Date.now(), detached: !('cols' in body) };
    dispatch(startPending({ appId, start: { ...start, isSending: true } }));

    let result: StartResult | undefined;
    try {
      result =
        'cols' in body
          ? { outcome: 'attached', session: await client.startConsole({ app: appId, body }) }
          : { outcome: 'detached', ...(await client.runDetached({ app: appId, body })) };
    } catch (error) {
      const failure = failureOf(error);
      if (!mayHaveHappened(failure)) result = { outcome: 'not_started', failure };
    }

    if (result?.outcome !== 'not_started')
      dispatch(commandUsed({ appId, command: body.command, lastUsedAt: new Date().toISOString() }));
    if (result) dispatch(finishStart(appId));
    else dispatch(startPending({ appId, start }));
    return result;
  };
