/** The paths that the web app routes itself. `*` is any ending. `/apps` and `/session` are the API's. */
export const WEB_APP_PATHS = ['/', '/app/*', '/settings', '/sign-in*'];

export const isWebAppPath = (path: string): boolean =>
  WEB_APP_PATHS.some((known) => (known.endsWith('*') ? path.startsWith(known.slice(0, -1)) : path === known));

/** The backend's own page with a QR code and the steps to install the web app. */
export const INSTALL_PATH = '/install';
