import { todayPositions } from "@/core/db/queries/today";
import type { Direction } from "@/core/domain/learning/learn";
import { Refusal } from "@/core/domain/refusal";
import { positionsAfterDrop } from "@/core/domain/today/positions";

import { liveTasks } from "../tasks/find-task";
import type { Outcome, Workspace } from "../workspace";

/** To the top, one row in a direction, or just beyond the last row passed. */
export type TodayTarget = "top" | { direction: Direction; passedId?: string };

/** Orders Today alone: no score changes, and nothing is learned. Gives the task's row, from 1. */
export function moveInToday(
  workspace: Workspace,
  id: string,
  target: TodayTarget,
): Promise<Outcome<{ position: number }>> {
  return workspace.change("Move in Today", async (change) => {
    const rows = await todayPositions(change.db);
    const indexOf = (wanted: string): number => {
      const index = rows.findIndex((row) => row.id === wanted);
      if (index < 0) throw new Refusal("Today changed during the move. Try again.");
      return index;
    };
    const from = indexOf(id);
    const moved = rows.splice(from, 1);
    const to = Math.max(0, Math.min(rows.length, gapAt(target, from, indexOf)));
    if (to === from) return { position: to + 1 };

    rows.splice(to, 0, ...moved);
    const positions = positionsAfterDrop(rows, to);
    const edits = (await liveTasks(change.db, [...positions.keys()])).map((record) => {
      const { dueAt, createdAt } = record;
      const todayPlace = { position: positions.get(record.id) ?? 0, at: Math.max(change.now, createdAt), dueAt };
      return { record, patch: { todayPlace } };
    });
    // Rows that only make room must not come back if they were deleted on another device.
    await change.edit(
      "task",
      edits.filter(({ record }) => record.id !== id),
      "automatic",
    );
    await change.edit(
      "task",
      edits.filter(({ record }) => record.id === id),
    );
    return { position: to + 1 };
  });
}

/** An index among the other rows. */
function gapAt(target: TodayTarget, from: number, indexOf: (id: string) => number): number {
  if (target === "top") return 0;
  const isDown = target.direction === "down";
  if (target.passedId === undefined) return isDown ? from + 1 : from - 1;
  return indexOf(target.passedId) + Number(isDown);
}
