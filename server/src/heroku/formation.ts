import type { DynoSize, FormationEntry, FormationUpdate } from '@heroku-management/contract';
import * as z from 'zod';
import { getAppRuntime } from './apps.ts';
import { herokuPath, type HerokuClient } from './client.ts';
import { HerokuRefusal } from './errors.ts';
import { WireDynoSize, WireFormationEntry } from './shapes.ts';

type WireSize = z.infer<typeof WireDynoSize>;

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

async function sizesOfGeneration(heroku: HerokuClient, app: string): Promise<WireSize[]> {
  const [runtime, sizes] = await Promise.all([
    getAppRuntime(heroku, app),
    heroku.list('/dyno-sizes', WireDynoSize),
  ]);
  return sizes.filter(
    (size) =>
      (size.generation || 'cedar') === runtime.generation &&
      (runtime.generation === 'fir' || size.private_space_only === runtime.inPrivateSpace),
  );
}

export async function listSizes(heroku: HerokuClient, app: string): Promise<DynoSize[]> {
  const sizes = await heroku
    .get(herokuPath`/apps/${app}/available-dyno-sizes`, z.array(WireDynoSize))
    .catch((error: unknown) => {
      // Heroku calls this endpoint a prototype, so it may withdraw or restrict it.
      const withdrawn = error instanceof HerokuRefusal && [403, 404, 406, 410].includes(error.status);
      if (!withdrawn) throw error;
      return sizesOfGeneration(heroku, app);
    });
  return sizes.map(({ name, memory }) => ({ name, memoryGb: memory }));
}
