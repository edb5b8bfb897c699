import sql from "sql-template-tag";

import type { SavedView } from "@/core/domain/records/records";

import type { Session } from "../engine/session";
import { recordsWhere } from "../tables";

export function liveViews(db: Session): Promise<SavedView[]> {
  return recordsWhere(db, "savedView", sql`t.deletedAt IS NULL ORDER BY t.position, t.createdAt, t.id LIMIT -1`);
}
