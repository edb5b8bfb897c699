import { DAY_MS, isPlainDate, parseDue } from "@/core/domain/dates/due";
import type { Due } from "@/core/domain/records/records";

import { BIAS } from "@/core/transfer/priority";
import type { Row } from "../input/csv";
import { dueOf, instantOf, type WrittenDate, writtenDay } from "../input/dates";
import { isYes } from "../input/json";
import type { Zone } from "../input/zones";
import { addReminder, inWholeDays } from "../reminder";
import { type Item, label, note, type Source } from "../source";

const PRIORITIES = new Map(
  Object.entries({ 5: BIAS.high, 3: BIAS.medium, 1: BIAS.low, p1: BIAS.high, p2: BIAS.medium, p3: BIAS.low }),
);
const [OPEN_BOX, TICKED_BOX] = ["\u25AB", "\u25AA"];
const DURATION = /^(?:TRIGGER:)?(-?)P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:\d+S)?)?$/i;

export const isTickTick = (names: readonly string[]): boolean =>
  names.includes("listname") && names.includes("title") && (names.includes("ischecklist") || names.includes("taskid"));

export function tickTickReader(source: Source): (row: Row) => void {
  source.format = { name: "TickTick", code: "tk", unit: "Row" };
  return (row) => {
    const item = source.add(row.number, row.get("title"));
    if (row.get("kind").toUpperCase() === "NOTE") item.title = `${item.title || "Untitled"} #note`;
    const status = wholeNumber(row.get("status"));
    // An open repeat has a completed time too, from its last occurrence.
    item.isDone = status !== "0" && status !== "";
    if (item.isDone && !/^-?\d$/.test(status)) item.isDone = source.unreadable(item, "Status", status) ?? false;
    const completed = item.isDone ? row.get("completedtime") : "";
    // Its ids are row numbers, which differ from one backup to the next.
    item.identity = [row.get("listname"), row.get("createdtime"), completed].join("\n");
    item.ref = wholeNumber(row.get("taskid"));
    item.parent = wholeNumber(row.get("parentid")) || null;

    const lines = row.get("content").split(/\r\n?|\n/);
    const isBox = (line: string): boolean => line.startsWith(OPEN_BOX) || line.startsWith(TICKED_BOX);
    note(item, "", lines.filter((line) => !isBox(line)).join("\n"));
    if (status === "-1") note(item, "Status", "abandoned");

    const zone = source.zoneNamed(row.get("timezone") || "none");
    const asDue = (date: WrittenDate | null): Due | null =>
      date && (isYes(row.get("isallday")) ? allDay(date, zone) : dueOf(date, zone));
    const start = asDue(source.date(item, "Start date", row.get("startdate")));
    item.dueAt = asDue(source.date(item, "Due date", row.get("duedate"))) ?? start;
    if (start !== null && start !== item.dueAt) note(item, "Start date", start);
    readReminders(item, row.get("reminder"), start);
    item.createdAt = source.time(item, "Created", row.get("createdtime"));
    item.completedAt = source.time(item, "Completed", completed);
    item.repeat = source.repeat(item, row.get("repeat"));
    item.bias = PRIORITIES.get(wholeNumber(row.get("priority")).toLowerCase()) ?? BIAS.none;

    label(item, "Lists", [row.get("listname")]);
    label(item, "Folders", [row.get("foldername")]);
    label(item, "Sections", [row.get("columnname").replace(/^Not Sectioned$/i, "")]);
    label(item, "Tags", row.get("tags").split(","));
    for (const line of lines.filter(isBox)) addChecklistItem(item, line);
  };
}

/** Each is a duration from the task's start, such as "-PT30M". */
function readReminders(item: Item, cell: string, start: Due | null): void {
  const { dueAt, isDone } = item;
  if (cell === "" || isDone) return;
  if (dueAt === null) return note(item, "Reminder", cell);
  const span = Math.round((parseDue(dueAt).getTime() - parseDue(start ?? dueAt).getTime()) / 60_000);
  for (const written of cell.match(/[^\s,]+/g) ?? []) {
    const [, sign, weeks = 0, days = 0, hours = 0, rest = 0] = DURATION.exec(written) ?? [];
    const length = ((Number(weeks) * 7 + Number(days)) * 24 + Number(hours)) * 60 + Number(rest);
    const minutes = sign === undefined ? NaN : span + (sign ? length : -length);
    const lead = isPlainDate(dueAt) ? inWholeDays(minutes) : minutes;
    // On the day itself a task reminds anyway.
    if (lead !== 0) addReminder(item, lead, minutes, written);
  }
}

/** A spreadsheet may have written 5 as 5.0 or 5E+00. */
function wholeNumber(cell: string): string {
  const number = Number(cell.normalize("NFKC").replace(",", ".").replace("\u2212", "-"));
  return cell !== "" && Number.isSafeInteger(number) ? String(number) : cell;
}

/** Midnight in the row's zone. With no zone, the nearest midnight in UTC has the same date nearly everywhere. */
function allDay(date: WrittenDate, zone: Zone | null): Due {
  if (!date.hasTime) return writtenDay(date.wall);
  if (date.offset === null) return writtenDay(date.wall + DAY_MS / 2);
  const at = instantOf(date);
  return writtenDay(at + (zone ? zone(at) : DAY_MS / 2));
}

function addChecklistItem(parent: Item, line: string): void {
  if (line.slice(1).trim() === "") return;
  const item = parent.source.add(parent.place, line.slice(1));
  item.parent = parent;
  item.identity = `${parent.identity}\n${parent.title}`;
  item.createdAt = parent.createdAt;
  // Left open under a finished task, it would come back on the list by itself.
  item.isDone = parent.isDone || line.startsWith(TICKED_BOX);
  item.completedAt = parent.completedAt;
}
