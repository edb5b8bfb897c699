import type { LocalValue } from "@/core/db/engine/local-values";
import type { DeleteKey } from "@/core/db/write/local-only";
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
  /** From a merge until its first sync has finished. Version 0.1.0 left it out. */
  isJoining?: boolean;
}

export const LINK: LocalValue<Link> = {
  key: "sync.link",
  initial: { owner: null, stage: "new-owner", cursor: null, head: null, received: 0 },
};

/** The deletes that were unsent when the device left the account of its link. They are sent if it joins that one again. */
export const DELETES_BEFORE_LEAVING: LocalValue<DeleteKey[]> = { key: "sync.deletesBeforeLeaving", initial: [] };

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
