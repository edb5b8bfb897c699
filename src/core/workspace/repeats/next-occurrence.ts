import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";

import type { Reader } from "@/core/db/engine/reader";
import { dayOf, onDay, parseDue, shiftDay } from "@/core/domain/dates/due";
import type { Calendar } from "@/core/domain/dates/load-calendar";
import type { Due, Instant, Task } from "@/core/domain/records/records";
import type { Occurrence } from "@/core/domain/dates/repeat/occurrences";
import { scheduledDue, scheduledHere, scheduledOn } from "@/core/domain/dates/repeat/schedule";
import { OUT_OF_TODAY } from "@/core/domain/today/plan";

import { seedSortKeys } from "../tasks/seed-sort-keys";

export function childrenByParent(tasks: readonly Task[]): Map<string | null, Task[]> {
  const children = new Map<string | null, Task[]>();
  for (const task of tasks) {
    const siblings = children.get(task.parentId) ?? [];
    children.set(task.parentId, siblings);
    siblings.push(task);
  }
  return children;
}

/**
 * A task and its subtasks as they are in the next occurrence, under their old ids. Subtasks are open again, and their due
 * dates move by as many days as the schedule does. Of a subtask that repeats by itself, only the latest occurrence goes along.
 */
export function advancedTree(
  { successorId }: Calendar,
  task: Task,
  children: ReadonlyMap<string | null, Task[]>,
  occurrence: Occurrence,
  now: Instant,
): Task[] {
  const days = differenceInCalendarDays(parseDue(occurrence.dueAt), parseDue(scheduledHere(task) ?? dayOf(now)));
  const shifted = (due: Due | null): Due | null => due && onDay(due, shiftDay(dayOf(parseDue(due)), days));
  const below = (parent: Task): Task[] => {
    const siblings = children.get(parent.id) ?? [];
    const ids = new Set(siblings.map(({ id }) => id));
    return siblings
      .filter(({ id, repeat }) => repeat === null || !ids.has(successorId(id)))
      .flatMap((child) => [
        {
          ...child,
          dueAt: shifted(child.dueAt),
          snoozedUntil: null,
          repeat:
            child.repeat &&
            scheduledOn({ rule: child.repeat.rule, from: child.repeat.from }, shifted(scheduledDue(child))),
        },
        ...below(child),
      ]);
  };
  return [{ ...task, ...occurrence }, ...below(task)].map((each) => ({
    ...each,
    ...OUT_OF_TODAY,
    dismissedAt: null,
    status: "open",
    completedAt: null,
  }));
}

/** A dated task takes its place among equals from its new date, unless a person chose its place. */
export async function withSortKeys(db: Reader, tasks: readonly Task[]): Promise<Task[]> {
  const keys = await seedSortKeys(db, tasks);
  return tasks.map((task, index) =>
    task.dueAt === null || task.movedAt !== null ? task : { ...task, sortKey: keys[index] ?? task.sortKey },
  );
}
