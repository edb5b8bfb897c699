import { countOf } from "@/core/domain/text/wording";
import { useWorkspace } from "@/runtime/provider";
import { resetBiases, type Restated } from "@/core";
import { type Report, useCommand } from "./use-command";

const TIME_TO_DECIDE_MS = 20_000;

/** Makes the report of a change to keywords. If moved tasks stand against the change, it offers to let them follow. */
export function useFollowOffer(): (message: string) => (restated: Restated) => Report {
  const workspace = useWorkspace();
  const { run } = useCommand();

  return (message) =>
    ({ outOfOrder }) => {
      if (outOfOrder.length === 0) return message;
      const isOne = outOfOrder.length === 1;
      const tasks = countOf(outOfOrder.length, "task");
      const followed = `${tasks} now ${isOne ? "follows its" : "follow their"} keywords`;
      const follow = () => void run(resetBiases(workspace, outOfOrder), followed);
      return {
        message,
        detail: `${tasks} that you moved ${isOne ? "stays where you put it" : "stay where you put them"}`,
        duration: TIME_TO_DECIDE_MS,
        actions: [{ label: isOne ? "Let it follow" : "Let them follow", onPress: follow }],
      };
    };
}
