import sql, { raw, type Sql } from "sql-template-tag";

import { WITHDRAWN_AT } from "@/core/domain/merge/withdrawn";
import {
  CSV_COLUMNS,
  EXPORTED,
  FORMULA_PADDING,
  FORMULA_STARTS,
  RECORD_KINDS,
  type RecordKind,
} from "@/core/domain/records/export-format";
import type { FieldType } from "@/core/domain/records/field-types";

import { lastRowNumber } from "../write/bulk";
import { carriedTags } from "../derived/keywords";
import { asExactNumber, listOf, type Session } from "../engine/session";
import { jsonValueOf } from "../tables";

/** Events and links are much shorter than the other records. */
const LONG_SLICES: Partial<Record<RecordKind, number>> = {
  activityEvent: 10_000,
  taskKeyword: 20_000,
  taskTag: 40_000,
};
const rowsPerSlice = (kind: RecordKind): number => LONG_SLICES[kind] ?? 4000;

/** A run of records of one kind that is small enough to hold in memory as text. */
export interface Slice {
  kind: RecordKind;
  /** Follows FROM, and calls the records `t`. */
  source: Sql;
}

function sourceOf(kind: RecordKind, first: number, tags: readonly string[]): Sql {
  const inRange = sql`BETWEEN ${first} AND ${first + rowsPerSlice(kind) - 1}`;
  switch (kind) {
    case "taskKeyword":
      return sql`(SELECT task.id AS taskId, k.keyword AS keywordId FROM task
        CROSS JOIN groupKeyword k ON k.groupId = task.groupId WHERE task.n ${inRange}) t`;
    case "taskTag":
      // Naming the tags lets the primary key find the range.
      return sql`(SELECT task.id AS taskId, l.tag AS tagId FROM taskTag l
        CROSS JOIN task ON task.n = l.task WHERE l.tag IN ${listOf(tags)} AND l.task ${inRange}) t`;
    case "activityEvent":
      return sql`activityEvent t WHERE t.rowid ${inRange} AND t.deletedAt IS NULL`;
    default:
      return sql`${raw(kind)} t WHERE t.rowid ${inRange} AND t.deletedAt IS NOT ${WITHDRAWN_AT}`;
  }
}

/** Every exported record is in exactly one slice, for as long as nothing is written. */
export async function exportSlices(db: Session): Promise<Slice[]> {
  const tags = await carriedTags(db);
  const slices: Slice[] = [];
  for (const kind of RECORD_KINDS) {
    const table = kind === "taskKeyword" || kind === "taskTag" ? "task" : kind;
    const last = await lastRowNumber(db, table);
    for (let first = 1; first <= last; first += rowsPerSlice(kind)) {
      slices.push({ kind, source: sourceOf(kind, first, tags) });
    }
  }
  return slices;
}

// Several times as quick as strftime.
const isoTime = (column: string): string =>
  `iif(${column} IS NULL, NULL, replace(datetime(${column} / 1000.0, 'unixepoch', 'subsec'), ' ', 'T') || 'Z')`;

const literal = (text: string): string => `'${text.replaceAll("'", "''")}'`;
const doubledQuotes = (column: string): string => `replace(${column}, '"', '""') || '"'`;
const FORMULA_CODES = [...FORMULA_STARTS].map((character) => character.codePointAt(0)).join();
const looksLikeFormula = (column: string): string =>
  `unicode(ltrim(${column}, ${literal(FORMULA_PADDING)})) IN (${FORMULA_CODES})`;

const textCell = (column: string): string => `iif(${looksLikeFormula(column)}, '"''', '"') || ${doubledQuotes(column)}`;
const itself = (column: string): string => column;

const CSV_CELL: Record<FieldType["type"], (column: string) => string> = {
  text: textCell,
  name: textCell,
  choice: textCell,
  due: textCell,
  number: itself,
  whole: itself,
  // As a number, a spreadsheet would save it back as 8.2E+12.
  exact: (column) => `'''' || ${asExactNumber(column)}`,
  boolean: (column) => `CASE WHEN ${column} THEN 'true' WHEN NOT ${column} THEN 'false' END`,
  time: isoTime,
  object: (column) => `'"' || ${doubledQuotes(column)}`,
};

/** SQLite builds the file's bytes, so JavaScript never parses a record or encodes a text. */
function joined(db: Session, line: string, separator: string, source: Sql): Promise<Uint8Array | null> {
  return db.value(sql`SELECT CAST(group_concat(${raw(line)}, ${separator}) AS BLOB) FROM ${source}`);
}

function jsonRecord(kind: RecordKind): string {
  const pairs = [...EXPORTED[kind]].map(
    ([name, { type }]) => `'${name}', ${type === "time" ? isoTime(`t.${name}`) : jsonValueOf(`t.${name}`, type)}`,
  );
  return `json_object(${pairs.join(", ")})`;
}

/** JSON objects with `separator` between them. Null if the slice is empty. */
export function sliceAsJson(db: Session, { kind, source }: Slice, separator: string): Promise<Uint8Array | null> {
  return joined(db, jsonRecord(kind), separator, source);
}

/** A task with the names and values that the JSON export gives it. */
export type ExportedTask = Record<string, unknown> & { id: string };

/** In no particular order, and without their stamps. */
export function exportedTasks(db: Session, ids: readonly string[]): Promise<ExportedTask[]> {
  const record = raw(`json_remove(${jsonRecord("task")}, '$.stamps')`);
  return db.jsonRows(sql`SELECT ${record} AS item FROM task t WHERE t.id IN ${listOf(ids)}`);
}

/** CSV rows with `separator` between them. Null if the slice is empty. */
export function sliceAsCsv(db: Session, { kind, source }: Slice, separator: string): Promise<Uint8Array | null> {
  const fields = EXPORTED[kind];
  const template = CSV_COLUMNS.map((name) => (name === "kind" ? kind : fields.has(name) ? "%s" : "")).join();
  const cells = CSV_COLUMNS.flatMap((name) => {
    const field = fields.get(name);
    return field ? CSV_CELL[field.type](`t.${name}`) : [];
  });
  return joined(db, `printf('${template}', ${cells.join(", ")})`, separator, source);
}
