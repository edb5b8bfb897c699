import {
  type ActivityEvent,
  DEFAULTS,
  type EventType,
  type Instant,
  type JsonObject,
  type Keyword,
  type Synced,
  type Tag,
  type Task,
} from "./records";
import { undatedSortKey } from "../ranking/sort-key";

export function newRecord(id: string, now: Instant): Synced {
  return { id, updatedAt: now, deletedAt: null, stamps: {}, pending: true, rev: null, base: null, extra: null };
}

/** Making a record whose id is derived says that it should exist, so it outranks an earlier delete elsewhere. */
export function newDerivedRecord(id: string, now: Instant): Synced {
  return { ...newRecord(id, now), stamps: { deletedAt: now } };
}

export function newTask(id: string, text: string, createdAt: Instant): Task {
  return { ...newRecord(id, createdAt), ...DEFAULTS.task, text, sortKey: undatedSortKey(createdAt), createdAt };
}

export function newKeyword(name: string, tracked: boolean, now: Instant): Keyword {
  return { ...newDerivedRecord(name, now), ...DEFAULTS.keyword, name, tracked, createdAt: now };
}

export function newTag(name: string, now: Instant): Tag {
  return { ...newDerivedRecord(name, now), ...DEFAULTS.tag, name, createdAt: now };
}

export function newEvent(
  id: string,
  type: EventType,
  taskId: string | null,
  at: Instant,
  detail: JsonObject | null = null,
): ActivityEvent {
  const local = new Date(at);
  const own = { type, taskId, at, localHour: local.getHours(), weekday: local.getDay(), detail };
  // Several times as quick as a spread, which an import notices.
  return Object.assign(newRecord(id, at), DEFAULTS.activityEvent, own);
}
