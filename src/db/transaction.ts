import { FREE_KEYWORD_LIMIT } from "@/domain/keywords";
import type { ActivityEvent, Records, Table, Task } from "@/domain/records";

import { rollUpEvents } from "./activity";
import { loading } from "./bulk";
import type { Statement } from "./connection";
import { rescoreGroups, type Shift } from "./groups";
import { readKeywords } from "./keywords";
import { type LocalValue, writeLocalValue } from "./local-values";
import { Reader } from "./reader";
import { fieldsOf, upsertRows } from "./rows";
import { columnNames, hasIdIn } from "./tables";
import { type CachedTask, cachedTasksWhere } from "./task-cache";
import { writeTasks } from "./task-writer";

/** What a commit changed: a table, or the local value with some key. */
export type Topic = Table | `local:${string}`;

export const topicOf = ({ key }: { key: string }): Topic => `local:${key}`;

/** The limit under which the cached scores were worked out. */
export const KEYWORD_LIMIT: LocalValue<number | null> = { key: "keywordLimit", initial: FREE_KEYWORD_LIMIT };

export interface PutOptions {
  /** None of the records is stored, and no two share an id. */
  areNew?: boolean;
  /** Hears of each further batch. By throwing it calls the transaction off. */
  onStored?: (count: number) => void;
}

/** The one write path, for changes made here and changes received alike. */
export class Transaction extends Reader {
  readonly changed = new Set<Topic>();
  /** The groups that were rescored when keywords last changed. */
  lastShifts: Shift[] = [];
  /** Memory is touched only by these, once the commit has succeeded. */
  readonly afterCommit: (() => void)[] = [];
  /** The tasks last asked for, until anything is written. Most tasks are written just after they are read. */
  private lastRead: { ids: Set<string>; found: CachedTask[] } | undefined;

  override write(statement: Statement): Promise<void> {
    this.lastRead = undefined;
    return super.write(statement);
  }

  override async get<T extends Table>(table: T, ids: readonly string[]): Promise<Records[T][]> {
    if (table !== "task" || ids.length === 0) return super.get(table, ids);
    return (await this.cachedTasks(ids)).map(({ task }) => task as Records[T]);
  }

  /** Stores records exactly as given, and brings all that is derived from them up to date. */
  async put<T extends Table>(table: T, records: readonly Records[T][], options: PutOptions = {}): Promise<void> {
    if (records.length === 0) return;
    this.changed.add(table);
    if (table === "task") return this.putTasks(records as readonly Task[], options);
    if (table === "activityEvent") await rollUpEvents(this, records as readonly ActivityEvent[]);
    const columns = fieldsOf<Records[T]>(columnNames(table));
    await loading(this, table, options.areNew ? records.length : 0, () =>
      this.inBatches(records, async (batch) => {
        await upsertRows(this, table, columns, batch);
        options.onStored?.(batch.length);
      }),
    );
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

  private async putTasks(tasks: readonly Task[], { areNew, onStored }: PutOptions): Promise<void> {
    let livenessMayDiffer = false;
    const write = async (some: readonly Task[], stored: readonly CachedTask[]): Promise<void> => {
      const names = await writeTasks(this, some, new Map(stored.map((found) => [found.task.id, found])), onStored);
      livenessMayDiffer ||= [...names].some((name) => this.keywords.byName.get(name)?.onlyCarried !== false);
    };
    const overwrite = async (batch: readonly Task[]): Promise<void> => {
      const latest = new Map(batch.map((task) => [task.id, task]));
      await write([...latest.values()], await this.cachedTasks([...latest.keys()]));
    };
    await (areNew ? write(tasks, []) : this.inBatches(tasks, overwrite));
    if (livenessMayDiffer) await this.reloadKeywords();
  }

  private async cachedTasks(ids: readonly string[]): Promise<CachedTask[]> {
    const [wanted, last] = [new Set(ids), this.lastRead];
    if (last && ids.every((id) => last.ids.has(id))) return last.found.filter(({ task }) => wanted.has(task.id));
    const found = await cachedTasksWhere(this, hasIdIn("task", ids));
    this.lastRead = { ids: wanted, found };
    return found;
  }
}
