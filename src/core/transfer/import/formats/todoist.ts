import { BIAS } from "@/core/transfer/priority";
import { columnName, type Header, type Row } from "../input/csv";
import { fieldsOf, textOf } from "../input/json";
import { phraseReader, type When } from "../input/phrases";
import { type Item, label, note, quoted, type Source } from "../source";

const PRIORITIES = new Map(Object.entries({ 1: BIAS.high, 2: BIAS.medium, 3: BIAS.low }));
const TYPES = new Set(["task", "note", "section", "meta"]);
const OTHER_COLUMNS = ["priority", "date", "duedate", "deadline", "duration", "responsible", "reminderdate"];
const NOTED = { responsible: "Assigned to", reminderdate: "Reminder" };
const PARTS_OF_DAY: Record<string, string> = { afternoon: "12pm", evening: "7pm", night: "10pm" };

export const isTodoist = (names: readonly string[]): boolean =>
  names.includes("type") && names.includes("content") && (names.includes("indent") || names.includes("priority"));

export async function todoistReader(source: Source, header: Header): Promise<(row: Row) => void> {
  source.format = { name: "Todoist", code: "td", unit: "Row", inline: { "@": "Labels" } };
  // Only the file's name says which project it is. A browser numbers a second download, and a backup adds an id.
  const fileName = source.file.name.replace(/(?: ?\(\d+\))?\.\w+$/, "").normalize("NFC");
  const project = fileName.replace(/ ?\[\w+\]$/, "");
  const readPhrase = await phraseReader(source);
  let section = "";
  let ancestors: { item: Item; indent: number }[] = [];

  const readWhen = (item: Item, field: string, text: string, language: string, zoneName: string): When | null => {
    if (text === "") return null;
    if (source.dates.read(text))
      return { dueAt: source.due(item, field, text, source.zoneNamed(zoneName || "none")), repeat: null };
    return (
      (/^(?:en|$)/i.test(language) ? readPhrase(item, asTodoistMeans(text)) : null) ??
      source.unreadable(item, field, text)
    );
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
    const above = ancestors.at(-1)?.item;
    if (type === "meta") return source.leaveOut("view setting", row.number, content);
    if (type === "section") {
      [section, ancestors] = [content, []];
      return source.leaveOut("heading", row.number, content);
    }
    if (type === "note" && above) return source.addComment(above, withPlainAttachments(content));
    if (type !== "task") {
      const what =
        type === "note" ? "A comment on no task" : `A row ${type ? `of type ${quoted(type)}` : "with no type"}`;
      return source.reject(
        row.number,
        "stray row",
        `${what} is left out: ${quoted(content || written.join(" ").trim())}`,
      );
    }

    const item = source.add(row.number, content.replace(/^\* /, ""));
    const indent = parseInt(row.get("indent"), 10) || 1;
    while ((ancestors.at(-1)?.indent ?? -Infinity) >= indent) ancestors.pop();
    const parent = ancestors.at(-1)?.item;
    item.parent = parent ?? null;
    ancestors.push({ item, indent });
    const identity = [fileName, section, parent?.title, row.get("description")].join("\n");
    item.releasedId = { code: source.format.code, uid: "", identity, title: item.title };
    item.identity = [identity, ...OTHER_COLUMNS.map((column) => row.get(column))].join("\n");
    item.idTitle = item.title;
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

/** Todoist has its own hours for the parts of a day, and its weekend comes once. */
function asTodoistMeans(phrase: string): string {
  const text = phrase.toLowerCase().replace(/^(ev(?:ery)?!? (?:other )?)weekend\b/, "$1saturday");
  if (/\d ?[ap]m|\d:\d|(?:\bat|@) ?\d/.test(text)) return text;
  return text.replace(/\b(?:afternoon|evening|night)\b/, (part) => `${part} at ${PARTS_OF_DAY[part]}`);
}

/** An attachment is JSON in double brackets. Its name and address are kept. */
function withPlainAttachments(comment: string): string {
  return comment
    .replace(/\[\[file\s*(\{[^]{0,20000}?\})\s*\]\]/g, (token, json: string) => {
      try {
        const file = fieldsOf(JSON.parse(json));
        const parts = [file.file_name ?? file.name ?? file.title, file.file_url ?? file.url ?? file.image];
        return parts.map(textOf).filter(Boolean).join(": ") || "(attachment)";
      } catch {
        return token;
      }
    })
    .trim();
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
