let activeDsn: string | undefined;
let capture: ((error: unknown) => void) | undefined;

/** Passing undefined stops reports at once. Sentry is large, so it is loaded only when there is somewhere to report to. */
export async function sendCrashesTo(dsn: string | undefined): Promise<void> {
  if (dsn === activeDsn) return;
  activeDsn = dsn;
  if (!dsn) return;
  const { startSentry } = await import('./sentry');
  if (dsn === activeDsn) capture = startSentry(dsn, () => dsn === activeDsn);
}

export const reportCrash = (error: unknown): void => capture?.(error);
