import type { ConsoleSession } from '@heroku-management/contract';
import { failureOf } from '../../services/api/failure';
import type { PlatformApi } from '../../services/api/PlatformApi';

/** By app name. The screen is left before its console has ended, and the next screen must not find it open. */
const endings = new Map<string, Promise<unknown>>();

function noneIfNotFound(error: unknown): undefined {
  if (failureOf(error).kind !== 'not_found') throw error;
}

export const askForOpenConsole = (api: PlatformApi, appName: string): Promise<ConsoleSession | undefined> =>
  api.getConsole({ app: appName }).catch(noneIfNotFound);

export const endOpenConsole = (api: PlatformApi, appName: string): Promise<void> =>
  api.endConsole({ app: appName }).catch(noneIfNotFound);

export function trackEnding(appName: string, ending: Promise<unknown>): void {
  const settled = ending.catch(() => {});
  endings.set(appName, settled);
  void settled.then(() => endings.get(appName) === settled && endings.delete(appName));
}

export async function afterEnding(appName: string): Promise<void> {
  await endings.get(appName);
}

export async function findOpenConsole(
  api: PlatformApi,
  appName: string,
): Promise<ConsoleSession | undefined> {
  await afterEnding(appName);
  return askForOpenConsole(api, appName);
}
