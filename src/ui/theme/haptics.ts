import * as Haptics from "expo-haptics";

// A phone without a motor rejects, and there is nothing to tell the person about that.
const feel = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  lift: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  drop: () => feel(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  tick: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
