import type { Config } from './config.ts';
import type { HerokuTransport } from './heroku/transport.ts';
import type { Log } from './log.ts';
import type { Store } from './store/store.ts';
import type { Tuning } from './tuning.ts';

/** What every part of the backend stands on. */
export interface Services {
  config: Config;
  tuning: Tuning;
  log: Log;
  store: Store;
  transport: HerokuTransport;
}
