import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Accounts, createAccount, type Account, type AccountSpec } from './auth/accounts.ts';
import { Authorizations } from './auth/authorizations.ts';
import { applyConventions, requireToken } from './auth/gate.ts';
import { identityRoutes } from './auth/identityRoutes.ts';
import { OAuth } from './auth/oauth.ts';
import { RateLimits } from './auth/rateLimits.ts';
import { accountRoutes, signInRoutes } from './auth/routes.ts';
import { defaultAccess, exampleAccounts, exampleApps, exampleLogRates } from './examples.ts';
import { Faults } from './http/faults.ts';
import { Journal } from './http/journal.ts';
import { createHost, LOOPBACK, type Interception } from './http/server.ts';
import { Logs, type LogSettings } from './logs/logs.ts';
import { logRoutes } from './logs/routes.ts';
import { certificate } from './oneOff/certificate.ts';
import { OneOffs, type OneOffSettings } from './oneOff/oneOffs.ts';
import { oneOffRoutes } from './oneOff/routes.ts';
import { Apps } from './platform/apps.ts';
import { appControls, type AppControls } from './platform/controls.ts';
import { releaseRoutes } from './platform/releaseRoutes.ts';
import { platformRoutes } from './platform/routes.ts';
import { Runtime, type WriteLog } from './platform/runtime.ts';
import { teamRoutes } from './platform/teamRoutes.ts';
import { defaultTimings, Schedule, type Timings } from './timings.ts';

export type { Account } from './auth/accounts.ts';
export type { Fault } from './http/faults.ts';

export interface SandboxOptions {
  /** The API's port. Any free one unless told. */
  port?: number;
  timings?: Partial<Timings>;
  /** Makes the example apps log steadily. Without it they have a history, and are quiet. */
  liveTraffic?: boolean;
  logs?: Partial<LogSettings>;
  oneOffs?: Partial<OneOffSettings>;
}

/** Controls take and return plain data, so that they also work across processes. */
export interface Sandbox extends AppControls {
  apiUrl: string;
  idUrl: string;
  /** The rendezvous server's certificate, as PEM and as a file. */
  ca: string;
  caFile: string;
  accounts: Record<keyof typeof exampleAccounts, Account>;
  /** The example apps' names. */
  apps: Record<keyof typeof exampleApps, string>;
  addAccount: (spec: AccountSpec) => Account;
  updateAccount: (email: string, changes: Partial<Omit<AccountSpec, 'email' | 'apiKey'>>) => void;
  oauth: OAuth;
  authorizations: Authorizations;
  rateLimits: RateLimits;
  faults: Faults;
  journal: Journal;
  logs: Logs;
  oneOffs: OneOffs;
  setTimings: (timings: Partial<Timings>) => void;
  /** Ends, now, every boot and release phase that is under way. */
  finishTransitions: () => void;
  close: () => Promise<void>;
}

function mapValues<Key extends string, From, To>(
  record: Record<Key, From>,
  change: (value: From, key: Key) => To,
): Record<Key, To> {
  const entries = Object.entries<From>(record).map(([key, value]) => [key, change(value, key as Key)]);
  return Object.fromEntries(entries) as Record<Key, To>;
}

/** Starts a Heroku of its own on loopback, with fresh accounts, secrets and apps. */
export async function startSandbox(options: SandboxOptions = {}): Promise<Sandbox> {
  const { pem: ca } = await certificate('sandbox');
  const scratchRoot = mkdtempSync(path.join(tmpdir(), 'heroku-sandbox-'));
  const caFile = path.join(scratchRoot, 'ca.pem');
  writeFileSync(caFile, ca);

  const timings = { ...defaultTimings, ...options.timings };
  const transitions = new Schedule();
  const accounts = new Accounts();
  const authorizations = new Authorizations();
  const rateLimits = new RateLimits();
  const credentials = { accounts, authorizations, rateLimits };
  const oauth = new OAuth(accounts, authorizations);
  const apps = new Apps(defaultAccess);
  const logs = new Logs(apps, options.logs);
  const log: WriteLog = (app, origin, text) => void (apps.find(app.id) && logs.say(app.id, text, origin));
  const runtime = new Runtime(timings, transitions, log);
  const oneOffs = new OneOffs({ apps, runtime, timings, transitions, log, scratchRoot }, options.oneOffs);

  const faults = new Faults();
  const journal = new Journal();
  const interception: Interception = { faults, journal, timings, appName: (app) => apps.find(app)?.name };
  const api = createHost(interception);
  const identityHost = createHost(interception);
  const logHost = createHost(interception);

  identityRoutes(identityHost, accounts, oauth);
  applyConventions(api);
  signInRoutes(api, credentials, oauth);
  await api.register(async (signedIn) => {
    requireToken(signedIn, credentials);
    accountRoutes(signedIn, credentials);
    platformRoutes(signedIn, apps, runtime);
    releaseRoutes(signedIn, logHost, apps, runtime);
    teamRoutes(signedIn, apps);
    logRoutes(signedIn, logHost, apps, logs);
    oneOffRoutes(signedIn, apps, runtime, oneOffs);
  });

  function addAccount(spec: AccountSpec): Account {
    const account = createAccount(spec);
    accounts.add(account);
    authorizations.grant(account, { origin: 'apiKey', description: 'API key' });
    return account;
  }

  async function close(): Promise<void> {
    logs.close();
    faults.close();
    await Promise.all([api, identityHost, logHost].map((host) => host.close()));
    transitions.clear();
    await oneOffs.close();
    rmSync(scratchRoot, { recursive: true, force: true, maxRetries: 3 });
  }

  try {
    await api.listen({ host: LOOPBACK, port: options.port ?? 0 });
    await identityHost.listen({ host: LOOPBACK, port: 0 });
    await logHost.listen({ host: LOOPBACK, port: 0, backlog: 4096 });
    await oneOffs.listen();
  } catch (error) {
    await close();
    throw error;
  }

  return {
    apiUrl: api.listeningOrigin,
    idUrl: identityHost.listeningOrigin,
    ca,
    caFile,
    accounts: mapValues(exampleAccounts, addAccount),
    apps: mapValues(exampleApps, (spec, key) => {
      const { name } = apps.add(structuredClone(spec));
      if (options.liveTraffic) logs.setRate(name, exampleLogRates[key] ?? 0);
      return name;
    }),
    ...appControls(apps, runtime),
    addAccount,
    updateAccount: (email, changes) => void Object.assign(accounts.get(email), changes),
    oauth,
    authorizations,
    rateLimits,
    faults,
    journal,
    logs,
    oneOffs,
    setTimings: (changes) => void Object.assign(timings, changes),
    finishTransitions: () => transitions.runNow(),
    close,
  };
}
