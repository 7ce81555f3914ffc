// Answers with the files of one build, and leaves every other request, the API's included, to the network.
import { isWebAppPath } from '@heroku-management/contract';
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import { MAY_RELOAD, TAKE_OVER } from '../src/features/updates/messages';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const BUILD_FILES: PrecacheEntry[];

/** A page that the browser has frozen gives no answer, and counts as busy. */
const ANSWER_MS = 3000;

function mayReload(page: Client): Promise<boolean> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => resolve(data === true);
    page.postMessage(MAY_RELOAD, [port2]);
    setTimeout(() => resolve(false), ANSWER_MS);
  });
}

/** Taking over deletes the last build's files, which any page that stays open still needs. */
async function takeOverIfAllAgree(): Promise<void> {
  const windows = await self.clients.matchAll({ includeUncontrolled: true });
  const pages = windows.filter(({ url }) => isWebAppPath(new URL(url).pathname));
  if ((await Promise.all(pages.map(mayReload))).every(Boolean)) await self.skipWaiting();
}

self.addEventListener('message', (event) => {
  if (event.data === TAKE_OVER) event.waitUntil(takeOverIfAllAgree());
});

clientsClaim();
precacheAndRoute(BUILD_FILES, { cleanURLs: false });
registerRoute(
  ({ request, url }) => request.mode === 'navigate' && isWebAppPath(url.pathname),
  createHandlerBoundToURL('/index.html'),
);
