import { useCommand } from "@/components/commands/use-command";
import { useAddTasks } from "@/components/quick-add/use-add-tasks";
import { loadCalendar } from "@/core/domain/dates/load-calendar";
import { writesDayFirst } from "@/core/domain/dates/words";
import { TASK_LIST } from "@/core/domain/records/filter";
import { entryOf } from "@/core/domain/text/entry";
import { type EarlyEntry, firstVisit, returnToQuickAdd } from "@/runtime/first-visit";
import { useSettings } from "@/runtime/use-live-query";
import { useOnLaunch } from "@/runtime/use-on-launch";
import { useToast } from "@/ui";
import { landingWords } from "./use-landing";

/** Saves what was entered before the app had opened. What cannot be saved goes back to quick-add. */
export function EarlyEntries() {
  const { addEntry } = useAddTasks(null, { filter: TASK_LIST });
  const { announce, explain } = useCommand();
  const { weekStart } = useSettings();
  const toast = useToast();

  async function save({ text, enteredAt }: EarlyEntry): Promise<void> {
    const calendar = await loadCalendar().catch(() => undefined);
    const circumstances = { dayFirst: writesDayFirst(), weekStart, now: enteredAt };
    const taskOf = (line: string) => calendar?.readTypedLine(line, circumstances).task ?? { text: line };
    await addEntry(entryOf(text, ""), taskOf, (added) => announce(added, landingWords(added)));
  }

  async function saveAll(): Promise<void> {
    for (const entry of firstVisit.entries()) {
      await save(entry).catch((error: unknown) => {
        returnToQuickAdd(entry.text);
        toast.error(explain(error));
      });
      firstVisit.forget(entry);
    }
  }

  useOnLaunch(() => void saveAll());
  return null;
}
