import { FREE_KEYWORD_LIMIT } from "@/domain/keywords";
import type { ActivityEvent, Records, Table, Task } from "@/domain/records";

import { rollUpEvents } from "./activity";
import { rescoreGroups, type Shift } from "./groups";
import { readKeywords } from "./keywords";
import { type LocalValue, writeLocalValue } from "./local-values";
import { Reader } from "./reader";
import { fieldsOf, upsertRows } from "./rows";
import { batchesOf } from "./session";
import { columnNames } from "./tables";
import { writeTasks } from "./task-writer";

/** What a commit changed: a table, or the local value with some key. */
export type Topic = Table | `local:${string}`;

export const topicOf = ({ key }: { key: string }): Topic => `local:${key}`;

/** The limit under which the cached scores were worked out. */
export const KEYWORD_LIMIT: LocalValue<number | null> = { key: "keywordLimit", initial: FREE_KEYWORD_LIMIT };

/** The one write path, for changes made here and changes received alike. */
export class Transaction extends Reader {
  readonly changed = new Set<Topic>();
  /** The groups that were rescored when keywords last changed. */
  lastShifts: Shift[] = [];
  /** Memory is touched only by these, once the commit has succeeded. */
  readonly afterCommit: (() => void)[] = [];

  /** Stores records exactly as given, and brings all that is derived from them up to date. */
  async put<T extends Table>(table: T, records: readonly Records[T][]): Promise<void> {
    if (records.length === 0) return;
    this.changed.add(table);
    if (table === "task") return this.putTasks(records as readonly Task[]);
    const columns = fieldsOf<Records[T]>(columnNames(table));
    for (const batch of batchesOf(records)) {
      if (table === "activityEvent") await rollUpEvents(this, batch as ActivityEvent[]);
      await this.run(upsertRows(table, columns, batch));
    }
    if (table === "keyword") await this.reloadKeywords();
  }

  async setLocal<Value>(local: LocalValue<Value>, value: Value): Promise<void> {
    this.changed.add(topicOf(local));
    await writeLocalValue(this, local, value);
  }

  async setKeywordLimit(limit: number | null): Promise<void> {
    if (limit === this.keywords.limit) return;
    await this.setLocal(KEYWORD_LIMIT, limit);
    await this.reloadKeywords(limit);
  }

  /** Rescores the groups of every keyword whose elevation, or whether it counts, has changed. */
  async reloadKeywords(limit = this.keywords.limit): Promise<void> {
    const before = this.keywords.elevations;
    this.keywords = await readKeywords(this, limit);
    this.changed.add("keyword");
    const after = this.keywords.elevations;
    const names = [...new Set([...before.keys(), ...after.keys()])].filter(
      (name) => before.get(name) !== after.get(name),
    );
    this.lastShifts = names.length === 0 ? [] : await rescoreGroups(this, names, after);
    if (this.lastShifts.length > 0) this.changed.add("task");
  }

  private async putTasks(tasks: readonly Task[]): Promise<void> {
    let livenessMayDiffer = false;
    for (const batch of batchesOf(tasks)) {
      const names = await writeTasks(this, batch, this.keywords.elevations, this.now);
      livenessMayDiffer ||= [...names].some((name) => this.keywords.byName.get(name)?.onlyCarried !== false);
    }
    if (livenessMayDiffer) await this.reloadKeywords();
  }
}
