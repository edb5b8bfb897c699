import { byEachTable, FIELDS, type Synced, type Table } from "../records/records";
import { claimsOn } from "./withdrawn";

/** The app and sync change these by themselves. */
const IGNORED = ["id", "updatedAt", "createdAt", "deletedAt", "sortKey", "manualBias"];
const COMPARED = byEachTable((table) => [...FIELDS[table].keys()].filter((name) => !IGNORED.includes(name)));

/** Changes when a person changes the record. It is far smaller than a copy, and far quicker than a real hash. */
export function fingerprint(table: Table, record: Synced): number {
  let hash = Number(record.deletedAt === null) + 2 * claimsOn(record);
  for (const name of COMPARED[table]) {
    const value = record[name as keyof Synced];
    const text = typeof value === "string" ? value : value === null ? "" : JSON.stringify(value);
    for (let at = 0; at < text.length; at++) hash = ((hash << 6) + (hash << 16) - hash + text.charCodeAt(at)) | 0;
    hash = Math.imul(hash + 1, 65599);
  }
  return hash;
}
