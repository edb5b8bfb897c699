import sql, { raw } from "sql-template-tag";

import type { Records, Table } from "@/core/domain/records/records";

import { BATCH_SIZE } from "../engine/session";
import { recordJson } from "../tables";
import type { Transaction } from "./transaction";

const DERIVED_TABLES = ["taskGroup", "groupKeyword", "taskTag", "taskWords", "activitySlot", "activityHour"];
const SOURCE_TABLES: Table[] = ["task", "activityEvent"];

/** Works out anew all that is derived, by sending every record that it comes from through the write path again. */
export async function rebuildDerived(tx: Transaction): Promise<void> {
  for (const table of DERIVED_TABLES) await tx.run(raw(`DELETE FROM ${table}`));
  for (const table of SOURCE_TABLES) {
    await tx.run(raw(`CREATE TABLE rebuilding AS SELECT * FROM ${table} ORDER BY rowid`));
    await tx.run(raw(`DELETE FROM ${table}`));
    for (let done = 0; ; done += BATCH_SIZE) {
      const records = await tx.jsonRows<Records[Table]>(
        sql`SELECT ${recordJson(table)} AS item FROM rebuilding t WHERE rowid > ${done} ORDER BY rowid LIMIT ${BATCH_SIZE}`,
      );
      if (records.length === 0) break;
      await tx.put(table, records);
    }
    await tx.run(sql`DROP TABLE rebuilding`);
  }
  await tx.reloadKeywords();
}
