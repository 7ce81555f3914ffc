import { isIPv4 } from 'node:net';

/** Takes a host as a URL's `hostname` or the HOST setting spells it. */
export function isLoopback(host: string): boolean {
  const name = host.toLowerCase();
  return ['localhost', '::1', '[::1]'].includes(name) || (isIPv4(name) && name.startsWith('127.'));
}
