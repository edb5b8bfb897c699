import { FORMAT_VERSION } from "@/core/domain/records/export-format";
import { byEachTable, type Records, type Synced, type Table } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";
import { HOURS, LEARNING_RATES, type Settings, WEEKDAYS } from "@/core/domain/records/settings";
import { undatedSortKey } from "@/core/domain/ranking/sort-key";

import { type Fields, textOf } from "../input/json";
import { MAX_TASKS, tooManyTasks } from "../refusals";
import { quoted, type Source } from "../source";
import { CHECKS, checkedStamps, isBlank } from "./fields";

/** A record as a file has it. One from version 0.1.0 has no stamps. */
export type Bare<T extends Table> = Omit<Records[T], "stamps" | "pending" | "rev" | "base" | "extra"> &
  Pick<Synced, "id" | "deletedAt"> & { stamps: Synced["stamps"] | null };

const SETTINGS: Record<keyof Settings, readonly (string | number)[]> = {
  learningRate: Object.keys(LEARNING_RATES),
  weekStart: WEEKDAYS.map((_, day) => day),
  theme: ["system", "light", "dark"],
  reminderHour: HOURS,
};

/** The checked contents of one of our own exports. */
export class Backup {
  readonly records: { [T in Table]: Bare<T>[] } = byEachTable<never[]>(() => []);
  readonly settings: Partial<Settings> = {};
  private readonly ids = new Map<Table, Set<unknown>>();

  constructor(private readonly source: Source) {}

  checkVersion(version: unknown): void {
    const { name } = this.source.file;
    const number = Number(textOf(version).replace(",", "."));
    if (number > FORMAT_VERSION) throw new Refusal(`${name} is from a newer version of Updraft. Update the app first.`);
    if (number !== FORMAT_VERSION) throw new Refusal(`${name} is damaged: it does not say which version it is.`);
  }

  addSetting(name: string, value: unknown): void {
    const choices = Object.entries(SETTINGS).find(([known]) => known === name)?.[1];
    const chosen = choices?.find((choice) => String(choice) === textOf(value));
    if (chosen !== undefined) Object.assign(this.settings, { [name]: chosen });
  }

  /** A field that may be empty is emptied if it is unsound. Otherwise the record is left out. */
  add(table: Table, valueOf: (field: string) => unknown, place: number, unit?: string): void {
    const { source } = this;
    const warn = (message: string): void => source.warn(place, message, unit);
    const record: Fields = {};
    for (const [field, check] of CHECKS[table]) {
      const given = valueOf(field);
      record[field] = check(given, source.dates);
      if (record[field] !== undefined) continue;
      record[field] = field === "createdAt" ? source.now : check(null, source.dates);
      const fault = isBlank(given) ? `It has no ${field}` : `Its ${field} ${quoted(textOf(given))} is not valid`;
      if (record[field] === undefined) return warn(`${fault}, so it is left out.`);
      warn(`${fault}, so it comes without.`);
    }

    if (table === "keyword" || table === "tag") record.id = record.name;
    const ids = this.ids.get(table) ?? new Set();
    this.ids.set(table, ids);
    if (ids.size === ids.add(record.id).size) return warn("Its id was used before, so it is left out.");
    record.updatedAt ??= record.createdAt ?? record.at;
    record.stamps =
      table === "activityEvent" ? null : checkedStamps(table, valueOf("stamps"), Number(record.updatedAt));
    if (table === "task") {
      if (ids.size > MAX_TASKS) throw tooManyTasks();
      record.sortKey ??= undatedSortKey(Number(record.createdAt));
      record.completedAt = record.status === "done" ? (record.completedAt ?? record.updatedAt) : null;
    }
    (this.records[table] as unknown[]).push(record);
  }
}
