import { storable } from "@/core/domain/records/task-input";
import { BIAS } from "@/core/transfer/priority";
import { EXTRA, unescapeWord } from "@/core/transfer/todo-txt-words";

import { ruleOfPeriod } from "../input/rules";
import { eachLine } from "../input/text";
import { type IdParts, type Item, note, type Source } from "../source";

const DATE = /^\d{4}-\d\d-\d\d$/;
const PRIORITY = /^\([A-Z]\)$/;

interface Line {
  isDone: boolean;
  priority: string;
  completed: string;
  created: string;
  /** `key` is set where a word is a known `key:value`, and no part of the title. */
  words: { text: string; key: string; value: string }[];
}

function parseLine(line: string): Line {
  const words = line.trim().split(/\s+/);
  const take = (pattern: RegExp): string => (pattern.test(words[0] ?? "") && words.shift()) || "";
  const isDone = words.length > 1 && take(/^x$/) !== "";
  let priority = take(PRIORITY);
  const completed = isDone ? take(DATE) : "";
  if (isDone) priority ||= take(PRIORITY);
  const created = take(DATE);
  const seen = new Set<string>();
  const readWord = (text: string): Line["words"][number] => {
    const [, written = "", value = ""] = EXTRA.exec(text) ?? [];
    const key = written.toLowerCase();
    const isTitle =
      (key === "time" && !(seen.has("due") && /^\d{4}$/.test(value))) ||
      (key === "pri" && !/^[A-Z]$/i.test(value)) ||
      (key === "p" && seen.has("p"));
    seen.add(key);
    return { text, key: isTitle ? "" : key, value };
  };
  return { isDone, priority: priority.charAt(1), completed, created, words: words.map(readWord) };
}

const titleWords = ({ words }: Line, keptKeys: readonly string[] = []): string[] =>
  words.filter(({ key }) => key === "" || keptKeys.includes(key)).map(({ text }) => text);

/** Version 0.1.0 read every text file as todo.txt. */
export function releasedIdOfLine(written: string, line = parseLine(written)): IdParts {
  return { code: "tt", uid: "", identity: written.trim().replace(/\s+/g, " "), title: titleWords(line).join(" ") };
}

export async function readTodoTxt(source: Source): Promise<void> {
  source.format = { name: "todo.txt", code: "tt", unit: "Line", inline: { "@": "Contexts", "+": "Projects" } };
  const linked = new Map<Item, Line>();
  await eachLine(source, (written, number) => {
    if (written.trim() === "") return;
    if (/^\s*#+(?:\s|$)/.test(written)) return source.leaveOut("comment line", number, written);
    const line = parseLine(written);
    const item = source.add(number, titleWords(line).map(unescapeWord).join(" "));
    ({ identity: item.identity, title: item.idTitle } = releasedIdOfLine(written, line));
    item.isDone = line.isDone;
    item.completedAt = source.time(item, "Completed", line.completed);
    item.createdAt = source.time(item, "Created", line.created);
    item.bias = biasOf(line.priority);
    for (const { key, value } of line.words) if (key !== "") readExtra(item, key, storable(value));
    if (item.ref !== "" || item.parent !== null) linked.set(item, line);
  });

  // An `id:` or `p:` that links no two lines is part of the title, as in "Read p:42".
  const refs = new Set<Item["parent"]>([...linked.keys()].map(({ ref }) => ref));
  const parents = new Set([...linked.keys()].map(({ parent }) => parent));
  await source.job.each([...linked], ([item, line]) => {
    if (!refs.has(item.parent)) item.parent = null;
    const keptKeys = [parents.has(item.ref) ? "" : "id", item.parent === null ? "p" : ""];
    item.title = titleWords(line, keptKeys).map(unescapeWord).join(" ");
  });
}

function biasOf(letter: string): number {
  return letter === "" ? BIAS.none : letter === "A" ? BIAS.high : letter === "B" ? BIAS.medium : BIAS.low;
}

function readExtra(item: Item, key: string, value: string): void {
  const { source } = item;
  switch (key) {
    case "due":
      item.dueAt = source.due(item, "Due date", value);
      break;
    case "time": {
      const at = source.time(item, "Due time", `${item.dueAt ?? ""} ${value.slice(0, 2)}:${value.slice(2)}`.trim());
      if (at !== null) item.dueAt = new Date(at).toISOString();
      break;
    }
    case "t":
      item.hiddenUntil = source.time(item, "Threshold", value);
      break;
    case "created":
      item.createdAt = source.time(item, "Created", value);
      break;
    case "rec":
      item.repeat ??= source.repeat(
        item,
        ruleOfPeriod(value.replace("+", "")),
        value.startsWith("+") ? "due" : "completion",
        value,
      );
      break;
    case "rrule":
      item.repeat = source.repeat(item, value, item.repeat?.from);
      break;
    case "pri":
      item.bias = biasOf(value.toUpperCase());
      break;
    case "id":
      item.ref = value;
      break;
    case "p":
      item.parent = value;
      break;
    case "note":
      note(item, "", unescaped(value));
      break;
    default:
      note(item, "", `${key}:${value}`);
  }
}

function unescaped(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}
