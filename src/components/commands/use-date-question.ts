import Calendar from "lucide-react-native/icons/calendar";
import { readSettings, readWhen } from "@/core";
import { dayOf } from "@/core/domain/dates/due";
import { fullDueWords, writesDayFirst } from "@/core/domain/dates/words";
import type { Due } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useDense, useDialog, type Options } from "@/ui";

interface DateQuestion {
  title: string;
  options: Options<Due>;
  /** What a typed date comes to here. It may refuse one by throwing. */
  meaning: (typed: Due) => Due;
}

/** Offers dates to choose from. At a desk one can be typed as well; on a phone the keyboard would cover the days. */
export function useDateQuestion(): (question: DateQuestion) => Promise<Due | null> {
  const workspace = useWorkspace();
  const dialog = useDialog();
  const isAtDesk = useDense();

  async function optionsFor(words: string, { options, meaning }: DateQuestion): Promise<Options<Due>> {
    if (words === "") return options;
    const named = options.flatMap((option) =>
      typeof option !== "function" && option.label.toLowerCase().startsWith(words.toLowerCase()) ? option : [],
    );
    if (named.length > 0) return named;
    const { weekStart } = await workspace.read(readSettings);
    // Words that cannot be read show no error, since the person may still be typing.
    const when = await readWhen(workspace, { weekStart, dayFirst: writesDayFirst() }, words).catch(() => null);
    if (!when || when.repeat) return [];
    const value = meaning(when.dueAt);
    return [{ label: fullDueWords(value, dayOf(workspace.now())), icon: Calendar, value }];
  }

  return (question) => {
    const { title, options } = question;
    const find = (typed: string) => optionsFor(typed.trim(), question);
    return isAtDesk ? dialog.find({ title, label: "Type a day or a time", find }) : dialog.choose({ title, options });
  };
}
