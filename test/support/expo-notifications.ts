// Stands in for expo-notifications. It follows the module's types and documentation, not a phone.

/** The phone's notification centre. Like the disk, it lasts for one test. */
class Centre {
  scheduled = new Map<string, { identifier: string; content: { title: string; body: string }; trigger }>();
  listeners = new Set<(response: unknown) => void>();
  lastResponse = null;
  status = { granted: false, canAskAgain: true };
  /** What the person answers when asked. */
  allows = true;
  timesAsked = 0;

  reset() {
    Object.assign(this, new Centre());
  }

  /** "2027-03-11T08:00:00.000Z Pay rent: Due today", soonest first. */
  list() {
    return [...this.scheduled.values()]
      .map(({ content, trigger }) => `${new Date(trigger.date).toISOString()} ${content.title}: ${content.body}`)
      .sort();
  }

  /** The person taps the notification with this title, or one of its buttons. */
  respond(title: string, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const request = [...this.scheduled.values()].find(({ content }) => content.title === title);
    this.lastResponse = { actionIdentifier, notification: { request } };
    for (const listener of this.listeners) listener(this.lastResponse);
  }
}

export const centre = new Centre();

export const DEFAULT_ACTION_IDENTIFIER = "expo.modules.notifications.actions.DEFAULT";
export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: "date" };

export const setNotificationHandler = () => {};
export const setNotificationCategoryAsync = async () => {};
export const setNotificationChannelAsync = async () => {};
export const dismissNotificationAsync = async () => {};
export const getPermissionsAsync = async () => centre.status;
export const getAllScheduledNotificationsAsync = async () => [...centre.scheduled.values()];
export const scheduleNotificationAsync = async (request) => void centre.scheduled.set(request.identifier, request);
export const cancelScheduledNotificationAsync = async (id: string) => void centre.scheduled.delete(id);
export const getLastNotificationResponse = () => centre.lastResponse;
export const clearLastNotificationResponse = () => void (centre.lastResponse = null);

export async function requestPermissionsAsync() {
  centre.timesAsked++;
  return (centre.status = { granted: centre.allows, canAskAgain: false });
}

export function addNotificationResponseReceivedListener(listener: (response: unknown) => void) {
  const { listeners } = centre;
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
