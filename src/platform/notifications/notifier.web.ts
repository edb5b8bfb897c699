import type { Reminder } from "@/core/domain/dates/reminders";

import type { Notifier, Permission, ReminderResponse } from "@/core/ports/notifier";

/** Timers stop while a computer sleeps, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 30_000;
const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: "granted",
  default: "unasked",
  denied: "refused",
};
const ACTIONS = [
  { action: "complete", title: "Complete" },
  { action: "snooze", title: "Snooze" },
];

const listeners = new Set<(response: ReminderResponse) => void>();
/** Responses that came before the app was listening, such as the one that opened this page. */
const unheard: ReminderResponse[] = [];
/** The reminders that have rung inside the app, by task. */
const rung = new Map<string | null, Reminder>();
let coming: readonly Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const permission = (): Permission => ("Notification" in window ? PERMISSIONS[Notification.permission] : "refused");

function tell(response: ReminderResponse): void {
  if (listeners.size === 0) unheard.push(response);
  for (const listener of listeners) listener(response);
}

// Notifications belong to the service worker, since browsers on phones allow no others. public/notification-click.js answers.
const worker = async () => navigator.serviceWorker?.getRegistration();
navigator.serviceWorker?.addEventListener("message", ({ data, ports: [answer] }: MessageEvent<ReminderResponse>) => {
  // A message that asks for an answer goes to every tab, and is meant for the one that runs the app.
  if (answer && listeners.size === 0) return;
  answer?.postMessage("heard");
  tell(data);
});

async function notifications(tag?: string): Promise<Notification[]> {
  return (permission() === "granted" && (await (await worker())?.getNotifications({ tag }))) || [];
}

function ring(reminder: Reminder): void {
  rung.set(reminder.taskId, reminder);
  tell({ action: "show", reminder });
  if (permission() !== "granted") return;
  const actions = reminder.taskId === null ? [] : ACTIONS;
  const options = { body: reminder.body, tag: reminder.id, icon: "/icons/192.png", data: reminder, actions };
  // It shows inside the app whatever the browser does.
  worker()
    .then((registration) => registration?.showNotification(reminder.title, options))
    .catch(() => undefined);
}

function ringAndWait(next = coming): void {
  clearTimeout(timer);
  const now = Date.now();
  coming.filter(({ at }) => at <= now).forEach(ring);
  coming = next.filter(({ at }) => at > now);
  if (coming[0]) timer = setTimeout(() => ringAndWait(), Math.min(coming[0].at - now, LONGEST_WAIT_MS));
}

export const notifier: Notifier = {
  needsOpenApp: true,
  permission: async () => permission(),
  async ask() {
    // A browser refuses, or holds it against the site, unless the request follows a key or a tap.
    if (navigator.userActivation?.isActive === false) return null;
    return PERMISSIONS[await Notification.requestPermission()];
  },
  schedule: async (reminders) => ringAndWait(reminders),
  shown: async () => [
    ...rung.values(),
    ...(await notifications()).flatMap(({ data }) => (data as Reminder | null) ?? []),
  ],
  async dismiss(id) {
    const reminder = [...rung.values()].find((each) => each.id === id);
    if (reminder) {
      rung.delete(reminder.taskId);
      tell({ action: "hide", reminder });
    }
    for (const notification of await notifications(id)) notification.close();
  },
  onResponse(listener) {
    listeners.add(listener);
    unheard.splice(0).forEach(listener);
    return () => void listeners.delete(listener);
  },
};
