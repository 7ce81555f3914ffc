import { App, type ConsoleSession } from '@heroku-management/contract';
import { failureOf, type FailureKind } from '../src/services/api/ApiError';
import type { Connection, OutcomeListener, PlatformApi } from '../src/services/api/PlatformApi';
import { makeApp, makeRelease, sizes, type AppRecord } from './inMemoryData';
import { InMemorySignIns, refuse } from './inMemorySignIns';
import {
  echoConsole,
  emitTimedLines,
  InMemorySocket,
  type InMemoryConsoleSocket,
  type InMemoryLogSocket,
} from './inMemorySockets';

type CallName = keyof PlatformApi;

/** The backend for component tests. One suite runs on this and on the real client, so that they agree. */
export class InMemoryPlatformApi implements PlatformApi {
  apps: AppRecord[] = [makeApp('shop', 1), makeApp('blog', 2)];
  /** Set to false to push a test's own lines through `logSockets`. */
  emitsLogLines = true;
  readonly calls: CallName[] = [];
  readonly signIns = new InMemorySignIns();
  readonly tokens = this.signIns.tokens;
  readonly logSockets: InMemoryLogSocket[] = [];
  readonly consoleSockets: InMemoryConsoleSocket[] = [];
  connection: Connection = { backendUrl: '' };

  private readonly listeners = new Set<OutcomeListener>();
  private readonly scripted = new Map<CallName, () => Promise<void>>();
  private readonly consoles = new Map<string, { session: ConsoleSession; text: string }>();

  failNext(name: CallName, kind: FailureKind, message = ''): void {
    this.scripted.set(name, async () => refuse(kind, message));
  }

  /** Keeps the next such call waiting until the returned function is called. */
  holdNext(name: CallName): () => void {
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    this.scripted.set(name, () => held);
    return release;
  }

  connect: PlatformApi['connect'] = (connection) => void (this.connection = connection);

  onOutcome: PlatformApi['onOutcome'] = (listener) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  health: PlatformApi['health'] = () => this.answer('health', () => this.signIns.health());

  healthAt: PlatformApi['healthAt'] = () => this.answer('healthAt', () => this.signIns.health());

  signIn: PlatformApi['signIn'] = (credentials) =>
    this.answer('signIn', () => this.signIns.begin(credentials));

  submitCode: PlatformApi['submitCode'] = ({ code }) =>
    this.answer('submitCode', () => this.signIns.submitCode(code));

  startBrowserSignIn: PlatformApi['startBrowserSignIn'] = (start) =>
    this.answer('startBrowserSignIn', () => this.signIns.startInBrowser(start));

  finishBrowserSignIn: PlatformApi['finishBrowserSignIn'] = (finish) =>
    this.answer('finishBrowserSignIn', () => this.signIns.finishInBrowser(finish));

  signOutLate: PlatformApi['signOutLate'] = (_, tokenHash) =>
    this.answer('signOutLate', () => this.signIns.endByHash(tokenHash));

  signOut: PlatformApi['signOut'] = () => {
    const { token = '' } = this.connection;
    return this.answer('signOut', () => void this.tokens.delete(token));
  };

  listApps: PlatformApi['listApps'] = () =>
    this.answer('listApps', () => this.visibleApps().map((app) => App.parse(app)));

  getApp: PlatformApi['getApp'] = (app) =>
    this.onApp('getApp', app, ({ releases, ...detail }) => ({
      ...detail,
      currentRelease: releases.find((release) => release.current) ?? null,
    }));

  getFormation: PlatformApi['getFormation'] = (app) =>
    this.onApp('getFormation', app, ({ formation }) => formation);

  updateFormation: PlatformApi['updateFormation'] = (app, updates) =>
    this.onApp('updateFormation', app, ({ formation }) =>
      formation.map((entry) =>
        Object.assign(
          entry,
          updates.find(({ type }) => type === entry.type),
        ),
      ),
    );

  listSizes: PlatformApi['listSizes'] = (app) => this.onApp('listSizes', app, () => sizes);

  /** A starting dyno is up the next time that it is listed. */
  listDynos: PlatformApi['listDynos'] = (app) =>
    this.onApp('listDynos', app, (record) => {
      const listed = record.dynos;
      record.dynos = listed.map((dyno) => (dyno.state === 'starting' ? { ...dyno, state: 'up' } : dyno));
      return listed;
    });

  restart: PlatformApi['restart'] = (app) =>
    this.onApp('restart', app, ({ dynos }) => dynos.forEach((dyno) => (dyno.state = 'starting')));

  setMaintenance: PlatformApi['setMaintenance'] = (app, maintenance) =>
    this.onApp('setMaintenance', app, (record) => App.parse(Object.assign(record, { maintenance })));

  listReleases: PlatformApi['listReleases'] = (app, before = Infinity) =>
    this.onApp('listReleases', app, ({ releases }) => releases.filter(({ version }) => version < before));

  rollback: PlatformApi['rollback'] = (app, releaseId) =>
    this.onApp('rollback', app, ({ id, releases }) => {
      const target =
        releases.find((release) => release.id === releaseId) ??
        refuse('not_found', "Couldn't find that release.");
      const made = makeRelease(id, releases[0]!.version + 1, `Rollback to v${target.version}`, true);
      releases.forEach((release) => (release.current = false));
      releases.unshift(made);
      return made;
    });

  openLogs: PlatformApi['openLogs'] = (app, after, listener) => {
    const socket: InMemoryLogSocket = new InMemorySocket(listener);
    this.logSockets.push(socket);
    this.onApp('openLogs', app, () => {
      socket.push({ type: 'ready', history: true });
      if (this.emitsLogLines && socket.open) emitTimedLines(socket, after);
    }).catch((error: unknown) => socket.end(failureOf(error)));
    return socket;
  };

  startConsole: PlatformApi['startConsole'] = (app, request) =>
    this.onApp('startConsole', app, ({ id: appId, name: appName }) => {
      if (this.consoles.has(appId)) refuse('conflict', 'A console is already open on this app.');
      const id = `console-${this.calls.length}`;
      const session: ConsoleSession = {
        id,
        appId,
        appName,
        ...request,
        busy: false,
        expiresAt: new Date(Date.now() + 14_400_000).toISOString(),
        attachUrl: `/consoles/${id}`,
        status: 'connecting',
        startedAt: new Date().toISOString(),
        endedAt: null,
      };
      this.consoles.set(appId, { session, text: '' });
      return session;
    });

  getConsole: PlatformApi['getConsole'] = (app) =>
    this.onApp(
      'getConsole',
      app,
      ({ id }) => this.consoles.get(id)?.session ?? refuse('not_found', 'No console is open.'),
    );

  endConsole: PlatformApi['endConsole'] = (app) =>
    this.onApp('endConsole', app, ({ id }) => {
      if (!this.consoles.delete(id)) refuse('not_found', 'No console is open.');
      this.consoleSockets.at(-1)?.end();
    });

  listConsoles: PlatformApi['listConsoles'] = () =>
    this.answer('listConsoles', () => [...this.consoles.values()].map(({ session }) => session));

  attachConsole: PlatformApi['attachConsole'] = (attachUrl, from, listener) => {
    const socket: InMemoryConsoleSocket = new InMemorySocket(listener);
    const open = [...this.consoles.values()].find(({ session }) => session.attachUrl === attachUrl);
    this.consoleSockets.push(socket);
    if (open) echoConsole(socket, open, from);
    else socket.end({ kind: 'not_found', message: 'No console is open.' });
    return socket;
  };

  private visibleApps(): AppRecord[] {
    return this.tokens.has(this.connection.token ?? '')
      ? this.apps
      : refuse('session_expired', 'Sign in again.');
  }

  private onApp<Answer>(name: CallName, app: string, work: (record: AppRecord) => Answer): Promise<Answer> {
    return this.answer(name, () =>
      work(
        this.visibleApps().find((record) => record.id === app || record.name === app) ??
          refuse('not_found', "Couldn't find that app."),
      ),
    );
  }

  private async answer<Answer>(name: CallName, work: () => Answer): Promise<Answer> {
    const script = this.scripted.get(name);
    this.scripted.delete(name);
    this.calls.push(name);
    try {
      await script?.();
      // A copy, because the store freezes what it is given.
      const answer = structuredClone(work());
      this.listeners.forEach((listener) => listener());
      return answer;
    } catch (error) {
      this.listeners.forEach((listener) => listener(failureOf(error)));
      throw error;
    }
  }
}
