import type { RankedList } from "@/core/db/queries/ranked";
import { AWAKE, NO_FILTER } from "@/core/domain/records/filter";
import type { Filter } from "@/core/domain/records/records";

/** The list in which a task shows: the Task List, which hides snoozed tasks, or its parent's subtasks, which do not. */
export function siblingsUnder(parentId: string | null, filter?: Filter): RankedList {
  return { parentId, filter: filter ?? (parentId === null ? AWAKE : NO_FILTER) };
}
