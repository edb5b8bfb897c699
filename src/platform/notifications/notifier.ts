import * as Notifications from "expo-notifications";
import { AppState } from "react-native";

import type { Reminder } from "@/core/domain/dates/reminders";

import type { Notifier, Permission, ReminderResponse } from "@/core/ports/notifier";

import { suggestExactAlarms } from "./exact-alarms";

const CHANNEL = "reminders";
const ONE_TASK = "task";
/** A reminder that is later than this has lost its alarm. */
const LATEST_RING_MS = 86_400_000;

/**
 * Android lists what it was asked to schedule, not its live alarms. A force-stop cancels those, and one set before exact
 * alarms were allowed stays inexact. So there a reminder counts only if it was set since the app last came to the front.
 */
const setSinceReturn = new Set<string>();
const isLive = (id: string): boolean => process.env.EXPO_OS !== "android" || setSinceReturn.has(id);
AppState.addEventListener("change", (state) => state === "active" && setSinceReturn.clear());

let preparing: Promise<unknown> | undefined;

/** Android shows its permission prompt only once a channel exists. */
function prepare(): Promise<unknown> {
  // A phone runs no code of a closed app for an action unless the action opens it.
  const options = { opensAppToForeground: true };
  return (preparing ??= Promise.all([
    Notifications.setNotificationCategoryAsync(ONE_TASK, [
      { identifier: "complete", buttonTitle: "Complete", options },
      { identifier: "snooze", buttonTitle: "Snooze", options },
    ]),
    process.env.EXPO_OS === "android" &&
      Notifications.setNotificationChannelAsync(CHANNEL, {
        name: "Reminders",
        importance: Notifications.AndroidImportance.HIGH,
      }),
  ]));
}

function permissionOf({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "refused";
}

function add({ id, at, taskId, groupedIds, title, body }: Reminder): Promise<string> {
  const about = taskId === null ? { data: { groupedIds } } : { data: { taskId }, categoryIdentifier: ONE_TASK };
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, ...about },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
}

const taskIdOf = ({ data }: Notifications.NotificationContent): string | null =>
  typeof data?.taskId === "string" ? data.taskId : null;

const groupedIdsOf = ({ data }: Notifications.NotificationContent): string[] | undefined =>
  Array.isArray(data?.groupedIds) ? data.groupedIds.map(String) : undefined;

function responseOf({ actionIdentifier, notification }: Notifications.NotificationResponse): ReminderResponse {
  const { content } = notification.request;
  return {
    action: actionIdentifier === "complete" || actionIdentifier === "snooze" ? actionIdentifier : "open",
    reminder: { taskId: taskIdOf(content), title: content.title ?? "", body: content.body ?? "" },
  };
}

export const notifier: Notifier = {
  needsOpenApp: false,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async ask() {
    if (AppState.currentState === "background") return null;
    await prepare();
    const permission = permissionOf(await Notifications.requestPermissionsAsync());
    if (permission === "granted") suggestExactAlarms();
    return permission;
  },

  async schedule(reminders) {
    if (reminders.length > 0) await prepare();
    const missing = new Map(reminders.map((reminder) => [reminder.id, reminder]));
    for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
      const wanted = missing.get(identifier);
      // Android's inexact alarms run late, so one whose time has come may still be waiting.
      const lateBy = Date.now() - parseInt(identifier, 10);
      const isRinging = lateBy >= 0 && lateBy < LATEST_RING_MS;
      const isWanted = wanted?.title === content.title && wanted.body === content.body;
      const hasSameTasks = wanted?.groupedIds?.join() === groupedIdsOf(content)?.join();
      if (isWanted && hasSameTasks && isLive(identifier)) missing.delete(identifier);
      if (!isWanted && !isRinging) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const reminder of missing.values()) {
      if (reminder.at > Date.now()) await add(reminder);
      setSinceReturn.add(reminder.id);
    }
  },

  async shown() {
    const presented = await Notifications.getPresentedNotificationsAsync();
    return presented.map(({ request: { identifier, content } }) => ({
      id: identifier,
      taskId: taskIdOf(content),
      groupedIds: groupedIdsOf(content),
    }));
  },
  dismiss: Notifications.dismissNotificationAsync,

  onResponse(listener) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    // The response that started the app can arrive both ways.
    const heard = new Set<string>();
    const hear = (response: Notifications.NotificationResponse | null): void => {
      const id = response?.notification.request.identifier ?? "";
      if (!response || heard.has(id)) return;
      heard.add(id);
      Notifications.clearLastNotificationResponse();
      // Android leaves a notification up after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(id).catch(() => undefined);
      listener(responseOf(response));
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(hear);
    hear(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
