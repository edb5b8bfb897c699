import sql from "sql-template-tag";

import type { TextCopy } from "@/core/domain/records/records";

import type { Session } from "../engine/session";
import { recordsWhere } from "../tables";

/** Newest first. */
export function liveCopiesOf(db: Session, taskId: string): Promise<TextCopy[]> {
  return recordsWhere(
    db,
    "textCopy",
    sql`t.taskId = ${taskId} AND t.deletedAt IS NULL ORDER BY t.createdAt DESC, t.id LIMIT -1`,
  );
}
