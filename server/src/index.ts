export { ConfigError, readConfig, type Config } from './config.ts';
export { runBackend } from './main.ts';
export { startBackend, type RunningBackend, type StartOptions } from './start.ts';
export type { Tuning } from './tuning.ts';
