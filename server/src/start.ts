import { isIPv6, type AddressInfo } from 'node:net';
import { routes, type Health } from '@heroku-management/contract';
import type { DestinationStream } from 'pino';
import manifest from '../../package.json' with { type: 'json' };
import { registerApps } from './apps/routes.ts';
import type { Backend } from './backend.ts';
import { ConfigError, type Config } from './config.ts';
import { registerConsole } from './console/routes.ts';
import { ApiError } from './errors.ts';
import { HerokuTransport } from './heroku/transport.ts';
import { sendAnswer } from './http/answers.ts';
import { registerGuards } from './http/guards.ts';
import { registerInstallPage } from './http/installPage.ts';
import { warnOfUntrustedProxy } from './http/ownAddress.ts';
import { createRateLimits } from './http/rateLimits.ts';
import { createRoutes } from './http/routes.ts';
import { createHttpServer } from './http/server.ts';
import { createSockets } from './http/sockets.ts';
import { registerWebApp } from './http/webApp.ts';
import { createLog } from './log.ts';
import { registerLogs } from './logs/routes.ts';
import type { Services } from './services.ts';
import { registerSession } from './session/routes.ts';
import { Sessions } from './session/sessions.ts';
import { openRedisStore } from './store/redis.ts';
import { openSqliteStore } from './store/sqlite.ts';
import { defaultTuning, type Tuning } from './tuning.ts';
import { settleWithin } from './waiting.ts';

type Feature = (backend: Backend) => void | Promise<void>;

const features: Feature[] = [registerHealth, registerSession, registerApps, registerConsole, registerLogs];

/** How long running calls may hold back the shutdown hooks, which must get their turn before a host's SIGKILL. */
const HOOKS_START_MS = 2_000;

export interface StartOptions {
  tuning?: Partial<Tuning>;
  logTo?: DestinationStream;
  extraFeatures?: Feature[];
}

export interface RunningBackend {
  /** Where it listens. */
  url: string;
  /** Lets running calls finish, runs the shutdown hooks, and ends every socket. It may be called again. */
  close(): Promise<void>;
}

function registerHealth({ http, config }: Backend): void {
  const body: Health = {
    ok: true,
    version: manifest.version,
    browserSignIn: config.oauth !== undefined,
    sentryDsn: config.sentryDsn,
  };
  http.get(routes.health.path, (_request, reply) => sendAnswer(reply, { status: 200, body }));
}

function urlOf({ address, port }: AddressInfo): string {
  const host = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

export async function startBackend(config: Config, options: StartOptions = {}): Promise<RunningBackend> {
  const tuning = { ...defaultTuning, ...options.tuning };
  const log = createLog(config.logLevel, options.logTo);
  const store = config.redisUrl
    ? await openRedisStore(config.redisUrl, log, config.redisVerifiesCertificate)
    : openSqliteStore(config.dataDir, log);
  const transport = new HerokuTransport(config.herokuApiUrl, tuning.herokuDeadlineMs);
  const services: Services = { config, tuning, log, store, transport };

  const sessions = new Sessions(services);
  const http = await createHttpServer(services);
  const limits = await createRateLimits(http, services);
  const sockets = await createSockets(http, services, sessions, limits);
  const calls = createRoutes(http, services, sessions, limits);
  await registerGuards(http, config);
  warnOfUntrustedProxy(http, config, log);
  if (config.webRoot) {
    await registerWebApp(http, config.webRoot);
    registerInstallPage(http, config);
  }

  let closing: Promise<void> | undefined;
  http.addHook('onRequest', async () => {
    if (closing) throw new ApiError('platform_unavailable', 'The backend is restarting. Try again shortly.');
  });

  const shutdownHooks: (() => void | Promise<void>)[] = [];
  async function shutDown(): Promise<void> {
    await settleWithin(HOOKS_START_MS, calls.running);
    const hooks = shutdownHooks.map((hook) =>
      Promise.try(hook).catch((error: unknown) => log.warn({ error }, 'a shutdown hook failed')),
    );
    await settleWithin(tuning.hooksMs, hooks);
    await Promise.all([sockets.endAll(), settleWithin(tuning.herokuDeadlineMs, calls.running)]);
    await http.close();
    await sessions.close();
    await Promise.all([transport.close(), store.close()]);
  }
  const close = (): Promise<void> => (closing ??= shutDown());

  const backend: Backend = {
    ...services,
    sessions,
    http,
    limits,
    route: calls.add,
    socket: sockets.add,
    onShutdown: (hook) => void shutdownHooks.push(hook),
  };
  for (const register of [...features, ...(options.extraFeatures ?? [])]) await register(backend);
  await http.ready();

  await http
    .listen({ host: config.host, port: config.port })
    .catch(async ({ code }: NodeJS.ErrnoException) => {
      await close();
      const reason = code === 'EADDRINUSE' ? 'another program is using it' : code;
      throw new ConfigError(`Cannot listen on HOST ${config.host}, PORT ${config.port}: ${reason}.`);
    });
  return { url: urlOf(http.server.address() as AddressInfo), close };
}
