import type { LocalValue } from "@/core/db/engine/local-values";
import type { Instant, Table } from "@/core/domain/records/records";

/** How far this device has come with one account on one server. */
export interface Link {
  owner: string | null;
  /**
   * `new-owner` and `put-back` mark every record as unknown to the server, after a change of account or a restore of the
   * server. `first-pull` then reads all that the server has, before anything is sent.
   */
  stage: "new-owner" | "put-back" | "first-pull" | "linked";
  cursor: string | null;
  head: string | null;
  /** Rows received so far in the first pull. */
  received: number;
}

export const LINK: LocalValue<Link> = {
  key: "sync.link",
  initial: { owner: null, stage: "new-owner", cursor: null, head: null, received: 0 },
};

/** A record that the server refused. It is tried again when it is edited, when the server is upgraded, and on "Sync now". */
export interface RefusedRow {
  table: Table;
  id: string;
  updatedAt: Instant;
  reason: string;
  /** That of the server which refused it. */
  schema?: string;
}

export const REFUSED_ROWS: LocalValue<RefusedRow[]> = { key: "sync.setAside", initial: [] };

/** The tables that this device knew when it pulled the rows before its cursor. The first release stored no such list. */
export const PULLED_TABLES: LocalValue<string[]> = {
  key: "sync.pulledTables",
  initial: ["task", "keyword", "tag", "savedView", "activityEvent", "textCopy"],
};

export const LAST_SYNCED: LocalValue<Instant | null> = { key: "sync.lastSyncedAt", initial: null };
