import type { FormationEntry, FormationUpdate } from '@heroku-management/contract';
import * as z from 'zod';
import { herokuPath, type HerokuClient } from './client.ts';
import { WireFormationEntry } from './shapes.ts';

export function getFormation(heroku: HerokuClient, app: string): Promise<FormationEntry[]> {
  return heroku.list(herokuPath`/apps/${app}/formation`, WireFormationEntry);
}

/** Heroku's answer may hold only the types that changed. */
export function updateFormation(
  heroku: HerokuClient,
  app: string,
  changes: FormationUpdate[],
): Promise<FormationEntry[]> {
  const updates = changes.map(({ type, quantity, size }) => ({
    type,
    quantity,
    dyno_size: size && { name: size },
  }));
  return heroku.request(
    { method: 'PATCH', path: herokuPath`/apps/${app}/formation`, body: { updates } },
    z.array(WireFormationEntry),
  );
}
