import sql, { raw, type Sql } from "sql-template-tag";

import { deadlineOf } from "@/core/domain/dates/due";
import type { Instant, Task } from "@/core/domain/records/records";
import type { Attachment } from "@/core/domain/records/tree";

import { groupKey } from "./groups";
import { LAYER } from "./layers";
import { asBoolean, type Session } from "../engine/session";
import { recordJson } from "../tables";

/** What is derived from a task, its relatives and the clock, and stored beside it for the indexes. */
export interface TaskCache {
  /** The row number. */
  n: number;
  groupKey: string | null;
  /** Null until the group is stored. */
  groupId: number | null;
  layer: number | null;
  nested: boolean;
  looped: boolean;
  asleep: boolean;
  overdue: boolean;
  deadline: Instant | null;
}

export interface CachedTask {
  task: Task;
  cache: TaskCache;
}

const CACHE_JSON = raw(`json_object('n', t.n, 'groupKey', g.key, 'groupId', t.groupId, 'layer', t.layer,
  'nested', ${asBoolean("t.nested")},
  'looped', ${asBoolean("t.looped")}, 'asleep', ${asBoolean("t.asleep")}, 'overdue', ${asBoolean("t.overdue")},
  'deadline', t.deadline)`);

export function cachedTasksWhere(db: Session, condition: Sql): Promise<CachedTask[]> {
  return db.jsonRows(sql`SELECT json_object('task', ${recordJson("task")}, 'cache', ${CACHE_JSON}) AS item
    FROM task t LEFT JOIN taskGroup g ON g.id = t.groupId WHERE ${condition}`);
}

export function attachmentOf({ nested, looped }: TaskCache): Attachment {
  if (nested) return "nested";
  return looped ? "looped" : "top";
}

export function deriveCache(
  task: Task,
  n: number,
  keywords: string[],
  attachment: Attachment,
  now: Instant,
): TaskCache {
  const isLive = task.deletedAt === null;
  const isOpen = isLive && task.status === "open";
  const nested = attachment === "nested";
  const deadline = task.dueAt === null ? null : deadlineOf(task.dueAt);
  const overdue = isOpen && deadline !== null && deadline < now;
  const openLayer = nested ? LAYER.nested : LAYER.top;
  return {
    n,
    // A done task is not ranked, so its bias need not keep a group of its own alive.
    groupKey: isLive ? groupKey({ keywords, manualBias: isOpen ? task.manualBias : 0, overdue }) : null,
    groupId: null,
    layer: isLive ? (isOpen ? openLayer : LAYER.done) : null,
    nested,
    looped: attachment === "looped",
    asleep: isOpen && task.snoozedUntil !== null && task.snoozedUntil > now,
    overdue,
    deadline,
  };
}
