// Works out a table's layout from its first rows: by its headings where they are known, and otherwise by its values.
import { columnName, type Dialect, findDialect, findHeader, firstRows, type Header } from "../input/csv";
import { DateReader } from "../input/dates";
import type { Correction } from "../reading";
import { biasOfWord, numberOf, statusOf } from "./cells";
import { type Field, withField } from "./fields";
import { appOf, HEADINGS, isKnownHeading, isTitleHeading } from "./headings";

export interface Layout {
  /** On row 0 if the table has none. */
  header: Header;
  fields: Field[];
  /** The first values of each column that are not empty. */
  values: string[][];
  /** No heading says which column has the titles. */
  isGuess: boolean;
  /** The first column of dates that goes into the notes, if the table has no due dates. */
  unusedDates: number | null;
  /** Likewise of ticks, if nothing says what is done. */
  unusedTicks: number | null;
}

const filled = (cells: readonly string[]): string[] => cells.map((cell) => cell.trim()).filter(Boolean);
const mostly = (values: readonly string[] = [], fits: (value: string) => boolean): boolean =>
  values.filter(fits).length > values.length / 2;

const isDate = (cell: string): boolean => numberOf(cell) === null && new DateReader(false, 0).read(cell) !== null;
const isStatus = (cell: string): boolean => statusOf(cell) !== null && numberOf(cell) === null;
const isPriority = (cell: string): boolean => cell.length > 2 && biasOfWord(cell) !== null;
const isWords = (cell: string): boolean => /\p{L}/u.test(cell) && numberOf(cell) === null && !isDate(cell);
/** A date, a number, a status or a priority. */
const isValue = (cell: string): boolean => !isWords(cell) || isStatus(cell) || isPriority(cell);

export function detectLayout(head: string, correction: Correction): Layout {
  const known = knownHeader(head);
  const dialect = known ?? findDialect(head);
  const rows = firstRows(head, dialect);
  const header = known && correction.hasHeadings !== false ? known : unknownHeader(dialect, rows, correction);
  const body = rows.slice(header.row);
  const values = header.names.map((_, column) => filled(body.map((cells) => cells[column] ?? "")));

  let fields = fieldsByHeading(header, values);
  const isGuess = !fields.includes("title");
  if (isGuess) guessByValues(fields, values);
  for (const [column, field] of Object.entries(correction.fields ?? {}))
    fields = withField(fields, Number(column), field);
  const unused = (fits: (cell: string) => boolean, lacking: Field[]): number | null => {
    if (lacking.some((field) => fields.includes(field))) return null;
    const column = fields.findIndex((field, index) => field === "extra" && mostly(values[index], fits));
    return column < 0 ? null : column;
  };
  const unusedDates = unused(isDate, ["due", "deadline"]);
  const unusedTicks = unused(isStatus, ["status", "progress", "completedAt"]);
  return { header, fields, values, isGuess, unusedDates, unusedTicks };
}

/** The row near the top with the most known headings. */
export function knownHeader(head: string): Header | null {
  const header = findHeader(head, (names, titles) => {
    // "Done" and "To do" are headings, but after a task's words they are its status.
    const firstUnknown = names.findIndex((name) => name.length > 3 && !isKnownHeading(name));
    const known = names.filter(
      (name, index) => isKnownHeading(name) && (firstUnknown < 0 || index < firstUnknown || !isStatus(name)),
    );
    if (known.length === 0) return 0;
    // A planner has dates for headings, but only after its titles.
    const isDatedTask = titles.some(isDate) && !isTitleHeading(names.find(Boolean) ?? "");
    const fits = known.length > 1 || (known.some(isTitleHeading) && !isDatedTask);
    return fits ? names.filter(isKnownHeading).length + Math.min(names.length, 99) / 100 : 0;
  });
  if (!header || header.names.filter(isKnownHeading).length > 2) return header;
  // A word such as "Homework" is only a value if it recurs in its column, or stands below other rows that are as wide.
  const rows = firstRows(head, header);
  const column = header.names.findIndex(isKnownHeading);
  const recurs = (cells: string[]): boolean =>
    cells[column]?.trim() === header.titles[column] && cells[0]?.trim() !== header.titles[0];
  if (rows.slice(header.row).some(recurs)) return null;
  const above = rows.slice(0, header.row - 1);
  const width = filled(header.titles).length;
  const isSetApart = filled(above.at(-1) ?? []).length === 0;
  return isSetApart || above.every((cells) => filled(cells).length < width) ? header : null;
}

/** The first row of the table proper is taken for headings if it has words where the rows below have values. */
function unknownHeader({ delimiter, newline }: Dialect, rows: readonly string[][], correction: Correction): Header {
  const width = Math.max(1, ...rows.map((cells) => cells.map((cell) => cell.trim() !== "").lastIndexOf(true) + 1));
  const first = Math.max(
    0,
    rows.findIndex((cells) => filled(cells).length >= Math.min(2, width)),
  );
  const written = Array.from({ length: width }, (_, column) => rows[first]?.[column]?.trim() ?? "");
  const isHeading = (cell: string, column: number): boolean => {
    const below = filled(rows.slice(first + 1).map((cells) => cells[column] ?? ""));
    return !isValue(cell) && !below.includes(cell) && (isKnownHeading(columnName(cell)) || mostly(below, isValue));
  };
  const hasHeadings = correction.hasHeadings ?? (!filled(written).some(isDate) && written.some(isHeading));
  const titles = hasHeadings ? written : written.map(() => "");
  return { delimiter, newline, row: hasHeadings ? first + 1 : 0, titles, names: titles.map(columnName) };
}

function fieldsByHeading({ names, titles }: Header, values: readonly string[][]): Field[] {
  const appFields = new Map(Object.entries(appOf(names)?.fields ?? {}));
  const fields = names.map((name): Field => appFields.get(name) ?? "extra");
  // "Task #" and "Item" often number the rows.
  const suits = (field: Field, column: number): boolean =>
    fields[column] === "extra" && (field !== "title" || !mostly(values[column], (cell) => !isWords(cell)));
  for (const [field, headings] of HEADINGS) {
    for (const heading of headings) {
      if (field !== "status" && fields.includes(field)) break;
      const column = names.findIndex((name, index) => name === heading && suits(field, index));
      if (column >= 0) fields[column] = field;
    }
  }
  const isNested = (cells: readonly string[] = []): boolean =>
    cells.some((cell) => /^\d+(?:\.[1-9]\d*)+$/.test(cell) && cells.includes(cell.replace(/\.\d+$/, "")));
  const isPercent = (column: number): boolean =>
    (titles[column]?.includes("%") || names[column] === "progress") && !mostly(values[column], isWords);
  return fields.map((field, column) => {
    if (field === "status" && isPercent(column) && !fields.includes("progress")) return "progress";
    if (field === "id" && isNested(values[column]) && !fields.includes("parent")) return "outlineNumber";
    const hasProjectRows = ["project", "action"].every((type) => values[column]?.map(columnName).includes(type));
    return names[column] === "type" && hasProjectRows ? "rowType" : field;
  });
}

/** The title is the first column of phrases, or else of words, among those with a fair share of the text. */
function guessByValues(fields: Field[], values: readonly string[][]): void {
  const assign = (field: Field, fits: (cell: string) => boolean): void => {
    const column = fields.findIndex((old, index) => old === "extra" && mostly(values[index], fits));
    if (column >= 0 && !fields.includes(field)) fields[column] = field;
  };
  const textIn = (column: number): number =>
    [...new Set(values[column])].filter((cell) => !isValue(cell)).join("").length;
  const most = Math.max(...fields.map((_, column) => textIn(column)));
  const wordy = fields.flatMap((_, column) => (textIn(column) >= most / 4 ? column : []));
  const phrases = wordy.find(
    (column) => fields[column] !== "notes" && mostly(values[column], (cell) => cell.includes(" ")),
  );
  fields[phrases ?? wordy[0] ?? 0] = "title";
  assign("due", isDate);
  assign("status", isStatus);
  assign("priority", isPriority);
}
