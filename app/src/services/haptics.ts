import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A device with no motor rejects, and that is no failure of the action. */
const buzz = (type: NotificationFeedbackType): void => void notificationAsync(type).catch(() => {});

export const warnByTouch = (): void => buzz(NotificationFeedbackType.Warning);
export const confirmByTouch = (): void => buzz(NotificationFeedbackType.Success);
