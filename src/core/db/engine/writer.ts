import sql, { type Sql } from "sql-template-tag";

import type { SqlValue, Statement } from "./connection";
import { Reader } from "./reader";

/** A reader that can also write. Only a transaction is one. */
export abstract class Writer extends Reader {
  get canBindMany(): boolean {
    return this.pipeline.canBindMany;
  }

  /** A write that fails rejects a later call, and at the latest the commit. */
  write(statement: Statement): Promise<void> {
    return this.pipeline.write(statement);
  }

  run(statement: Sql): Promise<void> {
    return this.write([statement.sql, statement.values as SqlValue[]]);
  }

  /** Sends the writes so far without waiting for the next read, so that a slow one runs beside the caller's work. */
  sendWrites(): void {
    this.pipeline.sendWrites();
  }

  /** Waits until SQLite has run the writes so far. */
  async written(): Promise<void> {
    await this.value(sql`SELECT 1`);
  }
}
