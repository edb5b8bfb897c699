import type { Reminder } from "@/core/domain/dates/reminders";

/** `unasked` may still become `granted`; `refused` changes only in the system's or the browser's settings. */
export type Permission = "granted" | "unasked" | "refused";

export interface ReminderResponse {
  /** `show` is a reminder that has rung inside the app, which must present it. */
  action: "open" | "complete" | "snooze" | "show";
  reminder: Pick<Reminder, "taskId" | "title" | "body">;
}

/** The device's local notifications. */
export interface Notifier {
  /** A browser cannot schedule: it rings only while the app is open, and inside the app even without permission. */
  needsOpenApp: boolean;
  permission(): Promise<Permission>;
  /** Null if this is no moment at which the person can be asked. */
  ask(): Promise<Permission | null>;
  /** Makes these the reminders to come. One whose time has arrived still rings. */
  schedule(reminders: readonly Reminder[]): Promise<void>;
  /** Also hears of the response that started the app. Gives the function that ends the subscription. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
