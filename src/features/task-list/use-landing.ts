import type { RefObject } from "react";
import type { RankedListHandle } from "@/components/lists/ranked-list";
import type { Added } from "@/components/quick-add/use-add-tasks";
import { useCommand } from "@/components/commands/use-command";
import { useMoves } from "@/components/commands/use-moves";
import { useOpenTask } from "@/components/navigation/use-open-task";
import type { Filter } from "@/core/domain/records/records";
import { ordinal } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { useCramped } from "@/ui";
import { positionOf } from "@/core";

export function landingWords({ position, waits }: Added): string {
  if (position === null) return waits ? "Added to Upcoming" : "Added, outside this list";
  return position === 1 ? "Added at the top" : `Added in ${ordinal(position)} place`;
}

/** Says where a new task landed, and offers ways to it if that is out of sight. */
export function useLanding(
  list: RefObject<RankedListHandle | null>,
  filter: Filter | undefined,
): (added: Added) => void {
  const workspace = useWorkspace();
  const { announce } = useCommand();
  const moves = useMoves(filter);
  const openTask = useOpenTask();
  // A third button would give the toast a second line, in place of a row.
  const isCramped = useCramped();

  async function show(id: string): Promise<void> {
    const position = await workspace.read((db) => positionOf(db, id, filter)).catch(() => null);
    if (position === null || !list.current) openTask(id);
    else list.current.show(id, position - 1);
  }

  return (added) => {
    const { id, position } = added;
    const isInView = position !== null && (list.current?.isInView(position - 1) ?? true);
    const toTop = { label: "Move to top", onPress: () => void moves.toTop(id).then((moved) => moved && show(id)) };
    announce(added, {
      message: landingWords(added),
      actions: isInView
        ? []
        : [{ label: "Show", onPress: () => void show(id) }, ...(position === null || isCramped ? [] : [toTop])],
    });
  };
}
