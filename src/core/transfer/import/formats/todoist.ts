import { loadCalendar } from "@/core/domain/dates/load-calendar";

import { BIAS } from "@/core/transfer/priority";
import { columnName, type Header, type Row } from "../input/csv";
import { dueOf } from "../input/dates";
import { type Item, label, note, quoted, type Source } from "../source";

const PRIORITIES = new Map(Object.entries({ 1: BIAS.high, 2: BIAS.medium, 3: BIAS.low }));
const TYPES = new Set(["task", "note", "section", "meta"]);
const NOTED = { responsible: "Assigned to", reminderdate: "Reminder" };

type When = Pick<Item, "dueAt" | "repeat">;

export const isTodoist = (names: readonly string[]): boolean =>
  names.includes("type") && names.includes("content") && (names.includes("indent") || names.includes("priority"));

export async function todoistReader(source: Source, header: Header): Promise<(row: Row) => void> {
  source.format = { name: "Todoist", code: "td", unit: "Row", inline: { "@": "Labels" } };
  // Only the file's name says which project it is. A browser numbers a second download, and a backup adds an id.
  const fileName = source.file.name.replace(/(?: ?\(\d+\))?\.\w+$/, "").normalize("NFC");
  const project = fileName.replace(/ ?\[\w+\]$/, "");
  const readPhrase = await phraseReader(source);
  let section = "";
  let lineage: { item: Item; indent: number }[] = [];

  const readWhen = (item: Item, field: string, text: string, language: string, zoneName: string): When | null => {
    if (text === "") return null;
    const date = source.dates.read(text);
    if (date) return { dueAt: dueOf(date, source.zoneNamed(zoneName || "none")), repeat: null };
    return (/^(?:en|$)/i.test(language) ? readPhrase(text) : null) ?? source.unreadable(item, field, text);
  };

  return (row) => {
    const written = [...row.cells];
    const isTooWide = realign(row, header);
    // With the columns in another order, there may be no telling which cells belong together.
    const isJumbled = isTooWide && !TYPES.has(columnName(row.get("type")));
    if (isJumbled) row.cells = written;
    if (isTooWide) {
      const outcome = isJumbled ? "All of it goes into the notes of a task" : "The extra ones were joined to its text";
      source.warn(row.number, `This row has more cells than the header. ${outcome}.`);
    }
    const [type, content] = [isJumbled ? "task" : columnName(row.get("type")), row.get("content")];
    const above = lineage.at(-1)?.item;
    if (type === "meta") return;
    if (type === "section") return void ([section, lineage] = [content, []]);
    if (type === "note" && above) return note(above, "", withPlainAttachments(content));
    if (type !== "task") {
      const what = type === "note" ? "A comment on no task" : `A row of type ${quoted(type)}`;
      return source.warn(row.number, `${what} is left out: ${quoted(content)}`);
    }

    const item = source.add(row.number, content.replace(/^\* /, ""));
    const indent = parseInt(row.get("indent"), 10) || 1;
    while ((lineage.at(-1)?.indent ?? -Infinity) >= indent) lineage.pop();
    const parent = lineage.at(-1)?.item;
    item.parent = parent ?? null;
    lineage.push({ item, indent });
    item.identity = [fileName, section, parent?.title, row.get("description")].join("\n");
    note(item, "", isJumbled ? written.filter(Boolean).join(header.delimiter) : row.get("description"));
    item.bias = PRIORITIES.get(String(parseInt(row.get("priority").replace(/^p/i, ""), 10))) ?? BIAS.none;
    label(item, "Projects", [project]);
    label(item, "Sections", [section]);

    const [date, zone] = [row.get("date") || row.get("duedate"), row.get("timezone")];
    const planned = readWhen(item, "Date", date, row.get("datelang"), zone);
    const deadline = readWhen(item, "Deadline", row.get("deadline"), row.get("deadlinelang"), zone);
    item.dueAt = (deadline ?? planned)?.dueAt ?? null;
    item.repeat = planned?.repeat ?? null;
    if (deadline && planned) note(item, "Date", date);
    if (row.get("duration")) note(item, "Duration", `${row.get("duration")} ${row.get("durationunit")}`.trim());
    for (const [column, field] of Object.entries(NOTED)) note(item, field, row.get(column));
  };
}

/** Reads "every! 2 weeks" or "tomorrow 9am" as quick-add would, and only if it understands all of it. */
async function phraseReader({ now, dates }: Source): Promise<(text: string) => When | null> {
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
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) ?? null;
  };
}

function withPlainAttachments(comment: string): string {
  return comment.replace(
    /\[\[file ?\{[^\n]{0,2000}?\}\]\]/g,
    (token) => /"file_url": ?"([^"]+)"/.exec(token)?.[1] ?? token,
  );
}

/** Hand-made templates have commas too many in their text, which push every later cell along. True if it had to act. */
function realign(row: Row, { names }: Header): boolean {
  const { cells } = row;
  const surplus = cells.length - names.length;
  if (surplus <= 0) return false;
  const fits = (column: string, pattern: RegExp): boolean => pattern.test(row.get(column));
  const isInPlace =
    fits("iscollapsed", /^(?:true|false|0|1|)$/i) &&
    fits("priority", /^[1-4]?$/) &&
    fits("indent", /^\d?$/) &&
    !fits("author", /^\d$/);
  if (isInPlace && cells.slice(names.length).every((cell) => cell.trim() === "")) return false;

  const first = names.indexOf("content");
  const hasDescription = names[first + 1] === "description";
  const text = cells.splice(first, surplus + (hasDescription ? 2 : 1));
  // A cell that starts with a space carries on the one before it.
  const titleEnd = hasDescription ? text.findIndex((cell, index) => index > 0 && !cell.startsWith(" ")) : -1;
  const join = (parts: string[]): string => parts.filter(Boolean).join(",");
  const description = titleEnd < 0 ? [] : text.splice(titleEnd);
  cells.splice(first, 0, join(text), ...(hasDescription ? [join(description)] : []));
  return true;
}
