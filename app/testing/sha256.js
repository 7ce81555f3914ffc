import { hash } from 'node:crypto';

/** In JavaScript, because the app's types know nothing of Node. */
export const sha256 = (text) => hash('sha256', text);
