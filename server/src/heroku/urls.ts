import { ApiError } from '../errors.ts';
import { isLoopback } from '../loopback.ts';

function mayOpen(url: URL, secureProtocol: string, apiUrl: string): boolean {
  if (isLoopback(new URL(apiUrl).hostname)) {
    const protocols = secureProtocol === 'https:' ? ['https:', 'http:'] : [secureProtocol];
    return protocols.includes(url.protocol) && isLoopback(url.hostname);
  }
  // Ending in a word rules out every spelling of an address, which a non-web URL leaves as it is.
  const isPublicName = /^([\w-]+\.)+[a-z][\w-]*$/i.test(url.hostname);
  return (
    url.protocol === secureProtocol && isPublicName && !/\.(localhost|local|internal)$/i.test(url.hostname)
  );
}

/**
 * Checks an address that Heroku handed out, before the backend connects to it. The real Heroku may name any
 * public host over TLS, since its hosts vary by region. A Heroku on loopback may name loopback and nothing else.
 */
export function checkHerokuUrl(address: string, protocol: 'https:' | 'rendezvous:', apiUrl: string): URL {
  const url = URL.parse(address);
  if (url && mayOpen(url, protocol, apiUrl)) return url;
  throw new ApiError('platform_unavailable', 'Heroku gave an address that the backend will not connect to.');
}
