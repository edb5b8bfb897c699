import { unescapeFormula } from "@/core/domain/records/export-format";
import { BIAS } from "@/core/transfer/priority";

import { isNotionTable, withoutNotionLinks } from "../formats/notion";
import { columnName, type Row } from "../input/csv";
import { instantOf } from "../input/dates";
import { type PhraseReader, phraseReader } from "../input/phrases";
import { ruleOfPeriod } from "../input/rules";
import { readRows } from "../read-rows";
import type { Correction, TableReading } from "../reading";
import { type Item, label, note, quoted, type Source } from "../source";
import { biasOfNumber, biasOfWord, numberOf, statusOf } from "./cells";
import type { Layout } from "./detect";
import { type Field, LISTED_GROUPS, SINGLE_GROUPS } from "./fields";
import { appOf } from "./headings";
import { OwnStatuses } from "./own-statuses";
import { releasedIdentity } from "./released-identity";

/** A sheet's sums, or the end of a code block that the table was pasted from. */
const FOOTER = /^(?:(?:grand |sub)?totals?:?|`{3})$/i;
const HEADING_TYPE = /^(?:project|folder|section|heading|singleactionlist)$/;
const UNNAMED_SHEET = /^(?:sheet|tabelle|feuille?|hoja|blad|foglio|planilha) ?\d*$/i;
/** Trello writes a label's colour after its name. */
const LABEL_COLOUR = /(?<=\S) \((?:green|yellow|orange|red|purple|blue|sky|lime|pink|black)(?:_\w+)?\)$/;

export async function readTable(source: Source, layout: Layout, correction: Correction): Promise<TableReading> {
  const { header, fields, values, unusedDates, unusedTicks } = layout;
  const app = appOf(header.names);
  const name = source.file.sheet ? "Excel" : isNotionTable(source.file) ? "Notion" : "CSV";
  source.format = { name: app?.name ?? name, code: "cs", unit: "Row" };
  const statuses = new OwnStatuses(correction.doneWords);
  const reader = new TableReader(source, layout, await phraseReader(source), statuses);
  if (fields.includes("title")) await readRows(source, header, (row) => reader.read(row));

  const highest = correction.highestPriority ?? app?.highestPriority ?? "smallest";
  const { priorities, progress } = reader;
  const largest = largestOf(priorities);
  for (const [item, number] of priorities) item.bias ||= biasOfNumber(number, largest, highest);
  // A spreadsheet keeps 100% as 1, and 120% as 1.2.
  const whole = largestOf(progress) >= 2 ? 100 : 1;
  for (const [item, number] of progress) setProgress(item, (number * 100) / whole);
  return {
    hasHeadings: header.row > 0,
    columns: fields.map((field, index) => ({
      heading: header.titles[index] || `Column ${columnLetters(index)}`,
      example: withoutNotionLinks(values[index]?.[0] ?? ""),
      field,
    })),
    highestPriority: priorities.size > 0 ? highest : null,
    statuses: statuses.commonest(),
    unusedDates,
    unusedTicks,
  };
}

function setProgress(item: Item, percent: number): void {
  if (percent >= 100) item.isDone = true;
  else if (percent > 0) note(item, "Progress", `${Math.round(percent)}%`);
}

/** A row with no title may hold the sums, which would stretch the scale. */
const largestOf = (numbers: Map<Item, number>): number =>
  [...numbers].reduce((largest, [{ title }, number]) => (title === "" ? largest : Math.max(largest, number)), 0);
const columnLetters = (index: number): string =>
  index < 0 ? "" : columnLetters(Math.floor(index / 26) - 1) + String.fromCharCode(65 + (index % 26));

class TableReader {
  /** Numbers whose scale is known only once every row has been read. */
  readonly priorities = new Map<Item, number>();
  readonly progress = new Map<Item, number>();
  /** The project of each heading row and of all below it, by outline number. */
  private readonly projects = new Map<string, { name: string; status: string; isHeading: boolean }>();
  private readonly columns = new Map<Field, number[]>();
  private readonly releasedIdentityOf;
  private readonly blank;
  private cells: string[] = [];

  constructor(
    private readonly source: Source,
    private readonly layout: Layout,
    private readonly readPhrase: PhraseReader,
    private readonly statuses: OwnStatuses,
  ) {
    layout.fields.forEach(
      (field, column) => this.columns.get(field)?.push(column) ?? this.columns.set(field, [column]),
    );
    this.releasedIdentityOf = releasedIdentity(layout.header.names);
    this.blank = appOf(layout.header.names)?.blank;
  }

  read(row: Row): void {
    const { source } = this;
    const { names, titles, delimiter } = this.layout.header;
    // Nobody quotes the commas in a file with one column.
    if (names.length === 1) row.cells = [row.cells.join(delimiter).replace(/[,;]{1,20}$/, "")];
    this.cells = row.cells.map((cell) => withoutNotionLinks(unescapeFormula(cell.trim())));
    if (this.leavesOut(row)) return;

    const item = source.add(row.number, this.cell("title"));
    const { sheet } = source.file;
    const list = sheet?.hasSiblings && !UNNAMED_SHEET.test(sheet.name) ? sheet.name : "";
    // The whole row, so that neither the order of the columns nor a correction changes the id.
    item.identity = this.cells
      .flatMap((cell, column) => (cell ? `${names[column] ?? ""}=${cell}` : []))
      .sort()
      .join("\n");
    item.idTitle = list;
    item.releasedId = this.releasedIdentityOf(row);
    for (const text of this.all("notes")) note(item, "", text);
    const page = source.file.pageOf?.(item.title, this.cells) ?? "";
    item.identity += page;
    note(item, "", page);
    this.readDates(item);
    this.readStatus(item);
    if (item.isDone && item.repeat) {
      source.warn(row.number, "This task is done, so it will not repeat. Its repeat goes into the notes.");
      note(item, "Repeat", this.cell("repeat") || this.cell("due"));
    }
    this.readPriority(item);
    this.readNesting(item);
    label(item, "Lists", [list]);
    for (const group of SINGLE_GROUPS) label(item, group, this.all(group));
    for (const group of LISTED_GROUPS) {
      const listed = this.all(group).flatMap((cell) => cell.split(/[,;|]|\s(?=[@#])/));
      label(
        item,
        group,
        listed.map((name) => name.replace(LABEL_COLOUR, "")),
      );
    }

    this.cells.forEach((cell, column) => {
      if ((this.layout.fields[column] ?? "extra") === "extra" && !this.blank?.test(cell))
        note(item, titles[column] ?? "", cell);
    });
    if (this.cells.slice(names.length).some(Boolean)) {
      source.warn(row.number, "This row has more cells than the header. The extra ones go into the notes.");
    }
  }

  private cell(field: Field): string {
    return this.cells[this.columns.get(field)?.[0] ?? this.cells.length] ?? "";
  }

  /** The cells of a field that several columns can have, without the empty ones. */
  private all(field: Field): string[] {
    return this.columns.get(field)?.flatMap((column) => this.cells[column] || []) ?? [];
  }

  private leavesOut({ number }: Row): boolean {
    const { source, cells } = this;
    const title = this.cell("title");
    const text = (): string => cells.filter(Boolean).join(" ");
    const name = title || (cells.find(Boolean) ?? "");
    if (FOOTER.test(name)) source.reject(number, "footer row", `${quoted(name)} is no task, and is left out.`);
    else if (cells.every((cell) => /^(?::?-{3,}:?|`{3}|)$/.test(cell))) source.leaveOut("divider", number);
    else if (source.items.length === 0 && this.layout.header.row > 0 && holdsUnits(cells, title, this.cell("notes"))) {
      source.reject(number, "units row", `${quoted(text())} reads as units, and is left out.`);
    } else if (this.columns.has("rowType") && HEADING_TYPE.test(columnName(this.cell("rowType")))) {
      this.projects.set(this.cell("outlineNumber"), { name: title, status: this.cell("status"), isHeading: true });
      source.leaveOut("heading", number, title);
      const lost = [this.cell("due"), ...this.all("notes")].join(" ").trim();
      if (lost) source.warn(number, `A project has no date or notes here, so this is left out: ${quoted(lost)}`);
    } else return false;
    return true;
  }

  private readDates(item: Item): void {
    const { source } = this;
    const dateIn = (field: Field): string => this.cell(field).replace(/^(?:none|no|never|false|n\/a|[-–—])$/i, "");
    const dueOf = (name: string, text: string): string | null =>
      (text !== "" && !source.dates.read(text) && this.readPhrase(item, text)?.dueAt) || source.due(item, name, text);
    item.createdAt = source.time(item, "Created", dateIn("createdAt"));
    item.completedAt = source.time(item, "Completed", dateIn("completedAt"));
    item.hiddenUntil = source.time(item, "Hide until", dateIn("hiddenUntil"));
    const due = dateIn("due") && `${dateIn("due")} ${dateIn("dueTime")}`.trim();
    if (due === "") note(item, "Due time", dateIn("dueTime"));
    const deadline = dueOf("Deadline", dateIn("deadline"));
    item.dueAt = deadline ?? dueOf("Due date", due);
    if (deadline) note(item, "Date", due);

    const repeat = dateIn("repeat");
    const rule = ruleOfPeriod(repeat) || (repeat.includes("=") ? repeat : "");
    const words = repeat || (/^[a-z]/i.test(due) && !source.dates.read(due) ? due : "");
    const phrase = rule === "" && words !== "" ? this.readPhrase(item, words) : null;
    item.repeat = phrase?.repeat ?? source.repeat(item, rule, "due", repeat);
    if (phrase?.repeat) item.dueAt ??= phrase.dueAt;
  }

  /** What a status column says counts for more than a completion time. */
  private readStatus(item: Item): void {
    const said = this.all("status");
    item.isDone = said.length === 0 && item.completedAt !== null;
    for (const cell of said) {
      const status = statusOf(cell);
      // "3/5" counts steps here, and is no date.
      const date = status === null && !/^\d+\/\d+$/.test(cell) ? this.source.dates.read(cell) : null;
      if (date) item.completedAt ??= instantOf(date);
      item.isDone ||= date !== null || status === "done" || status === "dropped";
      const isOwn = status === null && !date;
      if (isOwn && this.statuses.read(cell)) item.isDone = true;
      if (isOwn || status === "dropped") note(item, "Status", cell);
    }
    if (this.columns.has("archived") && statusOf(this.cell("archived")) === "done" && !item.isDone) {
      item.isDone = true;
      note(item, "Status", "archived");
    }
    const progress = this.cell("progress");
    const number = numberOf(progress.replace("%", ""));
    if (number === null) note(item, "Progress", progress);
    else if (progress.includes("%")) setProgress(item, number);
    else this.progress.set(item, number);
  }

  /** A flag stands for a high priority where the row gives none. */
  private readPriority(item: Item): void {
    const [priority, flag] = [this.cell("priority"), this.cell("flag")];
    if (priority === "" && flag === "") return;
    const isFlagged = statusOf(flag) === "done" || /^(?:[*!★⭐🚩⚑]|flagged|starred)/iu.test(flag);
    if (priority === "" && isFlagged) return void (item.bias = BIAS.high);
    if (statusOf(flag) !== "open") note(item, "Flagged", flag);
    const [bias, number] = [biasOfWord(priority), numberOf(priority.replace(/^p/i, ""))];
    if (bias !== null) item.bias = bias;
    else if (number !== null) this.priorities.set(item, number);
    else this.source.unreadable(item, "Priority", priority);
  }

  private readNesting(item: Item): void {
    const number = this.cell("outlineNumber");
    const above = number.slice(0, Math.max(0, number.lastIndexOf(".")));
    const project = above === "" ? undefined : this.projects.get(above);
    item.ref = number || this.cell("id");
    item.parent = (project?.isHeading ? "" : above) || this.cell("parent") || null;
    if (!project) return;
    this.projects.set(number, { ...project, isHeading: false });
    if (!item.isDone && (statusOf(project.status) ?? "open") !== "open") {
      item.isDone = true;
      note(item, "Project", project.status);
    }
    if (this.cell("Projects") === "") label(item, "Projects", [project.name]);
  }
}

/** Such as "$" or "(days)", which some sheets have under their header. A short title or note makes the row a task. */
function holdsUnits(cells: readonly string[], title: string, notes: string): boolean {
  const isBracketed = (cell: string): boolean => /^(?:[([].{1,12}[)\]]|-|)$/.test(cell);
  const isUnit = (cell: string): boolean => isBracketed(cell) || /^[^\s\d]{1,5}$/.test(cell);
  return (
    [title, notes].every(isBracketed) && cells.every(isUnit) && cells.some((cell) => cell !== title && cell !== "")
  );
}
