import type { Reminder } from "@/core/domain/dates/reminders";

import type { Notifier, Permission, ReminderResponse } from "@/core/ports/notifier";

/** Timers stop while a computer sleeps, so the clock is read at least this often. */
const LONGEST_WAIT_MS = 30_000;
const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: "granted",
  default: "unasked",
  denied: "refused",
};

const listeners = new Set<(response: ReminderResponse) => void>();
let coming: readonly Reminder[] = [];
let timer: ReturnType<typeof setTimeout> | undefined;

const permission = (): Permission => ("Notification" in window ? PERMISSIONS[Notification.permission] : "refused");

function tell(response: ReminderResponse): void {
  for (const listener of listeners) listener(response);
}

function ring(reminder: Reminder): void {
  tell({ action: "show", reminder });
  if (permission() !== "granted") return;
  const options = { body: reminder.body, tag: reminder.id, icon: "/icons/192.png" };
  try {
    const notification = new Notification(reminder.title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      tell({ action: "open", reminder });
    };
  } catch {
    // Browsers on phones let only a service worker notify.
    navigator.serviceWorker?.ready.then((worker) => worker.showNotification(reminder.title, options)).catch(() => {});
  }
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
  onResponse(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
