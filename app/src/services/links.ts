import { Linking } from 'react-native';

const pathOf = (url: string): string => url.replace(/^[a-z][\w+.-]*:\/*/i, '/');

/** The path of the link that started the app. */
export async function readLaunchPath(): Promise<string | undefined> {
  const url = await Linking.getInitialURL();
  return url ? pathOf(url) : undefined;
}

/** Returns the way to stop listening. */
export function onLinkOpened(listener: (path: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => listener(pathOf(url)));
  return () => subscription.remove();
}

/** A phone has no address bar to reset. */
export function resetAddressBar(): void {}
