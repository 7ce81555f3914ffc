/** From a page to the service worker of a new build. */
export const TAKE_OVER = 'takeOver';

/** From that worker to every open page, with a port for the answer. */
export const MAY_RELOAD = 'mayReload';
