import type { Instant } from "../records/records";

/** The groups of Upcoming that come before and after the days. Every other group is a plain date. */
export const OVERDUE = "overdue";
export const LATER = "later";

/** How many days ahead have groups of their own. */
export const UPCOMING_DAYS = 30;

/** The first row of a group names it. */
export type Grouped<Row> = Row & { group: string; startsGroup: string | null };

export interface DeletedRow {
  id: string;
  text: string;
  deletedAt: Instant;
  parentText: string | null;
  /** The subtasks, at any depth, that went with it and come back with it. */
  subtasks: number;
}
