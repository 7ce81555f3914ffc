import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The call fails on a device with no vibration motor, which must not fail the action. */
const buzz = (type: NotificationFeedbackType): void => void notificationAsync(type).catch(() => {});

export const warnByTouch = (): void => buzz(NotificationFeedbackType.Warning);
export const confirmByTouch = (): void => buzz(NotificationFeedbackType.Success);
