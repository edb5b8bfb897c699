import sql, { join, raw, type Sql } from "sql-template-tag";

import type { SqlValue } from "./connection";
import type { Pipeline } from "./pipeline";
import { TimeSlicer } from "./time-slicer";

const QUERY = /^\s*(?:SELECT\b|WITH\b|PRAGMA [^=]*$)/i;
const WRITE_AFTER_WITH = /\)\s*(?:INSERT|UPDATE|DELETE|REPLACE)\s/i;

/** Runs queries on the connection, and refuses any statement that writes. Only code inside the database's queue holds one. */
export class Session {
  readonly slicer = new TimeSlicer();

  constructor(protected readonly pipeline: Pipeline) {}

  /** Lets input through between batches. */
  async inBatches<Item>(
    items: readonly Item[],
    work: (batch: Item[]) => Promise<void>,
    size = WRITE_BATCH_SIZE,
  ): Promise<void> {
    for (let start = 0; start < items.length; start += size) {
      if (start > 0) await this.slicer.yieldIfDue();
      await work(items.slice(start, start + size));
    }
  }

  /** The result of a query that has one column and at most one row. */
  value<Value>(query: Sql): Promise<Value | null> {
    const isQuery = QUERY.test(query.sql) && !WRITE_AFTER_WITH.test(query.sql);
    if (!isQuery) return Promise.reject(new Error("A query cannot write. Use `run` in a transaction."));
    return this.pipeline.read([query.sql, query.values as SqlValue[]]) as Promise<Value | null>;
  }

  /**
   * Reads a query whose one column, `item`, is JSON. The result crosses from SQLite as a single string.
   * An ordered query needs a LIMIT, if only -1: without one SQLite may drop a subquery's order.
   */
  async jsonRows<Item>(query: Sql): Promise<Item[]> {
    const items = await this.value<string>(sql`SELECT group_concat(item) FROM (${query})`);
    return JSON.parse(`[${items ?? ""}]`) as Item[];
  }
}

/** A list as a table with one column, `value`. It is one parameter, however long the list is. */
export function each(values: readonly unknown[]): Sql {
  return sql`json_each(${JSON.stringify(values)})`;
}

/** For `IN`. */
export function listOf(values: readonly (string | number)[]): Sql {
  return sql`(SELECT value FROM ${each(values)})`;
}

export function allOf(conditions: readonly Sql[]): Sql {
  return conditions.length === 0 ? raw("1") : join(conditions, " AND ");
}

export const asBoolean = (expression: string): string => `json(iif(${expression}, 'true', 'false'))`;

/** SQLite's JSON keeps 15 digits of a number, and a double needs 17. A whole number is far quicker to write. */
export function asExactNumber(expression: string): string {
  const whole = `CAST(${expression} AS INTEGER)`;
  return `iif(${expression} = ${whole}, ${whole}, json(printf('%!.17g', ${expression})))`;
}

/** Rows that are read and written back together: few enough that working through them never holds up input. */
export const BATCH_SIZE = 2000;
/** Rows that are only written. No answer is waited for, and a small batch is garbage-collected while still young. */
const WRITE_BATCH_SIZE = 400;

export function batchesOf<Item>(items: readonly Item[]): Item[][] {
  const count = Math.ceil(items.length / BATCH_SIZE);
  return Array.from({ length: count }, (_, batch) => items.slice(batch * BATCH_SIZE, (batch + 1) * BATCH_SIZE));
}
