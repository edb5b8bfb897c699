import sql from "sql-template-tag";

import type { Session } from "../engine/session";

/** Reads no more than `least` groups. */
export async function hasLiveTasks(db: Session, least: number): Promise<boolean> {
  const some = await db.value<number>(
    sql`SELECT sum(live) FROM (SELECT live FROM taskGroup WHERE live LIMIT ${least})`,
  );
  return (some ?? 0) >= least;
}
