import type { LocalValue } from "@/core/db/engine/local-values";
import type { Reader } from "@/core/db/engine/reader";
import { comingMoments } from "@/core/db/queries/reminders";
import { isOutdated, planReminders, type Reminder, type ShownReminder } from "@/core/domain/dates/reminders";
import type { Notifier } from "@/core/ports/notifier";

import { readSettings, setLocalValue } from "../settings";
import type { Workspace } from "../workspace";
import { laterMoments } from "./later-occurrences";

export type { Permission, ReminderResponse } from "@/core/ports/notifier";

export const REMINDERS_ON: LocalValue<boolean> = { key: "remindersOn", initial: true };
/** The app asks by itself only once. After that it waits to be told to, in Settings. */
const HAS_ASKED: LocalValue<boolean> = { key: "askedToNotify", initial: false };

export async function plannedReminders(db: Reader): Promise<Reminder[]> {
  if (!(await db.local(REMINDERS_ON))) return [];
  const moments = [...(await comingMoments(db)), ...(await laterMoments(db))];
  return planReminders(moments, (await readSettings(db)).reminderHour, db.now);
}

const taskIdsOf = ({ taskId, groupedIds = [] }: ShownReminder): string[] => (taskId === null ? groupedIds : [taskId]);

/** Keeps the device's notifications in step with the tasks. */
export class Reminders {
  private queue: Promise<unknown> = Promise.resolve();
  private isAsking = false;

  constructor(
    private readonly workspace: Workspace,
    readonly notifier: Notifier,
  ) {}

  /** Schedules what should ring, and takes down what is outdated. Calls take turns, so an older plan never overwrites a newer one. */
  refresh(): Promise<void> {
    const turn = this.queue.then(async () => {
      const plan = await this.workspace.read(plannedReminders);
      const permission = await this.notifier.permission();
      await this.notifier.schedule(permission === "granted" || this.notifier.needsOpenApp ? plan : []);
      await this.dismissOutdated();
      return plan.length > 0 && permission === "unasked";
    });
    this.queue = turn.catch(() => undefined);
    // A prompt can stay up for long, so it waits outside the queue.
    return turn.then(async (needsPermission) => {
      if (needsPermission && !(await this.workspace.read((db) => db.local(HAS_ASKED)))) await this.ask();
    });
  }

  private async dismissOutdated(): Promise<void> {
    const shown = (await this.notifier.shown()).filter((reminder) => taskIdsOf(reminder).length > 0);
    if (shown.length === 0) return;
    const outdated = await this.workspace.read(async (db) => {
      const ids = [...new Set(shown.flatMap(taskIdsOf))];
      const tasks = new Map((await db.get("task", ids)).map((task) => [task.id, task]));
      const { reminderHour } = await readSettings(db);
      return shown.filter((reminder) =>
        taskIdsOf(reminder).every((id) => isOutdated(reminder, tasks.get(id), reminderHour, db.now)),
      );
    });
    for (const { id } of outdated) await this.notifier.dismiss(id);
  }

  async ask(): Promise<void> {
    if (this.isAsking) return;
    this.isAsking = true;
    try {
      if ((await this.notifier.ask()) === null) return;
      await setLocalValue(this.workspace, HAS_ASKED, true);
    } finally {
      this.isAsking = false;
    }
    await this.refresh();
  }
}
