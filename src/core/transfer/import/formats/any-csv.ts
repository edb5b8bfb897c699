import { unescapeFormula } from "@/core/domain/records/export-format";

import { BIAS } from "@/core/transfer/priority";
import type { Header, Row } from "../input/csv";
import { instantOf } from "../input/dates";
import { isYes } from "../input/json";
import { type Group, type Item, label, note, quoted, type Source } from "../source";
import { ruleOfPeriod } from "./periods";

/** The headings under which each field is found, the likeliest first. */
const HEADINGS = {
  title: `title tasktitle taskname task todo subject summary cardname name content text item action actionitem tasks
    titel aufgabe betreff titre tache titulo tarea tarefa titolo attivita taak description taskdescription`,
  notes: "notes note description details body comments comment carddescription notizen beschreibung notas",
  isDone: "done completed complete isdone iscompleted finished checked erledigt",
  status: "status state",
  completedAt: "completedat completeddate completedtime completedon datecompleted completiondate doneat resolved",
  createdAt: "createdat created createddate createdtime createdon datecreated creationdate added",
  deadline: "deadline",
  due: "duedate due dueat dueon dueby duedatetime fallig falligam echeance vencimiento date datum",
  dueTime: "duetime",
  hiddenUntil: "hideuntil hiddenuntil snoozeduntil snoozeuntil deferuntil deferdate defer wait",
  repeat: "repeat repeats recurrence recurring recur rrule",
  priority: "priority prio importance prioritat priorite prioridad",
  id: "id taskid uid uuid",
  parent: "parentid parenttaskid parent parenttask",
  Projects: "project projects projectname projekt projet proyecto",
  Lists: "list listname tasklist liste",
  Folders: "folder foldername area",
  Sections: "section sectioncolumn",
  Contexts: "context contexts",
  Categories: "category categories kategorie",
  Labels: "labels label",
  Tags: "tags tag",
};
type Field = keyof typeof HEADINGS;

const CANDIDATES = Object.entries(HEADINGS).map(([field, names]) => [field as Field, names.split(/\s+/)] as const);
const SINGLE_GROUPS = ["Projects", "Lists", "Folders", "Sections"] satisfies Group[];
const LISTED_GROUPS = ["Contexts", "Categories", "Labels", "Tags"] satisfies Group[];
const DONE = /^(?:x|✓|✔|☑|✅|\[x\]|done|completed?|finished|closed|resolved|checked|erledigt|ja|oui|si|sí|100 ?%)$/i;
/** A sheet's sums, or the end of a code block that the table was pasted from. */
const FOOTER = /^(?:(?:grand |sub)?totals?:?|`{3})$/i;
const DROPPED = /^(?:cancell?ed|abandoned|dropped|archived|won'?t do)$/i;
const OPEN = /^(?:|-|0|n|no|nein|false|falsch|faux|falso|open|to ?do|pending|incomplete|not started|needs.?action)$/i;
const PRIORITIES: [RegExp, number][] = [
  [/^(?:highest|high|urgent|critical|hoch|h|a|p?1|p0|!!!)$/i, BIAS.high],
  [/^(?:medium|med|mittel|m|b|p?2|!!)$/i, BIAS.medium],
  [/^(?:low|niedrig|l|c|p?3|!)$/i, BIAS.low],
  [/^(?:none|normal|lowest|no priority|0|p?4|-|)$/i, BIAS.none],
];

/** The column of each field. No column serves two. */
function columnsOf(names: readonly string[]): Map<Field, string> {
  const columns = new Map<Field, string>();
  const free = new Set(names);
  for (const [field, candidates] of CANDIDATES) {
    const name = candidates.find((candidate) => free.delete(candidate));
    if (name) columns.set(field, name);
  }
  return columns;
}

/** How many of a row's cells are known headings, if one of them is a title's. */
export function knownHeadings(names: readonly string[]): number {
  const columns = columnsOf(names);
  return columns.has("title") ? columns.size : 0;
}

export function anyCsvReader(source: Source, { names, titles, delimiter }: Header): (row: Row) => void {
  source.format = { name: "CSV", code: "cs", unit: "Row" };
  const columns = columnsOf(names);
  const used = new Set([...columns.values()].map((name) => names.indexOf(name)));

  return (row) => {
    // With one column, nobody thinks of quoting a comma.
    if (names.length === 1) row.cells = [row.cells.join(delimiter)];
    const cell = (field: Field): string =>
      columns.has(field) ? unescapeFormula(row.get(columns.get(field) ?? "")) : "";
    if (FOOTER.test(cell("title")))
      return source.warn(row.number, `${quoted(cell("title"))} is no task, and is left out.`);
    if (source.items.length === 0 && holdsUnits(row, [cell("title"), cell("notes")])) {
      return source.warn(row.number, `${quoted(row.cells.filter(Boolean).join(" "))} reads as units, and is left out.`);
    }
    const item = source.add(row.number, cell("title"));
    // A sheet's ids are often row numbers, so they tell a task only together with the rest.
    item.identity = (["id", "notes", "createdAt", "due", "deadline", ...SINGLE_GROUPS] as const).map(cell).join("\n");
    item.ref = cell("id");
    item.parent = cell("parent") || null;
    note(item, "", cell("notes"));

    item.createdAt = source.time(item, "Created", cell("createdAt"));
    item.completedAt = source.time(item, "Completed", cell("completedAt"));
    item.hiddenUntil = source.time(item, "Hide until", cell("hiddenUntil"));
    readStatus(item, [cell("isDone"), cell("status")]);
    const due = cell("due") && `${cell("due")} ${cell("dueTime")}`.trim();
    const deadline = source.due(item, "Deadline", cell("deadline"));
    item.dueAt = deadline ?? source.due(item, "Due date", due);
    if (deadline) note(item, "Date", due);
    const repeat = cell("repeat").replace(/^(?:no|none|never|false|-)$/i, "");
    item.repeat = source.repeat(item, ruleOfPeriod(repeat) || repeat, "due", repeat);

    const priority = cell("priority").replace(/[.,]0+$/, "");
    const bias = PRIORITIES.find(([pattern]) => pattern.test(priority))?.[1];
    item.bias = bias ?? source.unreadable(item, "Priority", priority) ?? BIAS.none;
    for (const group of SINGLE_GROUPS) label(item, group, [cell(group)]);
    for (const group of LISTED_GROUPS) label(item, group, cell(group).split(/[,;|]|\s(?=[@#])/));

    row.cells.forEach((value, index) => used.has(index) || note(item, titles[index] ?? "", value.trim()));
    if (row.cells.slice(names.length).some((value) => value.trim() !== "")) {
      source.warn(row.number, "This row has more cells than the header. The extra ones go into the notes.");
    }
  };
}

/** Such as "$" or "(days)", which some sheets have under their header. A short word in `texts` is a task's own. */
function holdsUnits({ cells }: Row, texts: readonly string[]): boolean {
  const isBracketed = (cell: string): boolean => /^(?:[([].{1,12}[)\]]|-|)$/.test(cell.trim());
  const isUnit = (cell: string): boolean => isBracketed(cell) || /^[^\s\d]{1,5}$/.test(cell.trim());
  return (
    cells.length > 1 &&
    texts.every(isBracketed) &&
    cells.every(isUnit) &&
    cells.some((cell) => cell !== texts[0] && cell !== "")
  );
}

/** What a column says outright counts for more than a completion time. */
function readStatus(item: Item, cells: readonly string[]): void {
  const said = cells.filter(Boolean);
  item.isDone = said.length === 0 && item.completedAt !== null;
  for (const cell of said) {
    const date = item.source.dates.read(cell);
    if (date) item.completedAt ??= instantOf(date);
    if (date || isYes(cell) || DONE.test(cell)) item.isDone = true;
    else if (!OPEN.test(cell)) note(item, "Status", cell);
    if (DROPPED.test(cell)) item.isDone = true;
  }
}
