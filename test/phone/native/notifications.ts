import type { AppProcess } from "../app-process";
import type { NotificationRequest } from "../system/notification-centre";
import { ignoring, type StandIns } from "./bridge";

/** The modules of expo-notifications. */
export function notifications({ device }: AppProcess): StandIns {
  const centre = device.notifications;
  const permissions = () => {
    const status = centre.permission;
    return { status, granted: status === "granted", canAskAgain: status !== "denied", expires: "never" };
  };
  return {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => permissions(),
      async requestPermissionsAsync() {
        centre.timesAsked++;
        centre.permission = centre.allows ? "granted" : "denied";
        return permissions();
      },
    },
    ExpoNotificationScheduler: {
      getAllScheduledNotificationsAsync: async () => [...centre.scheduled.values()],
      async scheduleNotificationAsync(identifier: string, content: object, trigger: object) {
        const request = JSON.parse(JSON.stringify({ identifier, content, trigger })) as NotificationRequest;
        centre.scheduled.set(identifier, request);
        centre.withoutAlarm.delete(identifier);
        return identifier;
      },
      cancelScheduledNotificationAsync: async (identifier: string) => void centre.scheduled.delete(identifier),
      cancelAllScheduledNotificationsAsync: async () => centre.scheduled.clear(),
    },
    ExpoNotificationsEmitter: {
      ...ignoring("removeListeners"),
      getLastNotificationResponse: () => centre.lastResponse,
      clearLastNotificationResponse: () => void (centre.lastResponse = null),
    },
    ExpoNotificationCategoriesModule: ignoring("setNotificationCategoryAsync"),
    ExpoNotificationChannelManager: ignoring("setNotificationChannelAsync"),
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () =>
        centre.shown(device.now).map((request) => ({ date: request.trigger.timestamp, request })),
      dismissNotificationAsync: async (identifier: string) => void centre.dismissed.add(identifier),
    },
    NotificationsServerRegistrationModule: ignoring("getRegistrationInfoAsync"),
  };
}
