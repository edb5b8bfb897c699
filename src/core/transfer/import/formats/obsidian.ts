// Obsidian's Tasks plugin writes a task's fields into its line, each after an emoji.
import { BIAS } from "@/core/transfer/priority";

import type { PhraseReader } from "../input/phrases";
import { type Item, note } from "../source";

const DATE = /\s([📅⏳🛫✅❌➕])\uFE0F? ?(\d{4}-\d\d-\d\d)/gu;
const PRIORITY = /\s([🔺⏫🔼🔽⏬])\uFE0F?(?=\s|$)/u;
const REPEAT = /\s🔁\uFE0F? ?(every(?:,? [a-z\d]+){1,30})/iu;
const WHEN_DONE = / when done$/i;
const BIASES = new Map(Object.entries({ "🔺": BIAS.high, "⏫": BIAS.high, "🔼": BIAS.medium, "🔽": BIAS.low }));

/** Fills in the item, and gives what is left of the line. */
export function takeObsidianFields(item: Item, line: string, readPhrase: PhraseReader): string {
  const { source } = item;
  const dates = new Map<string, string>();
  const rest = line.replace(DATE, (_, emoji: string, date: string) => (dates.set(emoji, date), ""));
  const date = (emoji: string): string => dates.get(emoji) ?? "";
  item.dueAt = source.due(item, "Due date", date("📅") || date("⏳"));
  if (dates.has("📅")) note(item, "Scheduled", date("⏳"));
  item.hiddenUntil = source.time(item, "Start date", date("🛫"));
  item.createdAt = source.time(item, "Created", date("➕"));
  item.completedAt = source.time(item, "Completed", date("✅") || date("❌"));
  item.bias = BIASES.get(PRIORITY.exec(rest)?.[1] ?? "") ?? BIAS.none;

  const [field, words] = REPEAT.exec(line) ?? [];
  if (words) {
    const when = readPhrase(item, words.replace(WHEN_DONE, ""));
    const from = WHEN_DONE.test(words) ? "completion" : "due";
    item.repeat = when?.repeat ? { ...when.repeat, from } : source.unreadable(item, "Repeat", words);
    item.isDueRelative = item.dueAt === null;
    if (when?.repeat) item.dueAt ??= when.dueAt;
  }
  return rest.replace(PRIORITY, "").replace(field ?? "", "");
}
