import { BROWSER_RETURN_LINK, BROWSER_RETURN_PATH } from '@heroku-management/contract';

/** This page is for a browser that comes back from Heroku without a `state` that says which app began the sign-in. */
const page = (title: string, text: string, query = ''): string => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
<style>
  body { margin: 0; background: light-dark(#f9f9f9, #121212); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 24rem; margin: 15vh auto; padding: 1.5rem; text-align: center }
  h1 { font-size: 1.25rem }
  a { display: block; margin-top: 0.75rem; padding: 0.75rem; border-radius: 8px; font-weight: 600;
    color: light-dark(#0e7490, #05e6f2); text-decoration: none }
  a:first-of-type { margin-top: 1.5rem; background: #05e6f2; color: #111827 }
</style>
<main>
  <h1>${title}</h1>
  <p>${text}</p>
  <a href="${BROWSER_RETURN_PATH}${query}">Back to sign-in</a>
  <a href="${BROWSER_RETURN_LINK}${query}">Back to the iOS or Android app</a>
</main>
</html>`;

export const EXPIRED_PAGE = page('That sign-in has expired', 'Go back and start again.');

export const DENIED_PAGE = page(
  'Sign-in was cancelled',
  'Access was not allowed on Heroku’s page. Go back to try again, or to use an API key.',
  '?error=denied',
);
