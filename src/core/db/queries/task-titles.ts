import sql from "sql-template-tag";

import { BATCH_SIZE, type Session } from "../engine/session";

/** `nested` is 0 if the task shows at top level, whatever its parent. */
export type TaskTitle = [rowid: number, id: string, parentId: string | null, nested: number, text: string];

/** The next batch of live tasks after a rowid. */
export function taskTitlesAfter(db: Pick<Session, "jsonRows">, rowid: number): Promise<TaskTitle[]> {
  return db.jsonRows(sql`SELECT json_array(rowid, id, parentId, nested, text) AS item
    FROM task WHERE rowid > ${rowid} AND +deletedAt IS NULL ORDER BY rowid LIMIT ${BATCH_SIZE}`);
}
