import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';

export const pathOf = (url: string): string => url.replace(/^[a-z][\w+.-]*:\/*/i, '/');

/**
 * Gives the path of the link that started the app. When Android brings back an app that it had killed, the link comes
 * before React Native listens, and only Expo's module keeps it.
 */
export async function readLaunchPath(): Promise<string | undefined> {
  const url = getLinkingURL() ?? (await Linking.getInitialURL());
  clearInitialURL();
  return url ? pathOf(url) : undefined;
}

/** Returns a function that stops listening. */
export function onLinkOpened(listener: (path: string) => void): () => void {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    // Otherwise this link would count as the launch link when Android recreates the activity.
    clearInitialURL();
    listener(pathOf(url));
  });
  return () => subscription.remove();
}

/** A phone has no address bar. */
export function showInAddressBar(_path: string): void {}
