<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Heroku Management</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F9F9F9" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121212" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background-color: #f9f9f9;
        overscroll-behavior: none;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background-color: #121212;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url(/icons/icon.svg) center / 72px no-repeat;
      }
      /* A browser scrolls a box with hidden overflow to show a focused field, which would lift the sheet too high. */
      #sheets > div > div {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Heroku Management needs JavaScript. Turn it on for this site, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
