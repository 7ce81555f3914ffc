import { INSTALL_PATH } from '@heroku-management/contract';
import { ConfigError, readConfig, type Config } from './config.ts';
import { DISK_IS_WIPED } from './http/installPage.ts';
import { describeOAuthSetup } from './session/browserSignIn.ts';
import { drawQrCode } from './qrCode.ts';
import { startBackend, type RunningBackend, type StartOptions } from './start.ts';

interface RunOptions extends StartOptions {
  /** Gives the folder of the web app. Called once the settings are known to be good, since it may build. */
  webRoot?: () => string | Promise<string>;
}

/** The lines that tell the operator where the backend is, and what to do next. */
function describeStart(config: Config, listeningAt: string): string[] {
  const { publicUrl, herokuRouter, webRoot } = config;
  const what = webRoot ? 'Heroku Management' : 'The backend, with no web app,';
  if (herokuRouter) {
    return [
      `${what} is behind Heroku's router (listening on ${listeningAt})`,
      `To put it on a phone, open ${INSTALL_PATH} at the app's address.`,
      ...(config.redisUrl ? [] : [DISK_IS_WIPED]),
    ];
  }

  const lines = [`${what} is at ${publicUrl ? `${publicUrl} (listening on ${listeningAt})` : listeningAt}`];
  if (!config.oauth) lines.push(describeOAuthSetup(publicUrl ?? listeningAt));
  if (webRoot && publicUrl?.startsWith('https:'))
    lines.push('Scan this with a phone, then add the page to its home screen.', drawQrCode(publicUrl));
  return lines;
}

/** Runs the backend as this process's one job, with the settings of its environment. */
export async function runBackend({ webRoot, ...options }: RunOptions = {}): Promise<RunningBackend> {
  // A closed terminal or pipe must not end the process, which may have dynos to stop.
  process.stderr.on('error', () => {});
  try {
    const config = { ...readConfig(process.env), webRoot: await webRoot?.() };
    const backend = await startBackend(config, options);

    // A signal comes twice when both a process group and its launcher pass it on. The second must not cut the first short.
    const exit = (): void => void backend.close().then(() => process.exit(0));
    process.on('SIGTERM', exit).on('SIGINT', exit).on('SIGHUP', exit);

    console.log(describeStart(config, backend.url).join('\n'));
    return backend;
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
