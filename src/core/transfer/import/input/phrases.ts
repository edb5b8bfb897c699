import { loadCalendar } from "@/core/domain/dates/load-calendar";

import type { Item, Source } from "../source";

export type When = Pick<Item, "dueAt" | "repeat">;
export type PhraseReader = (item: Item, text: string) => When | null;

/** Reads "every! 2 weeks" or "tomorrow 9am" as quick-add would, and only if it understands all of it. */
export async function phraseReader({ now, dates }: Source): Promise<PhraseReader> {
  const { readDateText } = await loadCalendar();
  const known = new Map<string, When | null>();
  return (item, text) => {
    if (!known.has(text)) known.set(text, readDateText(text, { now, dayFirst: dates.dayFirst, weekStart: 1 }));
    item.isDueRelative = true;
    return known.get(text) ?? null;
  };
}
