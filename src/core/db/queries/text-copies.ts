import sql from "sql-template-tag";

import type { TextCopy } from "@/core/domain/records/records";

import { listOf, type Session } from "../engine/session";
import { recordsWhere } from "../tables";

export function liveCopiesOfAll(db: Session, taskIds: readonly string[]): Promise<TextCopy[]> {
  return recordsWhere(db, "textCopy", sql`t.taskId IN ${listOf(taskIds)} AND t.deletedAt IS NULL`);
}

/** Newest first. */
export function liveCopiesOf(db: Session, taskId: string): Promise<TextCopy[]> {
  return recordsWhere(
    db,
    "textCopy",
    sql`t.taskId = ${taskId} AND t.deletedAt IS NULL ORDER BY t.createdAt DESC, t.id LIMIT -1`,
  );
}
