import { RECORDS } from "@/core/domain/records/declaration";
import { FORMAT_NAME, JSON_ARRAYS, RECORD_KINDS, unescapeFormula } from "@/core/domain/records/export-format";
import { isTable, TABLES } from "@/core/domain/records/records";

import { columnName, eachRow, type Header } from "../input/csv";
import { type Fields, fieldsOf, listOf, textOf } from "../input/json";
import { cutShort } from "../refusals";
import { quoted, type Source } from "../source";
import { Backup } from "./backup";
import { CHECKS } from "./fields";

const KINDS = new Map(RECORD_KINDS.flatMap((kind) => [kind, columnName(kind)].map((name) => [name, kind] as const)));
const COLUMNS = new Map(Object.values(CHECKS).flatMap((checks) => checks.map(([key]) => [key, columnName(key)])));

export const isOwnJson = (root: Fields): boolean => textOf(root.format).toLowerCase() === FORMAT_NAME;

export const isOwnCsv = (names: readonly string[]): boolean =>
  ["kind", "id", "text", "manualbias"].every((name) => names.includes(name));

/** The links are passed over, here and below: they follow from the tasks' text. */
export async function readOwnJson(source: Source, root: Fields): Promise<Backup> {
  source.format = { name: "Updraft JSON", code: "", unit: "Task" };
  const backup = new Backup(source);
  backup.checkVersion(root.version);
  for (const [name, value] of Object.entries(fieldsOf(root.settings))) backup.addSetting(name, value);
  for (const table of TABLES) {
    const records = listOf(root[JSON_ARRAYS[table]]);
    await source.job.each(records, (record, index) => {
      const fields = fieldsOf(record);
      backup.add(table, (field) => fields[field], index + 1, RECORDS[table].noun);
      // Frees the parsed record, so that a large file is not in memory twice.
      records[index] = null;
    });
  }
  return backup;
}

export async function readOwnCsv(source: Source, header: Header): Promise<Backup> {
  source.format = { name: "Updraft CSV", code: "", unit: "Row" };
  const backup = new Backup(source);
  let isWhole = false;
  await eachRow(source, header, (row) => {
    const written = KINDS.has(row.get("kind")) ? row.get("kind") : columnName(row.get("kind"));
    const kind = KINDS.get(written);
    if (written === "export") {
      backup.checkVersion(row.get("value"));
      isWhole = true;
    } else if (written === "setting") backup.addSetting(row.get("name"), row.get("value"));
    else if (!kind) source.warn(row.number, `Its kind ${quoted(written)} is unknown, so it is left out.`);
    else if (isTable(kind))
      backup.add(kind, (field) => unescapeFormula(row.exact(COLUMNS.get(field) ?? field)), row.number);
  });
  if (!isWhole) throw cutShort(source.file.name, "its last row, of kind “export”, is missing");
  return backup;
}
