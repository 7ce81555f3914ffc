/** What runs inside a one-off dyno. */
export interface Program {
  write: (input: Buffer) => void;
  signal: (signal: 'SIGHUP' | 'SIGTERM' | 'SIGKILL') => void;
  pause: () => void;
  resume: () => void;
}

export interface ProgramEvents {
  onOutput: (output: Buffer | string) => void;
  onExit: (status: number) => void;
}
