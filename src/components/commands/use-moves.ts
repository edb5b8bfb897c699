import type { Direction } from "@/core/domain/learning/learn";
import type { Filter } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { type Moved, movedInWords, moveTask, moveToEnd, moveWithoutLesson, nudgeTask, type Workspace } from "@/core";
import { useCommand, type Commands, type Report } from "./use-command";

export interface Moves {
  past(id: string, passedId: string, direction: Direction): Promise<Moved | undefined>;
  nudge(id: string, direction: Direction): Promise<Moved | undefined>;
  toTop(id: string): Promise<Moved | undefined>;
}

/** Moves within the list that `filter` shows. The toast says where the task went, and what was learned. */
export function useMoves(filter?: Filter): Moves {
  return movesOf(useWorkspace(), useCommand(), filter);
}

// Outside the hook: the compiler gives up on a function that calls itself, and every row would then render anew.
function movesOf(workspace: Workspace, { run }: Commands, filter: Filter | undefined): Moves {
  function report(moved: Moved | null): Report {
    if (!moved) return null;
    if (!moved.lesson) return movedInWords(moved);
    return {
      ...movedInWords(moved),
      actions: [{ label: "Only this task", onPress: () => void run(moveWithoutLesson(workspace, moved), report) }],
    };
  }

  return {
    past: (id, passedId, direction) => run(moveTask(workspace, { id, passedId, direction, filter }), report),
    nudge: (id, direction) => run(nudgeTask(workspace, { id, direction, filter }), report),
    toTop: (id) => run(moveToEnd(workspace, id, "up", filter), report),
  };
}
