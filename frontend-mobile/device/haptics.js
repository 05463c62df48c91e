import * as Haptics from "expo-haptics";

// Feedback is a nicety: a device that cannot give it carries on.
const feel = (play) => () => void play().catch(() => {});

export const feelTick = feel(() => Haptics.selectionAsync());
export const feelThud = feel(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium));
export const feelSuccess = feel(() =>
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
);
