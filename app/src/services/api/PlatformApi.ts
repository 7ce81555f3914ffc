import type {
  App,
  AppDetail,
  BrowserFinish,
  BrowserStart,
  CodeAnswer,
  ConsoleClientFrame,
  ConsoleFrame,
  ConsoleRequest,
  ConsoleSession,
  Credentials,
  Dyno,
  DynoSize,
  FormationEntry,
  FormationUpdate,
  Health,
  LogFrame,
  LoginPage,
  Release,
  Session,
  TwoFactorChallenge,
} from '@heroku-management/contract';
import type { Failure } from './ApiError';

/** Address and token are only ever set together, so that a token cannot follow a change of address. */
export interface Connection {
  backendUrl: string;
  token?: string;
}

export interface SocketListener<Frame> {
  onFrame(frame: Frame): void;
  /** Called once, unless the app closed the socket itself. A dropped or dead link is `unreachable`. */
  onEnd(failure?: Failure): void;
}

export interface FrameSocket<Sent = never> {
  /** False when the socket is not open. Nothing is queued. */
  send(frame: Sent): boolean;
  close(): void;
}

/** Hears how each call and socket went: with no failure when the backend answered well. */
export type OutcomeListener = (failure?: Failure) => void;

/** All that the app knows of the backend. `app` is an app's id or name. Calls reject with an ApiError. */
export interface PlatformApi {
  connect(connection: Connection): void;
  onOutcome(listener: OutcomeListener): () => void;

  health(): Promise<Health>;
  signIn(credentials: Credentials): Promise<Session | TwoFactorChallenge>;
  submitCode(answer: CodeAnswer): Promise<Session>;
  startBrowserSignIn(start: BrowserStart): Promise<LoginPage>;
  finishBrowserSignIn(finish: BrowserFinish): Promise<Session>;

  // These three outlast a change of connection, and no outcome listener hears of them.
  healthAt(backendUrl: string): Promise<Health>;
  signOut(): Promise<void>;
  signOutLate(backendUrl: string, tokenHash: string): Promise<void>;

  listApps(): Promise<App[]>;
  getApp(app: string): Promise<AppDetail>;
  getFormation(app: string): Promise<FormationEntry[]>;
  updateFormation(app: string, updates: FormationUpdate[]): Promise<FormationEntry[]>;
  listSizes(app: string): Promise<DynoSize[]>;
  listDynos(app: string): Promise<Dyno[]>;
  restart(app: string): Promise<void>;
  setMaintenance(app: string, maintenance: boolean): Promise<App>;
  listReleases(app: string, before?: number): Promise<Release[]>;
  rollback(app: string, releaseId: string): Promise<Release>;

  openLogs(app: string, after: string | undefined, listener: SocketListener<LogFrame>): FrameSocket;

  startConsole(app: string, request: ConsoleRequest): Promise<ConsoleSession>;
  getConsole(app: string): Promise<ConsoleSession>;
  endConsole(app: string): Promise<void>;
  /** The open consoles that signing out would end. */
  listConsoles(): Promise<ConsoleSession[]>;
  attachConsole(
    attachUrl: string,
    from: number,
    listener: SocketListener<ConsoleFrame>,
  ): FrameSocket<ConsoleClientFrame>;
}
