import sql, { type Sql } from "sql-template-tag";

import { searchable } from "@/domain/filter";
import type { Elevations } from "@/domain/keywords";
import type { Instant, Task } from "@/domain/records";
import { namesIn } from "@/domain/tokens";
import { type Attachment, attachments } from "@/domain/tree";

import { adjustGroups, type GroupCounts, parseGroupKey } from "./groups";
import { LAYER } from "./layers";
import { type Column, differing, insertRows, updateRows } from "./rows";
import { each, listOf, type Session } from "./session";
import { columnNames, hasIdIn } from "./tables";
import { attachmentOf, type CachedTask, cachedTasksWhere, deriveCache } from "./task-cache";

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

/**
 * The only way that tasks are stored. It keeps all that is derived from them in step: groups, links, search words
 * and the shape of the tree. Gives the keywords that gained or lost a task.
 */
export async function writeTasks(
  db: Session,
  tasks: readonly Task[],
  elevations: Elevations,
  now: Instant,
): Promise<Set<string>> {
  const written = new Map(tasks.map((task) => [task.id, task]));
  const [found, lastStoredRow] = await Promise.all([
    cachedTasksWhere(db, hasIdIn("task", [...written.keys()])),
    db.value<number>(sql`SELECT max(n) FROM task`),
  ]);
  const stored = byId(found);
  const reshaped = tasks.filter((task) => reshapesTree(task, stored.get(task.id)?.task));
  const relatives = await relativesOf(db, reshaped);
  const affected = [...relatives.map(({ task }) => written.get(task.id) ?? task), ...reshaped];
  const attached = attachments(new Map(affected.map((task) => [task.id, task])));
  for (const relative of relatives) {
    const { id } = relative.task;
    if (written.has(id) || attached.get(id) === attachmentOf(relative.cache)) continue;
    written.set(id, relative.task);
    stored.set(id, relative);
  }

  let lastRow = lastStoredRow ?? 0;
  const writes = [...written.values()].map((task): TaskWrite => {
    const before = stored.get(task.id);
    const attachment: Attachment = attached.get(task.id) ?? (before ? attachmentOf(before.cache) : "top");
    const { keyword, tag } = namesIn(task.text);
    return {
      task,
      before,
      tags: tag,
      cache: deriveCache(task, before?.cache.n ?? ++lastRow, keyword, attachment, now),
    };
  });

  const deltas = groupDeltas(writes);
  const groupIds = await adjustGroups(db, deltas, elevations);
  for (const { cache } of writes) cache.groupId = groupIds.get(cache.groupKey ?? "") ?? null;
  await reindexText(db, writes);
  await storeRows(db, writes);
  return new Set([...deltas].flatMap(([key, { live }]) => (live === 0 ? [] : parseGroupKey(key).keywords)));
}

async function storeRows(db: Session, writes: readonly TaskWrite[]): Promise<void> {
  const edited = writes.filter(({ before }) => before);
  const changed = differing(
    COLUMNS,
    edited.map((write) => [write, write.before ?? write]),
  );
  if (changed.length > 0) await db.run(updateRows("task", [ROW_NUMBER, ...changed], edited));
  const added = writes.filter(({ before }) => !before);
  if (added.length > 0) await db.run(insertRows("task", [ROW_NUMBER, ...COLUMNS], added));
}

function byId(tasks: readonly CachedTask[]): Map<string, CachedTask> {
  return new Map(tasks.map((cached) => [cached.task.id, cached]));
}

function reshapesTree(task: Task, before: Task | undefined): boolean {
  return before?.parentId !== task.parentId || before.status !== task.status || before.deletedAt !== task.deletedAt;
}

/** The tasks' children and ancestors, and every loop of parents, since a change may have opened one. */
async function relativesOf(db: Session, tasks: readonly Task[]): Promise<CachedTask[]> {
  if (tasks.length === 0) return [];
  const parentIds = tasks.flatMap(({ parentId }) => parentId ?? []);
  return cachedTasksWhere(
    db,
    sql`t.n IN (
      WITH RECURSIVE above(id) AS (
        SELECT value FROM ${each(parentIds)}
        UNION SELECT id FROM task WHERE looped
        UNION SELECT p.parentId FROM above CROSS JOIN task p ON p.id = above.id WHERE p.parentId IS NOT NULL)
      SELECT p.n FROM above CROSS JOIN task p ON p.id = above.id
      UNION ALL SELECT c.n FROM ${each(tasks.map(({ id }) => id))} given CROSS JOIN task c ON c.parentId = given.value)`,
  );
}

function groupDeltas(writes: readonly TaskWrite[]): Map<string, GroupCounts> {
  const deltas = new Map<string, GroupCounts>();
  const count = ({ groupKey, layer, asleep }: CachedTask["cache"], sign: 1 | -1): void => {
    if (groupKey === null) return;
    const delta = deltas.get(groupKey) ?? { listed: 0, open: 0, live: 0 };
    if (layer === LAYER.top && !asleep) delta.listed += sign;
    if (layer !== LAYER.done) delta.open += sign;
    delta.live += sign;
    deltas.set(groupKey, delta);
  };
  for (const { before, cache } of writes) {
    if (before) count(before.cache, -1);
    count(cache, 1);
  }
  return deltas;
}

/** Only live tasks have tag links and search words. */
async function reindexText(db: Session, writes: readonly TaskWrite[]): Promise<void> {
  const staleTags: [string, number][] = [];
  const staleWords: number[] = [];
  const tags: [string, number][] = [];
  const words: Record<number, string> = {};
  for (const { task, before, cache, tags: names } of writes) {
    const old = before?.task.deletedAt === null ? before.task : undefined;
    const isLive = task.deletedAt === null;
    if (isLive && old?.text === task.text && old.notes === task.notes) continue;
    if (old) for (const name of namesIn(old.text).tag) staleTags.push([name, cache.n]);
    if (old && !isLive) staleWords.push(cache.n);
    if (!isLive) continue;
    for (const name of names) tags.push([name, cache.n]);
    words[cache.n] = searchable(task.notes === "" ? task.text : `${task.text}\n${task.notes}`);
  }
  const pairs = (rows: unknown[]): Sql => sql`SELECT value ->> 0, value ->> 1 FROM ${each(rows)}`;
  if (staleTags.length > 0) await db.run(sql`DELETE FROM taskTag WHERE (tag, task) IN (${pairs(staleTags)})`);
  if (staleWords.length > 0) await db.run(sql`DELETE FROM taskWords WHERE task IN ${listOf(staleWords)}`);
  if (tags.length > 0) await db.run(sql`INSERT OR IGNORE INTO taskTag ${pairs(tags)}`);
  if (Object.keys(words).length === 0) return;
  await db.run(sql`INSERT OR REPLACE INTO taskWords SELECT key, value FROM json_each(${JSON.stringify(words)})`);
}
