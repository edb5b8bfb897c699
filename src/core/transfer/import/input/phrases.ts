import { loadCalendar } from "@/core/domain/dates/load-calendar";

import type { Item, Source } from "../source";

export type When = Pick<Item, "dueAt" | "repeat">;
export type PhraseReader = (item: Item, text: string) => When | null;

/** Reads "every! 2 weeks" or "tomorrow 9am" as quick-add would, and only if it understands all of it. */
export async function phraseReader({ now, dates }: Source): Promise<PhraseReader> {
  const { readTypedDate } = await loadCalendar();
  const known = new Map<string, When | null>();
  const read = (text: string): When | null => {
    const lowered = text.toLowerCase();
    const fromCompletion = /^(?:ev(?:ery)?!|after )/.test(lowered);
    const phrase = lowered
      .replace(/^(?:ev(?:ery)?!? ?(?<=[ !])|after )/, "every ")
      .replace(/^(dai|week|month|year)ly\b/, (_, unit: string) => `every ${unit === "dai" ? "day" : unit}`);
    const isRepeat = phrase.startsWith("every ");
    const circumstances = { now, dayFirst: dates.dayFirst, weekStart: 1 } as const;
    const when = [isRepeat ? phrase : `due ${phrase}`, phrase]
      .map((attempt) => readTypedDate(`Task ${attempt}`, circumstances))
      .find((found) => found?.title === "Task");
    if (!when) return null;
    return {
      dueAt: when.dueAt,
      repeat: when.repeat && { ...when.repeat, from: fromCompletion ? "completion" : "due" },
    };
  };
  return (item, text) => {
    if (!known.has(text)) known.set(text, read(text));
    item.isDueRelative = true;
    return known.get(text) ?? null;
  };
}
