import { sizeLabel, type DynoSize } from '@heroku-management/contract';
import * as z from 'zod';
import { getAppRuntime } from './apps.ts';
import { herokuPath, type HerokuClient } from './client.ts';
import { ifRefused } from './errors.ts';
import { WireDynoSize } from './shapes.ts';

/** List prices in dollars a month, for sizes whose cost Heroku leaves out. Eco dynos share one flat fee. */
const LIST_PRICES = new Map(
  Object.entries({
    ...{ eco: 0, basic: 7, 'standard-1x': 25, 'standard-2x': 50 },
    ...{ 'performance-m': 250, 'performance-l': 500, 'performance-l-ram': 500 },
    ...{ 'performance-xl': 750, 'performance-2xl': 1500 },
    ...{ 'private-s': 225, 'private-m': 450, 'private-l': 900 },
    ...{ 'private-l-ram': 500, 'private-xl': 750, 'private-2xl': 1500 },
    ...{ 'shield-s': 270, 'shield-m': 540, 'shield-l': 1080 },
    ...{ 'shield-l-ram': 600, 'shield-xl': 900, 'shield-2xl': 1800 },
    ...{ 'dyno-1c-0.5gb': 25, 'dyno-1c-4gb': 80, 'dyno-1c-8gb': 100 },
    ...{ 'dyno-2c-1gb': 50, 'dyno-2c-4gb': 150, 'dyno-2c-8gb': 160, 'dyno-2c-16gb': 250 },
    ...{ 'dyno-4c-8gb': 300, 'dyno-4c-16gb': 320, 'dyno-4c-32gb': 500 },
    ...{ 'dyno-8c-16gb': 600, 'dyno-8c-32gb': 640, 'dyno-8c-64gb': 750 },
    ...{ 'dyno-16c-32gb': 1200, 'dyno-16c-64gb': 1000, 'dyno-16c-128gb': 1500, 'dyno-32c-64gb': 2400 },
  }),
);

export async function listSizes(heroku: HerokuClient, app: string): Promise<DynoSize[]> {
  const [runtime, available] = await Promise.all([
    getAppRuntime(heroku, app),
    // Heroku calls this endpoint a prototype, so it may withdraw or restrict it.
    heroku
      .get(herokuPath`/apps/${app}/available-dyno-sizes`, z.array(WireDynoSize))
      .catch(ifRefused([403, 404, 406, 410], undefined)),
  ]);
  const sizes =
    available ??
    (await heroku.list('/dyno-sizes', WireDynoSize)).filter(
      (size) =>
        (size.generation || 'cedar') === runtime.generation &&
        (runtime.generation === 'fir' || size.private_space_only === runtime.inPrivateSpace),
    );
  return sizes.map(({ name, memory, cost }) => {
    const listPrice = LIST_PRICES.get(sizeLabel(name, runtime).toLowerCase());
    // Heroku's cost is that of the Private size in a Shield space, and that of the whole pool for Eco.
    const useCost = cost && !runtime.inShieldSpace && listPrice !== 0;
    return { name, memoryGb: memory, dollarsAMonth: useCost ? cost.cents / 100 : listPrice };
  });
}
