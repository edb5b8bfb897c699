import sql from "sql-template-tag";

import { searchable } from "@/core/domain/records/filter";
import type { Task } from "@/core/domain/records/records";
import { namesIn } from "@/core/domain/text/tokens";

import { lastRowNumber, loading } from "./bulk";
import { GroupTally } from "../derived/group-tally";
import type { Load, RecordKeys } from "./load";
import { mendTree } from "../derived/mend-tree";
import type { Writer } from "../engine/writer";
import { type Column, differing, inOrder, insertRows, updateRows, upsertRows } from "./rows";
import { BATCH_SIZE, each, listOf } from "../engine/session";
import { SlotTally } from "../derived/slot-tally";
import { columnNames } from "../tables";
import { type CachedTask, deriveCache } from "../derived/task-cache";

interface TaskWrite extends CachedTask {
  before: CachedTask | undefined;
  tags: string[];
}

const ROW_NUMBER: Column<CachedTask> = ["n", ({ cache }) => cache.n];
const CACHE_FIELDS = ["groupId", "layer", "nested", "looped", "asleep", "overdue", "deadline"] as const;
const COLUMNS: Column<CachedTask>[] = [
  ...CACHE_FIELDS.map((name): Column<CachedTask> => [name, ({ cache }) => cache[name]]),
  ...columnNames("task").map((name): Column<CachedTask> => [name, ({ task }) => task[name]]),
];

const isOpen = ({ status, deletedAt }: Task): boolean => status === "open" && deletedAt === null;

/**
 * The only way that tasks are stored. It keeps all that is derived from them in step: groups, links, search words,
 * the workload and the shape of the tree. `found` holds those of them that exist. Gives the keywords that gained or lost a task.
 */
export async function writeTasks(
  db: Writer,
  { items, make, onStored }: Load<"task">,
  found: readonly CachedTask[],
): Promise<Set<string>> {
  const stored = new Map(found.map((cached) => [cached.task.id, cached]));
  // All reading comes first, so that SQLite can store one batch while the next is prepared.
  const [tree, groups, lastStoredRow] = await Promise.all([
    mendTree(db, items, stored),
    GroupTally.open(db, items.length),
    lastRowNumber(db, "task"),
  ]);
  const workload = new SlotTally();
  let lastRow = lastStoredRow;
  const writeOf = (task: Task): TaskWrite => {
    const before = stored.get(task.id) ?? tree.rehung.get(task.id);
    const { keyword, tag } = namesIn(task.text);
    const cache = deriveCache(task, before?.cache.n ?? ++lastRow, keyword, tree.attachmentOf(task, before), db.now);
    return { task, before, tags: tag, cache };
  };
  const store = async (tasks: readonly Task[]): Promise<void> => {
    const writes = tasks.map(writeOf);
    for (const { before, task } of writes) {
      if (before && isOpen(before.task)) workload.add(before.task.createdAt, 0, -1);
      if (isOpen(task)) workload.add(task.createdAt, 0, 1);
    }
    await groups.move(writes);
    await reindexText(db, writes);
    await storeRows(db, writes);
  };
  await db.inBatches([...tree.rehung.values()], (batch) => store(batch.map(({ task }) => task)));
  const storeItems = async (batch: readonly RecordKeys<"task">[]): Promise<void> => {
    await store(batch.map(make));
    onStored?.(batch.length);
  };
  // A batch that has to ask for its groups waits for an answer, so there are fewer of those.
  const size = groups.knowsAll ? undefined : BATCH_SIZE;
  await loading(db, "task", items.length - stored.size, () => db.inBatches(items, storeItems, size));
  await workload.store(db);
  return groups.store(db.keywords.elevations);
}

async function storeRows(db: Writer, writes: readonly TaskWrite[]): Promise<void> {
  const edited = writes.filter(({ before }) => before);
  const changed = differing(
    COLUMNS,
    edited.map((write) => [write, write.before ?? write]),
  );
  await updateRows(db, "task", [ROW_NUMBER, ...changed], edited);
  const added = writes.filter(({ before }) => !before);
  await insertRows(db, "task", [ROW_NUMBER, ...COLUMNS], added);
}

/** Only live tasks have tag links and search words. */
async function reindexText(db: Writer, writes: readonly TaskWrite[]): Promise<void> {
  const staleTags: [string, number][] = [];
  const staleWords: number[] = [];
  const tags: [string, number][] = [];
  const words: [number, string][] = [];
  for (const { task, before, cache, tags: names } of writes) {
    const old = before?.task.deletedAt === null ? before.task : undefined;
    const isLive = task.deletedAt === null;
    if (isLive && old?.text === task.text && old.notes === task.notes) continue;
    const [had, has] = [old ? namesIn(old.text).tag : [], isLive ? names : []];
    for (const name of had) if (!has.includes(name)) staleTags.push([name, cache.n]);
    for (const name of has) if (!had.includes(name)) tags.push([name, cache.n]);
    if (old && !isLive) staleWords.push(cache.n);
    if (!isLive) continue;
    words.push([cache.n, searchable(task.notes === "" ? task.text : `${task.text}\n${task.notes}`)]);
  }
  if (staleTags.length > 0) {
    await db.run(
      sql`DELETE FROM taskTag WHERE (tag, task) IN (SELECT value ->> 0, value ->> 1 FROM ${each(staleTags)})`,
    );
  }
  if (staleWords.length > 0) await db.run(sql`DELETE FROM taskWords WHERE task IN ${listOf(staleWords)}`);
  await insertRows(db, "taskTag", inOrder("tag", "task"), tags, "DO NOTHING");
  await upsertRows(db, "taskWords", inOrder("task", "words"), words);
}
