import Hand from "lucide-react-native/icons/hand";
import { useLiveQuery } from "@/runtime/use-live-query";
import { useWorkspaceState } from "@/runtime/use-workspace-state";
import { hasMovedQuery, type LocalValue } from "@/core";
import { Notice } from "./notice";
import { useLocalValue } from "./use-local-value";

const DISMISSED: LocalValue<boolean> = { key: "dragHintDismissed", initial: false };

/** From the second keyword, when there is first something to teach, until the first move. */
export function useDragHint(taskCount: number) {
  const [isDismissed = true, setDismissed] = useLocalValue(DISMISSED);
  const canTeach = useWorkspaceState(({ database }) => database.keywords.elevations.size >= 2);
  const isWanted = canTeach && taskCount > 1 && !isDismissed;
  const { data: hasMoved = true } = useLiveQuery(hasMovedQuery, { enabled: isWanted });
  if (!isWanted || hasMoved) return null;
  return (
    <Notice icon={Hand} dismissal={{ label: "Hide this hint", onPress: () => setDismissed(true) }}>
      Hold and drag a task to teach the list.
    </Notice>
  );
}
