import { ordinal } from "@/core/domain/text/wording";
import { useKeywords } from "@/runtime/use-workspace-state";
import type { TaskDetail } from "@/core";

/** Where a task is to be found, in the few words of the editor's header. */
export function useHeaderTitle({ task, row, ranking }: TaskDetail): string {
  const { byName } = useKeywords();
  if (task.deletedAt !== null) return "Deleted task";
  if (!ranking) return "Done";
  if (row.parent) return `${ordinal(ranking.position)} subtask`;
  if (row.asleepUntil !== null) return "In Upcoming";
  return ranking.untracked.some((name) => byName.get(name)?.parks) ? "Parked" : `${ordinal(ranking.position)} in Tasks`;
}
