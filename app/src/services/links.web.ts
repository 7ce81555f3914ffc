export const readLaunchPath = async (): Promise<string | undefined> => location.pathname + location.search;

/** A link loads the page afresh, so none arrives while the app runs. */
export const onLinkOpened =
  (_listener: (path: string) => void): (() => void) =>
  () => {};

export const showInAddressBar = (path: string): void =>
  history.replaceState(null, '', location.origin + path);
