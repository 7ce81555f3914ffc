import { disableAppSwitcherProtectionAsync, enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

const FULL_BLUR = 1;

export function hideInAppSwitcher(): () => void {
  void enableAppSwitcherProtectionAsync(FULL_BLUR);
  return () => void disableAppSwitcherProtectionAsync();
}
