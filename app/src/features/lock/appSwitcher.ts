/**
 * Hides the screens in the app switcher until the returned function is called. Only iOS does so: a browser cannot,
 * and Android's only way would also block the screenshots that people share during an incident.
 */
export const hideInAppSwitcher = (): (() => void) => () => {};
