import { App, AppDetail, Release, routes } from '@heroku-management/contract';
import * as z from 'zod';
import { storedPins } from '../features/appList/appListSlice';
import { appDetail, appList, appStages } from '../features/apps/api';
import { storedChanges } from '../features/changes/changesSlice';
import { storedConsoleSlices } from '../features/console/slices';
import { releaseHistory } from '../features/releases/api';
import { deleteSharedText } from '../services/share';
import { cachedReadings, storeReadings, type AccountServices, type ReadEndpoint } from './api';
import { accountValue, prefixOldKeys, type StoredFormat } from './storage';
import { createAccountStore, type AccountState, type AccountStore } from './store';

/** One reading of one endpoint. `app` is the id that it was read for. */
interface StoredReading {
  app?: string | undefined;
  readAt: number;
  value: unknown;
}

interface StoredRead extends StoredFormat<StoredReading[]> {
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- Each endpoint has its own argument and value.
  endpoint: ReadEndpoint<any, any>;
  /** Only the newest readings are kept, so that each value stays under the 2 MB that Android can read back. */
  limit: number;
  shorten?(value: never): unknown;
}

const readingsOf = (value: z.ZodType): z.ZodType<StoredReading[]> =>
  z.array(z.object({ app: z.string().optional(), readAt: z.number(), value }));

const cachedAt = z.number();

/** No other read reaches the device's storage. Version 1 kept details and releases under the app's name. */
const storedReads: StoredRead[] = [
  {
    name: 'appList',
    endpoint: appList,
    limit: 1,
    version: 2,
    schema: readingsOf(z.array(App)),
    earlier: {
      1: z
        .object({ apps: z.array(App), cachedAt })
        .nullable()
        .transform((list) => (list ? [{ readAt: list.cachedAt, value: list.apps }] : [])),
    },
  },
  {
    name: 'appDetails',
    endpoint: appDetail,
    limit: 100,
    version: 2,
    schema: readingsOf(AppDetail),
    earlier: {
      1: z
        .record(z.string(), AppDetail.extend({ cachedAt }))
        .transform((byName) =>
          Object.values(byName).map(({ cachedAt: readAt, ...value }) => ({ app: value.id, readAt, value })),
        ),
    },
  },
  { name: 'stages', endpoint: appStages, limit: 1, version: 1, schema: readingsOf(routes.listStages.answer) },
  {
    name: 'releases',
    endpoint: releaseHistory,
    limit: 20,
    shorten: (releases: Release[]) => releases.slice(0, 200),
    version: 2,
    schema: readingsOf(z.array(Release)),
    earlier: {
      1: z
        .record(z.string(), z.object({ releases: z.array(Release), cachedAt }))
        .transform((byName) =>
          Object.values(byName).flatMap(({ releases: value, cachedAt: readAt }) =>
            value[0] ? [{ app: value[0].appId, readAt, value }] : [],
          ),
        ),
    },
  },
];

const storedSlices = [storedChanges, storedPins, ...storedConsoleSlices];

/** The cache only mirrors Heroku, so a full disk must not stop the app. */
function ignore(): void {}

/** Makes the account's store from what the device holds for it, and saves each later change. */
export async function openAccountStore(owner: string, services: AccountServices): Promise<AccountStore> {
  deleteSharedText().catch(ignore);
  await prefixOldKeys().catch(ignore);
  const [slices, readings] = await Promise.all([
    Promise.all(storedSlices.map(async (format) => [format.name, await accountValue(owner, format).read()])),
    Promise.all(storedReads.map((format) => accountValue(owner, format).read())),
  ]);

  const store = createAccountStore(services, Object.fromEntries(slices));
  storedReads.forEach(({ endpoint }, index) => {
    const oldestFirst = (readings[index] ?? []).sort((a, b) => a.readAt - b.readAt);
    store.dispatch(
      storeReadings(
        endpoint,
        oldestFirst.map(({ app, ...reading }) => ({ ...reading, argument: app ? { app } : undefined })),
      ),
    );
  });

  let before = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (services.isOpen()) saveChanged(owner, before, state);
    before = state;
  });
  return store;
}

function saveChanged(owner: string, before: AccountState, after: AccountState): void {
  for (const format of storedSlices) {
    const name = format.name as keyof AccountState;
    if (after[name] !== before[name]) accountValue(owner, format).write(after[name]).catch(ignore);
  }
  if (after.api.queries === before.api.queries) return;

  for (const format of storedReads) {
    const [was, is] = [cachedReadings(before, format.endpoint), cachedReadings(after, format.endpoint)];
    if (
      was.length === is.length &&
      was.every(({ value, readAt }, index) => value === is[index]!.value && readAt === is[index]!.readAt)
    )
      continue;
    const newest = is.sort((a, b) => b.readAt - a.readAt).slice(0, format.limit);
    const shorten = format.shorten ?? ((value) => value);
    accountValue(owner, format)
      .write(
        newest.map(({ argument, readAt, value }) => ({
          app: argument?.app,
          readAt,
          value: shorten(value as never),
        })),
      )
      .catch(ignore);
  }
}
