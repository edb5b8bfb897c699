import sql from "sql-template-tag";

import { listOf, type Session } from "./session";

/** A value that belongs to this device and is never synced, such as a setting or the sync cursor. */
export interface LocalValue<Value> {
  key: string;
  initial: Value;
}

export async function readLocalValues<Values extends unknown[]>(
  db: Session,
  ...wanted: { [Index in keyof Values]: LocalValue<Values[Index]> }
): Promise<Values> {
  const stored = new Map(
    await db.jsonRows<[string, unknown]>(sql`SELECT '[' || json_quote(key) || ',' || value || ']' AS item
      FROM localValue WHERE key IN ${listOf(wanted.map(({ key }) => key))}`),
  );
  return wanted.map(({ key, initial }) => (stored.has(key) ? stored.get(key) : initial)) as Values;
}
