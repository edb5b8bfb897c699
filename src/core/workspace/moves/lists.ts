import type { RankedList } from "@/core/db/queries/ranked";
import { NO_FILTER, TASK_LIST } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";

/** The list in which a task shows: the Task List, which hides snoozed and parked tasks, or its parent's subtasks, which do not. */
export function siblingsUnder(parentId: string | null, filter?: Filter): RankedList {
  return { parentId, filter: filter ?? (parentId === null ? TASK_LIST : NO_FILTER) };
}
