/** A page sends this to a new build's service worker, to ask it to replace the old one. */
export const TAKE_OVER = 'takeOver';

/** That worker then sends this to every open page, with a port for the answer. */
export const MAY_RELOAD = 'mayReload';
