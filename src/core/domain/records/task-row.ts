import type { Instant, Task } from "./records";
import type { Millionths } from "../ranking/score";

/** Why a task is in Today's list. */
export type TodayCause = "planned" | "due" | "woken";

/** What a list shows of a task. */
export interface TaskRow extends Pick<
  Task,
  "id" | "text" | "status" | "dueAt" | "repeat" | "completedAt" | "deletedAt"
> {
  /** Null for a task that shows at top level. */
  parent: { id: string; text: string } | null;
  hasNotes: boolean;
  overdue: boolean;
  inToday: TodayCause | null;
  /** Null unless it is snoozed now. */
  asleepUntil: Instant | null;
  /** Null unless it is open. */
  score: Millionths | null;
  subtasks: { done: number; total: number };
  /** The first of its subtasks that is open, awake and not parked. */
  nextSubtask: { id: string; text: string; inToday: TodayCause | null } | null;
  /** At any depth. */
  hasOverdueSubtask: boolean;
}

export interface Range {
  offset: number;
  limit: number;
}

/** The rows of a list from `offset` on, and how many the whole list has. */
export interface Page<Row> {
  offset: number;
  rows: Row[];
  total: number;
}
