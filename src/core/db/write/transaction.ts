import sql from "sql-template-tag";

import { applyLimit, FREE_KEYWORD_LIMIT, type Keywords, withEdits } from "@/core/domain/ranking/keywords";
import type { Keyword, Records, Table, Task } from "@/core/domain/records/records";

import { rollingUp } from "../derived/activity";
import { loading } from "./bulk";
import type { Statement } from "../engine/connection";
import { rescoreGroups } from "../derived/groups";
import { storedKeywords } from "../derived/keywords";
import { type Load, loadOf } from "./load";
import { type LocalValue, readLocalValues } from "../engine/local-values";
import { Writer } from "../engine/writer";
import { fieldsOf, upsertRows } from "./rows";
import { BATCH_SIZE, type Session } from "../engine/session";
import { columnNames, hasIdIn } from "../tables";
import { type CachedTask, cachedTasksWhere } from "../derived/task-cache";
import { writeTasks } from "./task-writer";

/** What a commit changed: a table, or the local value with some key. */
export type Topic = Table | `local:${string}`;

export const topicOf = ({ key }: { key: string }): Topic => `local:${key}`;

/** The limit under which the cached scores were worked out. */
export const KEYWORD_LIMIT: LocalValue<number | null> = { key: "keywordLimit", initial: FREE_KEYWORD_LIMIT };

export async function readKeywords(db: Session): Promise<Keywords> {
  const [stored, [limit]] = await Promise.all([storedKeywords(db), readLocalValues(db, KEYWORD_LIMIT)]);
  return applyLimit(stored, limit);
}

/** The one write path, for changes made here and changes received alike. */
export class Transaction extends Writer {
  readonly changed = new Set<Topic>();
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
  async put<T extends Table>(table: T, records: readonly Records[T][]): Promise<void> {
    if (table !== "task") return this.store(table, loadOf(records), 0);
    const names = new Set<string>();
    const overwrite = async (batch: readonly Task[]): Promise<void> => {
      const latest = new Map(batch.map((task) => [task.id, task]));
      const stored = await this.cachedTasks([...latest.keys()]);
      for (const name of await writeTasks(this, loadOf([...latest.values()]), stored)) names.add(name);
    };
    await this.inBatches(records as readonly Task[], overwrite, BATCH_SIZE);
    if (records.length > 0) await this.tasksChanged(names);
  }

  /** As `put`, for records that are known not to be stored. Nothing is read between their batches. */
  async add<T extends Table>(table: T, load: Load<T>): Promise<void> {
    if (table !== "task") return this.store(table, load, load.items.length);
    if (load.items.length > 0) await this.tasksChanged(await writeTasks(this, load as unknown as Load<"task">, []));
  }

  async setLocal<Value>(local: LocalValue<Value>, value: Value): Promise<void> {
    this.changed.add(topicOf(local));
    await this.run(sql`INSERT OR REPLACE INTO localValue VALUES (${local.key}, ${JSON.stringify(value)})`);
  }

  async setKeywordLimit(limit: number | null): Promise<void> {
    if (limit === this.keywords.limit) return;
    await this.setLocal(KEYWORD_LIMIT, limit);
    await this.reloadKeywords(limit);
  }

  async reloadKeywords(limit = this.keywords.limit): Promise<void> {
    await this.useKeywords(applyLimit(await storedKeywords(this), limit));
  }

  /** Rescores the groups of every keyword whose elevation, or whether it counts, has changed. */
  private async useKeywords(keywords: Keywords): Promise<void> {
    const { elevations: before, byName } = this.keywords;
    // Parking changes which tasks the lists show, though no score.
    if ([...keywords.byName.values()].some(({ name, parks }) => !parks !== !byName.get(name)?.parks))
      this.changed.add("task");
    this.keywords = keywords;
    this.changed.add("keyword");
    const after = this.keywords.elevations;
    const names = [...new Set([...before.keys(), ...after.keys()])].filter(
      (name) => before.get(name) !== after.get(name),
    );
    if (names.length > 0 && (await rescoreGroups(this, names, after))) this.changed.add("task");
  }

  private async store<T extends Table>(table: T, load: Load<T>, newCount: number): Promise<void> {
    if (load.items.length === 0) return;
    this.changed.add(table);
    const columns = fieldsOf<Records[T]>(columnNames(table));
    const write = (): Promise<void> =>
      loading(this, table, newCount, () =>
        this.inBatches(load.items, async (batch) => {
          await upsertRows(this, table, columns, batch.map(load.make));
          load.onStored?.(batch.length);
        }),
      );
    await (table === "activityEvent" ? rollingUp(this, load as unknown as Load<"activityEvent">, write) : write());
    if (table !== "keyword") return;
    const edited = withEdits(this.keywords, load.items.map(load.make) as Keyword[]);
    await (edited ? this.useKeywords(edited) : this.reloadKeywords());
  }

  /** `names` are the keywords that gained or lost a task, which may make them live or end that. */
  private async tasksChanged(names: ReadonlySet<string>): Promise<void> {
    this.changed.add("task");
    if ([...names].some((name) => this.keywords.byName.get(name)?.onlyCarried !== false)) await this.reloadKeywords();
  }

  private async cachedTasks(ids: readonly string[]): Promise<CachedTask[]> {
    const [wanted, last] = [new Set(ids), this.lastRead];
    if (last && ids.every((id) => last.ids.has(id))) return last.found.filter(({ task }) => wanted.has(task.id));
    const found = await cachedTasksWhere(this, hasIdIn("task", ids));
    this.lastRead = { ids: wanted, found };
    return found;
  }
}
