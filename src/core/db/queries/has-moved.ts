import sql from "sql-template-tag";

import type { Session } from "../engine/session";

/** Whether the person has ever moved a task in a ranked list, on any device. */
export async function hasMoved(db: Session): Promise<boolean> {
  return (await db.value(sql`SELECT 1 FROM activityEvent WHERE type = 'moved' AND deletedAt IS NULL LIMIT 1`)) !== null;
}
