import { useState } from "react";
import type { Task } from "@/core/domain/records/records";
import { useWorkspace } from "@/runtime/provider";
import { useCalendar } from "@/runtime/use-calendar";
import { useSettings } from "@/runtime/use-live-query";
import { type DateChoice, lineReader, type LineReader, loadLineReader, type TaskOfLine, type TypedLine } from "@/core";
import { writesDayFirst } from "@/core/domain/dates/words";

/** How a line was read, for the person to accept or change. */
export interface DateOffer extends TypedLine {
  line: string;
  keepAsText(): void;
  takeOtherHalf(): void;
}

export interface TypedDates {
  /** One for each line that has a date, or a repeat that is not supported. */
  offers: DateOffer[];
  /** What to save for a line: exactly what its chip shows, or would have shown had the screen kept up. */
  taskOf: TaskOfLine;
  /** The same, for lines that may have been entered before the date reader's code has loaded. */
  whenReady(): Promise<TaskOfLine>;
}

/** Past this wait for the date reader's code, saving a line's words matters more than its date. */
const LONGEST_WAIT_MS = 2000;

/** Reads due dates and repeats from lines as they are typed. In the title of `edited`, only a new phrase counts. */
export function useTypedDates(lines: string[], focused: boolean, edited?: Pick<Task, "text" | "dueAt">): TypedDates {
  const workspace = useWorkspace();
  const calendar = useCalendar(focused || lines.length > 0);
  const { weekStart } = useSettings();
  const conventions = () => ({ dayFirst: writesDayFirst(), weekStart });
  const reader = calendar && lineReader(calendar, workspace, conventions());

  // A choice lasts as long as the words that it is about: a lone line's phrases, or the whole line in a list.
  const [choices, setChoices] = useState<{ words: string[]; choice: DateChoice }[]>([]);
  const stillTyped = choices.filter(({ words }) => lines.some((line) => hasAll(line, words)));
  if (stillTyped.length < choices.length) setChoices(stillTyped);

  function offerFor(line: string, read: LineReader | undefined): DateOffer | undefined {
    const found = read?.(line, { edited });
    if (!read || !found || !(found.date || found.hasUnsupportedRepeat)) return undefined;
    const words = (lines.length === 1 && found.date?.ranges.map(({ start, end }) => line.slice(start, end))) || [line];
    const made = choices.find((each) => each.words.join("\n") === words.join("\n"));
    if (made?.choice === "text") return undefined;
    const others = choices.filter((each) => each !== made);
    return {
      ...(made ? read(line, { edited, choice: made.choice }) : found),
      line,
      keepAsText: () => setChoices([...others, { words, choice: "text" }]),
      takeOtherHalf: () => setChoices(made ? others : [...others, { words, choice: "otherHalf" }]),
    };
  }

  const offers = [...new Set(lines)].flatMap((line) => offerFor(line, reader) ?? []);
  const taskOf = (line: string, read: LineReader | undefined) =>
    (offers.find((offer) => offer.line === line) ?? offerFor(line, read))?.task ?? { text: line };

  return {
    offers,
    taskOf: (line) => taskOf(line, reader),
    async whenReady() {
      const read = reader ?? (await unlessSlow(loadLineReader(workspace, conventions())));
      return (line) => taskOf(line, read);
    },
  };
}

const hasAll = (line: string, words: string[]): boolean => words.every((each) => line.includes(each));

function unlessSlow(loading: Promise<LineReader>): Promise<LineReader | undefined> {
  return new Promise((resolve) => {
    setTimeout(() => resolve(undefined), LONGEST_WAIT_MS);
    loading.then(resolve, () => resolve(undefined));
  });
}
