import type { Reminder, ShownReminder } from "@/core/domain/dates/reminders";

/** `unasked` may still become `granted`; `refused` changes only in the system's or the browser's settings. */
export type Permission = "granted" | "unasked" | "refused";

export interface ReminderResponse {
  /** `show` and `hide` are for a reminder that rings inside the app, which must present it. */
  action: "open" | "complete" | "snooze" | "show" | "hide";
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
  /** The reminders that have rung and are still on show. */
  shown(): Promise<ShownReminder[]>;
  dismiss(id: string): Promise<void>;
  /** Also hears of the response that started the app. Gives the function that ends the subscription. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
