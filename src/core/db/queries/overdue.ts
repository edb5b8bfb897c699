import sql from "sql-template-tag";

import { IS_OPEN } from "../derived/layers";
import type { Session } from "../engine/session";

export function overdueTaskIds(db: Session): Promise<string[]> {
  return db.jsonRows(sql`SELECT json_quote(t.id) AS item FROM task t INDEXED BY taskByDeadline
    WHERE ${IS_OPEN} AND t.overdue = 1 AND t.deadline IS NOT NULL ORDER BY t.deadline, t.sortKey LIMIT -1`);
}
