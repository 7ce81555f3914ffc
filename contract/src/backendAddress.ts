import * as z from 'zod';
import { unwrapped } from './pasted.ts';

const LOOPBACK = /^(localhost|\[::1\]|127(\.\d+){3})$/;
const LOCAL_NETWORK = /^\d+(\.\d+){3}$|\.local$/;

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** Turns a typed address into an origin. Only a development build may speak plain HTTP beyond loopback. */
export function backendAddress({ development }: { development: boolean }): z.ZodType<string, string> {
  return z
    .string()
    .max(2048, 'That is too long to be an address')
    .transform((typed, context) => {
      const refuse = (message: string): never => {
        context.addIssue(message);
        return z.NEVER;
      };
      const text = unwrapped(typed).toLowerCase();
      if (!text) return refuse('Enter your backend’s address');

      const hasScheme = /^([a-z]+:\/|https?:)/.test(text);
      const url = parseUrl(hasScheme ? text : `https://${text}`);
      if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
        return refuse('Enter an address, such as manager.example.com');
      }

      const isLoopback = LOOPBACK.test(url.hostname);
      if (url.protocol === 'http:' && !isLoopback && !development) {
        return refuse('Use https://. Plain http would show your password to the network');
      }
      const isNearby = isLoopback || (development && LOCAL_NETWORK.test(url.hostname));
      return isNearby && !hasScheme ? `http://${url.host}` : url.origin;
    });
}
