import type { Connection } from "@/core/db/engine/connection";
import { Database } from "@/core/db/engine/database";
import { catchUpWithClock } from "@/core/db/derived/deadlines";
import type { Reader } from "@/core/db/engine/reader";
import type { BeforeMigrating } from "@/core/db/migrations/migrate";
import type { Transaction } from "@/core/db/write/transaction";
import type { Instant } from "@/core/domain/records/records";

import { Change } from "./change";
import { type Entry, History } from "./undo/history";
import { revert } from "./undo/revert";
import { subjectOf } from "./undo/subject";

/** A larger lead over the clock means that the clock was set back, and is not followed. */
const MAX_LEAD_MS = 60_000;

export interface WorkspaceParts {
  connection: Connection;
  now: () => Instant;
  newId: () => string;
  beforeMigrating?: BeforeMigrating;
}

/** A command's result, with the entry that undoes it. That is null if the command wrote nothing. */
export type Outcome<Result = unknown> = Result & { entry: Entry | null };

export interface Reverted {
  label: string;
  /** The text of the task, if the command was about just one. */
  task?: string;
  /** How many records had been changed since, and were left as they are. */
  skipped: number;
}

/** One person's tasks on one device. Commands and queries are functions that take it. */
export class Workspace {
  readonly history = new History();
  private lastCreatedAt = 0;

  private constructor(
    readonly database: Database,
    readonly now: () => Instant,
    readonly newId: () => string,
  ) {}

  static async open({ connection, now, newId, beforeMigrating }: WorkspaceParts): Promise<Workspace> {
    const database = await Database.open(connection, now, beforeMigrating);
    // On a full disk the tasks must still open, if in the order of the last time. The next tick tries again.
    await database.write(catchUpWithClock).catch(() => undefined);
    return new Workspace(database, now, newId);
  }

  read<Result>(query: (db: Reader) => Promise<Result>): Promise<Result> {
    return this.database.read(query);
  }

  /** Runs a command as one transaction and one undo step. */
  change<Result extends object>(
    label: string,
    command: (change: Change) => Promise<Result | void>,
  ): Promise<Outcome<Result>> {
    return this.database.write((tx) => this.record(tx, label, command));
  }

  /** As `change`, inside a transaction that is already open. */
  async record<Result extends object>(
    tx: Transaction,
    label: string,
    command: (change: Change) => Promise<Result | void>,
  ): Promise<Outcome<Result>> {
    const change = new Change(tx, this.newId);
    const result = await command(change);
    await change.finish();
    const entry = change.steps.length === 0 ? null : { label, steps: change.steps };
    if (entry) tx.afterCommit.push(() => this.history.did(entry));
    return { ...(result as Result), entry };
  }

  /** Takes a command back as if it had never been, so that another can replace it. False if it was undone already. */
  async withdraw(tx: Transaction, entry: Entry): Promise<boolean> {
    if (!this.history.undoable.includes(entry)) return false;
    await revert(new Change(tx, this.newId), entry.steps);
    tx.afterCommit.push(() => this.history.forget(entry));
    return true;
  }

  /** Undoes one command, or else the latest. Null if there is nothing to undo. */
  undo(entry?: Entry): Promise<Reverted | null> {
    const pick = (): Entry | undefined => this.history.undoable.filter((other) => !entry || other === entry).at(-1);
    return this.reverse(pick, "undid");
  }

  redo(): Promise<Reverted | null> {
    return this.reverse(() => this.history.redoable.at(-1), "redid");
  }

  /** Creation times for new tasks, newest first. They never repeat, so "newer first" holds however fast tasks come. */
  creationTimes(count: number, now: Instant): Instant[] {
    const newest = Math.max(now, this.lastCreatedAt > now + MAX_LEAD_MS ? now : this.lastCreatedAt + 1) + count - 1;
    this.lastCreatedAt = newest;
    return Array.from({ length: count }, (_, index) => newest - index);
  }

  private reverse(pick: () => Entry | undefined, outcome: "undid" | "redid"): Promise<Reverted | null> {
    return this.database.write(async (tx) => {
      const entry = pick();
      if (!entry) return null;
      const change = new Change(tx, this.newId);
      const skipped = await revert(change, entry.steps);
      tx.afterCommit.push(() => this.history[outcome](entry, { label: entry.label, steps: change.steps }));
      return { label: entry.label, task: await subjectOf(tx, entry.steps), skipped };
    });
  }
}
