import { appRoutes } from './apps.ts';
import { configVarRoutes } from './configVars.ts';
import { consoleRoutes } from './console.ts';
import { releaseRoutes } from './releases.ts';
import { sessionRoutes } from './session.ts';

/** Every call of the backend. The server's handlers and the app's client are both typed from this. */
export const routes = {
  ...sessionRoutes,
  ...appRoutes,
  ...releaseRoutes,
  ...configVarRoutes,
  ...consoleRoutes,
};
