import { useIsFocused } from '@react-navigation/native';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { isUnanswered, RATE_LIMIT_REST_MS, type Failure } from '../services/api/failure';
import { useInForeground } from '../services/foreground';
import { isWithin, useIsWithin } from '../services/time';
import { useOfflineLabel } from '../session/store';
import { selectWriteCount, type FailedReading, type ReadEndpoint, type Reading } from './api';
import { useAccountDispatch, useAccountSelector, type AccountState } from './store';

/** The pause between two reads of a screen on which nothing is changing. */
export const POLL_MS = 15_000;
const SHORTEST_PAUSE_MS = 1000;
/** How long past its next read a value still counts as current. */
const GRACE_MS = 10_000;
/** A read that the link lost is soon tried again, because a phone's signal comes and goes. */
const LINK_RETRY_MS = 3000;
const RETRY_MS = 60_000;

/** Heroku gives an account 4,500 calls, refills 75 a minute, and shares them with the account's other tools. */
const CALLS_KEPT_FOR_OTHERS = 1500;
const REFILL_MS_PER_CALL = 60_000 / 75;

export interface Read<Value = unknown> {
  value: Value | undefined;
  readAt: number | undefined;
  /** The last attempt's failure, whether it was a first read or a poll. It stays until a read succeeds. */
  failure: Failure | undefined;
  /** The value is recent, no read has failed since, and this device has not changed the app since. */
  isCurrent: boolean;
  /** Polling has stopped, to spare the account's rate limit. */
  isPaused: boolean;
  /** A read that the user asked for is under way. */
  isRefreshing: boolean;
  /** A rate limit was met a moment ago, so the user cannot ask again yet. */
  isResting: boolean;
  refresh(): void;
}

export interface ReadOptions<Value> {
  /** The pause between reads while the screen is in view. Without one, the value is read each time it is shown. */
  everyMs?: number;
  /** When the value began to change, as with a dyno that is starting. Reads are frequent at first, and slow down. */
  changingSince?(value: Value): number | undefined;
  /** A value younger than this is not read again when its screen comes into view. */
  reuseMs?: number;
  /** Keeps polling although few calls are left. */
  isUrgent?: boolean;
  skip?: boolean;
}

/** How long Heroku takes to refill the account's calls to what is kept for its other tools. */
const refillMs = (callsLeft = Infinity): number =>
  Math.max(0, CALLS_KEPT_FOR_OTHERS - callsLeft) * REFILL_MS_PER_CALL;

/** True while so few of the account's calls are left that the app must make none by itself. */
export const selectIsSparingCalls = ({ pacing: { callsLeft } }: AccountState): boolean =>
  isWithin(refillMs(callsLeft?.count), callsLeft?.at);

export function useIsSparingCalls(): boolean {
  const low = useAccountSelector((state) =>
    selectIsSparingCalls(state) ? state.pacing.callsLeft : undefined,
  );
  return useIsWithin(refillMs(low?.count), low?.at);
}

/** True while the caller's screen is in view and the backend can be reached. */
export function useIsActive(): boolean {
  const isFocused = useIsFocused();
  const isOnline = useOfflineLabel() === undefined;
  return useInForeground() && isFocused && isOnline;
}

/**
 * The one way for a screen to read. It reads when the screen comes into view or back online, after each of this
 * device's writes to the app, and at intervals.
 */
export function useRead<Argument, Value>(
  endpoint: ReadEndpoint<Argument, Value>,
  argument: Argument,
  { everyMs, changingSince, reuseMs = SHORTEST_PAUSE_MS, isUrgent, skip }: ReadOptions<Value> = {},
): Read<Value> {
  const dispatch = useAccountDispatch();
  const key = JSON.stringify(argument);
  const select = useMemo(() => endpoint.select(key && JSON.parse(key)), [endpoint, key]);
  const entry = useAccountSelector((state) => select(state as never));
  const reading: Reading<Value> | undefined = entry.data;
  const failed = entry.error as FailedReading | undefined;
  const last = failed ?? reading;
  const isReading = entry.status === QueryStatus.pending;

  const appId = (argument as { app?: string } | undefined)?.app ?? '';
  const writeCount = useAccountSelector((state) => selectWriteCount(state, appId));
  const writtenAt = useAccountSelector((state) => state.pacing.writes[appId]?.at);
  const isOvertaken = (attempt: { writesSeen?: number }): boolean => attempt.writesSeen !== writeCount;

  const isOnline = useOfflineLabel() === undefined;
  const isActive = useIsActive() && !skip;
  const isPaused = useIsSparingCalls() && !isUrgent;
  const read = (): Promise<unknown> =>
    dispatch(endpoint.initiate(argument, { subscribe: false, forceRefetch: true }) as never);

  // A read that was under way already may bring what was true before a spell in the background.
  const owesRead = useRef(false);
  const noteShown = useEffectEvent(() => {
    owesRead.current = isReading
      ? !isWithin(SHORTEST_PAUSE_MS, entry.startedTimeStamp)
      : failed !== undefined || !isWithin(reuseMs, reading?.readAt);
  });
  useEffect(() => noteShown(), [key, isActive]);

  const nextPauseMs = useEffectEvent((): number | undefined => {
    if (!last || owesRead.current || (everyMs !== undefined && isOvertaken(last))) return 0;
    if (isPaused) return undefined;
    if (isUnanswered(failed?.failure)) return LINK_RETRY_MS;
    if (failed) return everyMs ?? RETRY_MS;
    if (everyMs === undefined) return undefined;
    const changes = [writtenAt, reading && changingSince?.(reading.value)];
    const pauses = changes.map((since) => Math.abs(Date.now() - (since ?? -Infinity)) / 4);
    const untilDue = everyMs - Math.max(0, Date.now() - last.readAt);
    return Math.max(SHORTEST_PAUSE_MS, Math.min(untilDue, ...pauses));
  });
  const readNow = useEffectEvent(() => {
    owesRead.current = false;
    void read();
  });
  useEffect(() => {
    const pauseMs = isActive && !isReading ? nextPauseMs() : undefined;
    if (pauseMs === undefined) return;
    if (pauseMs === 0) return readNow();
    const timer = setTimeout(readNow, pauseMs);
    return () => clearTimeout(timer);
  }, [key, isActive, isReading, isPaused, last, writeCount]);

  const [isRefreshing, setRefreshing] = useState(false);
  const isRecent = useIsWithin((everyMs ?? POLL_MS) + GRACE_MS, reading?.readAt);
  return {
    value: reading?.value,
    readAt: reading?.readAt,
    failure: failed?.failure,
    isCurrent: isRecent && isOnline && !failed && reading !== undefined && !isOvertaken(reading),
    isPaused,
    isRefreshing,
    isResting: useIsWithin(
      RATE_LIMIT_REST_MS,
      failed?.failure.kind === 'rate_limited' ? failed.readAt : undefined,
    ),
    refresh() {
      setRefreshing(true);
      void read().then(() => setRefreshing(false));
    },
  };
}
