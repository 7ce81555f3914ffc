import { createSlice, original, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';
import {
  createApi,
  fakeBaseQuery,
  type ApiEndpointQuery,
  type BaseQueryFn,
  type EndpointDefinitions,
  type QueryDefinition,
} from '@reduxjs/toolkit/query';
import { ApiError, type Failure } from '../services/api/failure';
import type { AnyInput, Answer, Input, PlatformApi, RouteName } from '../services/api/PlatformApi';
import { reportCrash } from '../services/crashReports';

/** What the account's thunks and reads are given. */
export interface AccountServices {
  client: PlatformApi;
  /** False once the session has ended, after which nothing may be saved or shown for it. */
  isOpen(): boolean;
}

interface Attempt {
  /** When the read began, since what it brings can be that old. */
  readAt: number;
  /** How many of this device's writes to the app it has seen. A reading from storage has no count, and is never current. */
  writesSeen?: number;
}

export type Reading<Value> = Attempt & { value: Value };
export type FailedReading = Attempt & { failure: Failure };

interface Pacing {
  /** By app id: how many writes have ended, and when the last one did. */
  writes: Record<string, { count: number; at: number }>;
  callsLeft?: { count: number; at: number };
}

/** What decides when to read again. */
export const pacingSlice = createSlice({
  name: 'pacing',
  initialState: { writes: {} } as Pacing,
  reducers: {
    /** Makes every read of the app stale. A write that failed counts too, because it may have happened. */
    appChanged({ writes }, { payload: { appId, at } }: PayloadAction<{ appId: string; at: number }>) {
      writes[appId] = { count: (writes[appId]?.count ?? 0) + 1, at };
    },
    callsLeftReported(state, { payload }: PayloadAction<Pacing['callsLeft']>) {
      state.callsLeft = payload;
    },
  },
});

export const { appChanged, callsLeftReported } = pacingSlice.actions;

export const selectWriteCount = ({ pacing }: { pacing: Pacing }, appId = ''): number =>
  pacing.writes[appId]?.count ?? 0;

/** Nothing is evicted or invalidated: an old reading stays for when there is no link, and shows its age. */
export const api = createApi({
  baseQuery: fakeBaseQuery<FailedReading>(),
  keepUnusedDataFor: Infinity,
  endpoints: () => ({}),
});

export type ReadEndpoint<Argument, Value> = ApiEndpointQuery<
  QueryDefinition<Argument, BaseQueryFn, never, Reading<Value>>,
  EndpointDefinitions
>;

/** A fault in the app must show as a failed read too, or the screen would wait for ever. */
function failureOrFault(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  reportCrash(error);
  return { kind: 'internal', message: 'The app could not use the answer.' };
}

/** Defines a cached read. `ask` is given what was read before, for an answer that adds to it. */
export function defineRead<Argument, Value>(
  name: string,
  ask: (client: PlatformApi, argument: Argument, cached: () => Value | undefined) => Promise<Value>,
): ReadEndpoint<Argument, Value> {
  const { endpoints } = api.injectEndpoints({
    overrideExisting: true,
    endpoints: (build) => ({
      [name]: build.query<Reading<Value>, Argument>({
        async queryFn(argument, { extra, getState }) {
          const countWrites = (): number =>
            selectWriteCount(getState() as { pacing: Pacing }, (argument as AnyInput | undefined)?.app);
          const cached = (): Value | undefined => endpoint.select(argument)(getState() as never).data?.value;
          for (;;) {
            const attempt = { readAt: Date.now(), writesSeen: countWrites() };
            const result = await ask((extra as AccountServices).client, argument, cached).then(
              (value) => ({ data: { ...attempt, value } }),
              (error: unknown) => ({ error: { ...attempt, failure: failureOrFault(error) } }),
            );
            // An answer that a write overtook would undo the write on screen.
            if (attempt.writesSeen === countWrites()) return result;
          }
        },
      }),
    }),
  });
  const endpoint = endpoints[name] as unknown as ReadEndpoint<Argument, Value>;
  return endpoint;
}

/** Defines the cached read of one route of the contract. */
export function routeRead<Name extends RouteName>(
  name: Name,
): ReadEndpoint<unknown extends Input<Name> ? undefined : Input<Name>, Answer<Name>> {
  return defineRead(name, (client, input) =>
    (client[name] as (input: unknown) => Promise<Answer<Name>>)(input),
  );
}

// RTK Query types its helpers by endpoint name, which it cannot do for endpoints that features add later.

export const storeReadings = <Argument, Value>(
  { name }: ReadEndpoint<Argument, Value>,
  readings: (Reading<Value> & { argument: Argument })[],
): UnknownAction =>
  api.util.upsertQueryEntries(
    readings.map(({ argument, ...value }) => ({ endpointName: name, arg: argument, value })) as never,
  );

/** Changes a cached value, if there is one, and leaves its age as it is. */
export const updateReading = <Argument, Value>(
  { name }: ReadEndpoint<Argument, Value>,
  argument: Argument,
  change: (value: Value) => Value,
): UnknownAction =>
  api.util.updateQueryData(
    name as never,
    argument as never,
    ((draft: object) => {
      const reading = original(draft) as Reading<Value>;
      return { ...reading, value: change(reading.value) };
    }) as never,
  ) as never;

/** Every value that an endpoint holds, except those of apps that Heroku no longer knows. */
export function cachedReadings<Argument, Value>(
  state: { api: ReturnType<typeof api.reducer> },
  { name }: ReadEndpoint<Argument, Value>,
): (Reading<Value> & { argument: Argument })[] {
  return Object.values(state.api.queries).flatMap((entry) =>
    entry?.endpointName === name && entry.data && (entry.error as FailedReading)?.failure.kind !== 'not_found'
      ? [{ ...(entry.data as Reading<Value>), argument: entry.originalArgs as Argument }]
      : [],
  );
}
