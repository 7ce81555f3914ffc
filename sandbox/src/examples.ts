import type { AccountSpec } from './auth/accounts.ts';
import type { AppSpec } from './platform/apps.ts';
import type { App } from './platform/model.ts';

export const exampleAccounts = {
  twoFactor: { email: 'oncall@example.com', twoFactor: true },
  noTwoFactor: { email: 'developer@example.com' },
  /** As on most real accounts, the API refuses the password and offers no code. */
  browserOnly: { email: 'admin@example.com', twoFactor: true, passwordRefusal: 'vaas_enrolled' },
  noApps: { email: 'newcomer@example.com' },
  suspended: { email: 'suspended@example.com', suspended: true },
  expiredPassword: { email: 'expired@example.com', passwordRefusal: 'password_expired' },
  /** Shares the main app and the Eco app, and no other. */
  colleague: { email: 'colleague@example.com' },
} satisfies Record<string, AccountSpec>;

const { twoFactor, noTwoFactor, browserOnly, colleague } = exampleAccounts;

const grant = (level: 'read' | 'write'): App['access'] => ({
  [twoFactor.email]: level,
  [noTwoFactor.email]: level,
  [browserOnly.email]: level,
});

/** Who can reach an app, unless its spec says otherwise. */
export const defaultAccess = grant('write');
const shared: App['access'] = { ...defaultAccess, [colleague.email]: 'write' };
const byColleague = { userEmail: colleague.email };
const faultless = { hasFaultyPages: false };

export const exampleApps = {
  main: {
    name: 'storefront',
    stage: 'production',
    access: shared,
    formation: [
      { type: 'web', quantity: 1 },
      { type: 'worker', quantity: 1 },
    ],
    releases: [
      { description: 'Initial release', eligibleForRollback: false },
      { description: 'Enable Logplex', eligibleForRollback: false },
      { description: 'Attach DATABASE (@ref:postgresql-curved-48213)', eligibleForRollback: false },
      {},
      { description: 'Set RAILS_MAX_THREADS config vars', sets: { RAILS_MAX_THREADS: '5' } },
      byColleague,
      { status: 'failed' },
      {},
      {},
      byColleague,
    ],
    hoursSinceRelease: 0.7,
  },
  /** Its newest release lacks a config var. A restart does not help, and a rollback or setting the var does. */
  crashing: {
    ...faultless,
    name: 'payment-webhooks',
    stage: 'production',
    releases: [{}, {}, {}, { ...byColleague, subject: 'Verify signatures', crashes: true }],
    hoursSinceRelease: 0.2,
  },
  /** Restarting web.2 ends its H12s. */
  timingOut: {
    ...faultless,
    name: 'checkout',
    stage: 'production',
    team: 'platform',
    formation: [{ type: 'web', quantity: 3 }],
    stuckDyno: 'web.2',
    hoursSinceRelease: 52,
  },
  /** A larger size for the worker ends its R14s. */
  outOfMemory: {
    ...faultless,
    name: 'image-resizer',
    formation: [
      { type: 'web', quantity: 1 },
      { type: 'worker', quantity: 1 },
    ],
    workerMemoryMb: 610,
    hoursSinceRelease: 75,
  },
  review: { ...faultless, name: 'checkout-pr-412', stage: 'review', team: 'platform' },
  otherReview: { ...faultless, name: 'checkout-pr-418', stage: 'review', team: 'platform' },
  fir: {
    name: 'search-api',
    stage: 'production',
    generation: 'fir',
    region: 'virginia',
    team: 'platform',
    space: { name: 'platform-fir', shield: false },
    consoleTransport: 'ssh',
    formation: [{ type: 'web', quantity: 2 }],
    hoursSinceRelease: 27,
  },
  readOnly: { name: 'finance-reports', team: 'finance', access: grant('read'), hoursSinceRelease: 215 },
  eco: {
    ...faultless,
    name: 'storefront-staging',
    stage: 'staging',
    access: shared,
    formation: [
      { type: 'web', quantity: 1, size: 'Eco' },
      { type: 'worker', quantity: 0, size: 'Eco' },
      { type: 'clock', quantity: 0, size: 'Eco' },
    ],
  },
  releasePhase: {
    name: 'orders-api',
    stage: 'production',
    region: 'eu',
    releasePhase: 'succeeds',
    formation: [
      { type: 'web', quantity: 3, size: 'Standard-2X' },
      { type: 'worker', quantity: 2 },
      { type: 'release', quantity: 0 },
    ],
    releases: 64,
    hoursSinceRelease: 6,
  },
  sshConsole: {
    ...faultless,
    name: 'customer-vault',
    region: 'frankfurt',
    team: 'compliance',
    space: { name: 'compliance-eu', shield: true },
    consoleTransport: 'ssh',
    hoursSinceRelease: 98,
  },
  noLogStream: {
    name: 'audit-trail',
    region: 'oregon',
    team: 'compliance',
    space: { name: 'compliance-us', shield: true },
    webUrl: null,
    hasLogStream: false,
    formation: [{ type: 'worker', quantity: 2 }],
    hoursSinceRelease: 340,
  },
  inMaintenance: { name: 'legacy-admin', stack: 'heroku-22', maintenance: true, hoursSinceRelease: 1900 },
} satisfies Record<string, AppSpec>;

/** Log lines a second, with `liveTraffic`. */
export const exampleLogRates: Partial<Record<keyof typeof exampleApps, number>> = {
  main: 8,
  crashing: 1,
  timingOut: 12,
  outOfMemory: 3,
  fir: 4,
  eco: 0.5,
  releasePhase: 40,
  sshConsole: 1,
  inMaintenance: 0.3,
};
