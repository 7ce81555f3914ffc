import { ConfigError, readConfig } from './config.ts';
import { describeOAuthSetup } from './session/browserSignIn.ts';
import { drawQrCode } from './qrCode.ts';
import { startBackend, type RunningBackend, type StartOptions } from './start.ts';

interface RunOptions extends StartOptions {
  /** Gives the folder of the web app. Called once the settings are known to be good, since it may build. */
  webRoot?: () => string | Promise<string>;
}

/** Runs the backend as this process's one job, with the settings of its environment. */
export async function runBackend({ webRoot, ...options }: RunOptions = {}): Promise<RunningBackend> {
  // A closed terminal or pipe must not end the process, which may have dynos to stop.
  process.stderr.on('error', () => {});
  try {
    const config = readConfig(process.env);
    const backend = await startBackend({ ...config, webRoot: await webRoot?.() }, options);

    // A signal comes twice when both a process group and its launcher pass it on. The second must not cut the first short.
    const exit = (): void => void backend.close().then(() => process.exit(0));
    process.on('SIGTERM', exit).on('SIGINT', exit).on('SIGHUP', exit);

    const elsewhere = config.publicUrl ? ` (listening on ${backend.url})` : '';
    const what = webRoot ? 'Heroku Management' : 'The backend, with no web app,';
    console.log(`${what} is at ${config.publicUrl ?? backend.url}${elsewhere}`);
    if (!config.oauth) console.log(describeOAuthSetup(config.publicUrl ?? backend.url));
    if (webRoot && config.publicUrl?.startsWith('https:')) {
      console.log(
        `Scan this with a phone, then add the page to its home screen.\n${drawQrCode(config.publicUrl)}`,
      );
    }
    return backend;
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
