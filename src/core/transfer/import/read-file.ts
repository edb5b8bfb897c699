// Tells what kind a file is from its contents, and hands it to that kind's reader.
import { JSON_ARRAYS } from "@/core/domain/records/export-format";
import { Refusal } from "@/core/domain/refusal";

import { isGoogleTasks, readGoogleTasks } from "./formats/google-tasks";
import { readIcalendar } from "./formats/icalendar";
import { readList } from "./formats/list";
import { isTasksOrg, readTasksOrg } from "./formats/tasks-org";
import { isTaskwarriorTask, readTaskwarrior } from "./formats/taskwarrior";
import { isTickTick, tickTickReader } from "./formats/ticktick";
import { readTodoTxt } from "./formats/todo-txt";
import { isTodoist, todoistReader } from "./formats/todoist";
import { findHeader, type Header } from "./input/csv";
import { type ArrayUse, fieldsOf, parseJson } from "./input/json";
import { eachLine } from "./input/text";
import type { Backup } from "./own/backup";
import { isOwnCsv, isOwnJson, readOwnCsv, readOwnJson } from "./own/read";
import { readRows } from "./read-rows";
import { type Correction, TEXT_KINDS, type TextKind } from "./reading";
import { cutShort, MAX_BYTES, NotUtf8, tooLarge, UnknownKind } from "./refusals";
import type { Source } from "./source";
import { detectLayout } from "./table/detect";
import { readTable } from "./table/read-table";
import { detectTextKind, listStyleOf } from "./text-kind";

const TEXT_EXTENSION = /^(?:txt|text|todo|md|markdown|taskpaper)$/;
const STARTS_AS_JSON = /^\s*(?:\[\s*[{\]]|\{\s*["}])/;
const STARTS_AS_OURS = /"format"\s*:\s*"updraft"|"(?:activityEvents|manualBias)"|\bmanualBias\b/i;

/** What another app wrote goes into `source`. One of our own exports is given back. */
export async function readFile(source: Source, head: string, correction: Correction): Promise<Backup | void> {
  const { name, size, sheet } = source.file;
  const extension = sheet ? "csv" : (/\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? "txt");
  if (size > MAX_BYTES && !STARTS_AS_OURS.test(head)) throw tooLarge(name);
  if (head.trim() === "") return source.skip(null);
  // A stray NUL is dropped later. Many are a sign of a picture, or of UTF-16.
  if (head.split("\0").length - 1 > Math.max(1, head.length / 100)) {
    if (/^xlsx?$/.test(extension) && source.file.path === undefined) {
      throw new Refusal(`${name} has a password, or is in Excel’s old format. Save it as .xlsx with no password.`);
    }
    throw /^(?:csv|tsv|json|ics)$/.test(extension) || TEXT_EXTENSION.test(extension)
      ? new NotUtf8(name)
      : new UnknownKind(name);
  }
  if (/^\s*BEGIN:VCALENDAR/i.test(head)) return readIcalendar(source);
  const isChecklist = TEXT_EXTENSION.test(extension) && /^\s*\[ ?\] +\S/.test(head);
  if ((STARTS_AS_JSON.test(head) && !isChecklist) || extension === "json") return readJson(source, head);

  const appHeader = findHeader(head, (names) => Number(isOwnCsv(names) || isTodoist(names) || isTickTick(names)));
  if (appHeader && isOwnCsv(appHeader.names)) return readOwnCsv(source, appHeader);
  const detected = /^[ct]sv$/.test(extension)
    ? ({ kind: "table", isGuess: false } as const)
    : detectTextKind(name, head);
  const isKnown = appHeader || TEXT_EXTENSION.test(extension) || detected.kind === "table";
  if (!isKnown && !correction.kind) throw new UnknownKind(name);

  const { reading } = source;
  const textKinds = sheet ? (["table"] as const) : (Object.keys(TEXT_KINDS) as TextKind[]);
  if (appHeader) reading.kinds.push({ kind: "appExport", name: isTodoist(appHeader.names) ? "Todoist" : "TickTick" });
  reading.kinds.push(...textKinds.map((kind) => ({ kind, name: TEXT_KINDS[kind] })), {
    kind: "skipped",
    name: "Left out",
  });
  if (correction.kind === "skipped") return source.skip(null);
  const corrected = correction.kind === "appExport" ? undefined : correction.kind;
  if (appHeader && !corrected) return readAppCsv(source, appHeader);

  reading.kind = corrected ?? detected.kind;
  reading.isGuess = detected.isGuess;
  if (reading.kind === "todoTxt") return readTodoTxt(source);
  if (reading.kind !== "table")
    return readList(source, reading.kind === "list" ? listStyleOf(name, head) : "taskPaper");
  const layout = detectLayout(head, correction);
  reading.isGuess = layout.isGuess;
  reading.table = await readTable(source, layout, correction);
}

function useOfArray(key: string, depth: number): ArrayUse {
  if (depth !== 2) return "list";
  // Google's outer array is of lists, and the long ones are inside those.
  if (key === "items") return "enter";
  return key === JSON_ARRAYS.taskKeyword || key === JSON_ARRAYS.taskTag ? "drop" : "list";
}

async function readJson(source: Source, head: string): Promise<Backup | void> {
  if (/^\s*\{[^\r\n]*\},?[ \t]*[\r\n]\s*\{/.test(head)) return readJsonLines(source);
  const root = await parseJson(source, useOfArray);
  const fields = fieldsOf(root);
  if (isOwnJson(fields)) return readOwnJson(source, fields);
  if (isGoogleTasks(fields)) return readGoogleTasks(source, fields);
  if (isTasksOrg(fields)) return readTasksOrg(source, fields);
  const records = Array.isArray(root) ? (root as unknown[]) : [root];
  if (records.length === 0 || records.some(isTaskwarriorTask)) return readTaskwarrior(source, records);
  throw new UnknownKind(source.file.name);
}

/** Taskwarrior can write one task to a line, with no array around them. */
async function readJsonLines(source: Source): Promise<void> {
  const records: unknown[] = [];
  let endsBroken = false;
  await eachLine(source, (line, number) => {
    if (line.trim() === "") return;
    try {
      records.push(JSON.parse(line.trim().replace(/,$/, "")));
      endsBroken = false;
    } catch {
      source.reject(number, "damaged line", "This is not valid JSON, and is left out.", "Line");
      endsBroken = true;
    }
  });
  if (!records.some(isTaskwarriorTask)) throw new UnknownKind(source.file.name);
  if (endsBroken) throw cutShort(source.file.name, "its last line stops before the end");
  return readTaskwarrior(source, records);
}

async function readAppCsv(source: Source, header: Header): Promise<void> {
  const read = isTodoist(header.names) ? await todoistReader(source, header) : tickTickReader(source);
  await readRows(source, header, read, "app");
}
