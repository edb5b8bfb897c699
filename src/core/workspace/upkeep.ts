import { catchUpWithClock, nextClockChange } from "@/core/db/derived/deadlines";
import { dayEnd } from "@/core/domain/dates/due";
import type { Instant } from "@/core/domain/records/records";

import type { Workspace } from "./workspace";

export function catchUp(workspace: Workspace): Promise<void> {
  return workspace.database.write(catchUpWithClock);
}

/** When the passing of time alone next changes what a list shows. */
export function nextCatchUp(workspace: Workspace): Promise<Instant> {
  return workspace.read(async (db) => Math.min((await nextClockChange(db)) ?? Infinity, dayEnd(db.now) + 1));
}
