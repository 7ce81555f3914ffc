/** Cleans up once and exits. A signal often comes twice: from the terminal, and passed on by the launcher. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  const onSignal = (): void => {
    closing ??= close().then(() => process.exit());
  };
  process.on('SIGINT', onSignal).on('SIGTERM', onSignal).on('SIGHUP', onSignal);
}
