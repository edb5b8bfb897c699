import {
  indexOf,
  narrowed,
  type Rank,
  type RankedList,
  ranksById,
  ranksMatching,
  walk,
} from "@/core/db/queries/ranked";
import type { Transaction } from "@/core/db/write/transaction";
import { type Direction, opposite, signOf } from "@/core/domain/learning/learn";
import type { Lesson } from "@/core/domain/learning/lesson";
import type { Filter } from "@/core/domain/records/records";
import { Refusal } from "@/core/domain/refusal";

import type { Outcome, Workspace } from "../workspace";
import { drop } from "./drop";
import { siblingsUnder } from "./lists";

export interface Move {
  id: string;
  /** The last row that the task passed. It ends above that row for `up`, and below it for `down`. */
  passedId: string;
  direction: Direction;
  /** What the list on screen is filtered by, if not as usual. */
  filter?: Filter;
}

export type Moved = Outcome<{
  /** Null if there was nowhere to go. */
  move: Move | null;
  lesson: Lesson | null;
  /** Where the task is now, from 1. */
  position: number;
}>;

interface Plan {
  id: string;
  filter: Filter | undefined;
  teaches?: boolean;
  target: (task: Rank, list: RankedList) => Promise<{ passed: Rank | undefined; direction: Direction }>;
}

/** A drag, a key press and a screen reader's action all come to this. */
async function carryOut(workspace: Workspace, tx: Transaction, plan: Plan): Promise<Moved> {
  const { id, filter, teaches = true } = plan;
  const [task] = await ranksById(tx, [id]);
  if (!task) throw new Refusal("That task is no longer open, so it was not moved.");
  const list = await narrowed(tx, siblingsUnder(task.parentId, filter));
  const { passed, direction } = await plan.target(task, list);
  return workspace.record(tx, "Move", async (change) => {
    const isMove = passed !== undefined && passed.id !== id;
    const lesson = isMove ? await drop(change, { list, task, passed, direction }, teaches) : null;
    const [placed = task] = await ranksById(tx, [id]);
    const move = isMove ? { id, passedId: passed.id, direction, filter } : null;
    return { move, lesson, position: (await indexOf(tx, list, placed)) + 1 };
  });
}

function planOf(tx: Transaction, { id, passedId, direction, filter }: Move): Plan {
  // Asked for now, so that it shares a trip with the task's own rank. A failure shows there too.
  const passing = ranksById(tx, [passedId]).catch(() => []);
  return {
    id,
    filter,
    target: async (task) => {
      const [passed] = await passing;
      if (passed?.parentId !== task.parentId) throw new Refusal("The list changed during the move. Try again.");
      return { passed, direction };
    },
  };
}

export function moveTask(workspace: Workspace, move: Move): Promise<Moved> {
  return workspace.database.write((tx) => carryOut(workspace, tx, planOf(tx, move)));
}

export function moveToEnd(workspace: Workspace, id: string, direction: Direction, filter?: Filter): Promise<Moved> {
  return workspace.database.write((tx) =>
    carryOut(workspace, tx, {
      id,
      filter,
      target: async (_, list) => ({
        passed: (await walk(tx, list, { direction: opposite(direction), limit: 1 }))[0],
        direction,
      }),
    }),
  );
}

/** Puts a task just above or below another in its list, as a drag to that row would. */
export function moveBeside(workspace: Workspace, id: string, side: "above" | "below", otherId: string): Promise<Moved> {
  return workspace.database.write((tx) =>
    carryOut(workspace, tx, {
      id,
      filter: undefined,
      target: async (task, list) => {
        const [other] = await ranksMatching(tx, [otherId], siblingsUnder(task.parentId).filter);
        if (other?.parentId !== task.parentId) throw new Refusal("Those two tasks are not in the same list.");
        const direction = (await indexOf(tx, list, other)) < (await indexOf(tx, list, task)) ? "up" : "down";
        if (otherId === id || (side === "above") === (direction === "up")) return { passed: other, direction };
        const [passed] = await walk(tx, list, { direction: opposite(direction), from: other, limit: 1 });
        return { passed, direction };
      },
    }),
  );
}

/** "Only this task": takes back a move's lesson and keeps its place. Null if the move has been undone. */
export function moveWithoutLesson(workspace: Workspace, { entry, move }: Moved): Promise<Moved | null> {
  return workspace.database.write(async (tx) => {
    if (!entry || !move || !(await workspace.withdraw(tx, entry))) return null;
    return carryOut(workspace, tx, { ...planOf(tx, move), teaches: false });
  });
}

/** Key presses further apart than this are separate moves. It is long enough for a screen reader to speak between them. */
const RUN_GAP_MS = 20_000;

/**
 * Moves a task one row. Several presses in a row on one task become one move from where it started,
 * so that the rows on the way teach nothing.
 */
export function nudgeTask(workspace: Workspace, { id, direction, filter }: Omit<Move, "passedId">): Promise<Moved> {
  return workspace.database.write(async (tx) => {
    const latest = workspace.history.undoable.at(-1);
    const run = latest?.run?.id === id && tx.now - latest.run.at < RUN_GAP_MS ? latest.run : undefined;
    if (latest && run) await workspace.withdraw(tx, latest);
    const wanted = (run?.rowsUp ?? 0) + signOf(direction);
    const overall: Direction = wanted > 0 ? "up" : "down";
    let passedRows: Rank[] = [];
    const moved = await carryOut(workspace, tx, {
      id,
      filter,
      target: async (task, list) => {
        passedRows = await walk(tx, list, { direction: overall, from: task, limit: Math.abs(wanted) });
        return { passed: passedRows.at(-1), direction: overall };
      },
    });
    if (moved.entry) moved.entry.run = { id, rowsUp: signOf(overall) * passedRows.length, at: tx.now };
    return moved;
  });
}
