import { INSTALL_PATH } from '@heroku-management/contract';
import type { FastifyInstance } from 'fastify';
import { renderSVG } from 'uqr';
import type { Config } from '../config.ts';
import { ownOrigins } from './ownAddress.ts';

const STYLE = `
  body { margin: 0; padding: 24px 16px; background: #f9f9f9; color: #111827; font: 16px/1.5 system-ui, sans-serif }
  main { max-width: 46rem; margin: 0 auto }
  header { display: flex; align-items: center; gap: 12px }
  h1 { margin: 0; font-size: 1.25rem }
  section { display: flex; flex-wrap: wrap; justify-content: center; gap: 8px 24px; margin: 16px 0; padding: 16px;
    border: 1px solid #e5e7eb; border-radius: 12px; background: #fff }
  figure { width: 15rem; margin: 0; text-align: center; overflow-wrap: anywhere }
  svg { border-radius: 8px }
  ol { flex: 1 1 16rem; margin: 0; padding-left: 24px }
  li { margin: 12px 0 }
  a { color: #0e7490 }
  @media (prefers-color-scheme: dark) {
    body { background: #121212; color: #fff }
    section { border-color: #1a1a1e; background: #1a1a1e }
    a { color: #05e6f2 }
  }`;

/** `origin` is an HTTPS origin that passed `ownOrigins`. It is escaped because a URL's host may hold `&` or `"`. */
function installSteps(origin: string): string {
  const shown = origin.replace(/[&"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<figure>
      <div role="img" aria-label="QR code of this app’s address">${renderSVG(origin, { border: 3 })}</div>
      <figcaption><a href="${shown}">${shown}</a></figcaption>
    </figure>
    <ol>
      <li>Scan the code with your phone’s camera, and open the link.</li>
      <li>On an iPhone or iPad, choose <b>Share</b> in Safari, then <b>Add to Home Screen</b>. On Android, choose
        <b>Install app</b> in Chrome’s menu.</li>
      <li>Open the app from the home screen, and sign in there. It does not share Safari’s sign-in.</li>
      <li>Sign in with an API key. Heroku’s Dashboard has yours under <b>Account settings</b>. The app’s Settings
        then show how to turn on <b>Continue in browser</b>.</li>
    </ol>`;
}

const NEEDS_HTTPS = `<p>A phone cannot install the app from this address. Put HTTPS in front of the backend and set
    <code>PUBLIC_URL</code>, or host it on Heroku. Until then you can <a href="/">use the app in this browser</a>.</p>`;

export const DISK_IS_WIPED =
  'Heroku wipes this backend’s disk about once a day and at each change of its config vars, which signs everyone ' +
  'out. To stay signed in, set REDIS_URL to a Redis of your own.';

/** The page that Heroku opens after a deploy. It has no script, and names the manifest so that it can be installed. */
export function registerInstallPage(http: FastifyInstance, config: Config): void {
  http.get(INSTALL_PATH, ({ headers }, reply) => {
    const [origin] = ownOrigins(config, headers.host);
    return reply.header('cache-control', 'no-cache').type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>Heroku Management</title>
<link rel="manifest" href="/manifest.webmanifest">
<link rel="icon" href="/icons/icon.svg" type="image/svg+xml">
<link rel="apple-touch-icon" href="/icons/apple-touch-icon.png">
<style>${STYLE}</style>
<main>
  <header><img src="/icons/icon.svg" alt="" width="36" height="36"><h1>Put Heroku Management on your phone</h1></header>
  <section>${origin.startsWith('https:') ? installSteps(origin) : NEEDS_HTTPS}</section>
  ${config.herokuRouter && !config.redisUrl ? `<p>${DISK_IS_WIPED}</p>` : ''}
</main>
</html>`);
  });
}
