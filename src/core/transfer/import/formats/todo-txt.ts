import { BIAS } from "@/core/transfer/priority";
import { eachLine } from "../input/text";
import { type Item, note, type Source } from "../source";
import { ruleOfPeriod } from "./periods";

const DATE = /^\d{4}-\d\d-\d\d$/;
const PRIORITY = /^\([A-Z]\)$/;
/** Only keys that are known are taken out of a title, or addresses and `10:30` would be. */
const EXTRA = /^(due|time|t|rec|rrule|pri|created|h|id|p|note):(\S+)$/i;

export function readTodoTxt(source: Source): Promise<void> {
  source.format = { name: "todo.txt", code: "tt", unit: "Line", inline: { "@": "Contexts", "+": "Projects" } };
  return eachLine(source, (line, number) => {
    const words = line.trim().split(/\s+/);
    if (words[0] === "") return;
    if (/^#+$/.test(words[0] ?? "")) return source.leaveOut("comment line");
    const item = source.add(number, "");
    item.identity = words.join(" ");
    const take = (pattern: RegExp): string => (pattern.test(words[0] ?? "") && words.shift()) || "";

    item.isDone = words.length > 1 && take(/^x$/) !== "";
    let priority = take(PRIORITY);
    if (item.isDone) item.completedAt = source.time(item, "Completed", take(DATE));
    if (item.isDone) priority ||= take(PRIORITY);
    item.createdAt = source.time(item, "Created", take(DATE));
    item.bias = biasOf(priority.charAt(1));
    item.title = words.filter((word) => !readExtra(item, word)).join(" ");
  });
}

function biasOf(letter: string): number {
  return letter === "" ? BIAS.none : letter === "A" ? BIAS.high : letter === "B" ? BIAS.medium : BIAS.low;
}

/** False if the word belongs to the title. */
function readExtra(item: Item, word: string): boolean {
  const { source } = item;
  const [, key = "", value = ""] = EXTRA.exec(word) ?? [];
  const from = value.startsWith("+") ? "due" : "completion";
  switch (key.toLowerCase()) {
    case "":
      return false;
    case "due":
      item.dueAt = source.due(item, "Due date", value);
      break;
    case "time":
      if (item.dueAt === null || !/^\d{4}$/.test(value)) return false;
      item.dueAt = source.due(item, "Due time", `${item.dueAt} ${value.slice(0, 2)}:${value.slice(2)}`) ?? item.dueAt;
      break;
    case "t":
      item.hiddenUntil = source.time(item, "Threshold", value);
      break;
    case "created":
      item.createdAt = source.time(item, "Created", value);
      break;
    case "rec":
      item.repeat ??= source.repeat(item, ruleOfPeriod(value.replace("+", "")), from, value);
      break;
    case "rrule":
      item.repeat = source.repeat(item, value, item.repeat?.from);
      break;
    case "pri":
      if (!/^[A-Z]$/i.test(value)) return false;
      item.bias = biasOf(value.toUpperCase());
      break;
    case "id":
      item.ref = value;
      break;
    case "p":
      if (item.parent !== null) return false;
      item.parent = value;
      break;
    case "note":
      note(item, "", unescaped(value));
      break;
    default:
      note(item, "", word);
  }
  return true;
}

function unescaped(value: string): string {
  try {
    return decodeURIComponent(value);
  } catch {
    return value;
  }
}
