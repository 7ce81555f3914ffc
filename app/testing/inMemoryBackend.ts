import { routes, type Route } from '@heroku-management/contract';
import { failureOf, type Failure, type FailureKind } from '../src/services/api/failure';
import {
  callsFor,
  type AnyInput,
  type Backends,
  type Connection,
  type Outcome,
  type PlatformApi,
  type RouteName,
} from '../src/services/api/PlatformApi';
import { InMemoryApps } from './inMemoryApps';
import { InMemoryConsoles } from './inMemoryConsoles';
import { refuse } from './inMemoryData';
import { InMemoryLogs } from './inMemoryLogs';
import { InMemorySignIns } from './inMemorySignIns';

type CallName = RouteName | 'openLogs';

/** Stands between a call and its work, which it may delay, skip or follow with a failure. */
type Script = (work: () => unknown) => unknown;

/** The backend for component tests. One suite runs on this and on the real one, so that they agree. */
export class InMemoryBackend implements Backends {
  readonly apps = new InMemoryApps();
  readonly signIns = new InMemorySignIns();
  readonly logs = new InMemoryLogs();
  readonly consoles = new InMemoryConsoles();
  readonly calls: CallName[] = [];
  /** The connection of the latest call. */
  lastConnection: Connection | undefined;
  /** What each answer says is left of the rate limit. */
  callsLeft: number | undefined;
  /** Runs every call that has no script of its own. */
  intercept: (name: CallName, work: () => unknown) => unknown = (_, work) => work();

  private readonly listeners = new Set<(outcome: Outcome) => void>();
  private readonly scripts = new Map<CallName, Script>();

  scriptNext(name: CallName, script: Script): void {
    this.scripts.set(name, script);
  }

  failNext(name: CallName, kind: FailureKind, message = '', more?: Partial<Failure>): void {
    this.scriptNext(name, () => refuse(kind, message, more));
  }

  /** Keeps the next such call waiting until the returned function is called. */
  holdNext(name: CallName): () => void {
    let release!: () => void;
    const held = new Promise<void>((resolve) => (release = resolve));
    this.scriptNext(name, (work) => held.then(work));
    return release;
  }

  connect(connection: Connection): PlatformApi {
    return {
      ...callsFor((name, input) => this.answer(connection, name, input)),
      openLogs: (app, query, listener) =>
        this.logs.open(this.answer(connection, 'openLogs', { app }), query, listener),
      attachConsole: (attachUrl, from, listener) => this.consoles.attach(attachUrl, from, listener),
    };
  }

  /** A client with the newest session, for a test to act as another device would. */
  get client(): PlatformApi {
    return this.connect({ backendUrl: 'https://backend.example.com', token: this.signIns.newestToken });
  }

  onOutcome(listener: (outcome: Outcome) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  isWriting(): boolean {
    return false;
  }

  private async answer(connection: Connection, name: CallName, input: AnyInput): Promise<unknown> {
    const script: Script = this.scripts.get(name) ?? ((work) => this.intercept(name, work));
    this.scripts.delete(name);
    this.calls.push(name);
    this.lastConnection = connection;
    const report = (failure?: Failure): void =>
      this.listeners.forEach((listener) => listener({ connection, failure, callsLeft: this.callsLeft }));
    try {
      await Promise.resolve();
      // The store freezes what it is given, so it gets a copy.
      const answer = await script(() => structuredClone(this.handle(connection, name, input)));
      report();
      return answer;
    } catch (error) {
      report(failureOf(error));
      throw error;
    }
  }

  private handle({ token = '' }: Connection, name: CallName, input: AnyInput): unknown {
    const isOpen = name !== 'openLogs' && (routes[name] as Route).open;
    if (!isOpen && !this.signIns.tokens.has(token)) refuse('session_expired', 'Sign in again.');
    const app = input.app && this.apps.find(input.app);
    if (name === 'openLogs') return undefined;
    const handle = { ...this.signIns.handlers, ...this.apps.handlers, ...this.consoles.handlers }[name];
    if (!handle) throw new Error(`The in-memory backend has no ${name}`);
    return handle(input as never, { token, app } as never);
  }
}
