// Tells what kind a file is from its contents, and hands it to that kind's reader.
import { JSON_ARRAYS } from "@/core/domain/records/export-format";

import { anyCsvReader, knownHeadings } from "./formats/any-csv";
import { isGoogleTasks, readGoogleTasks } from "./formats/google-tasks";
import { readIcalendar } from "./formats/icalendar";
import { isTasksOrg, readTasksOrg } from "./formats/tasks-org";
import { isTaskwarriorTask, readTaskwarrior } from "./formats/taskwarrior";
import { isTickTick, tickTickReader } from "./formats/ticktick";
import { readTodoTxt } from "./formats/todo-txt";
import { isTodoist, todoistReader } from "./formats/todoist";
import { eachRow, findHeader, type Header } from "./input/csv";
import { type ArrayUse, fieldsOf, parseJson } from "./input/json";
import { eachLine, notUtf8 } from "./input/text";
import type { Backup } from "./own/backup";
import { isOwnCsv, isOwnJson, readOwnCsv, readOwnJson } from "./own/read";
import { cutShort, MAX_BYTES, tooLarge, UnknownKind } from "./refusals";
import type { Source } from "./source";

const APP_HEADER = 1000;
const STARTS_AS_JSON = /^\s*(?:\[\s*[{\]]|\{\s*["}])/;
const STARTS_AS_OURS = /"format"\s*:\s*"updraft"|"(?:activityEvents|manualBias)"|\bmanualBias\b/i;

/** What another app wrote goes into `source`. One of our own exports is given back. */
export async function readFile(source: Source, head: string): Promise<Backup | void> {
  const { name, size } = source.file;
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase() ?? "txt";
  const isTable = extension === "csv" || extension === "tsv";
  if (size > MAX_BYTES && !STARTS_AS_OURS.test(head)) throw tooLarge(name);
  if (head.trim() === "") return;
  // A stray NUL is dropped later. Many are a sign of a picture, or of UTF-16.
  if (head.split("\0").length - 1 > head.length / 100) {
    throw /^(?:csv|tsv|txt|json|ics)$/.test(extension) ? notUtf8(name) : new UnknownKind(name);
  }
  if (/^\s*BEGIN:VCALENDAR/i.test(head)) return readIcalendar(source);
  if (STARTS_AS_JSON.test(head) || extension === "json") return readJson(source, head);

  // Outside a .csv, one word such as "Tasks" is likelier a task than a header.
  const header = findHeader(head, (names) => {
    if (isOwnCsv(names) || isTodoist(names) || isTickTick(names)) return APP_HEADER;
    const known = knownHeadings(names);
    return known > (isTable ? 0 : 1) ? known + Math.min(names.length, 99) / 100 : 0;
  });
  if (header) return readCsv(source, header);
  if (isTable) throw new UnknownKind(name, "has no column of titles (such as Title, Task or Name)");
  if (extension === "txt" || extension === "todo") return readTodoTxt(source);
  throw new UnknownKind(name);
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
      source.warn(number, "This is not valid JSON, and is left out.", "Line");
      endsBroken = true;
    }
  });
  if (!records.some(isTaskwarriorTask)) throw new UnknownKind(source.file.name);
  if (endsBroken) throw cutShort(source.file.name, "its last line stops before the end");
  return readTaskwarrior(source, records);
}

async function readCsv(source: Source, header: Header): Promise<Backup | void> {
  const { names } = header;
  if (isOwnCsv(names)) return readOwnCsv(source, header);
  const appReader = isTodoist(names)
    ? await todoistReader(source, header)
    : isTickTick(names) && tickTickReader(source);
  const readRow = appReader || anyCsvReader(source, header);
  const endsShort = await eachRow(source, header, (row) => {
    if (row.hasStrayQuote) source.warn(row.number, "A quotation mark is out of place, so the cells may be too.");
    readRow(row);
  });
  // An app always writes whole rows. A person may not.
  if (endsShort && appReader) throw cutShort(source.file.name, "its last row stops before the end");
  if (endsShort) source.warn(source.items.at(-1)?.place ?? 0, "This last row stops early. The file may be cut short.");
}
